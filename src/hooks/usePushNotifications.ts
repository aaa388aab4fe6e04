import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useOpenEvents } from './useOpenEvents';
import { usePermission } from './usePermissions';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { startPushNotifications } from '../redux/notifications/pushRegistration';
import { selectCacheNamespace } from '../redux/sessionSlice';
import type { NotificationTarget } from '../services/push';
import { useServices } from '../services/ServicesContext';

/** Notifies the events of the active business, and opens the event of a tapped notification. */
export function usePushNotifications(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openEvents = useOpenEvents();
  const { notifications } = useServices();
  const activeNamespace = useAppSelector(selectCacheNamespace);
  const canViewEvents = usePermission('event.view') !== undefined;

  const openTarget = useEffectEvent(({ namespace, eventId }: NotificationTarget) => {
    if (!canViewEvents || namespace !== activeNamespace) {
      return;
    }
    if (eventId) {
      navigation.navigate('EventDetail', { eventId });
    } else {
      openEvents();
    }
  });

  useEffect(
    () => (canViewEvents ? dispatch(startPushNotifications()) : undefined),
    [canViewEvents, dispatch],
  );

  useEffect(() => notifications.subscribeToTaps((target) => openTarget(target)), [notifications]);
}
