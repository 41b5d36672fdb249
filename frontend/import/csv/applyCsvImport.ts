/** Step 3 of the import: adds the planned records to the data. */
import { addEntries } from '@/domain/entryChanges';
import type { AppData } from '@/models/appData';

import { collectDuplicateKeys, getDuplicateKey } from './duplicates';
import type { CsvImportPlan } from './planCsvImport';

type PlannedRecords = Pick<CsvImportPlan, 'entries' | 'newCustomers' | 'newProjects'>;

/** Returns `items` itself if nothing is missing, so that the table is not written again. */
function appendMissing<Item extends { id: string }>(items: Item[], newItems: Item[]): Item[] {
  const ids = new Set(items.map((item) => item.id));
  const missingItems = newItems.filter((item) => !ids.has(item.id));
  return missingItems.length === 0 ? items : items.concat(missingItems);
}

export function addPlannedRecords(data: AppData, records: PlannedRecords): AppData {
  const customers = appendMissing(data.customers, records.newCustomers);
  const projects = appendMissing(data.projects, records.newProjects);
  return addEntries({ ...data, customers, projects }, records.entries);
}

/**
 * Applying a plan again adds nothing. Throws if the plan has a `problem`, or if a customer or
 * project that it uses was deleted after planning.
 */
export function applyCsvImport(data: AppData, plan: CsvImportPlan): AppData {
  if (plan.problem) throw new Error(`plan.problem must be absent, but is ${plan.problem.code}`);

  const duplicateKeys = collectDuplicateKeys(data.timeEntries);
  const entries = plan.entries.filter(
    (entry) => !duplicateKeys.has(getDuplicateKey(entry.customerId, entry)),
  );
  if (entries.length === 0) return data;

  const result = addPlannedRecords(data, { ...plan, entries });
  const ids = new Set([...result.customers, ...result.projects].map((record) => record.id));
  const orphan = entries.find((entry) => !ids.has(entry.customerId) || !ids.has(entry.projectId));
  if (orphan) throw new Error(`Entry ${orphan.id} refers to a deleted customer or project`);
  return result;
}
