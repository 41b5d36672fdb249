import { describeCsvProblem, describeRowError, describeRowWarning } from '@/import/csv/messages';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ENTRY_COUNT } from '@/import/importFile';
import { getLocalizer } from '@/locales/localizer';
import { CUSTOMER_ID } from '@test/support/builders';

import { buildCsv, getReadProblem, listOutcomes, planText, readFixture } from './support';

const english = getLocalizer('en');
const customer = { id: CUSTOMER_ID };

describe('refused files', () => {
  it.each([
    ['a Harvest export', readFixture('csv/harvest.csv'), 'noTimeColumns'],
    ['a German Harvest export', 'Datum;Kunde;Projekt;Stunden\n3.2.25;A;B;3,5', 'noTimeColumns'],
    ['empty time columns', buildCsv({ Start: '', End: '', Hours: '8' }), 'noTimeColumns'],
    ['times without dates', 'Start;End\n9:00;17:00', 'noDateColumn'],
    ['a file without a header', '3.2.25;9:00;17:00', 'noHeader'],
    ['an empty file', '', 'noEntries'],
    ['a header alone', 'Date;Start;End\n', 'noEntries'],
    ['two periods per row', buildCsv({ 'Start 2': '18:00', 'End 2': '20:00' }), 'repeatedColumn'],
    ['a break given by its times', buildCsv({ 'Pause von': '12:00' }), 'unsupportedBreakColumn'],
    [
      'both date orders',
      buildCsv({ Date: '17/02/2025' }, { Date: '02/18/2025' }),
      'mixedDateOrders',
    ],
    [
      'stray quotes throughout',
      `Date;Start;End\n${'"a" b;1;2\n'.repeat(200)}`,
      'tooManyQuoteErrors',
    ],
  ])('refuses %s', (_, text, code) => {
    expect(getReadProblem(text)?.code).toBe(code);
  });

  it.each(['latin1', 'utf16le'] as const)('refuses %s text', (encoding) => {
    const bytes = Buffer.from(buildCsv({ Notes: 'Zähler' }), encoding);
    expect(getReadProblem(new TextDecoder().decode(bytes))).toEqual({ code: 'notUtf8' });
  });

  it('refuses a file above the size limit', () => {
    expect(getReadProblem('x'.repeat(MAX_IMPORT_BYTES + 1))).toEqual({ code: 'fileTooLarge' });
  });

  it('refuses more rows than the entry limit', () => {
    const text = `Date;Start;End\n${'3.2.25;9:00;17:00\n'.repeat(MAX_IMPORT_ENTRY_COUNT + 1)}`;
    expect(getReadProblem(text)).toEqual({ code: 'tooManyEntries' });
  });
});

describe('the date order', () => {
  const text = buildCsv({ Date: '02/03/2025' });

  it('is asked for if no row settles it', async () => {
    expect(await planText(text)).toMatchObject({
      problem: { code: 'dateOrderRequired' },
      entries: [],
    });
  });

  it.each([
    ['dayFirst', '2025-03-02'],
    ['monthFirst', '2025-02-03'],
  ] as const)('follows the answer %s', async (dateOrder, date) => {
    const plan = await planText(text, { answers: { dateOrder, customer } });
    expect(plan.entries).toMatchObject([{ date }]);
  });

  it('is settled by a later row', async () => {
    const plan = await planText(buildCsv({ Date: '02/03/2025' }, { Date: '13/03/2025' }));
    expect(plan.entries.map((entry) => entry.date)).toEqual(['2025-03-02', '2025-03-13']);
  });

  it('is not asked for if it makes no difference', async () => {
    expect(await listOutcomes(buildCsv({ Date: '02/02/2025' }))).toEqual([
      '2025-02-02 09:00-17:00',
    ]);
  });

  it('includes year first for a dashed date with a two-digit year', async () => {
    const options = [
      { order: 'dayFirst', date: '2017-02-25' },
      { order: 'yearFirst', date: '2025-02-17' },
    ];
    const plan = await planText(buildCsv({ Date: '25-02-17' }));
    expect(plan.problem).toMatchObject({ question: { options } });
  });
});

describe('several users', () => {
  const text = readFixture('csv/toggl-members.csv');

  it.each([undefined, 'Nobody'])('asks whose rows to take when the answer is %s', async (user) => {
    expect(await planText(text, { answers: { user } })).toMatchObject({
      problem: { code: 'userRequired', users: ['Maria Mustermann', 'Jonas Beispiel'] },
      entries: [],
    });
  });

  it('takes only the rows of the chosen user', async () => {
    const answers = { user: 'jonas beispiel' };
    expect(await listOutcomes(text, { answers })).toEqual(['2025-02-03 13:00-15:00']);
  });

  it('treats two spellings as one user', async () => {
    expect(
      (await planText(buildCsv({ User: 'Maria' }, { User: 'MARIA' }))).problem,
    ).toBeUndefined();
  });

  it('reports a row without a user', async () => {
    const rows = buildCsv({ User: 'Maria' }, { User: 'Jonas' }, { User: '' });
    const plan = await planText(rows, { answers: { user: 'Maria', customer } });
    expect(plan.unreadableRows).toEqual([{ lineNumber: 4, code: 'missingUser' }]);
  });
});

describe('messages', () => {
  it.each(['de', 'en'] as const)('say in %s how to save a file as UTF-8', (language) => {
    expect(describeCsvProblem({ code: 'notUtf8' }, getLocalizer(language))).toContain('CSV UTF-8');
  });

  it('name the missing times', () => {
    expect(describeCsvProblem({ code: 'noTimeColumns' }, english)).toContain(
      'no start and end times',
    );
  });

  it('name the ambiguous date, its line and its meanings', async () => {
    const { problem } = await planText(buildCsv({ Date: '02/03/2025' }));
    expect(describeCsvProblem(problem!, english)).toContain(
      '“02/03/2025” on line 2 can mean 2 Mar 2025 or 3 Feb 2025',
    );
  });

  it('name the column that cannot be read', () => {
    const problem = { code: 'repeatedColumn', columnName: 'Start 2' } as const;
    expect(describeCsvProblem(problem, english)).toContain('“Start 2”');
  });

  it('abbreviate a long value', () => {
    expect(describeRowError({ code: 'nameTooLong', value: 'x'.repeat(81) }, english)).toBe(
      `The name “${'x'.repeat(40)}…” is longer than 80 characters.`,
    );
  });

  it('name the value of a warning', () => {
    expect(describeRowWarning({ code: 'unknownMode', value: 'Kiel' }, english)).toContain('“Kiel”');
  });
});
