import type { Unsubscribe } from './AppServices';
import type { AuditEventItem } from '../api/generated';

/** Delivers audit events to this device between `register` and `unregister`. */
export interface PushGateway {
  register: (deviceId: string) => Promise<void>;
  unregister: () => Promise<void>;
  onMessage: (handler: (event: AuditEventItem) => void) => Unsubscribe;
}

export type NotificationTarget = {
  /** Identifies the user and the business that the notification belongs to. */
  namespace: string;
  /** Absent when the notification opens the event list. */
  eventId?: string;
};

export interface LocalNotification {
  /** A notification replaces a displayed one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface NotificationDisplay {
  /** Prompts if the permission is missing and the system still allows a prompt. */
  requestPermission: () => Promise<void>;
  /** Does nothing when the permission is denied. */
  showNotification: (notification: LocalNotification) => Promise<void>;
  dismissNotifications: () => Promise<void>;
  /** `listener` also receives the tap that launched the app, once. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => Unsubscribe;
}

/** A task that the operating system runs periodically while the app is not in use. */
export interface BackgroundTask {
  /** Call while the entry module is evaluated: a background launch renders no component. */
  defineTask: (runTask: () => Promise<void>) => void;
  scheduleTask: () => Promise<void>;
  cancelTask: () => Promise<void>;
}
