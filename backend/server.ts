import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { BackendConfig } from './config';
import type { LogWriter } from './logger';

/** The app gives up after 30 s, so no client waits for a request that is older. */
const REQUEST_TIMEOUT_MS = 30_000;

interface RunningServer {
  port: number;
  /** Stops accepting connections and resolves when the requests in progress are answered. */
  shutDown(): Promise<void>;
}

export async function startServer(
  config: BackendConfig,
  writeLog: LogWriter,
): Promise<RunningServer> {
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, createApp(config, writeLog));
  // server.close() ends only the keep-alive connections that are idle when it is called.
  server.on('request', (_request, response) => {
    response.on('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });

  await once(server.listen(config.PORT, config.HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  writeLog({ event: 'listening', host: config.HOST, port });

  return {
    port,
    async shutDown() {
      const closed = new Promise((resolve) => server.close(resolve));
      writeLog({ event: 'shutting_down' });
      const timeoutId = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
      await closed;
      clearTimeout(timeoutId);
    },
  };
}
