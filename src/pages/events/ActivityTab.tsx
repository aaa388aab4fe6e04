import { type Route, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventDetail } from './EventDetail';
import { EventList } from './EventList';
import { TypeFilter } from './TypeFilter';
import type { AuditEventType } from '../../api/generated';
import { BranchFilter } from '../../components/filters/BranchFilter';
import { FilterBar } from '../../components/filters/FilterBar';
import { TwoPane } from '../../components/layout/TwoPane';
import { EmptyState } from '../../components/states/EmptyState';
import { useBranchFilter } from '../../hooks/useBranches';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import type { ActivityParams } from '../../hooks/useOpenEvents';
import { EventsIcon } from '../../theme/icons';

interface ActivityProps {
  /** The list is mounted for one visit of the Events tab, which bounds its unread dots. */
  isTabSelected: boolean;
}

function FilteredActivity({ isTabSelected }: ActivityProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [branchId, setBranchId] = useBranchFilter('event.view');
  const [type, setType] = useState<AuditEventType | null>(null);
  const [selectedEventId, selectEvent] = useDetailSelection((eventId: string) =>
    navigation.navigate('EventDetail', { eventId }),
  );

  const list = (
    <>
      <FilterBar>
        <BranchFilter permissions={['event.view']} value={branchId} onChange={setBranchId} />
        <TypeFilter value={type} onChange={setType} />
      </FilterBar>
      {isTabSelected && (
        <EventList
          filters={{ branchId, type }}
          selectedEventId={selectedEventId}
          onSelect={selectEvent}
        />
      )}
    </>
  );
  const detail = selectedEventId ? (
    <EventDetail key={selectedEventId} eventId={selectedEventId} />
  ) : (
    <EmptyState
      icon={EventsIcon}
      title={t('events.placeholderTitle')}
      message={t('events.placeholderMessage')}
    />
  );
  return <TwoPane list={list} detail={detail} />;
}

export function ActivityTab(props: ActivityProps): ReactElement {
  const { params } = useRoute<Route<'Activity', ActivityParams>>();
  return <FilteredActivity key={params?.openedAt} {...props} />;
}
