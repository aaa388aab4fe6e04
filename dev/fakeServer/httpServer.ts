import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json } from 'node:stream/consumers';

import { type Failure, type FakeResponse, FakeServer } from './FakeServer';
import { attachRealtimeServer } from './realtimeServer';

const FAILURES: Failure[] = [401, 403, 500, 'hang', 'offline'];
const FAILURE_PATH_PREFIX = '/failure/';
const RESPONSE_HEADERS = {
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': 'Authorization, *',
};

async function handleRequest(
  server: FakeServer,
  request: IncomingMessage,
): Promise<FakeResponse | null> {
  const { method = 'GET', headers } = request;
  const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
  if (method === 'OPTIONS') {
    return { status: 200, body: null };
  }
  if (pathname.startsWith(FAILURE_PATH_PREFIX)) {
    const failure = FAILURES.find((candidate) => pathname === `${FAILURE_PATH_PREFIX}${candidate}`);
    server.clearFailures();
    if (failure) {
      server.setFailure(failure);
    }
    return { status: 200, body: { failure: failure ?? null } };
  }
  return server.handleRequest({
    method,
    path: pathname,
    params: Object.fromEntries(searchParams),
    body: headers['content-type'] === 'application/json' ? await json(request) : undefined,
    token: headers.authorization?.replace('Bearer ', ''),
  });
}

export function createFakeHttpServer(): Server {
  const server = new FakeServer();
  const httpServer = createServer((request, response) => {
    handleRequest(server, request)
      .then((result) =>
        result
          ? response.writeHead(result.status, RESPONSE_HEADERS).end(JSON.stringify(result.body))
          : response.destroy(),
      )
      .catch((error: unknown) => {
        console.error(error);
        response.writeHead(500, RESPONSE_HEADERS).end();
      });
  });
  attachRealtimeServer(httpServer, server);
  return httpServer;
}
