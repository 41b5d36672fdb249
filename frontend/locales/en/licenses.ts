import type { licenses as german } from '../de/licenses';

export const licenses: typeof german = {};
