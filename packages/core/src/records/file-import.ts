import { z } from 'zod';
import { Id } from '../id';
import { Mapping } from '../import/mapping';
import { businessRecordFields, Name, optional } from './fields';

/** One import of one file. Its rows point here, so that it can be undone as a whole. */
export const FileImport = z.object({
  ...businessRecordFields,
  fileName: Name,
  /** Tells the same file under any name, so that it is read the same way again. */
  fingerprint: Id,
  mapping: Mapping,
  accountId: optional(Id),
  rowCount: z.int().nonnegative(),
});
export type FileImport = z.infer<typeof FileImport>;
