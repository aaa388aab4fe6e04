import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import type { NotificationDisplay, NotificationTarget } from '../services/push';

const CHANNEL_ID = 'events';

export const deviceNotifications: NotificationDisplay = {
  async requestPermission() {
    if (Platform.OS === 'android') {
      // Android 13 shows the permission prompt only after a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('events.notifications.channel'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    // Before the first prompt, Android 13 reports the status "denied", not "undetermined".
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) {
      await Notifications.requestPermissionsAsync();
    }
  },

  async showNotification({ id, title, body, target }) {
    const { granted } = await Notifications.getPermissionsAsync();
    if (granted) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target, sound: true },
        // A trigger with only a channel delivers immediately, on iOS too.
        trigger: { channelId: CHANNEL_ID },
      });
    }
  },

  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data as NotificationTarget);
      }
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
