import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { COLUMN_KEYS } from '@contracts/templateExtraction';

import type { Timesheet } from '@/domain/timesheet';
import { renderTimesheetHtml, type PrintDocument } from '@/export/timesheetHtml';
import { getLocalizer } from '@/locales/localizer';
import { launchChromium, printPdf } from '@dev/scripts/chromium';
import { createPdfRendererServer } from '@dev/scripts/pdfRendererServer';
import { readSheetFonts } from '@dev/scripts/sheetFonts';
import { readPdfPages } from '@test/support/readPdf';
import { findWorkbookRow } from '@test/support/readWorkbook';
import {
  buildSheet,
  listDailyEntries,
  listNumberedWords,
  listOversizedDayEntries,
  signSheet,
} from '@test/unit/export/sheetFixtures';

const fonts = readSheetFonts();

function renderDocument(timesheet: Timesheet): PrintDocument {
  return renderTimesheetHtml(timesheet, getLocalizer('de'), fonts);
}

/** Shrinks the printable area to the CSS pixels that WebKit has, at 0.80 pt instead of 0.75 pt each. */
function scaleToWebKit(document: PrintDocument): PrintDocument {
  const { top, right, bottom, left } = document.margins;
  const scale = 0.75 / 0.8;
  return {
    ...document,
    width: (document.width - left - right) * scale + left + right,
    height: (document.height - top - bottom) * scale + top + bottom,
  };
}

describe('the printed PDF', () => {
  let browser: Browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser.close());

  async function printPages(document: PrintDocument): Promise<string[]> {
    return readPdfPages(await printPdf(browser, document));
  }

  const longDescription = 'Überarbeitung der Schnittstelle. '.repeat(15) + 'ENDE.';
  const longSheet = buildSheet(listDailyEntries({ description: longDescription }));
  const denseSheet = buildSheet(
    listDailyEntries({ description: 'Abstimmung mit dem Fachbereich über die Migration.' }),
  );
  const name = 'Nordlicht Energie Wärmeversorgungs- und Beteiligungsgesellschaft mbH & Co. KG XY';
  const fullSheet = signSheet(
    buildSheet(
      listDailyEntries({ end: '16:50', description: 'Sprintplanung, Anmeldung umgebaut' }),
      {
        customer: { name, reference: 'Bestellung 4711', roundingMinutes: 15, hoursPerPersonDay: 8 },
      },
    ),
  );

  it('is one page for 31 one-line days with a long name, notes and signatures', async () => {
    expect(await printPages(renderDocument(fullSheet))).toHaveLength(1);
  });

  it('is one page for 31 descriptions of 50 characters', async () => {
    expect(await printPages(renderDocument(denseSheet))).toHaveLength(1);
  });

  it('cuts none of 31 descriptions of 500 characters', async () => {
    const text = (await printPages(renderDocument(longSheet))).join('');
    expect(text.match(/Schnittstelle\./g)).toHaveLength(31 * 15);
    expect(text.match(/ENDE\./g)).toHaveLength(31);
  });

  it('loses no word of a day that spans several pages', async () => {
    const entries = listOversizedDayEntries();
    const pages = await printPages(renderDocument(buildSheet(entries)));
    expect(listNumberedWords(pages.join(''))).toEqual(
      entries.flatMap(({ description }) => description.split(' ')),
    );
  });

  const wideTemplate = {
    columns: COLUMN_KEYS.map((key) => ({
      key,
      label: `Spalte ${key} laut Rahmenvertrag mit dem Auftraggeber`,
    })),
    headerFields: Array(12).fill('Bestellnummer'),
  };

  it.each([
    ['a full page', fullSheet],
    ['smaller descriptions', denseSheet],
    ['long descriptions', longSheet],
    ['an oversized day', buildSheet(listOversizedDayEntries())],
    ['wide letters without spaces', buildSheet(listDailyEntries({ description: 'W'.repeat(500) }))],
    ['line feeds', buildSheet(listDailyEntries({ description: 'a\n\n'.repeat(20) }))],
    [
      'long labels',
      buildSheet(listDailyEntries({ description: 'Lasttests' }), { template: wideTemplate }),
    ],
    [
      'landscape',
      buildSheet(listOversizedDayEntries(), { template: { orientation: 'landscape' } }),
    ],
  ])(
    "has the column header and the right number on each page at WebKit's size: %s",
    async (_, sheet) => {
      const pages = await printPages(scaleToWebKit(renderDocument(sheet)));
      for (const [index, page] of pages.entries()) {
        expect(page).toMatch(/Tätigkeit|description/);
        expect(page).toContain(`Seite ${index + 1} von ${pages.length}`);
      }
      expect(pages.at(-1)).toMatch(/31\.03\..*Summe.*Unterschrift Auftraggeber/s);
    },
  );
});

