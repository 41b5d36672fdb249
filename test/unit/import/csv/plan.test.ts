import { shiftDate } from '@/domain/calendar';
import { applyCsvImport } from '@/import/csv/applyCsvImport';
import { CUSTOMER_COLORS } from '@/theme/palette';
import {
  buildAppData,
  buildCustomer,
  buildEntry,
  buildMonthSheet,
  buildOtherCustomerEntry,
  buildProject,
  buildTwoCustomerData,
  CUSTOMER_ID,
  OTHER_CUSTOMER_ID,
  PROJECT_ID,
} from '@test/support/builders';

import { buildCsv, importText, planText } from './support';

const date = '2025-02-17';

describe('customers and projects', () => {
  it('match regardless of letter case', async () => {
    const text = buildCsv({ Client: 'NORDLICHT  energie gmbh', Project: 'kundenportal' });
    expect(await planText(text)).toMatchObject({
      entries: [{ customerId: CUSTOMER_ID, projectId: PROJECT_ID }],
      newCustomers: [],
      newProjects: [],
    });
  });

  it('are created once, each customer with an unused colour', async () => {
    const text = buildCsv({ Client: 'Alpha' }, { Client: 'Beta' }, { Client: 'ALPHA' });
    expect((await planText(text)).newCustomers).toMatchObject([
      { name: 'Alpha', color: CUSTOMER_COLORS[1] },
      { name: 'Beta', color: CUSTOMER_COLORS[2] },
    ]);
  });

  it('do not share a project between customers', async () => {
    const plan = await planText(buildCsv({ Client: 'Alpha', Project: 'Kundenportal' }));
    expect(plan.newProjects).toMatchObject([
      { name: 'Kundenportal', customerId: plan.newCustomers[0]!.id },
    ]);
  });

  it.each(['', '-', '(No project)'])(
    'give a row with the project %j a general one',
    async (name) => {
      expect((await planText(buildCsv({ Project: name }))).newProjects).toMatchObject([
        { name: 'General' },
      ]);
    },
  );

  it('give a row without a mode the default of its project', async () => {
    const data = buildAppData({ projects: [buildProject({ defaultMode: 'onsite' })] });
    const plan = await planText(buildCsv({ Project: 'Kundenportal' }), { data });
    expect(plan.entries).toMatchObject([{ mode: 'onsite' }]);
  });

  it('match an archived customer, which stays archived', async () => {
    const data = buildAppData({ customers: [buildCustomer({ archived: true })] });
    const result = await importText(buildCsv({ Client: 'Nordlicht Energie GmbH' }), data);
    expect(result).toMatchObject({
      customers: data.customers,
      timeEntries: [{ customerId: CUSTOMER_ID }],
    });
  });

  it('prefer an active customer to an archived one of the same name', async () => {
    const customers = [buildCustomer({ archived: true }), buildCustomer({ id: OTHER_CUSTOMER_ID })];
    const text = buildCsv({ Client: 'Nordlicht Energie GmbH' });
    const plan = await planText(text, { data: buildAppData({ customers }) });
    expect(plan.entries).toMatchObject([{ customerId: OTHER_CUSTOMER_ID }]);
  });

  it('are not created for an unreadable row', async () => {
    const plan = await planText(buildCsv({ Client: 'Alpha', End: '' }));
    expect(plan).toMatchObject({ newCustomers: [], newProjects: [] });
  });
});

describe('rows without a customer', () => {
  const text = buildCsv({ Client: '' });

  it('need an answer', async () => {
    expect(await planText(text, { answers: {} })).toMatchObject({
      problem: { code: 'customerRequired' },
      rowsWithoutCustomerCount: 1,
    });
  });

  it('go to a new customer', async () => {
    const plan = await planText(text, { answers: { customer: { name: ' Alpha ' } } });
    expect(plan.summaries).toMatchObject([{ customer: { name: 'Alpha' }, entryCount: 1 }]);
  });

  it('refuse a blank name', async () => {
    const plan = await planText(text, { answers: { customer: { name: ' ' } } });
    expect(plan.problem).toEqual({ code: 'invalidCustomerName' });
  });
});

describe('duplicates', () => {
  it('skip an existing entry and create no project for it', async () => {
    const data = buildAppData({ timeEntries: [buildEntry({ date })] });
    const plan = await planText(buildCsv({ Project: 'Other' }), { data });
    expect(plan).toMatchObject({ duplicateCount: 1, entries: [], newProjects: [], overlaps: [] });
  });

  it('skip a row that repeats in the file', async () => {
    expect(await planText(buildCsv({}, {}))).toMatchObject({
      duplicateCount: 1,
      entries: [{ date }],
    });
  });

  it('are found after the split at midnight', async () => {
    const data = buildAppData({
      timeEntries: [buildEntry({ date, start: '23:00', end: '24:00' })],
    });
    const plan = await planText(buildCsv({ Start: '23:00', End: '1:00' }), { data });
    expect(plan).toMatchObject({ duplicateCount: 1, entries: [{ date: '2025-02-18' }] });
  });
});

