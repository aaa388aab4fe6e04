import { usePermission } from './usePermissions';
import { api, type BranchItem, type PermissionCode } from '../api/generated';
import { useCachedQuery } from '../api/useCachedQuery';

/** Returns the branches for which the user holds the permission `code`. */
export function useBranches(code: PermissionCode): BranchItem[] {
  const permission = usePermission(code);
  const branches = useCachedQuery(api.endpoints.listBranches, undefined).data?.items ?? [];
  return permission?.allBranches
    ? branches
    : branches.filter((branch) => permission?.branchIds.includes(branch.id));
}
