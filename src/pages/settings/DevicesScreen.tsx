import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceRow } from './DeviceRow';
import { api } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { ListGroup } from '../../components/lists/ListGroup';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.listSessions, undefined);
  return (
    <Screen isNarrow title={t('settings.devices.title')}>
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton rowCount={3} />}
        errorMessage={t('settings.devices.loadFailed')}
      >
        {({ items }) => (
          <ScrollPage onRefresh={query.refetch}>
            <ListGroup>
              {sortBy(items, (session) => !session.isCurrent).map((session) => (
                <DeviceRow key={session.id} session={session} />
              ))}
            </ListGroup>
          </ScrollPage>
        )}
      </QueryBoundary>
    </Screen>
  );
}
