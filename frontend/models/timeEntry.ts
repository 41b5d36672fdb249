import { z } from 'zod';

import { dateSchema, idSchema, makeOptional, timestampSchema, workModeSchema } from './fields';

export const MAX_DESCRIPTION_LENGTH = 500;

const utcOffsetSchema = z.int().min(-720).max(840);

/** The shape of an entry. `findEntryRuleViolation` checks the rules between its fields. */
export const timeEntrySchema = z.object({
  id: idSchema,
  projectId: idSchema,
  customerId: idSchema,
  date: dateSchema,
  start: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  end: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/),
  startUtcOffsetMinutes: makeOptional(utcOffsetSchema),
  endUtcOffsetMinutes: makeOptional(utcOffsetSchema),
  breakMinutes: z.int().min(0),
  breakAuto: z.boolean(),
  mode: workModeSchema,
  description: makeOptional(z.string().max(MAX_DESCRIPTION_LENGTH)),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

/** When an entry took place. */
export type EntryInterval = Pick<
  TimeEntry,
  'date' | 'start' | 'end' | 'startUtcOffsetMinutes' | 'endUtcOffsetMinutes'
>;
/** The fields that determine an entry's worked time. */
export type EntryTimes = EntryInterval & Pick<TimeEntry, 'breakMinutes' | 'breakAuto'>;
