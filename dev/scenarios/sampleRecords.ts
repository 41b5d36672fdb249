/** Invented customers, and the builders that the scenarios share. */
import { getMonth } from '@/domain/calendar';
import { resolveEntryTimes, type EntryTimesInput } from '@/domain/entryInput';
import { EMPTY_APP_DATA, type AppData } from '@/models/appData';
import { DEFAULT_BILLING_TERMS } from '@/models/customer';
import type { MonthSheet } from '@/models/monthSheet';
import type { Project } from '@/models/project';
import type { TimeEntry } from '@/models/timeEntry';

const CREATED_AT = '2016-01-04T08:00:00.000Z';

const CUSTOMERS = [
  {
    name: 'Nordlicht Energie GmbH',
    color: '#0E8F7E',
    project: 'Kundenportal',
    reference: 'Bestellung 4500 1187',
  },
  { name: 'Kranich Logistik AG', color: '#D9661F', project: 'Datenmigration' },
  { name: 'Weidner & Partner', color: '#7A52CC', project: 'Architektur-Review' },
  { name: 'Stadtwerke Auental', color: '#0072B1', project: 'Abrechnung' },
  { name: 'Möwenflug Verlag', color: '#C2407F', project: 'Redaktionssystem' },
];

const DESCRIPTIONS = [
  'Sprintplanung, Anmeldung umgebaut',
  'Workshop mit dem Fachbereich',
  'Schnittstelle zur Abrechnung',
  'Lasttests vorbereitet und ausgewertet',
  'Fehleranalyse Import',
  'Abgleich der Stammdaten',
  'Code-Review',
  'Rechteverwaltung',
  'Barrierefreiheit geprüft',
  'Release vorbereitet',
  'Dokumentation',
  'Abstimmung Betrieb',
  'Tarifrechner',
];

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

export function createSampleId(tableNumber: number, index: number): string {
  return `00000000-000${tableNumber}-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Returns data with one project for each of `customerCount` customers, and no entries. */
export function createSampleBase(customerCount: number): AppData {
  const records = CUSTOMERS.slice(0, customerCount);
  return {
    ...EMPTY_APP_DATA,
    settings: {
      ...EMPTY_APP_DATA.settings,
      freelancerName: 'Maria Mustermann',
      taxId: '12/345/67890',
    },
    customers: records.map(({ name, color, reference }, index) => ({
      ...DEFAULT_BILLING_TERMS,
      id: createSampleId(1, index),
      name,
      color,
      reference,
      archived: false,
      createdAt: CREATED_AT,
    })),
    projects: records.map(({ project, color }, index) => ({
      id: createSampleId(2, index),
      customerId: createSampleId(1, index),
      name: project,
      color,
      defaultMode: 'remote',
      archived: false,
    })),
  };
}

export function createSampleEntry(
  index: number,
  project: Project,
  input: EntryTimesInput,
): TimeEntry {
  const { times } = resolveEntryTimes(input, true);
  if (!times) throw new Error(`Sample times are invalid: ${JSON.stringify(input)}`);
  return {
    id: createSampleId(3, index),
    projectId: project.id,
    customerId: project.customerId,
    ...times,
    mode: index % 4 === 1 ? 'onsite' : 'remote',
    description: getCyclicItem(DESCRIPTIONS, index),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

/** Returns a submitted sheet for each customer and month with entries before `month`. */
export function listSubmittedSheets(entries: TimeEntry[], month: string): MonthSheet[] {
  const sheets = new Map<string, MonthSheet>();
  for (const { customerId, date } of entries.filter((entry) => entry.date < month)) {
    const sheet = { customerId, month: getMonth(date), status: 'submitted' } as const;
    const timestamps = { exportedAt: CREATED_AT, signedAt: CREATED_AT, submittedAt: CREATED_AT };
    sheets.set(sheet.month + customerId, { ...sheet, ...timestamps, terms: DEFAULT_BILLING_TERMS });
  }
  return [...sheets.values()];
}
