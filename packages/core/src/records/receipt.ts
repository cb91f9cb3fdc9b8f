import { z } from 'zod';
import { businessRecordFields } from './fields';

export const Receipt = z.object({
  ...businessRecordFields,
  ocrStatus: z.enum(['queued', 'done', 'failed']).default('queued'),
});
export type Receipt = z.infer<typeof Receipt>;
