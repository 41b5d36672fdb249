import type { AppData } from '@/models/appData';
import { settingsSchema, type Settings } from '@/models/settings';

export function updateSettings(data: AppData, changes: Partial<Settings>): AppData {
  return { ...data, settings: settingsSchema.parse({ ...data.settings, ...changes }) };
}
