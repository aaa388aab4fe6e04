import compact from 'lodash/compact';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDocumentAmount } from './documentAmounts';
import type { DocLine, DocumentDetail } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import { Column } from '../../components/layout/Stack';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { formatNumber } from '../../domain/numbers';
import { spacing } from '../../theme/metrics';

const LINES_PER_PAGE = 50;

function LineRow({ line, document }: { line: DocLine; document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const { qty, unit, unitPrice, taxRate, allowanceAmount, chargeAmount, lineTotal } = line;
  const formatAmount = (amount: string | null): string => formatDocumentAmount(amount, document);
  const quantity = compact([qty && formatNumber(qty), unit]).join(' ');
  const details = compact([
    compact([quantity, unitPrice && formatAmount(unitPrice)]).join(' × '),
    taxRate && t('documents.lineTax', { rate: formatNumber(taxRate) }),
    Number(allowanceAmount) !== 0 &&
      t('documents.lineAllowance', { amount: formatAmount(allowanceAmount) }),
    Number(chargeAmount) !== 0 && t('documents.lineCharge', { amount: formatAmount(chargeAmount) }),
  ]);
  return (
    <ListRow
      title={line.productName}
      subtitle={details.join(' · ')}
      trailing={
        lineTotal !== null && (
          <AppText isTabular fitsOneLine>
            {formatAmount(lineTotal)}
          </AppText>
        )
      }
    />
  );
}

export function DocumentLines({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(LINES_PER_PAGE);
  const hiddenCount = document.lines.length - visibleCount;
  return (
    <ListGroup>
      {document.lines.slice(0, visibleCount).map((line, index) => (
        <LineRow key={index} line={line} document={document} />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          color="primaryText"
          title={t('documents.showMoreLines', { count: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + LINES_PER_PAGE)}
        />
      )}
      {document.total !== null && (
        <Column gap="sm" style={styles.totals}>
          {document.totalRows.map(({ label, amount }, index) => (
            <DetailRow key={index} label={label} value={formatDocumentAmount(amount, document)} />
          ))}
          <DetailRow
            isTotal
            label={t('documents.total')}
            value={formatDocumentAmount(document.total, document)}
          />
        </Column>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ totals: { padding: spacing.lg } });
