import type { csvImport as german } from '../de/csvImport';

export const csvImport: typeof german = {};
