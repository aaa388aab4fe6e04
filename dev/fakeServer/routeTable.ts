import { createAuthRoutes } from './auth';
import { createSalesRoutes } from './sales';
import type { RouteTable } from './types';

export function createRouteTable(): RouteTable {
  return {
    'GET /health': () => ({ status: 'ok' }),
    ...createAuthRoutes(),
    ...createSalesRoutes(),
  };
}
