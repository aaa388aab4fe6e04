import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AuditEventItem } from '../../api/generated';
import { readJson, writeJson } from '../../services/jsonStorage';

const LOG_KEY = 'notificationLog';

/** The events that this device has processed. It is persisted, so that none notifies twice. */
export interface NotificationLog {
  /** Identifies the user and the business. */
  namespace: string;
  /** Every event up to this sequence is processed. Null until the first catch-up. */
  checkpoint: number | null;
  /** Processed events after `checkpoint`. The socket can skip or reorder events. */
  sequences: number[];
}

export async function readNotificationLog(namespace: string): Promise<NotificationLog> {
  const log = await readJson<NotificationLog>(LOG_KEY);
  return log?.namespace === namespace ? log : { namespace, checkpoint: null, sequences: [] };
}

export function isEventProcessed(log: NotificationLog, { sequence }: AuditEventItem): boolean {
  return sequence <= (log.checkpoint ?? 0) || log.sequences.includes(sequence);
}

export function recordEvent(log: NotificationLog, { sequence }: AuditEventItem): Promise<void> {
  return writeJson(LOG_KEY, { ...log, sequences: [...log.sequences, sequence] });
}

export function recordCheckpoint(log: NotificationLog, latestSequence: number): Promise<void> {
  // latestSequence is 0 when the last 7 days have no event.
  const checkpoint = Math.max(log.checkpoint ?? 0, latestSequence);
  const sequences = log.sequences.filter((sequence) => sequence > checkpoint);
  return writeJson(LOG_KEY, { ...log, checkpoint, sequences });
}

export function clearNotificationLog(): Promise<void> {
  return AsyncStorage.removeItem(LOG_KEY);
}
