/** Generates valid app data. Each record is `Required`, so a new model field must be added here. */
import fc from 'fast-check';

import { COLUMN_KEYS } from '@contracts/templateExtraction';

import { findEntryRuleViolation } from '@/domain/entryTimes';
import { formatMinuteOfDay } from '@/domain/localTime';
import type { AppData } from '@/models/appData';
import { ROUNDING_MINUTES, type BillingTerms, type Customer } from '@/models/customer';
import { WORK_MODES } from '@/models/fields';
import { SHEET_STATUSES, type MonthSheet } from '@/models/monthSheet';
import type { Project } from '@/models/project';
import type { RunningTimer } from '@/models/runningTimer';
import { FEDERAL_STATES, type Settings } from '@/models/settings';
import type { Signature } from '@/models/signature';
import { BINDING_SOURCES, type Template } from '@/models/template';
import type { TimeEntry } from '@/models/timeEntry';

type Fields<Model> = { [Key in keyof Required<Model>]: fc.Arbitrary<Model[Key]> };

function generateRecord<Model>(fields: Fields<Model>): fc.Arbitrary<Model> {
  return fc.record(fields) as fc.Arbitrary<Model>;
}

function generateOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, { nil: undefined, freq: 3 });
}

const id = fc.noBias(fc.noShrink(fc.uuid()));
const text = fc.oneof(fc.string({ maxLength: 15 }), fc.string({ unit: 'binary', maxLength: 15 }));
const trimmedText = text.map((value) => value.trim());
const name = trimmedText.filter((value) => value !== '');
const color = fc.stringMatching(/^#[0-9a-fA-F]{6}$/);
const mode = fc.constantFrom(...WORK_MODES);
const instant = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2035-12-31'),
  noInvalidDate: true,
});
const timestamp = instant.map((value) => value.toISOString());
const date = timestamp.map((value) => value.slice(0, 10));
const utcOffset = generateOptional(fc.constantFrom(60, 120));
const signaturePath = fc.stringMatching(/^M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3}){1,5}$/);

const billingTermsFields: Fields<BillingTerms> = {
  roundingMinutes: fc.constantFrom(...ROUNDING_MINUTES),
  roundingMode: fc.constantFrom('nearest', 'up'),
  hoursPerPersonDay: generateOptional(fc.double({ min: 1, max: 24, noNaN: true })),
};

const signature = generateRecord<Signature>({
  path: signaturePath,
  signedOn: date,
  signerName: generateOptional(name),
  contentHash: fc.stringMatching(/^[0-9a-f]{64}$/),
});

const settings = generateRecord<Settings>({
  freelancerName: trimmedText,
  taxId: generateOptional(trimmedText),
  defaultMode: mode,
  autoBreak: fc.boolean(),
  aiConsentAt: generateOptional(timestamp),
  backupEnabled: fc.boolean(),
  lastBackupAt: generateOptional(timestamp),
  lastProjectId: generateOptional(id),
  federalState: generateOptional(fc.constantFrom(...FEDERAL_STATES)),
  savedSignaturePath: generateOptional(signaturePath),
});

const customer = generateRecord<Customer>({
  id,
  name,
  color,
  reference: generateOptional(trimmedText),
  templateId: generateOptional(id),
  archived: fc.boolean(),
  createdAt: timestamp,
  ...billingTermsFields,
  sheetLanguage: generateOptional(fc.constantFrom('de', 'en')),
  monthlyBudgetHours: generateOptional(fc.integer({ min: 1, max: 744 })),
});

function generateProject(customerId: string) {
  return generateRecord<Project>({
    id,
    customerId: fc.constant(customerId),
    name,
    color,
    defaultMode: mode,
    archived: fc.boolean(),
  });
}

function generateEntry(project: Project) {
  return generateRecord<TimeEntry>({
    id,
    projectId: fc.constant(project.id),
    customerId: fc.constant(project.customerId),
    date,
    start: fc.nat(1439).map(formatMinuteOfDay),
    end: fc.nat(1440).map(formatMinuteOfDay),
    startUtcOffsetMinutes: utcOffset,
    endUtcOffsetMinutes: utcOffset,
    breakMinutes: fc.nat(90),
    breakAuto: fc.boolean(),
    mode,
    description: generateOptional(text),
    createdAt: timestamp,
    updatedAt: timestamp,
  }).filter((entry) => !findEntryRuleViolation(entry));
}

function generateTemplate(templateId: string, customerId: string) {
  const column = fc.record({ key: fc.constantFrom(...COLUMN_KEYS), label: name });
  const binding = fc.record({
    source: fc.constantFrom(...BINDING_SOURCES),
    text: generateOptional(text),
  });
  return generateRecord<Template>({
    id: fc.constant(templateId),
    customerId: fc.constant(customerId),
    columns: fc.uniqueArray(column, { minLength: 1, selector: ({ key }) => key }),
    headerFields: fc.array(name, { maxLength: 4 }),
    orientation: fc.constantFrom('portrait', 'landscape'),
    headerFieldBindings: generateOptional(fc.array(binding, { maxLength: 4 })),
    sourceModel: text,
    createdAt: timestamp,
  });
}

function generateMonthSheets(customerId: string) {
  const sheet = generateRecord<MonthSheet>({
    customerId: fc.constant(customerId),
    month: date.map((value) => value.slice(0, 7)),
    status: fc.constantFrom(...SHEET_STATUSES),
    exportedAt: generateOptional(timestamp),
    signedAt: generateOptional(timestamp),
    submittedAt: generateOptional(timestamp),
    terms: generateOptional(generateRecord<BillingTerms>(billingTermsFields)),
    freelancerSignature: generateOptional(signature),
    customerSignature: generateOptional(signature),
  });
  return fc.uniqueArray(sheet, { maxLength: 3, selector: ({ month }) => month });
}

/** The sorted times are the start, then each pause's start and end. The last pause can be open. */
function generateTimer(project: Project) {
  return fc
    .array(timestamp, { minLength: 1, maxLength: 6 })
    .map((unsortedTimes): Required<RunningTimer> => {
      const [startedAt, ...times] = [...unsortedTimes].sort();
      const pauses = times.flatMap((time, index) =>
        index % 2 === 0 ? [{ startedAt: time, endedAt: times[index + 1] }] : [],
      );
      return { projectId: project.id, startedAt: startedAt!, pauses };
    });
}

function generateEach<Item, Value>(items: Item[], generate: (item: Item) => fc.Arbitrary<Value[]>) {
  return fc.tuple(...items.map(generate)).map((lists) => lists.flat());
}

function generateData(customers: Customer[], projects: Project[]) {
  return generateRecord<AppData>({
    settings,
    customers: fc.constant(customers),
    projects: fc.constant(projects),
    timeEntries: generateEach(projects, (project) =>
      fc.array(generateEntry(project), { maxLength: 5 }),
    ),
    runningTimer: fc.oneof(fc.constant(null), ...projects.map(generateTimer)),
    templates: generateEach(customers, ({ id: customerId, templateId }) =>
      templateId ? fc.tuple(generateTemplate(templateId, customerId)) : fc.constant([]),
    ),
    monthSheets: generateEach(customers, (owner) => generateMonthSheets(owner.id)),
  });
}

export const appDataArbitrary: fc.Arbitrary<AppData> = fc
  .array(customer, { maxLength: 3 })
  .chain((customers) =>
    generateEach(customers, (owner) => fc.array(generateProject(owner.id), { maxLength: 2 })).chain(
      (projects) => generateData(customers, projects),
    ),
  );
