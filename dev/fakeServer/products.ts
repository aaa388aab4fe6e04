import type { RouteTable } from './types';

export function createProductsRoutes(): RouteTable {
  return {};
}