describe('overlaps', () => {
  it('include the same times at another customer', async () => {
    const otherEntry = buildOtherCustomerEntry({ date });
    const plan = await planText(buildCsv({}), {
      data: buildTwoCustomerData({ timeEntries: [otherEntry] }),
    });
    expect(plan.overlaps).toEqual([{ lineNumber: 2, entry: plan.entries[0], otherEntry }]);
  });

  it('list each overlapping row, but not one that only touches', async () => {
    const text = buildCsv(
      { Start: '12:00', End: '13:00' },
      {},
      { End: '10:00' },
      { Start: '17:00', End: '18:00' },
    );
    expect((await planText(text)).overlaps.map((overlap) => overlap.lineNumber)).toEqual([2, 3, 4]);
  });
});

describe('hours', () => {
  it('follow the rounding terms of the customer', async () => {
    const data = buildAppData({
      customers: [buildCustomer({ roundingMinutes: 15, roundingMode: 'up' })],
    });
    const plan = await planText(buildCsv({ End: '16:50' }), { data });
    expect(plan.summaries).toMatchObject([{ importedHours: 800 }]);
  });

  it('are given for the import and for the whole sheet', async () => {
    const data = buildAppData({ timeEntries: [buildEntry({ date: '2025-02-03' })] });
    const plan = await planText(buildCsv({ End: '10:00' }), { data });
    expect(plan.summaries).toMatchObject([{ entryCount: 1, importedHours: 100, totalHours: 900 }]);
  });
});

describe('exported sheets', () => {
  const february = buildMonthSheet({ month: '2025-02', status: 'signed' });
  const march = buildMonthSheet({ month: '2025-03' });
  const data = buildAppData({ monthSheets: [february, march] });

  it('are listed in the plan if they get entries', async () => {
    expect((await planText(buildCsv({}), { data })).sheetsToReset).toEqual([february]);
  });

  it('are reset by the import', async () => {
    expect((await importText(buildCsv({}), data)).monthSheets).toEqual([march]);
  });

  it('are not reset by duplicates', async () => {
    const dataWithEntry = { ...data, timeEntries: [buildEntry({ date })] };
    expect((await importText(buildCsv({}), dataWithEntry)).monthSheets).toEqual([february, march]);
  });
});

describe('applyCsvImport', () => {
  it('keeps an entry that was saved after planning', async () => {
    const plan = await planText(buildCsv({}));
    const entry = buildEntry();
    const result = applyCsvImport(buildAppData({ timeEntries: [entry] }), plan);
    expect(result.timeEntries).toEqual([entry, ...plan.entries]);
  });

  it('adds nothing when a plan is applied twice', async () => {
    const plan = await planText(buildCsv({ Client: 'Alpha' }));
    const data = applyCsvImport(buildAppData(), plan);
    expect(applyCsvImport(data, plan)).toBe(data);
  });

  it('throws while a question is open', async () => {
    const plan = await planText(buildCsv({}), { answers: {} });
    expect(() => applyCsvImport(buildAppData(), plan)).toThrow('customerRequired');
  });

  it('throws if a project was deleted after planning', async () => {
    const plan = await planText(buildCsv({ Project: 'Kundenportal' }));
    expect(() => applyCsvImport(buildAppData({ projects: [] }), plan)).toThrow('deleted');
  });
});

describe('a long file', () => {
  function buildLongCsv(rowCount: number): string {
    const rows = Array.from({ length: rowCount }, (_, index) => {
      const hour = 8 + (index % 10);
      return `${shiftDate('2020-01-01', Math.floor(index / 10))};${hour}:00;${hour}:30`;
    });
    return `Date;Start;End\n${rows.join('\n')}`;
  }

  it('imports 20,000 rows', async () => {
    const { summaries } = await planText(buildLongCsv(20_000));
    expect(summaries.reduce((sum, summary) => sum + summary.importedHours, 0)).toBe(20_000 * 50);
  });

  it('reports rising progress up to 1', async () => {
    const fractions: number[] = [];
    await planText(buildLongCsv(1000), { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('lets timers run before it finishes', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);
    await planText(buildLongCsv(1000));
    expect(onTimeout).toHaveBeenCalled();
  });
});
