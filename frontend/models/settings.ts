import { z } from 'zod';

import { idSchema, makeOptional, MAX_NAME_LENGTH, timestampSchema, workModeSchema } from './fields';
import { signaturePathSchema } from './signature';

export const MAX_TAX_ID_LENGTH = 40;

// prettier-ignore
export const FEDERAL_STATES = [
  'BW', 'BY', 'BE', 'BB', 'HB', 'HH', 'HE', 'MV', 'NI', 'NW', 'RP', 'SL', 'SN', 'ST', 'SH', 'TH',
] as const;
export type FederalState = (typeof FEDERAL_STATES)[number];

export const settingsSchema = z.object({
  freelancerName: z.string().trim().max(MAX_NAME_LENGTH),
  taxId: makeOptional(z.string().trim().max(MAX_TAX_ID_LENGTH)),
  defaultMode: workModeSchema,
  autoBreak: z.boolean().default(true),
  aiConsentAt: makeOptional(timestampSchema),
  backupEnabled: z.boolean(),
  lastBackupAt: makeOptional(timestampSchema),
  /** The project that Start uses. It may name a project that was archived or deleted since. */
  lastProjectId: makeOptional(idSchema),
  federalState: makeOptional(z.enum(FEDERAL_STATES)),
  savedSignaturePath: makeOptional(signaturePathSchema),
});
export type Settings = z.infer<typeof settingsSchema>;
