import type { AuditEventItem } from '../../api/generated';
import { formatCurrency } from '../../domain/numbers';
import { i18n } from '../../i18n';
import type { LocalNotification } from '../../services/push';

export const MAX_EVENT_NOTIFICATION_COUNT = 5;

/** Builds the notifications for `events` (newest first) in display order, oldest first. */
export function buildNotifications(
  events: AuditEventItem[],
  { namespace, currency }: { namespace: string; currency: string },
): LocalNotification[] {
  const notifications = events
    .slice(0, MAX_EVENT_NOTIFICATION_COUNT)
    .map(({ id, type, amount, actor, receiptNo, branchName }): LocalNotification => ({
      id,
      title: i18n.t('events.notifications.title', {
        type: i18n.t(`events.types.${type}`),
        amount: formatCurrency(amount, currency),
      }),
      body: i18n.t('events.notifications.body', { actor, receiptNo, branchName }),
      target: { namespace, eventId: id },
    }));
  if (events.length > MAX_EVENT_NOTIFICATION_COUNT) {
    notifications.push({
      id: 'overflow',
      title: i18n.t('events.notifications.overflowTitle'),
      body: i18n.t('events.notifications.overflowBody'),
      target: { namespace },
    });
  }
  return notifications.reverse();
}
