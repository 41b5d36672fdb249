/** Limits of one imported file, JSON or CSV. Callers check the size before they read the file. */
export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_ENTRY_COUNT = 100_000;
