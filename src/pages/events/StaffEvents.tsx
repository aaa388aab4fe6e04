import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventList } from './EventList';
import { TypeFilter } from './TypeFilter';
import type { AuditEventType, StaffActivity } from '../../api/generated';
import { FilterBar } from '../../components/filters/FilterBar';
import { DetailFrame } from '../../components/layout/DetailFrame';

type StaffEventsProps = Pick<StaffActivity, 'staffId' | 'name' | 'branchId' | 'branchName'> & {
  initialType?: AuditEventType;
};

/** One person's events in one branch. */
export function StaffEvents({
  staffId,
  name,
  branchId,
  branchName,
  initialType,
}: StaffEventsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [type, setType] = useState(initialType ?? null);
  return (
    <DetailFrame title={name} subtitle={`${branchName} · ${t('dates.last7Days')}`}>
      <FilterBar>
        <TypeFilter value={type} onChange={setType} />
      </FilterBar>
      <EventList
        filters={{ staffId, branchId, type }}
        onSelect={(eventId) => navigation.navigate('EventDetail', { eventId })}
      />
    </DetailFrame>
  );
}
