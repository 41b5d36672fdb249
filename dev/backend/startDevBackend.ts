import { parseConfig } from '../../backend/config';
import { writeLogToStdout } from '../../backend/logger';
import { startServer } from '../../backend/server';
import { startStandInModelServer } from './standInModelServer';

async function startDevBackend(): Promise<void> {
  const config = parseConfig({
    HOST: '127.0.0.1',
    // dev/metro.config.js forwards /extract-template to this port.
    PORT: '8082',
    MODEL_BASE_URL: await startStandInModelServer(),
    MODEL_API_KEY: 'stand-in-key',
    MODEL_ID: 'stand-in-model',
    HOURLY_CLIENT_LIMIT: '500',
  });
  await startServer(config, writeLogToStdout);
}

startDevBackend().catch((error: Error) => {
  console.error(`Cannot start the dev backend. ${error.message}`);
  // The stand-in model server would keep the process running.
  process.exit(1);
});
