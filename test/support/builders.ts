/** Builders give valid defaults, so a test states only the values that it is about. */
import { EMPTY_APP_DATA, type AppData } from '@/models/appData';
import type { Customer } from '@/models/customer';
import type { MonthSheet } from '@/models/monthSheet';
import type { Project } from '@/models/project';
import type { RunningTimer } from '@/models/runningTimer';
import type { Settings } from '@/models/settings';
import type { Template } from '@/models/template';
import type { TimeEntry } from '@/models/timeEntry';

const CREATED_AT = '2025-01-01T08:00:00.000Z';

export function createTestId(sequenceNumber: number): string {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

export const CUSTOMER_ID = createTestId(1);
export const PROJECT_ID = createTestId(2);
export const TEMPLATE_ID = createTestId(3);
export const OTHER_CUSTOMER_ID = createTestId(4);
export const OTHER_PROJECT_ID = createTestId(5);

let nextEntryNumber = 1000;

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...EMPTY_APP_DATA.settings, freelancerName: 'Maria Mustermann', ...overrides };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    id: CUSTOMER_ID,
    name: 'Nordlicht Energie GmbH',
    color: '#0E8F7E',
    archived: false,
    createdAt: CREATED_AT,
    roundingMinutes: 0,
    roundingMode: 'nearest',
    ...overrides,
  };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: PROJECT_ID,
    customerId: CUSTOMER_ID,
    name: 'Kundenportal',
    color: '#0E8F7E',
    defaultMode: 'remote',
    archived: false,
    ...overrides,
  };
}

/** Defaults to 2026-03-10, 09:00–17:00, remote, without a break. */
export function buildEntry(overrides: Partial<TimeEntry> = {}): TimeEntry {
  return {
    id: createTestId(nextEntryNumber++),
    projectId: PROJECT_ID,
    customerId: CUSTOMER_ID,
    date: '2026-03-10',
    start: '09:00',
    end: '17:00',
    breakMinutes: 0,
    breakAuto: false,
    mode: 'remote',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** An entry of the second customer of `buildTwoCustomerData`. */
export function buildOtherCustomerEntry(overrides: Partial<TimeEntry> = {}): TimeEntry {
  return buildEntry({ customerId: OTHER_CUSTOMER_ID, projectId: OTHER_PROJECT_ID, ...overrides });
}

/** `localStart` is a time in the test's time zone, such as `2026-03-12T09:00`. */
export function buildTimer(
  localStart: string,
  overrides: Partial<RunningTimer> = {},
): RunningTimer {
  const startedAt = new Date(localStart).toISOString();
  return { projectId: PROJECT_ID, startedAt, pauses: [], ...overrides };
}

export function buildMonthSheet(overrides: Partial<MonthSheet> = {}): MonthSheet {
  return { customerId: CUSTOMER_ID, month: '2026-03', status: 'exported', ...overrides };
}

export function buildTemplate(overrides: Partial<Template> = {}): Template {
  return {
    id: TEMPLATE_ID,
    customerId: CUSTOMER_ID,
    columns: [
      { key: 'date', label: 'Datum' },
      { key: 'description', label: 'Tätigkeit' },
      { key: 'total', label: 'Stunden' },
    ],
    headerFields: [],
    orientation: 'portrait',
    sourceModel: 'test-model',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Defaults to one customer with one project and no entries. */
export function buildAppData(overrides: Partial<AppData> = {}): AppData {
  return {
    ...EMPTY_APP_DATA,
    settings: buildSettings(),
    customers: [buildCustomer()],
    projects: [buildProject()],
    ...overrides,
  };
}

/** Adds the customer Kranich Logistik AG with the on-site project Datenmigration. */
export function buildTwoCustomerData(overrides: Partial<AppData> = {}): AppData {
  const color = '#D9661F';
  return buildAppData({
    customers: [
      buildCustomer(),
      buildCustomer({ id: OTHER_CUSTOMER_ID, name: 'Kranich Logistik AG', color }),
    ],
    projects: [
      buildProject(),
      buildProject({
        id: OTHER_PROJECT_ID,
        customerId: OTHER_CUSTOMER_ID,
        name: 'Datenmigration',
        color,
        defaultMode: 'onsite',
      }),
    ],
    ...overrides,
  });
}
