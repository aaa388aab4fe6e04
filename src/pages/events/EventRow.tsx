import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEventItem } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { EVENT_APPEARANCES } from '../../components/eventAppearance';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/lists/ListRow';
import { RowAmount } from '../../components/lists/RowAmount';
import { useFormatters } from '../../hooks/useFormatters';

interface EventRowProps {
  event: AuditEventItem;
  isNew: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function EventRow({ event, isNew, ...rowProps }: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatTime } = useFormatters();
  const title = t(`events.types.${event.type}`);
  const time = formatTime(event.at);
  const labelParts = [
    title,
    event.actor,
    t('live.receipt.number', { number: event.receiptNo }),
    formatAmount(event.amount),
    time,
    isNew && t('events.unread'),
  ];
  return (
    <ListRow
      {...rowProps}
      accessibilityLabel={compact(labelParts).join(', ')}
      leading={<IconTile {...EVENT_APPEARANCES[event.type]} />}
      title={title}
      hasUnreadDot={isNew}
      subtitle={`${event.actor} · #${event.receiptNo}`}
      trailing={
        <>
          <RowAmount amount={event.amount} />
          <AppText variant="secondary" color="textSecondary" isTabular>
            {time}
          </AppText>
        </>
      }
    />
  );
}
