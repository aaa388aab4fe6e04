import type { StaffMessageItem } from '../../api/generated';
import { i18n } from '../../i18n';

export function formatRecipient(message: StaffMessageItem): string {
  return message.targetName ?? i18n.t('messages.targets.all');
}

/** Formats "1 of 2 tills". */
export function formatTillCount({ acknowledgedTillCount, tillCount }: StaffMessageItem): string {
  return i18n.t('messages.tillCount', { acknowledged: acknowledgedTillCount, count: tillCount });
}
