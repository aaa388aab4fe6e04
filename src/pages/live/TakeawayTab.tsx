import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LivePane } from './LivePane';
import { ReceiptDetail } from './ReceiptDetail';
import type { ReceiptDetailParams } from './ReceiptDetailScreen';
import { TakeawayRow, WAITING_STATUSES } from './TakeawayRow';
import { useLiveBranchId } from './useLiveBranchId';
import { api, type TakeawayOrder } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { Card } from '../../components/Card';
import { GroupedList, type ListSection } from '../../components/lists/GroupedList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { StatRow } from '../../components/StatRow';
import { formatNumber } from '../../domain/numbers';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { i18n } from '../../i18n';
import { ReceiptIcon, TakeawayIcon } from '../../theme/icons';

function buildReceiptParams({ id, branchName }: TakeawayOrder): ReceiptDetailParams {
  return { title: i18n.t('live.takeaway.order'), subtitle: branchName, receiptIds: [id] };
}

/** Lists the waiting orders oldest first, then the finished ones newest first. */
function groupByProgress(orders: TakeawayOrder[]): ListSection<TakeawayOrder>[] {
  const [waiting, finished] = partition(orders, ({ status }) => WAITING_STATUSES.includes(status));
  return [
    { key: 'waiting', title: i18n.t('live.takeaway.waiting'), data: waiting },
    { key: 'finished', title: i18n.t('live.takeaway.finished'), data: finished.reverse() },
  ];
}

function TakeawaySummary({ orders }: { orders: TakeawayOrder[] }): ReactElement {
  const { t } = useTranslation();
  const stats = WAITING_STATUSES.map((status) => ({
    label: t(`live.takeaway.statuses.${status}`),
    value: formatNumber(orders.filter((order) => order.status === status).length),
  }));
  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}

export function TakeawayTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCachedQuery(api.endpoints.listTakeawayOrders, { branchId: useLiveBranchId() });
  const [selection, selectOrder] = useDetailSelection((order: TakeawayOrder) =>
    navigation.navigate('ReceiptDetail', buildReceiptParams(order)),
  );
  const selectedOrder = query.data?.items.find((order) => order.id === selection?.id);

  return (
    <LivePane
      detail={
        selectedOrder ? (
          <ReceiptDetail {...buildReceiptParams(selectedOrder)} />
        ) : (
          <EmptyState
            icon={ReceiptIcon}
            title={t('live.takeaway.placeholderTitle')}
            message={t('live.tables.placeholderMessage')}
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton />}
        errorMessage={t('live.takeaway.loadFailed')}
      >
        {({ items }) => (
          <GroupedList
            query={query}
            header={items.length > 0 ? <TakeawaySummary orders={items} /> : undefined}
            sections={groupByProgress(items)}
            renderRow={(order) => (
              <TakeawayRow
                order={order}
                isSelected={order.id === selection?.id}
                onPress={() => selectOrder(order)}
              />
            )}
            emptyState={
              <EmptyState
                icon={TakeawayIcon}
                title={t('live.takeaway.emptyTitle')}
                message={t('live.takeaway.emptyMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </LivePane>
  );
}
