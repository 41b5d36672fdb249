import { z } from 'zod';

import { languageSchema } from '@contracts/templateExtraction';

import { colorSchema, idSchema, makeOptional, nameSchema, timestampSchema } from './fields';

export const MAX_REFERENCE_LENGTH = 200;
export const ROUNDING_MINUTES = [0, 6, 15, 30] as const;

/** The contract terms that change a sheet's figures. */
export const billingTermsSchema = z.object({
  roundingMinutes: z.literal(ROUNDING_MINUTES).default(0),
  roundingMode: z.enum(['nearest', 'up']).default('nearest'),
  hoursPerPersonDay: makeOptional(z.number().min(1).max(24)),
});
export type BillingTerms = z.infer<typeof billingTermsSchema>;
export const DEFAULT_BILLING_TERMS: BillingTerms = billingTermsSchema.parse({});

export const customerSchema = z.object({
  id: idSchema,
  name: nameSchema,
  color: colorSchema,
  reference: makeOptional(z.string().trim().max(MAX_REFERENCE_LENGTH)),
  templateId: makeOptional(idSchema),
  archived: z.boolean(),
  createdAt: timestampSchema,
  ...billingTermsSchema.shape,
  sheetLanguage: makeOptional(languageSchema),
  monthlyBudgetHours: makeOptional(z.number().min(1).max(744)),
});
export type Customer = z.infer<typeof customerSchema>;
