import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { getDataFileName, serializeDataFile } from '@/export/dataFile';
import { parseDataFile } from '@/import/dataFile';
import { describeDataFileProblem } from '@/import/dataFileProblem';
import { MAX_IMPORT_ENTRY_COUNT } from '@/import/importFile';
import { getLocalizer } from '@/locales/localizer';
import { appDataArbitrary } from '@test/support/arbitraries';
import {
  buildAppData,
  buildCustomer,
  buildEntry,
  buildMonthSheet,
  buildProject,
  buildSettings,
  buildTemplate,
  buildTimer,
  buildTwoCustomerData,
  createTestId,
  OTHER_CUSTOMER_ID,
  OTHER_PROJECT_ID,
  TEMPLATE_ID,
} from '@test/support/builders';

const EXPORTED_AT = new Date('2026-03-12T23:30:00.000Z');
const UNKNOWN_ID = createTestId(99);
const sampleText = readFileSync('test/fixtures/export-v1.json', 'utf8');

/** Returns a valid file with `fields` in place of its own top-level fields. */
function buildFile(fields: object): string {
  return JSON.stringify({
    ...JSON.parse(serializeDataFile(buildTwoCustomerData(), EXPORTED_AT)),
    ...fields,
  });
}

function getMessage(text: string, language: 'de' | 'en'): string | undefined {
  const result = parseDataFile(text);
  return 'problem' in result
    ? describeDataFileProblem(result.problem, getLocalizer(language))
    : undefined;
}

describe('export', () => {
  it('followed by import is the identity', () => {
    fc.assert(
      fc.property(appDataArbitrary, (data) => {
        expect(parseDataFile(serializeDataFile(data, EXPORTED_AT))).toEqual({
          data,
          exportedAt: EXPORTED_AT.toISOString(),
        });
      }),
      { seed: 20260312, numRuns: 300 },
    );
  });

  it('leaves out fields that are not tables', () => {
    const state = { ...buildAppData(), isLoading: false };
    expect(serializeDataFile(state, EXPORTED_AT)).not.toContain('isLoading');
  });

  it('names the file after the local day', () => {
    expect(getDataFileName(EXPORTED_AT)).toBe('Monatsblatt_2026-03-13.json');
  });
});

describe('import', () => {
  it('gives the added fields of an older file their defaults', () => {
    expect(parseDataFile(sampleText)).toMatchObject({
      data: { customers: [{ roundingMinutes: 0, roundingMode: 'nearest' }] },
    });
  });

  it('ignores a byte order mark and surrounding whitespace', () => {
    expect(parseDataFile(`\uFEFF\r\n ${sampleText}\n\n`)).toEqual(parseDataFile(sampleText));
  });

  it('reads null as an absent optional field', () => {
    const text = buildFile({ settings: { ...buildSettings(), taxId: null } });
    expect(parseDataFile(text)).toEqual(parseDataFile(buildFile({})));
  });

  it.each([
    ['empty', '\uFEFF \n'],
    ['notJson', 'Datum;Beginn;Ende'],
    ['truncated', sampleText.slice(0, 900)],
    ['otherFormat', '{"name":"package"}'],
    ['otherFormat', 'null'],
    ['newerVersion', '{"format":"monatsblatt","version":2}'],
  ])('reports a file as %s (case %#)', (code, text) => {
    expect(parseDataFile(text)).toEqual({ problem: { code } });
  });

  it('rejects more entries than the limit before it validates them', () => {
    const timeEntries = new Array(MAX_IMPORT_ENTRY_COUNT + 1).fill(0);
    expect(parseDataFile(buildFile({ timeEntries }))).toEqual({
      problem: { code: 'tooManyEntries' },
    });
  });

  const entry = buildEntry();
  const openPause = { startedAt: '2026-03-12T10:00:00.000Z' };

  it.each([
    ['a missing table', { projects: undefined }, 'invalidValue', { field: 'projects' }],
    [
      'an invalid setting',
      { settings: { ...buildSettings(), defaultMode: 'home' } },
      'invalidValue',
      { table: 'settings', field: 'defaultMode' },
    ],
    [
      'an impossible date',
      { timeEntries: [entry, buildEntry({ date: '2026-02-30' })] },
      'invalidValue',
      { table: 'timeEntries', index: 1, field: 'date' },
    ],
    [
      'a repeated entry ID',
      { timeEntries: [entry, entry] },
      'duplicateId',
      { table: 'timeEntries', index: 1 },
    ],
    [
      'a repeated sheet',
      { monthSheets: [buildMonthSheet(), buildMonthSheet()] },
      'duplicateSheet',
      { table: 'monthSheets', index: 1 },
    ],
    [
      'a project of an unknown customer',
      { projects: [buildProject({ customerId: UNKNOWN_ID })] },
      'danglingReference',
      { table: 'projects', index: 0, field: 'customerId' },
    ],
    [
      'an entry of an unknown project',
      { timeEntries: [buildEntry({ projectId: UNKNOWN_ID })] },
      'danglingReference',
      { table: 'timeEntries', index: 0, field: 'projectId' },
    ],
    [
      "an entry on another customer's project",
      { timeEntries: [buildEntry({ projectId: OTHER_PROJECT_ID })] },
      'inconsistentReference',
      { table: 'timeEntries', index: 0, field: 'projectId' },
    ],
    [
      "a customer with another customer's template",
      {
        customers: [
          buildCustomer(),
          buildCustomer({ id: OTHER_CUSTOMER_ID, templateId: TEMPLATE_ID }),
        ],
        templates: [buildTemplate()],
      },
      'inconsistentReference',
      { table: 'customers', index: 1, field: 'templateId' },
    ],
    [
      'a timer on an unknown project',
      { runningTimer: buildTimer('2026-03-12T09:00', { projectId: UNKNOWN_ID }) },
      'danglingReference',
      { table: 'runningTimer', field: 'projectId' },
    ],
    [
      'two open pauses',
      { runningTimer: buildTimer('2026-03-12T09:00', { pauses: [openPause, openPause] }) },
      'invalidValue',
      { table: 'runningTimer', field: 'pauses' },
    ],
    [
      'an end before the start',
      { timeEntries: [buildEntry({ end: '08:00' })] },
      'endNotAfterStart',
      { table: 'timeEntries', index: 0 },
    ],
    [
      'a break longer than its entry',
      { timeEntries: [buildEntry({ breakMinutes: 481 })] },
      'breakTooLong',
      { table: 'timeEntries', index: 0 },
    ],
  ])('locates %s', (_, fields, code, location) => {
    expect(parseDataFile(buildFile(fields))).toEqual({ problem: { code, location } });
  });
});

describe('messages', () => {
  it('name the record, counted from 1, and the field', () => {
    const text = buildFile({ timeEntries: [buildEntry(), buildEntry({ start: '9 Uhr' })] });
    expect(getMessage(text, 'de')).toBe(
      'Die Datei enthält einen Fehler (Eintrag Nr. 2, Feld „start“): Der Wert fehlt oder ist ungültig.',
    );
  });

  it('ask for an update of the app for a newer file', () => {
    expect(getMessage(buildFile({ version: 2 }), 'en')).toContain('Update the app');
  });

  it('name the size limit', () => {
    expect(describeDataFileProblem({ code: 'tooLarge' }, getLocalizer('en'))).toContain('50 MB');
  });
});
