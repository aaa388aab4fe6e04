import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow } from './EventRow';
import { useEventList } from './useEventList';
import type { EventFilters } from '../../api/eventsApi';
import { GroupedList } from '../../components/lists/GroupedList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { BellIcon } from '../../theme/icons';

interface EventListProps {
  filters: EventFilters;
  selectedEventId?: string;
  onSelect: (eventId: string) => void;
}

export function EventList({ filters, selectedEventId, onSelect }: EventListProps): ReactElement {
  const { t } = useTranslation();
  const { query, sections, isNewEvent } = useEventList(filters);
  return (
    <QueryBoundary
      query={query}
      skeleton={<ListSkeleton rowCount={8} />}
      errorMessage={t('events.loadFailed')}
    >
      {() => (
        <GroupedList
          query={query}
          sections={sections}
          renderRow={(event) => (
            <EventRow
              event={event}
              isNew={isNewEvent(event)}
              isSelected={event.id === selectedEventId}
              onPress={() => onSelect(event.id)}
            />
          )}
          emptyState={
            <EmptyState
              icon={BellIcon}
              title={t('events.emptyTitle')}
              message={t(filters.type ? 'events.emptyFilteredMessage' : 'events.emptyMessage')}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
