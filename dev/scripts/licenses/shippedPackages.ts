import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './expoCli';

export interface ShippedPackage {
  name: string;
  license: string;
  directory: string;
}

/** Matches up to the last package name, because a package can be nested in another. */
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;

function runAutolinking<Result>(command: string, platform: string): Result {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', args, { cwd: PROJECT_ROOT, encoding: 'utf8' }));
}

function listPodspecPaths(): string[] {
  const { modules } = runAutolinking<{
    modules: { debugOnly: boolean; pods: { podspecDir: string }[] }[];
  }>('resolve', 'apple');
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { ios: { podspecPath: string } } }>;
  }>('react-native-config', 'ios');
  return [
    ...modules.flatMap(({ debugOnly, pods }) =>
      debugOnly ? [] : pods.map((pod) => pod.podspecDir),
    ),
    ...Object.values(dependencies).map(({ platforms }) => platforms.ios.podspecPath),
  ];
}

function readPackages(filePaths: string[]): ShippedPackage[] {
  const directories = filePaths.flatMap(
    (filePath) => PACKAGE_DIRECTORY_PATTERN.exec(filePath)?.[0] ?? [],
  );
  return [...new Set(directories)].sort().map((directory) => {
    const { name, license } = JSON.parse(
      readFileSync(path.join(directory, 'package.json'), 'utf8'),
    );
    return { name, license, directory };
  });
}

/** The packages whose native code a release build links. */
export function listNativePackages(): ShippedPackage[] {
  return readPackages([
    ...listPodspecPaths(),
    path.join(PROJECT_ROOT, 'node_modules/react-native'),
  ]);
}

/** `sourcePaths` come from the bundle's source map. A package can be listed more than once. */
export function listShippedPackages(sourcePaths: string[]): ShippedPackage[] {
  const filePaths = sourcePaths.map((sourcePath) => path.join(PROJECT_ROOT, sourcePath));
  return [...readPackages(filePaths), ...listNativePackages()];
}
