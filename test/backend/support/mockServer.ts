import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

interface RecordedRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Responder = (response: ServerResponse, request: RecordedRequest) => void;

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
});

export function registerCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

/** Starts a server on an ephemeral loopback port that records requests and closes after the test. */
export async function startMockServer(responder: Responder) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (request, response) => {
    const recordedRequest = {
      path: request.url,
      headers: request.headers,
      body: await text(request),
    };
    requests.push(recordedRequest);
    responder(response, recordedRequest);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

export function createResponder(status: number, body: string | object): Responder {
  return (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

/** `pendingResponse` resolves when a request has arrived; the test ends that response, or never does. */
export function createDeferredResponder() {
  let responder!: Responder;
  const pendingResponse = new Promise<ServerResponse>((resolve) => {
    responder = resolve;
  });
  return { responder, pendingResponse };
}
