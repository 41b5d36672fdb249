import type { year as german } from '../de/year';

export const year: typeof german = {};
