import type { dataFile as german } from '../de/dataFile';

export const dataFile: typeof german = {};
