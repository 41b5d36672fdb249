import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { registerCleanup } from './mockServer';

/** Runs the production entry point with only the given environment variables. */
export function spawnBackend(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'backend/main.ts'], {
    env: { NODE_ENV: 'production', ...environment },
  });
  registerCleanup(() => child.kill('SIGKILL'));

  let stdout = '';
  let stderr = '';
  child.stdout.on('data', (chunk) => (stdout += chunk));
  child.stderr.on('data', (chunk) => (stderr += chunk));
  const exitResult = once(child, 'close').then(([exitCode]) => ({ exitCode, stdout, stderr }));

  async function waitForLogEvent(event: string) {
    for (;;) {
      const line = stdout.split('\n').find((line) => line.includes(`"event":"${event}"`));
      if (line) return JSON.parse(line);
      await once(child.stdout, 'data');
    }
  }

  async function waitForUrl() {
    const { port } = await waitForLogEvent('listening');
    return `http://127.0.0.1:${port}`;
  }

  return {
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    exitResult,
    waitForLogEvent,
    waitForUrl,
  };
}
