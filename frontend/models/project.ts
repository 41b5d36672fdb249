import { z } from 'zod';

import { colorSchema, idSchema, nameSchema, workModeSchema } from './fields';

export const projectSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  name: nameSchema,
  color: colorSchema,
  defaultMode: workModeSchema,
  archived: z.boolean(),
});
export type Project = z.infer<typeof projectSchema>;
