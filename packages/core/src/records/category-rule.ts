import { z } from 'zod';
import { CategoryKey } from '../tax/categories';
import { businessRecordFields, Name } from './fields';

/** What the owner wants suggested for entries whose merchant or bank wording holds `pattern`. */
export const CategoryRule = z.object({
  ...businessRecordFields,
  pattern: Name,
  categoryKey: CategoryKey,
  isBusiness: z.boolean().default(true),
});
export type CategoryRule = z.infer<typeof CategoryRule>;
