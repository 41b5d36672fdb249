import type { track as german } from '../de/track';

export const track: typeof german = {};
