import { z } from 'zod';
import { Reading } from '../receipts/reading';
import { businessRecordFields, optional } from './fields';

/** The file itself doesn't sync: it is uploaded, and fetched when wanted. */
export const Receipt = z.object({
  ...businessRecordFields,
  /** Also the file's extension. */
  format: z.enum(['jpg', 'pdf']).default('jpg'),
  ocrStatus: z.enum(['queued', 'done', 'failed']).default('queued'),
  extracted: optional(Reading),
});
export type Receipt = z.infer<typeof Receipt>;
