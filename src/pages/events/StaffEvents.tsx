import { useNavigation } from '@react-navigation/native';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventList } from './EventList';
import { TypeFilter } from './TypeFilter';
import type { AuditEventType, StaffActivity } from '../../api/generated';
import { FilterBar } from '../../components/filters/FilterBar';
import { DetailFrame } from '../../components/layout/DetailFrame';
import { DetailPaneContext } from '../../components/layout/TwoPane';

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
  const isInDetailPane = use(DetailPaneContext);
  const typeFilter = <TypeFilter value={type} onChange={setType} />;
  return (
    <DetailFrame
      title={name}
      subtitle={`${branchName} · ${t('dates.last7Days')}`}
      actions={isInDetailPane && typeFilter}
    >
      {!isInDetailPane && <FilterBar>{typeFilter}</FilterBar>}
      <EventList
        filters={{ staffId, branchId, type }}
        onSelect={(eventId) => navigation.navigate('EventDetail', { eventId })}
      />
    </DetailFrame>
  );
}
