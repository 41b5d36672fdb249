import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

export const PREVIEW_URL = 'http://localhost:8081';
const START_TIMEOUT_SECONDS = 120;

async function isPreviewRunning(): Promise<boolean> {
  try {
    return (await (await fetch(PREVIEW_URL)).text()).includes('<title>Monatsblatt</title>');
  } catch {
    return false;
  }
}

/** Starts `npm run dev` unless it already runs. Returns the function that stops what was started. */
export async function ensureDevServer(): Promise<() => void> {
  if (await isPreviewRunning()) return () => undefined;

  // Jest sets NODE_ENV to test, which would change how Metro bundles.
  const env = { ...process.env, NODE_ENV: 'development' as const, CI: '1' };
  const child = spawn('npm', ['run', 'dev'], { env, detached: true, stdio: 'ignore' });
  const stopServer = () => {
    if (child.pid && child.exitCode === null) process.kill(-child.pid, 'SIGTERM');
  };
  for (let second = 0; second < START_TIMEOUT_SECONDS && child.exitCode === null; second++) {
    if (await isPreviewRunning()) return stopServer;
    await sleep(1000);
  }
  stopServer();
  throw new Error(`npm run dev did not serve ${PREVIEW_URL}. Ports 8081 to 8083 must be free.`);
}
