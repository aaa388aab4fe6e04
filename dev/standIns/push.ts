import type { AuditEventItem } from '../../src/api/generated';
import { createEmitter } from '../../src/services/emitter';
import type {
  BackgroundTask,
  LocalNotification,
  NotificationDisplay,
  NotificationTarget,
  PushGateway,
} from '../../src/services/push';

/** Fires audit events locally while a device is registered. */
export class FakePushGateway implements PushGateway {
  deviceId: string | null = null;
  private readonly messages = createEmitter<AuditEventItem>();
  readonly onMessage = this.messages.subscribe;

  async register(deviceId: string): Promise<void> {
    this.deviceId = deviceId;
  }

  async unregister(): Promise<void> {
    this.deviceId = null;
  }

  fireEvent(event: AuditEventItem): void {
    if (this.deviceId) {
      this.messages.emit(event);
    }
  }
}

/** Records the notifications that it is asked to show. */
export class FakeNotificationDisplay implements NotificationDisplay {
  displayedNotifications: LocalNotification[] = [];
  private isPermissionGranted = false;
  private readonly taps = createEmitter<NotificationTarget>();

  constructor(
    private readonly options: {
      deniesPermission?: boolean;
      launchTarget?: NotificationTarget;
    } = {},
  ) {}

  async requestPermission(): Promise<void> {
    this.isPermissionGranted = !this.options.deniesPermission;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.isPermissionGranted) {
      this.displayedNotifications.push(notification);
    }
  }

  async dismissNotifications(): Promise<void> {
    this.displayedNotifications = [];
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
    if (this.options.launchTarget) {
      listener(this.options.launchTarget);
      this.options.launchTarget = undefined;
    }
    return this.taps.subscribe(listener);
  }

  tapLastNotification(): void {
    const notification = this.displayedNotifications.pop();
    if (notification) {
      this.taps.emit(notification.target);
    }
  }
}

/** Runs the defined task only when `runTask` is called. */
export class FakeBackgroundTask implements BackgroundTask {
  isScheduled = false;
  runTask?: () => Promise<void>;

  defineTask(runTask: () => Promise<void>): void {
    this.runTask = runTask;
  }

  async scheduleTask(): Promise<void> {
    this.isScheduled = true;
  }

  async cancelTask(): Promise<void> {
    this.isScheduled = false;
  }
}
