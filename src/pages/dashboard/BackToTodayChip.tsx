import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboardFilters } from './useDashboardFilters';
import { Chip } from '../../components/filters/Chip';

/** Stays outside the cards, so that it is also reachable when an earlier period fails to load. */
export function BackToTodayChip(): ReactElement | null {
  const { t } = useTranslation();
  const { date, changeFilters } = useDashboardFilters();
  if (date === null) {
    return null;
  }
  return (
    <Chip
      isSelected
      label={t('dates.today')}
      accessibilityLabel={t('dashboard.backToToday')}
      onPress={() => changeFilters({ date: null })}
    />
  );
}
