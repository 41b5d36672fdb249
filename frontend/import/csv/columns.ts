/** Recognises the header row and the meaning of its columns. */
import { normalizeName } from '@/domain/customers';

import type { CsvProblem } from './problems';

/** If a header has several names of one column, the name that is listed first wins. */
// prettier-ignore
const COLUMN_NAMES = {
  date: ['Start date', 'Startdatum', 'Anfangsdatum', 'Date', 'Datum', 'Work date', 'Arbeitstag', 'Day', 'Tag'],
  start: [
    'Start time', 'Startzeit', 'Start', 'Beginn', 'Begin', 'From', 'Von', 'Anfang', 'Anfangszeit',
    'Arbeitsbeginn', 'Uhrzeit von', 'Started at', 'Time in', 'Clock in', 'Kommen',
  ],
  endDate: ['End date', 'Enddatum', 'Stop date', 'Stoppdatum'],
  end: [
    'End time', 'Endzeit', 'Stop time', 'Stoppzeit', 'End', 'Ende', 'Stop', 'To', 'Bis', 'Until',
    'Finish', 'Arbeitsende', 'Uhrzeit bis', 'Ended at', 'Time out', 'Clock out', 'Gehen',
  ],
  break: [
    'Break', 'Pause', 'Breaks', 'Pausen', 'Break time', 'Pausenzeit', 'Break duration',
    'Pausendauer', 'Lunch', 'Lunch break', 'Mittagspause',
  ],
  customer: ['Customer', 'Kunde', 'Client', 'Auftraggeber', 'Customer name', 'Client name', 'Kundenname'],
  project: ['Project', 'Projekt', 'Project name', 'Projektname'],
  description: [
    'Description', 'Beschreibung', 'Tätigkeitsbeschreibung', 'Tätigkeit', 'Tätigkeiten', 'Leistung',
    'Notes', 'Note', 'Notizen', 'Notiz', 'Comment', 'Kommentar', 'Bemerkung', 'Bemerkungen',
    'Activity', 'Task', 'Aufgabe',
  ],
  mode: ['Mode', 'Modus', 'Work mode', 'Arbeitsmodus', 'Arbeitsort', 'Einsatzort', 'Location', 'Ort'],
  remote: ['Remote'],
  onsite: ['On-site', 'Vor Ort'],
  user: [
    'User', 'Benutzer', 'Member', 'Mitglied', 'Nutzer', 'Username', 'Benutzername', 'Employee',
    'Mitarbeiter', 'Email', 'Name',
  ],
  duration: ['Duration', 'Dauer', 'Hours', 'Stunden', 'Arbeitszeit', 'Total', 'Gesamt', 'Summe'],
};

export type Column = keyof typeof COLUMN_NAMES;
export type BreakUnit = 'hours' | 'minutes';

export interface Header {
  labels: string[];
  indexes: Partial<Record<Column, number>>;
  /** The unit that the label of the break column states. */
  breakUnit?: BreakUnit;
}

const HOURS_UNIT = /\b(h|hrs?|hours?|std|stunden?)\b/i;
const MINUTES_UNIT = /\b(min|mins|minutes?|minuten)\b/i;
const UNIT_SUFFIX = /[([].*|[\s/](in )?(h|hrs?|hours|std|stunden|min|mins|minutes|minuten)\.?$/;
const DATE_OR_TIME = /^\d+[.:/-]\d/;
const UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Drops letter case, a unit, digits and punctuation: `Pause (Min.)` becomes `pause`. */
function getLabelKey(label: string): string {
  return normalizeName(splitWords(label))
    .replace(UNIT_SUFFIX, '')
    .replace(/[äöü]/g, (umlaut) => UMLAUTS[umlaut] ?? umlaut)
    .replace(/[^a-z]/g, '');
}

function splitWords(label: string): string {
  return label.replace(/_|([a-z])(?=[A-Z])/g, '$1 ');
}

const COLUMN_KEYS = Object.entries(COLUMN_NAMES).map(([column, names]) => ({
  column: column as Column,
  keys: names.map(getLabelKey),
}));

function findBreakUnit(label = ''): BreakUnit | undefined {
  if (MINUTES_UNIT.test(splitWords(label))) return 'minutes';
  return HOURS_UNIT.test(splitWords(label)) ? 'hours' : undefined;
}

function mapColumns(labels: string[]): Header {
  const labelKeys = labels.map(getLabelKey);
  const indexes: Header['indexes'] = {};
  for (const { column, keys } of COLUMN_KEYS) {
    const key = keys.find((candidate) => labelKeys.includes(candidate));
    if (key) indexes[column] = labelKeys.indexOf(key);
  }
  return { labels, indexes, breakUnit: findBreakUnit(labels[indexes.break ?? -1]) };
}

/** Returns undefined unless `cells` name the columns that hold the start and the end. */
export function parseHeader(cells: string[]): Header | undefined {
  const header = mapColumns(cells);
  const hasColumns = (...columns: Column[]) => columns.every((column) => column in header.indexes);
  if (hasColumns('date', 'start', 'end')) return header;
  // A title row such as `From;1.2.25;To;28.2.25` has two of the names too.
  if (cells.some((cell) => DATE_OR_TIME.test(cell))) return undefined;
  return hasColumns('start', 'end') || hasColumns('date', 'endDate') ? header : undefined;
}

/** True for a header that lacks the start or the end, such as that of a Harvest export. */
export function isHeaderWithoutTimes(cells: string[]): boolean {
  const { indexes } = mapColumns(cells);
  return Object.keys(indexes).length >= 2 && ('date' in indexes || 'duration' in indexes);
}

/** Finds a column that holds working time or a break and that the importer would ignore. */
export function findHeaderProblem({ labels, indexes }: Header): CsvProblem | undefined {
  const labelKeys = labels.map(getLabelKey);
  for (const index of [indexes.start, indexes.end, indexes.break]) {
    if (index === undefined) continue;
    const columnName = labels.find(
      (_, other) => other > index && labelKeys[other] === labelKeys[index],
    );
    if (columnName) return { code: 'repeatedColumn', columnName };
  }
  const columnName = labels.find((label) => /^(pause|break(?!down))/i.test(label));
  return columnName && indexes.break === undefined
    ? { code: 'unsupportedBreakColumn', columnName }
    : undefined;
}
