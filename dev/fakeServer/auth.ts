import type {
  Account,
  BranchPage,
  LoginRequest,
  LoginResponse,
  PermissionCode,
  PermissionPage,
  RefreshRequest,
  SelectBusinessRequest,
  SessionTokens,
} from '../../src/api/generated';
import accounts from '../accounts.json';
import { aoiCoffee, branches, harbourGroup } from './businesses';
import { HttpError, type RouteTable } from './types';

const ALL_PERMISSIONS: PermissionCode[] = [
  'sales.view',
  'live.view',
  'event.view',
  'doc.view',
  'doc.upload',
  'doc.approve',
  'report.run',
  'profit.view',
  'price.edit',
  'message.send',
];

export const account: Account = {
  user: { id: 'user-owner', name: accounts.owner.name, email: accounts.owner.email },
  businesses: [aoiCoffee, harbourGroup],
};

/** Tokens have the form "access:<business id>:<generation>". */
export function buildTokens(businessId: string | null, generation = 1): SessionTokens {
  return {
    token: `access:${businessId ?? ''}:${generation}`,
    refreshToken: `refresh:${businessId ?? ''}:${generation}`,
    userId: account.user.id,
    businessId,
    expiresAt: '2027-01-08T18:55:00Z',
  };
}

export function buildPermissions(codes: PermissionCode[]): PermissionPage {
  const branchIds = branches.map((branch) => branch.id);
  return { items: codes.map((code) => ({ code, branchIds, allBranches: true })), nextCursor: null };
}

/** Grants `code` for the branch `branchId` only, and every other permission for all branches. */
export function buildRestrictedPermissions(code: PermissionCode, branchId: string): PermissionPage {
  const { items } = buildPermissions(ALL_PERMISSIONS.filter((otherCode) => otherCode !== code));
  return {
    items: [...items, { code, branchIds: [branchId], allBranches: false }],
    nextCursor: null,
  };
}

export function createAuthRoutes(): RouteTable {
  return {
    'POST /auth/login': ({ body }): LoginResponse => {
      const { email, password } = body as LoginRequest;
      if (email !== accounts.owner.email || password !== accounts.owner.password) {
        throw new HttpError(401, 'invalid_credentials');
      }
      return { ...account, session: buildTokens(null) };
    },
    'POST /auth/select-business': ({ body }) =>
      buildTokens((body as SelectBusinessRequest).businessId),
    'POST /auth/refresh': ({ body }) => {
      const [, businessId = '', generation] = (body as RefreshRequest).refreshToken.split(':');
      return buildTokens(businessId || null, Number(generation) + 1);
    },
    'POST /auth/logout': () => null,
    'GET /account': () => account,
    'GET /permissions': () => buildPermissions(ALL_PERMISSIONS),
    'GET /branches': (): BranchPage => ({ items: branches, nextCursor: null }),
  };
}
