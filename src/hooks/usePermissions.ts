import type { Permission, PermissionCode } from '../api/generated';
import { useAppSelector } from '../redux/hooks';

function isUsable(permission: Permission): boolean {
  // A price applies to every branch, so a grant for only some branches allows nothing.
  return permission.code !== 'price.edit' || permission.allBranches;
}

/** Returns a function that checks whether the user holds a permission. */
export function usePermissionCheck(): (code: PermissionCode) => boolean {
  const permissions = useAppSelector((state) => state.session.permissions) ?? [];
  return (code) =>
    permissions.some((permission) => permission.code === code && isUsable(permission));
}

export function usePermission(code: PermissionCode): Permission | undefined {
  return useAppSelector((state) =>
    state.session.permissions?.find((permission) => permission.code === code),
  );
}

/** Returns a function that checks whether the user holds all `codes` for a branch. */
export function useBranchCheck(...codes: PermissionCode[]): (branchId: string) => boolean {
  const permissions = useAppSelector((state) => state.session.permissions) ?? [];
  return (branchId) => {
    const grantedCodes = permissions
      .filter(({ allBranches, branchIds }) => allBranches || branchIds.includes(branchId))
      .map(({ code }) => code);
    return codes.every((code) => grantedCodes.includes(code));
  };
}
