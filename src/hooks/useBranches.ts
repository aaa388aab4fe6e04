import { useState } from 'react';

import { useBranchCheck } from './usePermissions';
import { api, type BranchItem, type PermissionCode } from '../api/generated';
import { useCachedQuery } from '../api/useCachedQuery';

/** Returns the branches for which the user holds all `codes`. */
export function useBranches(...codes: PermissionCode[]): BranchItem[] {
  const isPermitted = useBranchCheck(...codes);
  const branches = useCachedQuery(api.endpoints.listBranches, undefined).data?.items ?? [];
  return branches.filter((branch) => isPermitted(branch.id));
}

/** Returns `branchId`, or null (all permitted branches) if `codes` do not cover that branch. */
export function usePermittedBranchId(
  branchId: string | null,
  ...codes: PermissionCode[]
): string | null {
  const isPermitted = useBranchCheck(...codes);
  return branchId !== null && isPermitted(branchId) ? branchId : null;
}

/** The state of a screen's own branch filter. */
export function useBranchFilter(
  code: PermissionCode,
): [branchId: string | null, setBranchId: (branchId: string | null) => void] {
  const [branchId, setBranchId] = useState<string | null>(null);
  return [usePermittedBranchId(branchId, code), setBranchId];
}
