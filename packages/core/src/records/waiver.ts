import { z } from 'zod';
import { Id } from '../id';
import { businessRecordFields } from './fields';

/** The owner said that a question about an entry has no fix: a receipt is lost, say. */
export const Waiver = z.object({
  ...businessRecordFields,
  question: z.enum(['receipt', 'fuel', 'tax', 'home']),
  entryId: Id,
});
export type Waiver = z.infer<typeof Waiver>;
