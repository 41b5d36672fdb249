import { parseConfig } from './config';
import { writeLogToStdout } from './logger';
import { startServer } from './server';

async function runBackend(): Promise<void> {
  const server = await startServer(parseConfig(process.env), writeLogToStdout);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.shutDown());
  }
}

runBackend().catch((error: Error) => {
  console.error(`Cannot start the backend. ${error.message}`);
  process.exitCode = 1;
});
