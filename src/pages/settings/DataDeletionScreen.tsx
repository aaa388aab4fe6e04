import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionRequestForm, DeletionWithdrawalForm } from './DeletionForms';
import { api } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { ClockIcon, DocumentIcon, TrashIcon } from '../../theme/icons';

const EXPLANATIONS = [
  { key: 'erased', icon: TrashIcon, tone: 'error' },
  { key: 'kept', icon: DocumentIcon, tone: 'info' },
  { key: 'grace', icon: ClockIcon, tone: 'primary' },
] as const;

export function DataDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.getDeletionStatus, undefined);
  return (
    <Screen isNarrow title={t('settings.deletion.title')}>
      <ScrollPage>
        <ListGroup>
          {EXPLANATIONS.map(({ key, ...tileProps }) => (
            <ListRow
              key={key}
              leading={<IconTile {...tileProps} />}
              title={t(`settings.deletion.${key}Title`)}
              subtitle={t(`settings.deletion.${key}Detail`)}
            />
          ))}
        </ListGroup>
        <QueryBoundary
          isInline
          query={query}
          skeleton={<ListSkeleton rowCount={2} hasIcons={false} />}
          errorMessage={t('settings.deletion.loadFailed')}
        >
          {({ eraseAt }) =>
            eraseAt ? <DeletionWithdrawalForm eraseAt={eraseAt} /> : <DeletionRequestForm />
          }
        </QueryBoundary>
      </ScrollPage>
    </Screen>
  );
}
