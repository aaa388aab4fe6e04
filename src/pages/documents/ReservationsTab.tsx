import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListFilterBar } from './ListFilterBar';
import { RecordStatusLabel } from './RecordStatusLabel';
import { useListFilters } from './useListFilters';
import { documentsApi } from '../../api/documentsApi';
import type { ReservationItem, ReservationStatus } from '../../api/generated';
import { usePagedQuery } from '../../api/usePagedQuery';
import { AppText } from '../../components/AppText';
import { BranchFilter } from '../../components/filters/BranchFilter';
import { GroupedList } from '../../components/lists/GroupedList';
import { ListRow } from '../../components/lists/ListRow';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { formatDateWithWeekday } from '../../domain/dates';
import { useBranchFilter } from '../../hooks/useBranches';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { ReservationIcon } from '../../theme/icons';

const STATUSES: ReservationStatus[] = ['booked', 'seated', 'cancelled', 'no_show'];
const DATE_PRESETS = ['today', 'next7Days', 'yesterday', 'last7Days'] as const;

function ReservationRow({ reservation }: { reservation: ReservationItem }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const details = [
    t('documents.reservations.guestCount', { count: reservation.partySize }),
    reservation.tableName ?? t('documents.reservations.noTable'),
  ];
  return (
    <ListRow
      leading={
        <AppText variant="heading" isTabular>
          {formatTime(reservation.at)}
        </AppText>
      }
      title={reservation.guestName}
      subtitle={`${details.join(' · ')}\n${reservation.branchName}`}
      trailing={<RecordStatusLabel status={reservation.status} />}
    />
  );
}

export function ReservationsTab(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const filters = useListFilters<ReservationStatus>('next7Days');
  const [branchId, setBranchId] = useBranchFilter('doc.view');
  const query = usePagedQuery(documentsApi.endpoints.listReservationPages, {
    branchId,
    ...filters.queryArgs,
  });
  const sections = Object.entries(groupBy(query.data?.items, 'businessDate')).map(
    ([date, data]) => ({
      key: date,
      title: date === today ? t('dates.today') : formatDateWithWeekday(date, today),
      data,
    }),
  );
  return (
    <>
      <ListFilterBar
        filters={filters}
        statuses={STATUSES}
        datePresets={DATE_PRESETS}
        searchLabel={t('documents.reservations.search')}
      >
        <BranchFilter permissions={['doc.view']} value={branchId} onChange={setBranchId} />
      </ListFilterBar>
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton />}
        errorMessage={t('documents.reservations.loadFailed')}
      >
        {() => (
          <GroupedList
            query={query}
            sections={sections}
            renderRow={(reservation) => <ReservationRow reservation={reservation} />}
            emptyState={
              <EmptyState
                icon={ReservationIcon}
                title={t('documents.reservations.emptyTitle')}
                message={t('documents.emptyFilteredMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </>
  );
}
