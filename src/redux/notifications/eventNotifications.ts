import { AppState } from 'react-native';

import { buildNotifications, MAX_EVENT_NOTIFICATION_COUNT } from './notificationContent';
import {
  isEventProcessed,
  type NotificationLog,
  readNotificationLog,
  recordCheckpoint,
  recordEvent,
} from './notificationLog';
import { eventsApi } from '../../api/eventsApi';
import { api, type AuditEventItem, type AuditEventType } from '../../api/generated';
import type { Cursor } from '../../api/usePagedQuery';
import type { AppServices } from '../../services/AppServices';
import { selectBusiness, selectCacheNamespace } from '../sessionSlice';
import type { AppThunk } from '../store';

const SETTINGS_MAX_AGE_SECONDS = 60;

type AsyncThunk<Result = void> = AppThunk<Promise<Result>>;

const operationQueues = new WeakMap<AppServices, Promise<void>>();

/** Runs notification operations one at a time, and reports their exceptions. */
export function enqueueOperation(operation: AsyncThunk): AsyncThunk {
  return (dispatch, _getState, services) => {
    const queue = (operationQueues.get(services) ?? Promise.resolve())
      .then(() => dispatch(operation))
      .catch((error: unknown) => services.crashReporter.reportError(error));
    operationQueues.set(services, queue);
    return queue;
  };
}

/** Enqueues an operation on the active business's log. It is dropped if the business changes. */
function enqueueLogOperation(createOperation: (log: NotificationLog) => AsyncThunk): AsyncThunk {
  return (dispatch, getState) => {
    const namespace = selectCacheNamespace(getState());
    return dispatch(
      enqueueOperation(async () => {
        if (namespace && namespace === selectCacheNamespace(getState())) {
          await dispatch(createOperation(await readNotificationLog(namespace)));
        }
      }),
    );
  };
}

/** Resolves to no type in the foreground, and to undefined if the settings are unavailable. */
function getNotifiedTypes(): AsyncThunk<AuditEventType[] | undefined> {
  return async (dispatch) => {
    if (AppState.currentState === 'active') {
      return [];
    }
    const options = { subscribe: false, forceRefetch: SETTINGS_MAX_AGE_SECONDS };
    const { data } = await dispatch(
      api.endpoints.getNotificationSettings.initiate(undefined, options),
    );
    return data?.eventTypes;
  };
}

function showNotifications(events: AuditEventItem[], namespace: string): AsyncThunk {
  return async (_dispatch, getState, { notifications }) => {
    const currency = selectBusiness(getState())?.currency;
    if (currency && namespace === selectCacheNamespace(getState())) {
      for (const notification of buildNotifications(events, { namespace, currency })) {
        await notifications.showNotification(notification);
      }
    }
  };
}

/** Processes an event from the push gateway. After a failed request, a catch-up processes it. */
export function notifyEvent(event: AuditEventItem): AsyncThunk {
  return enqueueLogOperation((log) => async (dispatch) => {
    const notifiedTypes = await dispatch(getNotifiedTypes());
    if (!notifiedTypes || isEventProcessed(log, event)) {
      return;
    }
    await recordEvent(log, event);
    if (notifiedTypes.includes(event.type)) {
      await dispatch(showNotifications([event], log.namespace));
    }
  });
}

/** Fetches the events to notify, newest first. Resolves to undefined if a request fails. */
function fetchMissedEvents(
  log: NotificationLog,
  notifiedTypes: AuditEventType[],
): AsyncThunk<{ events: AuditEventItem[]; latestSequence: number } | undefined> {
  const isMissed = (event: AuditEventItem): boolean =>
    notifiedTypes.includes(event.type) && !event.read && !isEventProcessed(log, event);
  return async (dispatch) => {
    const events: AuditEventItem[] = [];
    const params = { afterSequence: log.checkpoint ?? 0, cursor: null as Cursor };
    let latestSequence: number | undefined;
    do {
      const { data: page } = await dispatch(
        eventsApi.endpoints.fetchEventsAfter.initiate({ ...params }, { track: false }),
      );
      if (!page) {
        return undefined;
      }
      events.push(...page.items.filter(isMissed));
      latestSequence ??= page.latestSequence;
      params.cursor = page.nextCursor;
    } while (
      params.cursor &&
      notifiedTypes.length > 0 &&
      events.length <= MAX_EVENT_NOTIFICATION_COUNT
    );
    return { events, latestSequence };
  };
}

/** Processes the events after the log's checkpoint. The first call only sets the checkpoint. */
export function notifyMissedEvents(): AsyncThunk {
  return enqueueLogOperation((log) => async (dispatch) => {
    const notifiedTypes = log.checkpoint === null ? [] : await dispatch(getNotifiedTypes());
    const missed = notifiedTypes && (await dispatch(fetchMissedEvents(log, notifiedTypes)));
    if (missed) {
      await recordCheckpoint(log, missed.latestSequence);
      await dispatch(showNotifications(missed.events, log.namespace));
    }
  });
}
