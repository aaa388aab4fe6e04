import * as Notifications from 'expo-notifications';

import { deviceNotifications } from './deviceNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const target = { namespace: 'user:business', eventId: 'event-1' };
const notification = { id: 'event-1', title: 'Discount · €2.00', body: 'Cashier 4', target };
const response = {
  notification: { request: { content: { data: target } } },
} as unknown as Notifications.NotificationResponse;

function setPermission(permission: { granted: boolean; canAskAgain?: boolean }) {
  library.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  );
}

it.each([
  { granted: false, canAskAgain: true, promptCount: 1 },
  { granted: false, canAskAgain: false, promptCount: 0 },
  { granted: true, canAskAgain: true, promptCount: 0 },
])(
  'prompts $promptCount times with granted=$granted and canAskAgain=$canAskAgain',
  async ({ promptCount, ...permission }) => {
    setPermission(permission);

    await deviceNotifications.requestPermission();

    expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(promptCount);
  },
);

it('schedules a notification immediately on the events channel', async () => {
  setPermission({ granted: true });

  await deviceNotifications.showNotification(notification);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'event-1',
    content: { title: 'Discount · €2.00', body: 'Cashier 4', data: target, sound: true },
    trigger: { channelId: 'events' },
  });
});

it('schedules nothing without the permission', async () => {
  setPermission({ granted: false });

  await deviceNotifications.showNotification(notification);

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  deviceNotifications.subscribeToTaps(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);

  expect(listener.mock.calls).toEqual([[target]]);
});

it('consumes the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  deviceNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
