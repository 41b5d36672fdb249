import { buildCsv, listOutcomes, planText } from './support';

const ENTRY = '2025-02-17 09:00-17:00';

describe('dates', () => {
  // prettier-ignore
  it.each([
    '2025-02-17', '2025/2/17', '17.02.2025', '17.2.25', '17. 2. 2025', '17/02/2025', '17/2/25',
    '02/17/2025', '2/17/25', '17-02-2025', 'Mo 17.02.2025', 'Mo., 17.02.25', 'Montag, 17. Februar 2025',
    'Mon 2/17/2025', '17.02.2025 (Mo)', '17-Feb-25', 'Feb 17, 2025', '2025-02-17 00:00:00',
  ])('reads %s', async (date) => {
    expect(await listOutcomes(buildCsv({ Date: date }))).toEqual([ENTRY]);
  });

  it.each(['29.02.2025', '13/13/2025', '17.02.', '17.02.1925', 'gestern'])(
    'reports %s',
    async (date) => {
      expect(await listOutcomes(buildCsv({ Date: date }))).toEqual(['2: invalidDate']);
    },
  );

  it('reports a spreadsheet day number', async () => {
    expect(await listOutcomes(buildCsv({ Date: '45705' }))).toEqual(['2: serialDate']);
  });

  it.each([
    'Start;End\n2025-02-17 09:00;2025-02-17 17:00',
    'Start;End\n2025-02-17T09:00:00;2025-02-17T17:00:00',
    'Start;End\n2025-02-17T08:00:00.000Z;2025-02-17T11:00:00-05:00',
    'Start;End\nFeb 17, 2025, 9:00 AM;Feb 17, 2025, 5:00 PM',
    'Startdatum;Enddatum\n17.02.2025, 09:00;17.02.2025, 17:00',
  ])('reads a date and a time in one cell: %j', async (text) => {
    expect(await listOutcomes(text)).toEqual([ENTRY]);
  });
});

describe('times', () => {
  it.each([
    ['9:05', '09:05'],
    ['09:05:59', '09:05'],
    ['9:05 AM', '09:05'],
    ['01:05:00 pm', '13:05'],
    ['1:05\u202Fp.m.', '13:05'],
    ['12:05 AM', '00:05'],
    ['12:05 PM', '12:05'],
    ['9am', '09:00'],
    ['9', '09:00'],
    ['9.30 Uhr', '09:30'],
  ])('reads %s', async (start, expectedStart) => {
    expect((await planText(buildCsv({ Start: start }))).entries).toMatchObject([
      { start: expectedStart },
    ]);
  });

  it.each(['24:30', '9:60', '13:00 AM', '8.50', '8,5', '09:00-12:00', '####'])(
    'reports %s',
    async (start) => {
      expect(await listOutcomes(buildCsv({ Start: start }))).toEqual(['2: invalidTime']);
    },
  );

  it.each<[string, Record<string, string>, string[]]>([
    ['an end of 24:00', { End: '24:00' }, ['2025-02-17 09:00-24:00']],
    ['an end of 00:00', { End: '00:00' }, ['2025-02-17 09:00-24:00']],
    [
      '00:00 on the same end date',
      { End: '00:00', 'End date': '17.2.25' },
      ['2025-02-17 09:00-24:00'],
    ],
    ['less than a minute', { Start: '09:00:10', End: '09:00:40' }, ['2025-02-17 09:00-09:01']],
    [
      'an earlier end',
      { Start: '23:00', End: '1:00' },
      ['2025-02-17 23:00-24:00', '2025-02-18 00:00-01:00'],
    ],
    [
      'a later end date',
      { 'End date': '2025-02-18' },
      ['2025-02-17 09:00-24:00', '2025-02-18 00:00-17:00'],
    ],
    [
      '0:00 to 0:00 on the next day',
      { Start: '0:00', End: '0:00', 'End date': '2025-02-18' },
      ['2025-02-17 00:00-24:00'],
    ],
    ['equal times', { End: '9:00' }, ['2: equalTimes']],
    [
      'an earlier end on the same end date',
      { End: '8:00', 'End date': '2025-02-17' },
      ['2: endBeforeStart'],
    ],
    ['an earlier end date', { 'End date': '2025-02-16' }, ['2: endBeforeStart']],
    ['a mistyped end year', { 'End date': '2052-02-17' }, ['2: tooManyDays']],
    ['a missing start', { Start: '' }, ['2: missingStart']],
    ['a missing end', { End: '' }, ['2: missingEnd']],
  ])('handles %s', async (_, row, expectedOutcomes) => {
    expect(await listOutcomes(buildCsv(row))).toEqual(expectedOutcomes);
  });

  it('reports a day that has hours but no times', async () => {
    const text = buildCsv({ Hours: '8' }, { Start: '', End: '', Hours: '4' });
    expect(await listOutcomes(text)).toEqual([ENTRY, '3: missingStart']);
  });

  it('warns when it takes the end to be on the next day', async () => {
    const plan = await planText(buildCsv({ End: '5:00' }));
    expect(plan.warnings).toEqual([{ lineNumber: 2, code: 'endsNextDay', value: '5:00' }]);
  });

  it('warns when the stated duration differs from the times', async () => {
    const plan = await planText(buildCsv({ Total: '6,50' }));
    expect(plan.warnings).toEqual([{ lineNumber: 2, code: 'durationDiffers', value: '6,50' }]);
  });

  it.each(['7:30', '08:00:00', '7,5', '450', '27000'])(
    'accepts the duration %s',
    async (duration) => {
      expect((await planText(buildCsv({ Break: '30', Duration: duration }))).warnings).toEqual([]);
    },
  );
});

