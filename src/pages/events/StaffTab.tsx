import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StaffEvents } from './StaffEvents';
import { StaffRates } from './StaffRates';
import { api, type StaffActivity } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { BranchFilter } from '../../components/filters/BranchFilter';
import { FilterBar } from '../../components/filters/FilterBar';
import { TwoPane } from '../../components/layout/TwoPane';
import { GroupedList } from '../../components/lists/GroupedList';
import { ListRow } from '../../components/lists/ListRow';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useBranchFilter } from '../../hooks/useBranches';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { PersonIcon, StaffIcon } from '../../theme/icons';

/** A person who works in several branches has one row for each. */
type StaffRow = StaffActivity & { id: string };

export function StaffTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [branchId, setBranchId] = useBranchFilter('event.view');
  const [selection, selectRow] = useDetailSelection((row: StaffRow) =>
    navigation.navigate('StaffEvents', pick(row, 'staffId', 'name', 'branchId', 'branchName')),
  );
  const query = useCachedQuery(api.endpoints.listStaffActivity, { branchId });
  const rows = (query.data?.items ?? []).map((item) => ({
    ...item,
    id: `${item.branchId}:${item.staffId}`,
  }));
  const selectedRow = rows.find((row) => row.id === selection?.id);

  const list = (
    <>
      <FilterBar>
        <BranchFilter permissions={['event.view']} value={branchId} onChange={setBranchId} />
      </FilterBar>
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton />}
        errorMessage={t('events.staff.loadFailed')}
      >
        {({ minReceiptCount }) => (
          <GroupedList
            query={query}
            header={
              rows.length > 0 ? (
                <AppText variant="secondary" color="textSecondary">
                  {t('events.staff.explanation')}
                </AppText>
              ) : undefined
            }
            sections={rows.map((row) => ({ key: row.id, data: [row] }))}
            renderRow={(row) => (
              <ListRow
                leading={<Avatar name={row.name} isTinted />}
                title={row.name}
                subtitle={`${row.branchName} · ${t('live.receipt.count', { count: row.receiptCount })}`}
                footer={<StaffRates activity={row} minReceiptCount={minReceiptCount} />}
                hasChevron
                isSelected={row.id === selection?.id}
                onPress={() => selectRow(row)}
              />
            )}
            emptyState={
              <EmptyState
                icon={StaffIcon}
                title={t('events.staff.emptyTitle')}
                message={t('events.staff.emptyMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </>
  );
  const detail = selectedRow ? (
    <StaffEvents key={selectedRow.id} {...selectedRow} />
  ) : (
    <EmptyState
      icon={PersonIcon}
      title={t('events.staff.placeholderTitle')}
      message={t('events.staff.placeholderMessage')}
    />
  );
  return <TwoPane list={list} detail={detail} />;
}
