import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runExpoCli } from '@dev/scripts/licenses/expoCli';
import { listNativePackages } from '@dev/scripts/licenses/shippedPackages';

/** Prebuild rewrites package.json, so it runs on a copy that resolves the root's node_modules. */
const COPY_DIRECTORY = path.join(PROJECT_ROOT, 'output/ios/project');
const CONTAINER_ID = 'iCloud.de.monatsblatt.app';
const PERMISSION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

/** Removes the whitespace between XML elements. */
function readGeneratedFile(filePath: string): string {
  const text = readFileSync(path.join(COPY_DIRECTORY, 'ios/Monatsblatt', filePath), 'utf8');
  return text.replace(/>\s+</g, '><');
}

beforeAll(async () => {
  rmSync(COPY_DIRECTORY, { recursive: true, force: true });
  for (const source of ['package.json', 'app.config.ts', 'frontend/assets']) {
    cpSync(path.join(PROJECT_ROOT, source), path.join(COPY_DIRECTORY, source), { recursive: true });
  }
  await runExpoCli(['prebuild', COPY_DIRECTORY, '--platform', 'ios', '--no-install']);
});

describe('Info.plist', () => {
  it('shows the iCloud container in the Files app', () => {
    expect(readGeneratedFile('Info.plist')).toContain(
      `<key>${CONTAINER_ID}</key><dict><key>NSUbiquitousContainerIsDocumentScopePublic</key><true/>`,
    );
  });

  it("includes the app's data in device backups", () => {
    expect(readGeneratedFile('Info.plist')).toContain(
      '<key>RCTAsyncStorageExcludeFromBackup</key><false/>',
    );
  });

  it('asks only for the camera and the photo library', () => {
    expect(
      readGeneratedFile('Info.plist')
        .match(/NS\w+UsageDescription/g)!
        .sort(),
    ).toEqual(PERMISSION_KEYS);
  });

  it('declares no background mode', () => {
    expect(readGeneratedFile('Info.plist')).not.toContain('UIBackgroundModes');
  });

  it('declares English and German', () => {
    expect(readGeneratedFile('Info.plist')).toContain(
      '<key>CFBundleLocalizations</key><array><string>en</string><string>de</string></array>',
    );
  });
});

describe('entitlements', () => {
  it.each([
    ['icloud-container-identifiers', CONTAINER_ID],
    ['ubiquity-container-identifiers', CONTAINER_ID],
    ['icloud-services', 'CloudDocuments'],
  ])('set %s to %s', (key, value) => {
    expect(readGeneratedFile('Monatsblatt.entitlements')).toContain(
      `<key>com.apple.developer.${key}</key><array><string>${value}</string></array>`,
    );
  });

  it('do not enable push notifications', () => {
    expect(readGeneratedFile('Monatsblatt.entitlements')).not.toContain('aps-environment');
  });
});

describe.each([
  ['de', 'Leistungsnachweis'],
  ['en', 'timesheet'],
])('permission strings in %s', (language, expectedWord) => {
  it.each(PERMISSION_KEYS)('explain %s', (key) => {
    expect(readGeneratedFile(`Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
      new RegExp(`^"?${key}"? = ".*${expectedWord}.*";$`, 'm'),
    );
  });
});

describe('privacy manifest', () => {
  /** Apple reserves 0A2A.1 for SDKs. 85F4.1 is for displaying disk space, which the app never does. */
  const INAPPLICABLE_REASONS = ['FileTimestamp 0A2A.1', 'DiskSpace 85F4.1'];

  /** Returns entries such as `UserDefaults CA92.1`. */
  function listReasons(manifest: string): string[] {
    return manifest.split('<dict>').flatMap((entry) => {
      const category = /NSPrivacyAccessedAPICategory(\w+)/.exec(entry)?.[1];
      return (entry.match(/\b[0-9A-F]{4}\.\d\b/g) ?? []).map((reason) => `${category} ${reason}`);
    });
  }

  function readLibraryManifests(): string[] {
    return listNativePackages().flatMap(({ directory }) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((filePath) => filePath.endsWith('PrivacyInfo.xcprivacy'))
        .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8')),
    );
  }

  it("gives the reasons that the libraries' manifests give", () => {
    const expectedReasons = readLibraryManifests()
      .flatMap(listReasons)
      .filter((reason) => !INAPPLICABLE_REASONS.includes(reason));
    expect(new Set(listReasons(readGeneratedFile('PrivacyInfo.xcprivacy')))).toEqual(
      new Set(expectedReasons),
    );
  });

  it('declares no tracking', () => {
    expect(readGeneratedFile('PrivacyInfo.xcprivacy')).toContain(
      '<key>NSPrivacyTracking</key><false/>',
    );
  });

  it('declares photos as the only collected data', () => {
    const dataTypes = readGeneratedFile('PrivacyInfo.xcprivacy').match(
      /(?<=<key>NSPrivacyCollectedDataType<\/key><string>)\w+/g,
    );
    expect(dataTypes).toEqual(['NSPrivacyCollectedDataTypePhotosorVideos']);
  });
});
