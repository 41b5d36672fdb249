import type { customers as german } from '../de/customers';

export const customers: typeof german = {};
