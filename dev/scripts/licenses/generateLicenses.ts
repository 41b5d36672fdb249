import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ROOT } from './expoCli';
import { buildLicenseNotices } from './licenseNotices';
import { exportProductionBundle } from './productionBundle';
import { listShippedPackages } from './shippedPackages';

const NOTICES_PATH = 'frontend/assets/licenseNotices.json';

async function generateLicenses(): Promise<void> {
  const { sourcePaths } = await exportProductionBundle();
  const notices = buildLicenseNotices(listShippedPackages(sourcePaths));
  await writeFile(path.join(PROJECT_ROOT, NOTICES_PATH), `${JSON.stringify(notices, null, 2)}\n`);
  console.log(`Wrote the notices of ${notices.libraries.length} libraries to ${NOTICES_PATH}`);
}

void generateLicenses();
