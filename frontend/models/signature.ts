import { z } from 'zod';

import { dateSchema, makeOptional, nameSchema } from './fields';

/** The coordinate system of every signature path. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 240 };
export const MAX_SIGNATURE_PATH_LENGTH = 60_000;

/** SVG path data limited to move, line and quadratic commands, so it is safe inside markup. */
export const signaturePathSchema = z
  .string()
  .max(MAX_SIGNATURE_PATH_LENGTH)
  .regex(/^M[MLQ\d .,-]+$/);

export const signatureSchema = z.object({
  path: signaturePathSchema,
  signedOn: dateSchema,
  signerName: makeOptional(nameSchema),
  contentHash: z.string().regex(/^[0-9a-f]{64}$/),
});
export type Signature = z.infer<typeof signatureSchema>;
