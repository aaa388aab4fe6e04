const EVENT_WINDOW_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns the timestamp of the oldest event that the app lists at `now`. */
export function getEventWindowStart(now: number): number {
  return now - EVENT_WINDOW_MS;
}
