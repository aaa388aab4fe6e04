import type { AuditEventType } from '../api/generated';
import type { Tone } from '../theme/colors';
import { DiscountIcon, GiftIcon, type Icon, ReceiptCancelIcon, TrashIcon } from '../theme/icons';

export const EVENT_APPEARANCES: Record<AuditEventType, { icon: Icon; tone: Tone }> = {
  receipt_cancel: { icon: ReceiptCancelIcon, tone: 'error' },
  line_delete: { icon: TrashIcon, tone: 'neutral' },
  complimentary: { icon: GiftIcon, tone: 'info' },
  discount: { icon: DiscountIcon, tone: 'warning' },
};

export const EVENT_TYPES = Object.keys(EVENT_APPEARANCES) as AuditEventType[];
