import { getWorkedMinutes } from '@/domain/entryTimes';
import { buildCsv, listOutcomes, planText, readFixture } from '@test/unit/import/csv/support';

/** In each zone, 02:30 is skipped on `forwardDate`, and 00:30 to 04:00 spans both changes. */
const ZONES = {
  'Europe/Berlin': {
    forwardDate: '2026-03-29',
    backwardDate: '2026-10-25',
    noonUtc: '2025-02-17 13:00-14:00',
  },
  'America/New_York': {
    forwardDate: '2026-03-08',
    backwardDate: '2026-11-01',
    noonUtc: '2025-02-17 07:00-08:00',
  },
  'Pacific/Auckland': {
    forwardDate: '2026-09-27',
    backwardDate: '2026-04-05',
    noonUtc: '2025-02-18 01:00-02:00',
  },
};
const { forwardDate, backwardDate, noonUtc } = ZONES[process.env.TZ as keyof typeof ZONES];

async function listWorkedMinutes(date: string): Promise<number[]> {
  const plan = await planText(buildCsv({ Date: date, Start: '00:30', End: '04:00' }));
  return plan.entries.map(getWorkedMinutes);
}

describe(`CSV import in ${process.env.TZ}`, () => {
  it('keeps the wall-clock times and splits at local midnight', async () => {
    expect(await listOutcomes(readFixture('toggl.csv'))).toEqual([
      '2025-02-03 09:00-12:30',
      '2025-02-28 22:00-24:00',
      '2025-03-01 00:00-01:00',
    ]);
  });

  it('does not count the hour that daylight saving time skips', async () => {
    expect(await listWorkedMinutes(forwardDate)).toEqual([150]);
  });

  it('counts the hour that occurs twice', async () => {
    expect(await listWorkedMinutes(backwardDate)).toEqual([270]);
  });

  it('reports a time that daylight saving time skips', async () => {
    const text = buildCsv({ Date: forwardDate, Start: '02:30' });
    expect(await listOutcomes(text)).toEqual(['2: timeDoesNotExist']);
  });

  it('converts UTC timestamps to local time', async () => {
    const text = 'Start;End\n2025-02-17T12:00:00Z;2025-02-17T13:00:00Z';
    expect(await listOutcomes(text)).toEqual([noonUtc]);
  });
});
