import type { RouteTable } from './types';

export function createReportsRoutes(): RouteTable {
  return {};
}
