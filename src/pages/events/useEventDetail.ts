import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { api, type AuditEventDetail, useMarkEventsReadMutation } from '../../api/generated';
import type { QueryView } from '../../api/queryView';
import { useCachedQuery } from '../../api/useCachedQuery';

const RECEIPT_POLL_INTERVAL_MS = 10_000;

/** Loads an event and marks it as read. */
export function useEventDetail(eventId: string): QueryView<AuditEventDetail> {
  const query = useCachedQuery(api.endpoints.getEvent, { id: eventId });
  const [markEventsRead] = useMarkEventsReadMutation();
  const isFocused = useIsFocused();
  const isUnread = query.data?.read === false;

  // An event can arrive before its receipt, whose arrival no realtime event announces.
  api.endpoints.getEvent.useQuerySubscription(
    { id: eventId },
    {
      skip: !isFocused || query.data?.receipt !== null,
      pollingInterval: RECEIPT_POLL_INTERVAL_MS,
      skipPollingIfUnfocused: true,
    },
  );

  useEffect(() => {
    if (isUnread) {
      void markEventsRead({ markReadRequest: { eventIds: [eventId] } });
    }
  }, [eventId, isUnread, markEventsRead]);

  return query;
}
