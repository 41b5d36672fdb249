import type { backup as german } from '../de/backup';

export const backup: typeof german = {};
