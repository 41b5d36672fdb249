import type { signing as german } from '../de/signing';

export const signing: typeof german = {};
