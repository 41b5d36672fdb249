import type { terms as german } from '../de/terms';

export const terms: typeof german = {};
