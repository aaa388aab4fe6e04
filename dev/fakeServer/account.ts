import type { RouteTable } from './types';

export function createAccountRoutes(): RouteTable {
  return {};
}
