import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDocumentAmount } from './documentAmounts';
import { RecordStatusLabel } from './RecordStatusLabel';
import type { DocumentItem } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/lists/ListRow';
import { formatDate } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';

interface DocumentRowProps {
  document: DocumentItem;
  isSelected: boolean;
  onPress: () => void;
}

export function DocumentRow({ document, ...rowProps }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const { number, date, isCreditNote, raisedBy, inField, checkCount, total } = document;
  const identity = compact([
    number,
    formatDate(date, useToday()),
    isCreditNote && t('documents.creditNote'),
  ]);
  const origin = compact([raisedBy, inField && t('documents.inField')]);
  return (
    <ListRow
      {...rowProps}
      title={document.counterparty}
      subtitle={
        <>
          {compact([identity.join(' · '), origin.join(' · ')]).join('\n')}
          {checkCount > 0 && (
            <AppText variant="secondary" weight="semibold" color="error">
              {` · ${t('documents.toCheck', { count: checkCount })}`}
            </AppText>
          )}
        </>
      }
      trailing={
        <>
          {total !== null && (
            <AppText weight="semibold" isTabular fitsOneLine>
              {formatDocumentAmount(total, document)}
            </AppText>
          )}
          <RecordStatusLabel status={document.status} />
        </>
      }
    />
  );
}
