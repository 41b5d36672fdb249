import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** Valid release settings, for bundles that are inspected and never installed. */
const PLACEHOLDER_VARIABLES = {
  EXPO_PUBLIC_BACKEND_URL: 'https://backend.invalid',
  EXPO_PUBLIC_MODEL_PROVIDER_NAME: 'Placeholder provider',
};

/** Returns stdout. Rejects on a non-zero exit status. `variables` override the environment. */
export async function runExpoCli(
  args: string[],
  variables: Record<string, string | undefined> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    path.join(PROJECT_ROOT, 'node_modules/.bin/expo'),
    args,
    {
      cwd: PROJECT_ROOT,
      env: {
        ...PLACEHOLDER_VARIABLES,
        ...process.env,
        // Jest sets NODE_ENV to test. The CLI must choose the mode, as it does in a shell.
        NODE_ENV: undefined,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        ...variables,
      } as unknown as NodeJS.ProcessEnv,
    },
  );
  return stdout;
}
