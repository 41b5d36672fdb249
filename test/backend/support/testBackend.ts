import { parseConfig } from '../../../backend/config';
import type { LogEntry } from '../../../backend/logger';
import { startServer } from '../../../backend/server';
import { buildCompletion, buildRequest } from './builders';
import { createResponder, registerCleanup, startMockServer, type Responder } from './mockServer';

export const API_KEY = 'test-api-key';
export const MODEL_ID = 'test-model';

export function buildEnvironment(modelBaseUrl: string) {
  return {
    HOST: '127.0.0.1',
    PORT: '0',
    MODEL_BASE_URL: modelBaseUrl,
    MODEL_API_KEY: API_KEY,
    MODEL_ID,
  };
}

/** Starts the real server in front of a mock model server. Both close after the test. */
export async function startTestBackend({
  modelResponder = createResponder(200, buildCompletion()),
  environment = {},
}: { modelResponder?: Responder; environment?: Record<string, string> } = {}) {
  const modelServer = await startMockServer(modelResponder);
  const logEntries: LogEntry[] = [];
  const config = parseConfig({ ...buildEnvironment(`${modelServer.url}/v1/`), ...environment });
  const server = await startServer(config, (entry) => logEntries.push(entry));
  registerCleanup(server.shutDown);
  return {
    url: `http://127.0.0.1:${server.port}`,
    modelRequests: modelServer.requests,
    logEntries,
  };
}

export async function postExtraction(
  backendUrl: string,
  body: string | object = buildRequest(),
  headers: Record<string, string> = {},
) {
  const response = await fetch(`${backendUrl}/extract-template`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}
