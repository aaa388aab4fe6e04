import type { MessageLevel, MessageStatus } from '../../api/generated';
import type { Tone } from '../../theme/colors';
import { AlertIcon, ErrorIcon, type Icon, InfoIcon } from '../../theme/icons';

export const LEVEL_APPEARANCES: Record<MessageLevel, { icon: Icon; tone: Tone }> = {
  info: { icon: InfoIcon, tone: 'info' },
  warning: { icon: AlertIcon, tone: 'warning' },
  critical: { icon: ErrorIcon, tone: 'error' },
};

export const STATUS_TONES: Record<MessageStatus, Tone> = {
  pending: 'warning',
  delivered: 'success',
  failed: 'error',
};
