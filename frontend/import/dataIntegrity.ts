/** The rules between records, and between the fields of a record, that the schemas leave open. */
import { findEntryRuleViolation } from '@/domain/entryTimes';
import type { AppData } from '@/models/appData';
import type { Pause } from '@/models/runningTimer';

import type { DataFileProblem, ProblemLocation } from './dataFileProblem';

function findDuplicateIndex(keys: string[]): number {
  const seenKeys = new Set<string>();
  for (const [index, key] of keys.entries()) {
    if (seenKeys.has(key)) return index;
    seenKeys.add(key);
  }
  return -1;
}

function findDuplicateId(data: AppData): DataFileProblem | undefined {
  for (const table of ['customers', 'projects', 'timeEntries', 'templates'] as const) {
    const index = findDuplicateIndex(data[table].map((record) => record.id));
    if (index !== -1) return { code: 'duplicateId', location: { table, index } };
  }
  return undefined;
}

function findDuplicateSheet(data: AppData): DataFileProblem | undefined {
  const index = findDuplicateIndex(data.monthSheets.map((sheet) => sheet.month + sheet.customerId));
  if (index === -1) return undefined;
  return { code: 'duplicateSheet', location: { table: 'monthSheets', index } };
}

function findUnknownCustomer(data: AppData): DataFileProblem | undefined {
  const customerIds = new Set(data.customers.map((customer) => customer.id));
  for (const table of ['projects', 'timeEntries', 'templates', 'monthSheets'] as const) {
    const index = data[table].findIndex((record) => !customerIds.has(record.customerId));
    if (index !== -1) {
      return { code: 'danglingReference', location: { table, index, field: 'customerId' } };
    }
  }
  return undefined;
}

function mapCustomerIds(records: { id: string; customerId: string }[]): Map<string, string> {
  return new Map(records.map(({ id, customerId }) => [id, customerId]));
}

/** `targetCustomerId` is the customer of the referenced record; undefined if there is no record. */
function createReferenceProblem(
  targetCustomerId: string | undefined,
  location: ProblemLocation,
): DataFileProblem {
  return { code: targetCustomerId ? 'inconsistentReference' : 'danglingReference', location };
}

function findTemplateProblem(data: AppData): DataFileProblem | undefined {
  const customerIdsByTemplate = mapCustomerIds(data.templates);
  for (const [index, { id, templateId }] of data.customers.entries()) {
    if (templateId === undefined) continue;
    const customerId = customerIdsByTemplate.get(templateId);
    if (customerId !== id) {
      return createReferenceProblem(customerId, { table: 'customers', index, field: 'templateId' });
    }
  }
  return undefined;
}

function findEntryProblem(data: AppData): DataFileProblem | undefined {
  const table = 'timeEntries';
  const customerIdsByProject = mapCustomerIds(data.projects);
  for (const [index, entry] of data.timeEntries.entries()) {
    const customerId = customerIdsByProject.get(entry.projectId);
    if (customerId !== entry.customerId) {
      return createReferenceProblem(customerId, { table, index, field: 'projectId' });
    }
    const violation = findEntryRuleViolation(entry);
    if (violation) return { code: violation.code, location: { table, index } };
  }
  return undefined;
}

/** An open pause never ends, so no pause can follow it. */
function arePausesInOrder(pauses: Pause[]): boolean {
  const times = pauses.flatMap(({ startedAt, endedAt }) => [
    Date.parse(startedAt),
    endedAt === undefined ? Infinity : Date.parse(endedAt),
  ]);
  return times.every((time, index) => time >= (times[index - 1] ?? time));
}

function findTimerProblem({ runningTimer, projects }: AppData): DataFileProblem | undefined {
  const table = 'runningTimer';
  if (!runningTimer) return undefined;
  if (!projects.some((project) => project.id === runningTimer.projectId)) {
    return { code: 'danglingReference', location: { table, field: 'projectId' } };
  }
  if (!arePausesInOrder(runningTimer.pauses)) {
    return { code: 'invalidValue', location: { table, field: 'pauses' } };
  }
  return undefined;
}

export function findIntegrityProblem(data: AppData): DataFileProblem | undefined {
  return (
    findDuplicateId(data) ??
    findDuplicateSheet(data) ??
    findUnknownCustomer(data) ??
    findTemplateProblem(data) ??
    findEntryProblem(data) ??
    findTimerProblem(data)
  );
}
