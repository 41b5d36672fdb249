import type { template as german } from '../de/template';

export const template: typeof german = {};
