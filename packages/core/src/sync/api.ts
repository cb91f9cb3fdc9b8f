import { z } from 'zod';
import { defineRoute } from '../api/route';
import { Id } from '../id';
import type { Fields } from '../records/apply-change';
import { keyText } from '../records/references';
import { PUSH_PAGE } from './pages';
import { SharedValue } from './shared-fields';

/** Why the server would not take one row. The rest of its push is saved all the same. */
export const RowRefusal = z.enum([
  'invalid',
  'unsupported',
  'missing-reference',
  'business-deleted',
  'server-owned',
  'payment-entry',
  'invoice-sent',
  'country-locked',
]);
export type RowRefusal = z.infer<typeof RowRefusal>;

const Revision = z.int().nonnegative();
const Identifier = z.string().regex(/^[\w-]{1,64}$/);
const MAX_FIELDS = 200;
const RowKey = z.object({ table: Identifier, id: Id });

// Tables and fields are checked row by row, later: either end may know some that the other doesn't.
const TableRow = z.object({
  table: Identifier,
  row: z.unknown(),
  /** Counts the edits that the server has taken. Only a restored server's is behind a phone's. */
  version: z.int().nonnegative(),
});

// Unlike a loose object's schema, this doesn't copy the row, which took a tenth of a large push.
const Identified = z.compile(z.object({ id: Id }));
const AnyRow = z
  .custom<Fields & { id: Id }>((row) => Identified.safeParse(row).success)
  .meta({ type: 'object', required: ['id'] });

/** A whole row, in case the server lacks it, and the fields to set if it doesn't. */
export const PushedRow = TableRow.extend({
  row: AnyRow,
  version: z.uint32().default(0),
  changed: z.array(Identifier).max(MAX_FIELDS),
});
export type PushedRow = z.infer<typeof PushedRow>;

/** By table, what each of its rows holds besides the fields that it states. */
export const SharedFields = z
  .record(
    Identifier,
    z.record(Identifier, SharedValue).refine((fields) => Object.keys(fields).length <= MAX_FIELDS),
  )
  .default({});

export const PushAnswer = z.object({
  refused: z.array(RowKey.extend({ reason: Identifier })),
  /** Set if these revisions hold nothing but the rows as sent, so the phone needn't pull them. */
  echo: z.object({ epoch: z.int(), after: Revision, through: Revision }).nullable(),
});
export type PushAnswer = z.infer<typeof PushAnswer>;

const areDistinct = (rows: PushedRow[]) =>
  new Set(rows.map(({ table, row }) => keyText(table, row.id))).size === rows.length;

/** Applies once for each `id`. A repeat changes nothing and gets the first answer again. */
export const push = defineRoute({
  method: 'POST',
  path: '/v2/sync/push',
  input: z.object({
    id: Id,
    /** This phone's last answered push, which the server therefore needn't keep for ever. */
    previousId: Id.nullable().default(null),
    shared: SharedFields,
    rows: z.array(PushedRow).max(PUSH_PAGE.rows).refine(areDistinct),
  }),
  output: PushAnswer,
});

/** Where phones before 1.2 push. Later ones must not: a server of that age would drop `shared`. */
export const pushV1 = { ...push, path: '/v1/sync/push' } as const;

export const PulledPage = z.object({
  rows: z.array(TableRow),
  /** Gone for good. A business takes all of its records with it. */
  erased: z.array(RowKey),
  /** Changes when the server is restored from a backup, which makes earlier revisions void. */
  epoch: z.int(),
  /** Where the next pull starts. There is more while it is below `latest`. */
  through: Revision,
  latest: Revision,
});
export type PulledPage = z.infer<typeof PulledPage>;

/** Repeats `through` while there is more, so that a phone can ask for it before it has read this. */
export const NEXT_PAGE_HEADER = 'next-after';

export const pull = defineRoute({
  method: 'GET',
  path: '/v1/sync/pull',
  input: z.object({ after: z.coerce.number<number>().int().nonnegative() }),
  output: z.compile(PulledPage),
});
