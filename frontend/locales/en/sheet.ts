import type { sheet as german } from '../de/sheet';

export const sheet: typeof german = {};
