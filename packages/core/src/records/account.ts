import { z } from 'zod';
import { businessRecordFields, Name } from './fields';

/** A named bank account or card. Imported and bank-synced transactions belong to one. */
export const Account = z.object({
  ...businessRecordFields,
  name: Name,
  kind: z.enum(['bank', 'card']),
});
export type Account = z.infer<typeof Account>;
