import { z } from 'zod';

import { billingTermsSchema } from './customer';
import { idSchema, makeOptional, monthSchema, timestampSchema } from './fields';
import { signatureSchema } from './signature';

/** In the order that a sheet passes through them. */
export const SHEET_STATUSES = ['recorded', 'exported', 'signed', 'submitted'] as const;
export type SheetStatus = (typeof SHEET_STATUSES)[number];

export const monthSheetSchema = z.object({
  customerId: idSchema,
  month: monthSchema,
  status: z.enum(SHEET_STATUSES),
  exportedAt: makeOptional(timestampSchema),
  signedAt: makeOptional(timestampSchema),
  submittedAt: makeOptional(timestampSchema),
  /** The customer's terms at the time the sheet left `recorded`. */
  terms: makeOptional(billingTermsSchema),
  freelancerSignature: makeOptional(signatureSchema),
  customerSignature: makeOptional(signatureSchema),
});
export type MonthSheet = z.infer<typeof monthSheetSchema>;
export type SheetKey = Pick<MonthSheet, 'customerId' | 'month'>;
