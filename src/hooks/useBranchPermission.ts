import { usePermission } from './usePermissions';
import type { PermissionCode } from '../api/generated';

/** Checks whether the user holds the permission `code` for the branch `branchId`. */
export function useBranchPermission(code: PermissionCode, branchId: string | null): boolean {
  const permission = usePermission(code);
  if (!permission || !branchId) {
    return false;
  }
  return permission.allBranches || permission.branchIds.includes(branchId);
}
