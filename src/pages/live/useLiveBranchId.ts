import { usePermittedBranchId } from '../../hooks/useBranches';
import { useAppSelector } from '../../redux/hooks';

/** Live shares the Dashboard's branch filter, so that both show the same open-table amount. */
export function useLiveBranchId(): string | null {
  const branchId = useAppSelector((state) => state.filters.branchId);
  return usePermittedBranchId(branchId, 'live.view');
}
