import type { RouteTable } from './types';

export function createLiveRoutes(): RouteTable {
  return {
    'GET /tables/totals': () => ({
      openAmount: '664.00',
      occupiedCount: 7,
      tableCount: 12,
      earliestOpenedAt: null,
    }),
  };
}
