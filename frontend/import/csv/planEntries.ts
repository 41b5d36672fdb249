/** Turns rows into the entries, customers and projects to add. */
import { getById } from '@/domain/collections';
import { createEntry } from '@/domain/entryChanges';
import type { AppData } from '@/models/appData';
import type { Customer } from '@/models/customer';
import type { TimeEntry } from '@/models/timeEntry';

import { createAssignmentResolver } from './assignments';
import { processInChunks, type ProgressListener } from './chunks';
import { collectDuplicateKeys, getDuplicateKey } from './duplicates';
import { parseRow, type FileConventions, type ParsedRow } from './parseRow';
import { isRowError, type FlaggedRow, type UnreadableRow } from './problems';
import type { CsvRow } from './rows';

/** An existing customer, or a name. A name that exists already means that customer. */
export type CustomerChoice = { id: string } | { name: string };

interface EntryPlanOptions {
  data: AppData;
  conventions: FileConventions;
  fallbackCustomer?: CustomerChoice;
  fallbackProjectName: string;
  createId: () => string;
  now: Date;
  onProgress: ProgressListener;
}

const ROWS_PER_CHUNK = 250;

export async function planEntries(rows: CsvRow[], options: EntryPlanOptions) {
  const { data, conventions, fallbackCustomer, fallbackProjectName, createId, now } = options;
  const resolver = createAssignmentResolver(data, createId, now);
  const duplicateKeys = collectDuplicateKeys(data.timeEntries);
  const lineNumbers = new Map<TimeEntry, number>();
  const unreadableRows: UnreadableRow[] = [];
  const warnings: FlaggedRow[] = [];
  let duplicateCount = 0;
  let rowsWithoutCustomerCount = 0;

  function findCustomer(row: CsvRow): Customer | undefined {
    const choice = row.customer ? { name: row.customer } : fallbackCustomer;
    if (!choice) return undefined;
    return 'id' in choice
      ? getById(data.customers, choice.id)
      : resolver.resolveCustomer(choice.name);
  }

  function addRowEntries(row: CsvRow, parsedRow: ParsedRow, customer: Customer) {
    const { lineNumber, description } = row;
    const newParts = parsedRow.parts.filter(
      (part) => !duplicateKeys.has(getDuplicateKey(customer.id, part)),
    );
    duplicateCount += parsedRow.parts.length - newParts.length;
    if (newParts.length === 0) return;

    const project = resolver.resolveProject(customer, row.project || fallbackProjectName);
    const projectData = { ...data, projects: [project] };
    const mode = parsedRow.mode ?? project.defaultMode;
    for (const part of newParts) {
      const fields = { ...part, projectId: project.id, mode, description };
      lineNumbers.set(createEntry(projectData, createId(), fields, now), lineNumber);
      duplicateKeys.add(getDuplicateKey(customer.id, part));
    }
    for (const warning of parsedRow.warnings) warnings.push({ ...warning, lineNumber });
  }

  function planRow(row: CsvRow) {
    const parsedRow = parseRow(row, conventions);
    if (isRowError(parsedRow)) {
      unreadableRows.push({ ...parsedRow, lineNumber: row.lineNumber });
      return;
    }
    if (!row.customer) rowsWithoutCustomerCount++;
    const customer = findCustomer(row);
    if (customer) addRowEntries(row, parsedRow, customer);
  }

  await processInChunks(rows, ROWS_PER_CHUNK, planRow, options.onProgress);
  return {
    entries: [...lineNumbers.keys()],
    lineNumbers,
    newCustomers: resolver.listNewCustomers(),
    newProjects: resolver.listNewProjects(),
    duplicateCount,
    rowsWithoutCustomerCount,
    unreadableRows,
    warnings,
  };
}
