import { z } from 'zod';

import { idSchema, makeOptional, timestampSchema } from './fields';

const pauseSchema = z.object({
  startedAt: timestampSchema,
  /** Absent while the timer is paused. */
  endedAt: makeOptional(timestampSchema),
});
export type Pause = z.infer<typeof pauseSchema>;

export const runningTimerSchema = z.object({
  projectId: idSchema,
  startedAt: timestampSchema,
  pauses: z.array(pauseSchema).default([]),
});
export type RunningTimer = z.infer<typeof runningTimerSchema>;
