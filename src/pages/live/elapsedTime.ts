import { MISSING_VALUE } from '../../domain/numbers';
import { useClock } from '../../hooks/useClock';
import { i18n } from '../../i18n';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
// An ordinary meal is easier to compare in minutes: "96 min".
const MIN_DISPLAYED_HOURS = 2;

export function formatElapsedTime(start: string, now: number): string {
  // A till's clock can be ahead of the device's.
  const minutes = Math.max(Math.floor((now - Date.parse(start)) / MINUTE_MS), 0);
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  const days = Math.floor(hours / HOURS_PER_DAY);
  if (days > 0) {
    return i18n.t('live.duration.days', { days, hours: hours % HOURS_PER_DAY });
  }
  if (hours >= MIN_DISPLAYED_HOURS) {
    return i18n.t('live.duration.hours', { hours, minutes: minutes % MINUTES_PER_HOUR });
  }
  return i18n.t('live.duration.minutes', { minutes });
}

/** Returns the formatted time since `start`, and re-renders when it changes. */
export function useElapsedTime(start: string | null | undefined): string {
  return useClock((now) => (start ? formatElapsedTime(start, now) : MISSING_VALUE));
}
