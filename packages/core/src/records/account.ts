import { z } from 'zod';
import { Id } from '../id';
import { businessRecordFields, Name, optional } from './fields';

/** A named bank account or card. Imported and bank-synced transactions belong to one. */
export const Account = z.object({
  ...businessRecordFields,
  name: Name,
  kind: z.enum(['bank', 'card']),
  /** The bank account that has been synced into it, to be recognised when it is linked again. */
  bankKey: optional(Id),
});
export type Account = z.infer<typeof Account>;
