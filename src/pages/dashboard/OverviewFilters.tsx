import type { ReactElement } from 'react';

import { PeriodSwitch } from './PeriodSwitch';
import { useDashboardFilters } from './useDashboardFilters';
import { BranchFilter } from '../../components/filters/BranchFilter';

export function OverviewFilters(): ReactElement {
  const { branchId, changeFilters } = useDashboardFilters();
  return (
    <>
      <PeriodSwitch />
      <BranchFilter
        permissions={['sales.view']}
        value={branchId}
        onChange={(value) => changeFilters({ branchId: value })}
      />
    </>
  );
}
