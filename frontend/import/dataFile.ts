import { z } from 'zod';

import { DATA_FILE_FORMAT } from '@/export/dataFile';
import { appDataSchema, FORMAT_VERSION, type AppData } from '@/models/appData';
import { timestampSchema } from '@/models/fields';
import { timeEntrySchema, type TimeEntry } from '@/models/timeEntry';

import type { DataFileProblem, ProblemLocation } from './dataFileProblem';
import { findIntegrityProblem } from './dataIntegrity';
import { MAX_IMPORT_ENTRY_COUNT } from './importFile';

type DataFileResult = { data: AppData; exportedAt: string } | { problem: DataFileProblem };

const headerSchema = z.object({ format: z.literal(DATA_FILE_FORMAT), version: z.int().min(1) });
const tableNameSchema = appDataSchema.keyof();

/** Entries are parsed one by one afterwards, so a large invalid file stops at its first problem. */
const contentSchema = appDataSchema.extend({
  exportedAt: timestampSchema,
  timeEntries: z.array(z.unknown()),
});

function getLocation(path: PropertyKey[]): ProblemLocation {
  const [name, index] = path;
  const table = tableNameSchema.safeParse(name).data;
  if (!table || path.length === 1) return { field: path.join('.') };
  if (typeof index !== 'number') return { table, field: path.slice(1).join('.') };
  return { table, index, field: path.slice(2).join('.') || undefined };
}

function createShapeProblem(error: z.ZodError, parentPath: PropertyKey[] = []): DataFileProblem {
  const path = [...parentPath, ...(error.issues[0]?.path ?? [])];
  return { code: 'invalidValue', location: getLocation(path) };
}

function parseContent(json: unknown): DataFileResult {
  const content = contentSchema.safeParse(json);
  if (!content.success) return { problem: createShapeProblem(content.error) };
  const { exportedAt, ...tables } = content.data;
  if (tables.timeEntries.length > MAX_IMPORT_ENTRY_COUNT) {
    return { problem: { code: 'tooManyEntries' } };
  }

  const timeEntries: TimeEntry[] = [];
  for (const [index, record] of tables.timeEntries.entries()) {
    const entry = timeEntrySchema.safeParse(record);
    if (!entry.success) return { problem: createShapeProblem(entry.error, ['timeEntries', index]) };
    timeEntries.push(entry.data);
  }

  const data = { ...tables, timeEntries };
  const problem = findIntegrityProblem(data);
  return problem ? { problem } : { data, exportedAt };
}

/** Validates a whole export file and returns its data, or the first problem. */
export function parseDataFile(text: string): DataFileResult {
  // `trim` also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') return { problem: { code: 'empty' } };

  let json: unknown;
  try {
    json = JSON.parse(trimmedText);
  } catch {
    return { problem: { code: trimmedText.startsWith('{') ? 'truncated' : 'notJson' } };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return { problem: { code: 'otherFormat' } };
  if (header.data.version > FORMAT_VERSION) return { problem: { code: 'newerVersion' } };
  return parseContent(json);
}
