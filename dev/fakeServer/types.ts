export interface FakeRequest {
  method: string;
  path: string;
  /** Query parameters, and the `:name` segments of the route. */
  params: Partial<Record<string, string>>;
  body: unknown;
  token: string | undefined;
}

/** Returns the response body, or throws `HttpError`. */
export type RouteHandler = (request: FakeRequest) => unknown;

/** Keys have the form "GET /events/:id". */
export type RouteTable = Record<string, RouteHandler>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`HTTP ${status}: ${code}`);
  }
}
