import type { monthCheck as german } from '../de/monthCheck';

export const monthCheck: typeof german = {};
