import { z } from 'zod';
import { Instant } from '../day';
import { Id } from '../id';
import { Cents } from '../money';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 4000;

export const Name = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const Note = z.string().max(MAX_NOTE_LENGTH);
export const WebAddress = z.httpUrl().max(2000);
export const Year = z.int().min(1970).max(9999);
/** Minutes after midnight. */
export const Minute = z.int().min(0).max(1439);
export const Meters = z.number().min(0).max(1e10);
export const Latitude = z.number().min(-90).max(90);
export const Longitude = z.number().min(-180).max(180);
export const UnsignedCents = Cents.check(z.nonnegative());

/** A field that may be left out. Records hold null for it, never undefined. */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

/** Deleting sets `deletedAt`, which syncs like any field, so undo still works after a sync. */
export const recordFields = { id: Id, createdAt: Instant, deletedAt: optional(Instant) };

export const businessRecordFields = { ...recordFields, businessId: Id };

export const MAX_OTHER_IMPORTS = 24;

export const importedFields = {
  importId: optional(Id),
  /** Other imports whose files list the record too. One takes it over if its own is undone. */
  otherImportIds: optional(z.array(Id).max(MAX_OTHER_IMPORTS)),
};
