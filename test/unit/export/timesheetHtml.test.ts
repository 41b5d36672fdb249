import { readFileSync } from 'node:fs';

import { buildMonthTimesheets } from '@/domain/timesheet';
import { parseDataFile } from '@/import/dataFile';

import { readRows, readText, renderDocument } from './readHtml';
import {
  buildColumns,
  buildSheet,
  listDailyEntries,
  listOversizedDayEntries,
  SIGNATURE_PATH,
  signSheet,
} from './sheetFixtures';

function renderText(...parameters: Parameters<typeof renderDocument>): string {
  return readText(renderDocument(...parameters).html);
}

describe('the sample export', () => {
  function renderSample(): string {
    const result = parseDataFile(readFileSync('test/fixtures/export-v1.json', 'utf8'));
    if ('problem' in result) throw new Error(`The sample was rejected: ${result.problem.code}`);
    return renderDocument(buildMonthTimesheets(result.data, '2025-02')[0]!).html;
  }

  it('has 28 rows in February 2025', () => {
    expect(readRows(renderSample(), 'day')).toHaveLength(28);
  });

  it('totals 16,00 hours', () => {
    expect(readRows(renderSample(), 'totals')).toEqual([
      ['Summe', '', '', '', '1:00', '12,50', '3,50', '16,00', 'Stunden an 3 Arbeitstagen'],
    ]);
  });

  it('lists each interval of a day with several entries', () => {
    expect(readRows(renderSample(), 'day')[2]).toEqual([
      '03.02.',
      'Mo',
      '09:00',
      '17:00',
      '0:30',
      '3,00',
      '3,50',
      '6,50',
      '09:00–12:00 API; 13:00–17:00 Abnahme',
    ]);
  });
});

describe('the standard layout', () => {
  it('names the parties, the period and the projects', () => {
    expect(renderText(buildSheet([{}], { customer: { reference: 'Bestellung 4711' } }))).toContain(
      'Auftragnehmer Maria Mustermann Steuernummer 12/345/67890 ' +
        'Auftraggeber Nordlicht Energie GmbH Bestellung 4711 ' +
        'Zeitraum 01.03.2026 – 31.03.2026 Projekt: Kundenportal',
    );
  });

  it('uses English labels and decimal points in English', () => {
    const { html } = renderDocument(buildSheet([{ breakMinutes: 30 }]), 'en');
    expect(readRows(html, 'totals')).toEqual([
      ['Total', '', '', '', '0:30', '7.50', '0.00', '7.50', 'hours on 1 working day'],
    ]);
  });

  it('prints user text as text', () => {
    const text = '<b>A/B: "C" &amp; {{count}} $t(sheet.title) 😀';
    const { html } = renderDocument(
      buildSheet([{ description: text }], { customer: { name: text } }),
    );
    expect(html).not.toContain('<b>');
    expect(readRows(html, 'day')[9]?.at(-1)).toBe(text);
  });

  it('shades and names a holiday', () => {
    const { html } = renderDocument(buildSheet([], { month: '2026-05' }));
    expect(readRows(html, 'day-off')[0]).toEqual([
      '01.05.',
      'Fr',
      '',
      '',
      '',
      '',
      '',
      '',
      'Tag der Arbeit',
    ]);
  });

  it('prints the figures of a day that spans pages once', () => {
    const { html } = renderDocument(buildSheet(listOversizedDayEntries()));
    expect(readRows(html, 'continuation').length).toBeGreaterThan(1);
    expect(
      readRows(html, 'day')
        .map((cells) => cells[7])
        .filter(Boolean),
    ).toEqual(['10,00']);
  });
});

describe('notes and further totals', () => {
  it('explain a total that differs from the exact minutes', () => {
    const sheet = buildSheet(listDailyEntries({ end: '09:20' }).slice(0, 3));
    expect(renderText(sheet)).toContain(
      '0,99 Stunden an 3 Arbeitstagen Die Stunden sind je Tag auf zwei Nachkommastellen gerundet',
    );
  });

  it('are absent without terms or a rounding difference', () => {
    expect(renderText(buildSheet([{}]))).toContain('Arbeitstag Die aufgeführten Leistungen');
  });

  it.each([
    ['nearest', 'rounded to the nearest 15 minutes'],
    ['up', 'rounded up to a multiple of 15 minutes'],
  ] as const)('state the rounding rule %s', (roundingMode, expected) => {
    const sheet = buildSheet([{}], { customer: { roundingMinutes: 15, roundingMode } });
    expect(renderText(sheet, 'en')).toContain(expected);
  });

  it('give 104.50 hours as 13.06 person-days of 8 hours', () => {
    const entries = listDailyEntries({ end: '18:30' }).slice(0, 11);
    const sheet = buildSheet(entries, { customer: { hoursPerPersonDay: 8 } });
    expect(renderText(sheet)).toContain(
      '104,50 Stunden an 11 Arbeitstagen Personentage (8 h) 13,06',
    );
  });
});

describe('a template', () => {
  it('sets the columns, their order and their labels', () => {
    const template = { columns: buildColumns('description', 'total', 'date') };
    const sheet = buildSheet([{ date: '2026-03-01', description: 'API' }], { template });
    expect(renderText(sheet)).toContain('DESCRIPTION TOTAL DATE API 8,00 01.03.');
  });

  it('sets the orientation', () => {
    const sheet = buildSheet([], { template: { orientation: 'landscape' } });
    expect(renderDocument(sheet)).toMatchObject({ width: 842, height: 595 });
  });

  it('prints its header fields with their bound values', () => {
    const sources = [
      'freelancerName',
      'taxId',
      'customer',
      'reference',
      'month',
      'projects',
      'none',
      'text',
    ] as const;
    const template = {
      headerFields: ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I'],
      headerFieldBindings: sources.map((source) => ({ source, text: '4711' })),
    };
    expect(renderText(buildSheet([{}], { template, customer: { reference: 'PO 7' } }))).toContain(
      'A Maria Mustermann B 12/345/67890 C Nordlicht Energie GmbH D PO 7 E März 2026 F Kundenportal G H 4711 I Datum',
    );
  });

  it('without an hours column has all totals below the table', () => {
    const entries = [{}, { date: '2026-03-11', end: '12:00', mode: 'onsite' as const }];
    const sheet = buildSheet(entries, { template: { columns: buildColumns('date') } });
    expect(renderText(sheet)).toContain(
      'Stunden remote 8,00 Stunden vor Ort 3,00 Stunden gesamt 11,00',
    );
  });

  it('without a description column names the holidays in a note', () => {
    const sheet = buildSheet([], { month: '2026-10', template: { columns: buildColumns('date') } });
    expect(renderText(sheet)).toContain('Feiertage: 03.10. Tag der Deutschen Einheit');
  });
});

describe('drawn signatures', () => {
  it('are printed as paths', () => {
    const { html } = renderDocument(signSheet(buildSheet([{}])));
    expect(html.match(/<path d="[^"]*"/g)).toEqual(Array(2).fill(`<path d="${SIGNATURE_PATH}"`));
  });

  it('are printed with the signer and the date', () => {
    expect(renderText(signSheet(buildSheet([{}])))).toContain(
      'Maria Mustermann 02.04.2026 Ort, Datum, Unterschrift Auftragnehmer Jens Petersen 02.04.2026',
    );
  });

  it('leave no trace on a sheet that changed after signing', () => {
    const { sheet } = signSheet(buildSheet([{ end: '17:00' }]));
    const changedSheet = buildSheet([{ end: '17:01' }]);
    expect(renderDocument({ ...changedSheet, sheet })).toEqual(renderDocument(changedSheet));
  });
});
