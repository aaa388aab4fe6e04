import { useState } from 'react';

import type { SortDirection } from '../../components/SortHeader';

export const BRANCH_METRICS = ['turnover', 'receiptCount', 'averageReceipt'] as const;
export type BranchMetric = (typeof BRANCH_METRICS)[number];

export interface BranchSort {
  metric: BranchMetric;
  direction: SortDirection;
  selectMetric: (metric: BranchMetric) => void;
  /** Sorts by `metric`, or reverses the direction if the table is already sorted by it. */
  toggleSort: (metric: BranchMetric) => void;
}

export function useBranchSort(): BranchSort {
  const [sort, setSort] = useState<Pick<BranchSort, 'metric' | 'direction'>>({
    metric: 'turnover',
    direction: 'desc',
  });
  return {
    ...sort,
    selectMetric: (metric) => setSort({ metric, direction: 'desc' }),
    toggleSort: (metric) => {
      const isReversal = metric === sort.metric && sort.direction === 'desc';
      setSort({ metric, direction: isReversal ? 'asc' : 'desc' });
    },
  };
}
