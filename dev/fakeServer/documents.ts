import type { RouteTable } from './types';

export function createDocumentsRoutes(): RouteTable {
  return { 'GET /documents/pending-count': () => ({ count: 3 }) };
}
