import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDashboardFilters } from './useDashboardFilters';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { PERIODS } from '../../domain/periods';

export function PeriodSwitch(): ReactElement {
  const { t } = useTranslation();
  const { period, changeFilters } = useDashboardFilters();
  return (
    <SegmentedControl
      label={t('dashboard.period')}
      options={PERIODS.map((value) => ({ value, label: t(`dashboard.periods.${value}`) }))}
      value={period}
      onChange={(value) => changeFilters({ period: value })}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({ control: { flexGrow: 1, flexBasis: 156, maxWidth: 284 } });