describe('breaks', () => {
  it.each([
    ['Pause', '45', 45],
    ['Pause', '45.0', 45],
    ['Pause', '1:15', 75],
    ['Pause', '00:30:00', 30],
    ['Pause', '30 Min.', 30],
    ['Pause', '0,5 h', 30],
    ['Pause', '1h 15m', 75],
    ['Pause', '-', 0],
    ['Pause (Std.)', '0,5', 30],
    ['Break in hours', '1', 60],
    ['break_minutes', '3', 3],
  ])('reads %s: %s', async (label, text, breakMinutes) => {
    expect((await planText(buildCsv({ [label]: text }))).entries).toMatchObject([{ breakMinutes }]);
  });

  it.each([
    ['0,5', 'ambiguousBreak'],
    ['1.5', 'ambiguousBreak'],
    ['1,00', 'ambiguousBreak'],
    ['-30', 'invalidBreak'],
    ['ja', 'invalidBreak'],
    ['8:01', 'breakTooLong'],
  ])('reports %s as %s', async (text, code) => {
    expect(await listOutcomes(buildCsv({ Pause: text }))).toEqual([`2: ${code}`]);
  });

  it('does not read 1 as a minute in a column that has fractions', async () => {
    const text = buildCsv({ Pause: '1' }, { Pause: '0,5' });
    expect(await listOutcomes(text)).toEqual(['2: ambiguousBreak', '3: ambiguousBreak']);
  });

  it('warns that a break of 1 counts as a minute', async () => {
    expect(await planText(buildCsv({ Pause: '1' }))).toMatchObject({
      entries: [{ breakMinutes: 1 }],
      warnings: [{ code: 'shortBreak' }],
    });
  });

  it('adds no automatic break', async () => {
    const plan = await planText(buildCsv({ Pause: '' }));
    expect(plan.entries).toMatchObject([{ breakMinutes: 0, breakAuto: false }]);
  });

  it('puts the break on the longest part of a split row', async () => {
    const plan = await planText(buildCsv({ Start: '23:00', End: '4:00', Pause: '30' }));
    expect(plan.entries.map((entry) => entry.breakMinutes)).toEqual([0, 30]);
  });
});

describe('modes', () => {
  it.each<[Record<string, string>, string]>([
    [{ Modus: 'vor Ort' }, 'onsite'],
    [{ Mode: 'On-site' }, 'onsite'],
    [{ Arbeitsort: 'Homeoffice' }, 'remote'],
    [{ Remote: 'nein' }, 'onsite'],
    [{ Remote: '0,00', 'Vor Ort': '8,00' }, 'onsite'],
  ])('reads %j', async (row, mode) => {
    expect(await planText(buildCsv(row))).toMatchObject({ entries: [{ mode }], warnings: [] });
  });

  it('warns about an unknown mode', async () => {
    const plan = await planText(buildCsv({ Ort: 'Hamburg' }));
    expect(plan.warnings).toEqual([{ lineNumber: 2, code: 'unknownMode', value: 'Hamburg' }]);
  });

  it('reports a row with hours in both modes', async () => {
    expect(await listOutcomes(buildCsv({ Remote: '3', 'Vor Ort': '5' }))).toEqual(['2: bothModes']);
  });
});

describe('text lengths', () => {
  it.each([
    ['Description', 500, 'descriptionTooLong'],
    ['Customer', 80, 'nameTooLong'],
    ['Project', 80, 'nameTooLong'],
  ])('reports a %s above %d characters', async (label, limit, code) => {
    const text = buildCsv({ [label]: 'x'.repeat(limit) }, { [label]: 'x'.repeat(limit + 1) });
    expect(await listOutcomes(text)).toEqual([ENTRY, `3: ${code}`]);
  });
});
