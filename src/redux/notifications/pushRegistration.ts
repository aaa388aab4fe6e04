import { isAnyOf } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import { enqueueOperation, notifyEvent, notifyMissedEvents } from './eventNotifications';
import { clearNotificationLog } from './notificationLog';
import type { Unsubscribe } from '../../services/AppServices';
import { readJson, writeJson } from '../../services/jsonStorage';
import { restoreState } from '../persistence';
import { businessSelected, sessionEnded } from '../sessionSlice';
import type { AppThunk, StartListening } from '../store';

const DEVICE_ID_KEY = 'pushDeviceId';

async function getDeviceId(): Promise<string> {
  const deviceId = (await readJson<string>(DEVICE_ID_KEY)) ?? randomUUID();
  await writeJson(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

function registerDevice(): AppThunk<Promise<void>> {
  return enqueueOperation(async (_dispatch, _getState, { backgroundTask, pushGateway }) => {
    await pushGateway.register(await getDeviceId());
    await backgroundTask.scheduleTask();
  });
}

function unregisterDevice(): AppThunk<Promise<void>> {
  return enqueueOperation(async (_dispatch, _getState, services) => {
    await Promise.all([
      services.notifications.dismissNotifications(),
      services.pushGateway.unregister(),
      services.backgroundTask.cancelTask(),
      clearNotificationLog(),
    ]);
  });
}

/** Registers the device, and notifies its events until the returned function is called. */
export function startPushNotifications(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { crashReporter, notifications, pushGateway, realtimeChannel }) => {
    notifications.requestPermission().catch((error: unknown) => crashReporter.reportError(error));
    void dispatch(registerDevice());
    void dispatch(notifyMissedEvents());
    const unsubscribeFromMessages = pushGateway.onMessage((event) => {
      void dispatch(notifyEvent(event));
    });
    const unsubscribeFromStatus = realtimeChannel.subscribeToStatus((isConnected) => {
      if (isConnected) {
        void dispatch(notifyMissedEvents());
      }
    });
    return () => {
      unsubscribeFromMessages();
      unsubscribeFromStatus();
    };
  };
}

/** The body of the background task, which can run without any rendered component. */
export function runBackgroundCatchUp(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(restoreState());
    if (getState().session.permissions?.some(({ code }) => code === 'event.view')) {
      await dispatch(notifyMissedEvents());
    }
  };
}

export function addPushListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(businessSelected, sessionEnded),
    effect: (_action, { dispatch }) => dispatch(unregisterDevice()),
  });
}
