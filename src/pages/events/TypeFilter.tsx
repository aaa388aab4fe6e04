import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEventType } from '../../api/generated';
import { EVENT_TYPES } from '../../components/eventAppearance';
import { SelectChip } from '../../components/filters/SelectChip';

interface TypeFilterProps {
  /** Null selects all types. */
  value: AuditEventType | null;
  onChange: (type: AuditEventType | null) => void;
}

export function TypeFilter(props: TypeFilterProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('events.allTypes') },
    ...EVENT_TYPES.map((value) => ({ value, label: t(`events.typeGroups.${value}`) })),
  ];
  return <SelectChip {...props} title={t('events.type')} options={options} />;
}
