import { createRouteTable } from './routeTable';
import { type FakeRequest, HttpError, type RouteHandler } from './types';

const ERROR_CODES = { 401: 'unauthorized', 403: 'forbidden', 500: 'internal_server_error' };
const ALL_ROUTES = '*';

/** An HTTP status, a request that never completes, or a connection error. */
export type Failure = keyof typeof ERROR_CODES | 'hang' | 'offline';

export interface FakeResponse {
  status: number;
  body: unknown;
}

function matchRoute(route: string, { method, path }: FakeRequest): RegExpExecArray | null {
  return new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(`${method} ${path}`);
}

/** Answers the app's requests with fixed records. It holds no business rules. */
export class FakeServer {
  private readonly routes = createRouteTable();
  private readonly failures = new Map<string, Failure>();
  private readonly requestLog: { route: string; request: FakeRequest }[] = [];

  setHandler(route: string, handler: RouteHandler): void {
    this.routes[route] = handler;
  }

  setFailure(failure: Failure, route = ALL_ROUTES): void {
    this.failures.set(route, failure);
  }

  clearFailures(): void {
    this.failures.clear();
  }

  listRequests(route: string): FakeRequest[] {
    return this.requestLog.filter((entry) => entry.route === route).map((entry) => entry.request);
  }

  /** Resolves to null for a connection error. */
  async handleRequest(rawRequest: FakeRequest): Promise<FakeResponse | null> {
    const [route, handler] =
      Object.entries(this.routes).find(([pattern]) => matchRoute(pattern, rawRequest)) ?? [];
    if (!route || !handler) {
      throw new Error(`The fake server has no route for ${rawRequest.method} ${rawRequest.path}`);
    }
    const request = {
      ...rawRequest,
      params: { ...rawRequest.params, ...matchRoute(route, rawRequest)?.groups },
    };
    this.requestLog.push({ route, request });

    const failure = this.failures.get(route) ?? this.failures.get(ALL_ROUTES);
    if (failure === 'offline') {
      return null;
    }
    if (failure === 'hang') {
      return new Promise(() => undefined);
    }
    try {
      if (failure) {
        throw new HttpError(failure, ERROR_CODES[failure]);
      }
      return { status: 200, body: (await handler(request)) ?? null };
    } catch (error) {
      if (error instanceof HttpError) {
        return { status: error.status, body: { code: error.code, detail: error.message } };
      }
      throw error;
    }
  }
}
