import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BranchComparison } from './BranchComparison';
import { PeriodSwitch } from './PeriodSwitch';
import { BRANCH_METRICS, useBranchSort } from './useBranchSort';
import { useSalesRefresh } from './useSalesQueries';
import { FilterBar } from '../../components/filters/FilterBar';
import { SelectChip } from '../../components/filters/SelectChip';
import { ScrollPage } from '../../components/layout/ScrollPage';

export function BranchesTab(): ReactElement {
  const { t } = useTranslation();
  const sort = useBranchSort();
  const refreshSales = useSalesRefresh();
  return (
    <>
      <FilterBar>
        <PeriodSwitch />
        <SelectChip
          title={t('dashboard.compareBy')}
          options={BRANCH_METRICS.map((value) => ({
            value,
            label: t(`dashboard.metrics.${value}`),
          }))}
          value={sort.metric}
          onChange={sort.selectMetric}
        />
      </FilterBar>
      <ScrollPage onRefresh={refreshSales}>
        <BranchComparison sort={sort} />
      </ScrollPage>
    </>
  );
}
