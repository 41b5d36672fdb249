import { z } from 'zod';

export const MAX_NAME_LENGTH = 80;

export const idSchema = z.guid();
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
export const timestampSchema = z.iso.datetime({ offset: true });
/** A calendar day, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date().regex(/^(19[7-9]|2\d\d)\d-/);
/** A calendar month, `YYYY-MM`. */
export const monthSchema = z.string().regex(/^(19[7-9]|2\d\d)\d-(0[1-9]|1[0-2])$/);

export const WORK_MODES = ['remote', 'onsite'] as const;
export const workModeSchema = z.enum(WORK_MODES);
export type WorkMode = z.infer<typeof workModeSchema>;

/** Accepts an absent or null field. Both read as undefined, so the app handles one empty value. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}
