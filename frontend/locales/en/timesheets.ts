import type { timesheets as german } from '../de/timesheets';

export const timesheets: typeof german = {};
