import { z } from 'zod';
import { Id } from '../id';
import { businessRecordFields, Name, optional } from './fields';

/** One import of one file. Its rows point here, so that it can be undone as a whole. */
export const FileImport = z.object({
  ...businessRecordFields,
  fileName: Name,
  kind: z.enum(['transactions', 'trips']),
  accountId: optional(Id),
  rowCount: z.int().nonnegative(),
});
export type FileImport = z.infer<typeof FileImport>;
