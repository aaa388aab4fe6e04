import type { RouteTable } from './types';

export function createMessagesRoutes(): RouteTable {
  return {};
}
