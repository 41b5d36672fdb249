import { z } from 'zod';

import { customerSchema } from './customer';
import { monthSheetSchema } from './monthSheet';
import { projectSchema } from './project';
import { runningTimerSchema } from './runningTimer';
import { settingsSchema } from './settings';
import { templateSchema } from './template';
import { timeEntrySchema } from './timeEntry';

/** The version of the stored tables and of the export file. */
export const FORMAT_VERSION = 1;

/** Everything that the app persists. Each field is one table. */
export const appDataSchema = z.object({
  settings: settingsSchema,
  customers: z.array(customerSchema),
  projects: z.array(projectSchema),
  timeEntries: z.array(timeEntrySchema),
  runningTimer: runningTimerSchema.nullable().default(null),
  templates: z.array(templateSchema),
  monthSheets: z.array(monthSheetSchema),
});
export type AppData = z.infer<typeof appDataSchema>;

export const EMPTY_APP_DATA: AppData = {
  settings: { freelancerName: '', defaultMode: 'remote', autoBreak: true, backupEnabled: false },
  customers: [],
  projects: [],
  timeEntries: [],
  runningTimer: null,
  templates: [],
  monthSheets: [],
};
