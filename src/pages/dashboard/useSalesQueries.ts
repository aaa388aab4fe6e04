import { useEffect, useRef } from 'react';

import { useDashboardFilters } from './useDashboardFilters';
import { api, type BranchSummaryPage, type SalesSummary } from '../../api/generated';
import type { QueryView } from '../../api/queryView';
import { useCachedQuery } from '../../api/useCachedQuery';
import type { RefreshHandler } from '../../components/layout/usePageScrollProps';
import { useToday } from '../../hooks/useClock';
import { useAppDispatch } from '../../redux/hooks';

export function useSalesSummary(): QueryView<SalesSummary> {
  const { period, date, branchId } = useDashboardFilters();
  return useCachedQuery(api.endpoints.getSummary, { period, date, branchId });
}

export function useBranchSummaries(): QueryView<BranchSummaryPage> {
  const { period, date } = useDashboardFilters();
  return useCachedQuery(api.endpoints.listBranchSummaries, { period, date });
}

/** Refetches the Dashboard's queries together, so that the cards keep agreeing with each other. */
export function useSalesRefresh(): RefreshHandler {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(api.util.invalidateTags(['sales', 'live', 'documents']));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}

/** Queries for the current period have no date argument, so a new business day must refetch them. */
export function useRefreshOnNewDay(): void {
  const dispatch = useAppDispatch();
  const today = useToday();
  const fetchedDateRef = useRef(today);
  useEffect(() => {
    if (fetchedDateRef.current !== today) {
      fetchedDateRef.current = today;
      dispatch(api.util.invalidateTags(['sales']));
    }
  }, [dispatch, today]);
}
