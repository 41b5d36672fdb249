import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ROOT, runExpoCli } from './expoCli';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'output/ios/export');

/** React Native ships no hermesc binary for Linux on Arm. */
export const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

export interface ProductionBundle {
  bundlePath: string;
  /** The source map's entries, such as `/frontend/App.tsx`. */
  sourcePaths: string[];
  /** Such as `Nunito_700Bold.ttf`. */
  assetFileNames: string[];
}

async function readOutputJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

export async function exportProductionBundle(): Promise<ProductionBundle> {
  await runExpoCli([
    'export',
    '--platform=ios',
    '--source-maps',
    '--dump-assetmap',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
  const { fileMetadata } = await readOutputJson<{ fileMetadata: { ios: { bundle: string } } }>(
    'metadata.json',
  );
  const { sources } = await readOutputJson<{ sources: string[] }>(`${fileMetadata.ios.bundle}.map`);
  const assets =
    await readOutputJson<Record<string, { name: string; type: string }>>('assetmap.json');
  return {
    bundlePath: path.join(OUTPUT_DIRECTORY, fileMetadata.ios.bundle),
    sourcePaths: sources,
    assetFileNames: Object.values(assets).map(({ name, type }) => `${name}.${type}`),
  };
}
