import { stat } from 'node:fs/promises';

import committedNotices from '@/assets/licenseNotices.json';
import { buildLicenseNotices } from '@dev/scripts/licenses/licenseNotices';
import {
  CAN_COMPILE_BYTECODE,
  exportProductionBundle,
  type ProductionBundle,
} from '@dev/scripts/licenses/productionBundle';
import { listShippedPackages } from '@dev/scripts/licenses/shippedPackages';

const MAX_BYTECODE_BYTES = 6_000_000;

let bundle: ProductionBundle;

beforeAll(async () => {
  bundle = await exportProductionBundle();
});

it('starts from the production entry', () => {
  expect(bundle.sourcePaths).toEqual(
    expect.arrayContaining(['/index.ts', '/frontend/services/device/deviceServices.ts']),
  );
});

it('contains nothing from dev/, test/ or backend/', () => {
  expect(bundle.sourcePaths.filter((path) => /^\/(dev|test|backend)\//.test(path))).toEqual([]);
});

(CAN_COMPILE_BYTECODE ? it : it.skip)('compiles to at most 6 MB of Hermes bytecode', async () => {
  expect(bundle.bundlePath).toMatch(/\.hbc$/);
  expect((await stat(bundle.bundlePath)).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
});

it('ships four Nunito weights and one icon font', () => {
  expect(bundle.assetFileNames.filter((name) => /\.(ttf|otf)$/.test(name)).sort()).toEqual([
    'MaterialCommunityIcons.ttf',
    'Nunito_400Regular.ttf',
    'Nunito_600SemiBold.ttf',
    'Nunito_700Bold.ttf',
    'Nunito_800ExtraBold.ttf',
  ]);
});

it('has the licence notice of each shipped package, as `npm run generate:licenses` writes it', () => {
  expect(committedNotices).toEqual(buildLicenseNotices(listShippedPackages(bundle.sourcePaths)));
});