describe('the PDF renderer server', () => {
  const server = createPdfRendererServer();
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  function postDocument(body: string): Promise<Response> {
    const { port } = server.address() as AddressInfo;
    return fetch(`http://127.0.0.1:${port}/render-pdf`, { method: 'POST', body });
  }

  it('answers a document with its PDF', async () => {
    const response = await postDocument(JSON.stringify(renderDocument(buildSheet([{}]))));
    expect(readPdfPages(new Uint8Array(await response.arrayBuffer()))[0]).toMatch(/Summe.*8,00/);
  });

  it('answers another body with status 400', async () => {
    expect((await postDocument('{"html":')).status).toBe(400);
  });
});

describe('the render:timesheet command', () => {
  let directory: string;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'render-timesheet-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  function runCommand(filePath: string, ...options: string[]) {
    const args = [
      filePath,
      '--month',
      '2025-02',
      '--output-directory',
      path.join(directory, 'output'),
    ];
    return spawnSync('npm', ['run', '-s', 'render:timesheet', '--', ...args, ...options], {
      encoding: 'utf8',
    });
  }

  function writeInput(fileName: string, text: string): string {
    const filePath = path.join(directory, fileName);
    writeFileSync(filePath, text);
    return filePath;
  }

  it("writes both files of the sample's customer with 16 hours", () => {
    const { status, stdout } = runCommand('test/fixtures/export-v1.json');
    const [customerName, hours, pdfPath, workbookPath] = stdout.trim().split('\t');
    expect([status, customerName, hours]).toEqual([0, 'Nordlicht Energie GmbH', '16,00 h']);
    expect(readPdfPages(readFileSync(pdfPath!))).toEqual([expect.stringMatching(/Summe.*16,00/)]);
    expect(findWorkbookRow(readFileSync(workbookPath!), 'Summe')).toContain('16.00');
  });

  it("rejects a truncated file with the app's message and writes nothing", () => {
    const { status, stderr } = runCommand(
      writeInput('export.json', '{"format":'),
      '--language',
      'en',
    );
    expect([status, stderr]).toEqual([
      1,
      expect.stringContaining('The file is incomplete or damaged'),
    ]);
    expect(existsSync(path.join(directory, 'output'))).toBe(false);
  });

  it('reads a CSV file', () => {
    expect(runCommand('test/fixtures/toggl.csv').stdout).toContain(
      'Nordlicht Energie GmbH\t5,50 h',
    );
  });

  it.each([
    ['--date-order', ['dayFirst'], 'Date,Customer,Start,End\n03/02/2025,A,09:00,17:00'],
    ['--customer', ['A'], 'Date,Start,End\n2025-02-03,09:00,17:00'],
    [
      '--user',
      ['Ada'],
      'Date,Customer,User,Start,End\n2025-02-03,A,Ada,09:00,17:00\n2025-02-04,A,Bo,09:00,10:00',
    ],
    [
      '--skip-unreadable-rows',
      [],
      'Date,Customer,Start,End\n2025-02-03,A,09:00,17:00\n2025-02-04,A,09:00,soon',
    ],
  ])('fails until %s answers the open question', (option, values, text) => {
    const filePath = writeInput('entries.csv', text);
    expect(runCommand(filePath)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(option),
    });
    expect(runCommand(filePath, option, ...values)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('A\t8,00 h'),
    });
  });
});
