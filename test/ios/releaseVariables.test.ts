import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ROOT, runExpoCli } from '@dev/scripts/licenses/expoCli';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'output/ios/release');
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'main.jsbundle');

const EXPORT_ARGS = ['export', '--platform', 'ios', '--output-dir', OUTPUT_DIRECTORY];

/** The command of Xcode's bundle phase in a Release build, with a small entry file. */
const EMBED_ARGS = [
  'export:embed',
  ...['--platform', 'ios'],
  ...['--dev', 'false'],
  ...['--entry-file', path.join(__dirname, 'fixtures/printVariables.ts')],
  ...['--bundle-output', BUNDLE_PATH],
];

describe.each([
  ['expo export', EXPORT_ARGS],
  ['expo export:embed', EMBED_ARGS],
])('%s', (_name, args) => {
  it.each([undefined, 'http://backend.invalid', 'https://'])(
    'fails with the backend URL %p',
    async (url) => {
      await expect(runExpoCli(args, { EXPO_PUBLIC_BACKEND_URL: url })).rejects.toThrow(
        'EXPO_PUBLIC_BACKEND_URL must be an HTTPS URL',
      );
    },
  );

  it.each([undefined, ' '])('fails with the provider name %p', async (name) => {
    await expect(runExpoCli(args, { EXPO_PUBLIC_MODEL_PROVIDER_NAME: name })).rejects.toThrow(
      'EXPO_PUBLIC_MODEL_PROVIDER_NAME must be set',
    );
  });
});

it.each(['EXPO_PUBLIC_BACKEND_URL', 'EXPO_PUBLIC_MODEL_PROVIDER_NAME'])(
  "does not take a previous %s from Metro's cache",
  async (variableName) => {
    await runExpoCli(EMBED_ARGS, { [variableName]: 'https://previous.invalid' });
    await runExpoCli(EMBED_ARGS, { [variableName]: 'https://current.invalid' });
    const bundleText = await readFile(BUNDLE_PATH, 'utf8');
    expect(bundleText.match(/(previous|current)\.invalid/g)).toEqual(['current.invalid']);
  },
);
