import { z } from 'zod';

import { appDataSchema, FORMAT_VERSION } from '@/models/appData';

export const INDEX_KEY = 'index';

const tableNameSchema = appDataSchema.keyof();
export const TABLE_NAMES = tableNameSchema.options;
export type TableName = (typeof TABLE_NAMES)[number];

/**
 * Names the current key of each table. Writing it is the commit point.
 * It must stay within 1,024 characters, so that AsyncStorage keeps it in its manifest.
 */
export const storageIndexSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** Counts the commits. */
  revision: z.int(),
  tableKeys: z.record(tableNameSchema, z.string()),
});
export type StorageIndex = z.infer<typeof storageIndexSchema>;

export function createTableKey(tableName: TableName, commitId: string): string {
  return `${tableName}.${commitId}`;
}

export function isTableKey(key: string): boolean {
  return TABLE_NAMES.some((tableName) => key.startsWith(createTableKey(tableName, '')));
}
