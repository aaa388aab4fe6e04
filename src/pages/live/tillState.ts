import type { TillItem } from '../../api/generated';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme/colors';

export function describeTillState(till: TillItem): { label: string; tone: Tone } {
  if (till.isSilent) {
    return { label: i18n.t('live.tills.states.silent'), tone: 'warning' };
  }
  return till.open
    ? { label: i18n.t('live.tills.states.open'), tone: 'success' }
    : { label: i18n.t('live.tills.states.closed'), tone: 'neutral' };
}
