import { createAccountRoutes } from './account';
import { createAuthRoutes } from './auth';
import { createDocumentsRoutes } from './documents';
import { createEventsRoutes } from './events';
import { createLiveRoutes } from './live';
import { createMessagesRoutes } from './messages';
import { createProductsRoutes } from './products';
import { createReportsRoutes } from './reports';
import { createSalesRoutes } from './sales';
import type { RouteTable } from './types';

export function createRouteTable(): RouteTable {
  return {
    'GET /health': () => ({ status: 'ok' }),
    ...createAuthRoutes(),
    ...createSalesRoutes(),
    ...createAccountRoutes(),
    ...createDocumentsRoutes(),
    ...createEventsRoutes(),
    ...createLiveRoutes(),
    ...createMessagesRoutes(),
    ...createProductsRoutes(),
    ...createReportsRoutes(),
  };
}
