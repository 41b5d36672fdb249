import { z } from 'zod';

import { MAX_HEADER_FIELD_COUNT, templateLayoutSchema } from '@contracts/templateExtraction';

import { idSchema, makeOptional, timestampSchema } from './fields';

export const MAX_FIXED_TEXT_LENGTH = 200;

export const BINDING_SOURCES = [
  'none',
  'freelancerName',
  'taxId',
  'customer',
  'reference',
  'month',
  'projects',
  'text',
] as const;

const headerFieldBindingSchema = z.object({
  source: z.enum(BINDING_SOURCES),
  /** The printed value when `source` is `text`. */
  text: makeOptional(z.string().max(MAX_FIXED_TEXT_LENGTH)),
});
export type HeaderFieldBinding = z.infer<typeof headerFieldBindingSchema>;

export const templateSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  ...templateLayoutSchema.shape,
  /** Parallel to `headerFields`. A field without a binding prints an empty line. */
  headerFieldBindings: makeOptional(z.array(headerFieldBindingSchema).max(MAX_HEADER_FIELD_COUNT)),
  sourceModel: z.string().max(200),
  createdAt: timestampSchema,
});
export type Template = z.infer<typeof templateSchema>;
