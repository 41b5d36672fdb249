import type { entries as german } from '../de/entries';

export const entries: typeof german = {};
