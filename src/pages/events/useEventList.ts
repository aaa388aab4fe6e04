import { useIsFocused } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { type EventFilters, eventsApi } from '../../api/eventsApi';
import {
  type AuditEventItem,
  type AuditEventPage,
  useMarkEventsReadMutation,
} from '../../api/generated';
import { type PagedQueryView, usePagedQuery } from '../../api/usePagedQuery';
import type { ListSection } from '../../components/lists/GroupedList';
import { getEventWindowStart } from '../../domain/eventWindow';
import { useClock } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsForeground } from '../../hooks/useIsForeground';

const MINUTE_MS = 60_000;

interface EventListController {
  query: PagedQueryView<AuditEventPage>;
  sections: ListSection<AuditEventItem>[];
  /** True for an unread event, and for one that this list has marked as read. */
  isNewEvent: (event: AuditEventItem) => boolean;
}

/**
 * Marks the loaded events as read each time the list becomes visible or its filters change, and
 * returns their ids. An event that arrives later stays unread.
 */
function useReadMarking(filters: EventFilters, query: PagedQueryView<AuditEventPage>): string[] {
  const [markEventsRead] = useMarkEventsReadMutation();
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const loadedPage = query.isFetching || query.error ? undefined : query.data;
  const filterKey = JSON.stringify(filters);
  const markedFilterKeyRef = useRef<string | null>(null);

  const markPageRead = useEffectEvent(async (page: AuditEventPage) => {
    const unreadIds = page.items.filter((event) => !event.read).map((event) => event.id);
    // Pages that are not loaded yet can hold unread events too.
    if (unreadIds.length > 0 || page.nextCursor) {
      await markEventsRead({ markReadRequest: { ...filters, upToSequence: page.latestSequence } });
      setMarkedIds((ids) => [...ids, ...unreadIds]);
    }
  });

  useEffect(() => {
    if (!isVisible) {
      markedFilterKeyRef.current = null;
    } else if (loadedPage && markedFilterKeyRef.current !== filterKey) {
      markedFilterKeyRef.current = filterKey;
      void markPageRead(loadedPage);
    }
  }, [filterKey, isVisible, loadedPage]);

  return markedIds;
}

export function useEventList(filters: EventFilters): EventListController {
  const { formatDay } = useFormatters();
  const query = usePagedQuery(eventsApi.endpoints.listEventPages, filters);
  const markedIds = useReadMarking(filters, query);
  // A cached list can hold events that have since left the window.
  const windowStart = useClock((now) => getEventWindowStart(now - (now % MINUTE_MS)));
  const events = query.data?.items.filter((event) => Date.parse(event.at) >= windowStart);
  const eventsByDay = groupBy(events, (event) => formatDay(event.at));
  return {
    query,
    sections: Object.entries(eventsByDay).map(([title, data]) => ({ key: title, title, data })),
    isNewEvent: (event) => !event.read || markedIds.includes(event.id),
  };
}
