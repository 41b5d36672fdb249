import type { EntryInterval } from '@/models/timeEntry';

/** Two entries with the same key are duplicates, whatever their project, break or description. */
export function getDuplicateKey(customerId: string, { date, start, end }: EntryInterval): string {
  return customerId + date + start + end;
}

export function collectDuplicateKeys(entries: (EntryInterval & { customerId: string })[]) {
  return new Set(entries.map((entry) => getDuplicateKey(entry.customerId, entry)));
}
