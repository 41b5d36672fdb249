import { buildCsv, listOutcomes, planText } from './support';

const HEADER = 'Datum;Beginn;Ende;Pause;Tätigkeit';
const ROW = '17.02.2025;9:00;17:00;30;Workshop';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const ENTRY = '2025-02-17 09:00-17:00';

describe('a file as people save it', () => {
  it.each([
    ['semicolons', CLEAN_FILE],
    ['commas', CLEAN_FILE.replaceAll(';', ',')],
    ['tabs', CLEAN_FILE.replaceAll(';', '\t')],
    ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_FILE.replaceAll('\n', '\r')],
    ['mixed line endings', `Titel\r${HEADER}\r\n${ROW}\n`],
    ['a byte order mark', `\uFEFF"Datum"${CLEAN_FILE.slice(5)}`],
    ['upper-case labels', `${HEADER.toUpperCase()}\n${ROW}`],
    ['decomposed umlauts', CLEAN_FILE.normalize('NFD')],
    [
      'another column order',
      'Tätigkeit;Ende;Pause;Datum;Beginn\nWorkshop;17:00;30;17.02.2025;9:00',
    ],
    ['surrounding spaces', CLEAN_FILE.replaceAll(';', ' ; ')],
    ['spaces around quotes', `${HEADER}\n "17.02.2025" ; "9:00"; "17:00"; "30"; "Workshop"`],
    ['unknown columns', `Nr;${HEADER};Betrag\n1;${ROW};600,00`],
    ['a trailing delimiter', `${HEADER}\n${ROW};`],
    ['title rows', `Stundenzettel, Februar, 2025\nVon;1.2.25;Bis;28.2.25\n\n${CLEAN_FILE}`],
    ['a title with a stray quote', `"Stundenzettel\n${CLEAN_FILE}`],
    ['a sep= line', `sep=;\n${CLEAN_FILE}`],
    ['a line break in a label', CLEAN_FILE.replace('Pause', '"Pause\n(Min.)"')],
    ['a repeated header', `${HEADER}\n${CLEAN_FILE}${HEADER}`],
    ['a second header in another order', `Start;End;Date\n${CLEAN_FILE}`],
    ['empty rows', `${HEADER}\n\n;;;;\n${ROW}\n \n`],
    [
      'days without work',
      `${CLEAN_FILE}18.2.25;;;;\n19.2.25;-;-;;\n20.2.25;Urlaub;;;\n21.2.25;0:00;0:00;;`,
    ],
    ['totals rows', `${CLEAN_FILE}Summe;;;0:30;\n;Gesamt:;7:30;;\nTotal;9:00;17:00;;`],
    ['a footer', `${CLEAN_FILE}Ort, Datum;Unterschrift;;;`],
  ])('reads %s', async (_, text) => {
    expect(await planText(text)).toMatchObject({
      entries: [
        {
          date: '2025-02-17',
          start: '09:00',
          end: '17:00',
          breakMinutes: 30,
          description: 'Workshop',
        },
      ],
      unreadableRows: [],
    });
  });

  it.each([
    'Datum;Von;Bis',
    'Date;From;To',
    'Startdatum;Startzeit;Endzeit',
    'Start date;Start time;Stop time',
    'start_date;start_time;end_time',
  ])('reads the labels %s', async (header) => {
    expect(await listOutcomes(`${header}\n2025-02-17;9:00;17:00`)).toEqual([ENTRY]);
  });

  it.each([
    'Tag;Datum;Beginn;Ende;Pause;Remote;Vor Ort;Gesamt;Tätigkeit',
    'Day;Date;Start;End;Break;Remote;On-site;Total;Description',
  ])('reads the timesheet labels %s', async (header) => {
    expect(
      await planText(`${header}\nMo;17.02.2025;09:00;17:00;0:30;;7,50;7,50;API`),
    ).toMatchObject({
      entries: [{ date: '2025-02-17', breakMinutes: 30, mode: 'onsite', description: 'API' }],
      warnings: [],
    });
  });

  it('prefers the description to the activity', async () => {
    const plan = await planText(buildCsv({ Tätigkeit: 'Betrieb', Beschreibung: 'Wartung' }));
    expect(plan.entries).toMatchObject([{ description: 'Wartung' }]);
  });
});

describe('quotes and line numbers', () => {
  it('keeps a quoted delimiter, quote and line break', async () => {
    const plan = await planText(buildCsv({ Notes: '"a; ""b""\r\nc"' }));
    expect(plan.entries).toMatchObject([{ description: 'a; "b"\nc' }]);
  });

  it('counts title rows, empty lines and quoted line breaks', async () => {
    const text = `Titel\n\n${HEADER}\n17.2.25;9:00;17:00;;"a\nb"\n\n32.2.25;9:00;17:00;;`;
    expect(await listOutcomes(text)).toEqual([ENTRY, '7: invalidDate']);
  });

  it.each([
    ['an unclosed quote', '"Workshop', 'Tests'],
    ['text after a closing quote', '"Workshop" Teil 1', '"Tests"'],
    ['a quote that a later row closes', '"Workshop', 'Monitor 27"'],
  ])('reports %s and reads the rows below', async (_, firstNotes, secondNotes) => {
    const text = buildCsv(
      { Date: '2025-02-16', Notes: firstNotes },
      { Notes: secondNotes },
      { Date: '', Notes: '' },
    );
    expect(await listOutcomes(text)).toEqual([ENTRY, '2: unbalancedQuotes', '4: missingDate']);
  });

  it('reports an unquoted delimiter instead of cutting the description', async () => {
    expect(await listOutcomes(buildCsv({ Notes: 'a; b' }))).toEqual(['2: wrongCellCount']);
  });

  it('reports a row that uses another delimiter', async () => {
    const text = `${CLEAN_FILE}18.02.2025,9:00,17:00,30,Tests`;
    expect(await listOutcomes(text)).toEqual([ENTRY, '3: wrongCellCount']);
  });
});
