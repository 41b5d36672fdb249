import { z } from 'zod';

export const COLUMN_KEYS = [
  'date',
  'weekday',
  'start',
  'end',
  'break',
  'remote',
  'onsite',
  'total',
  'description',
] as const;
export const MAX_LABEL_LENGTH = 60;
export const MAX_HEADER_FIELD_COUNT = 12;

export const languageSchema = z.enum(['de', 'en']);
export type Language = z.infer<typeof languageSchema>;

const labelSchema = z.string().trim().min(1).max(MAX_LABEL_LENGTH);
const columnSchema = z.object({ key: z.enum(COLUMN_KEYS), label: labelSchema });
export type TemplateColumn = z.infer<typeof columnSchema>;
export type ColumnKey = TemplateColumn['key'];

/** The part of a customer's form that the model detects and a template stores. */
export const templateLayoutSchema = z.object({
  columns: z
    .array(columnSchema)
    .min(1)
    .refine((columns) => new Set(columns.map(({ key }) => key)).size === columns.length, {
      error: 'columns must not repeat a key',
    }),
  headerFields: z.array(labelSchema).max(MAX_HEADER_FIELD_COUNT),
  orientation: z.enum(['portrait', 'landscape']),
});
export type TemplateLayout = z.infer<typeof templateLayoutSchema>;

export const EXTRACT_TEMPLATE_PATH = '/extract-template';

/** Strict, so that a client that sends anything besides the photo and the language is rejected. */
export const extractTemplateRequestSchema = z.strictObject({
  imageBase64: z.string().min(1),
  language: languageSchema,
});
export type ExtractTemplateRequest = z.infer<typeof extractTemplateRequestSchema>;

export const MAX_SOURCE_MODEL_LENGTH = 200;

export const extractTemplateResponseSchema = templateLayoutSchema.extend({
  sourceModel: z.string().max(MAX_SOURCE_MODEL_LENGTH).optional(),
});
export type ExtractTemplateResponse = z.infer<typeof extractTemplateResponseSchema>;
