import type { RouteTable } from './types';

export function createEventsRoutes(): RouteTable {
  return {};
}
