/** The fixture is what devices hold. Never regenerate it: add a fixture for a new version. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getPrintableSignatures } from '@/domain/signatures';
import { buildTimesheet } from '@/domain/timesheet';
import { findIntegrityProblem } from '@/import/dataIntegrity';
import { timeEntrySchema } from '@/models/timeEntry';
import { CUSTOMER_ID } from '@test/support/builders';

import { createDevice } from './support';

const fixture: Record<string, string> = JSON.parse(
  readFileSync(join(__dirname, '../../fixtures/storage-v1.json'), 'utf8'),
);

async function launchFixture() {
  const device = await createDevice();
  device.disk.manifest = new Map(Object.entries(fixture));
  return device.launchApp();
}

async function buildFixtureSheet() {
  return buildTimesheet((await launchFixture()).getData(), {
    customerId: CUSTOMER_ID,
    month: '2026-03',
  });
}

describe('format version 1', () => {
  it('opens with every stored field', async () => {
    const tableKeys: Record<string, string> = JSON.parse(fixture.index!).tableKeys;
    const tables = Object.entries(tableKeys).map(([name, key]) => [
      name,
      JSON.parse(fixture[key]!),
    ]);
    const app = await launchFixture();
    expect(app.status).toBe('ready');
    expect(app.getData()).toMatchObject(Object.fromEntries(tables));
  });

  it('has entries that the current schema reads unchanged', async () => {
    const { timeEntries } = (await launchFixture()).getData();
    expect(timeEntrySchema.array().parse(timeEntries)).toEqual(timeEntries);
  });

  it('passes the integrity rules', async () => {
    expect(findIntegrityProblem((await launchFixture()).getData())).toBeUndefined();
  });

  it("keeps its sheet's figures", async () => {
    expect((await buildFixtureSheet()).totals).toMatchObject({
      remote: 750,
      onsite: 200,
      total: 950,
      personDays: 119,
    });
  });

  it('keeps its signatures printable', async () => {
    expect(getPrintableSignatures(await buildFixtureSheet())).toMatchObject({
      freelancer: { signerName: 'Maria Mustermann' },
      customer: { signerName: 'Jo Berg' },
    });
  });
});
