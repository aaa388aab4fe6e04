import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useElapsedTime } from './elapsedTime';
import type { TakeawayOrder, TakeawayStatus } from '../../api/generated';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/lists/ListRow';
import { RowAmount } from '../../components/lists/RowAmount';
import { StatusLabel } from '../../components/StatusLabel';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme/colors';
import { TakeawayIcon } from '../../theme/icons';

export const WAITING_STATUSES: TakeawayStatus[] = ['new', 'preparing', 'ready'];

const STATUS_TONES: Record<TakeawayStatus, Tone> = {
  new: 'info',
  preparing: 'warning',
  ready: 'success',
  delivered: 'neutral',
  cancelled: 'error',
};

interface TakeawayRowProps {
  order: TakeawayOrder;
  isSelected: boolean;
  onPress: () => void;
}

export function TakeawayRow({ order, ...rowProps }: TakeawayRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const duration = useElapsedTime(order.createdAt);
  const tone = STATUS_TONES[order.status];
  const time = WAITING_STATUSES.includes(order.status)
    ? t('live.takeaway.waitingTime', { duration })
    : formatRecentTime(order.createdAt);
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={TakeawayIcon} tone={tone} />}
      title={`#${order.number}`}
      subtitle={`${order.branchName}\n${time}`}
      trailing={
        <>
          <RowAmount amount={order.amount} />
          <StatusLabel label={t(`live.takeaway.statuses.${order.status}`)} tone={tone} />
        </>
      }
    />
  );
}
