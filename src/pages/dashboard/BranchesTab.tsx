import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BranchComparison } from './BranchComparison';
import { PeriodSwitch } from './PeriodSwitch';
import { SilentTillNotice } from './SilentTillNotice';
import { BRANCH_METRICS, useBranchSort } from './useBranchSort';
import { useBranchSummaries, useSalesRefresh } from './useSalesQueries';
import { FilterBar } from '../../components/filters/FilterBar';
import { SelectChip } from '../../components/filters/SelectChip';
import { ScrollPage } from '../../components/layout/ScrollPage';

export function BranchesTab(): ReactElement {
  const { t } = useTranslation();
  const sort = useBranchSort();
  const silentTills = useBranchSummaries().data?.silentTills ?? [];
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
        <SilentTillNotice tills={silentTills} />
        <BranchComparison sort={sort} />
      </ScrollPage>
    </>
  );
}
