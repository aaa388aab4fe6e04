import type { FakeServer } from './FakeServer';
import type { RouteTable } from './types';

export function replaceRoutes(server: FakeServer, routes: RouteTable): void {
  for (const [route, handler] of Object.entries(routes)) {
    server.setHandler(route, handler);
  }
}
