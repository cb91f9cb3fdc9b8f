import { derivedId, type Id } from '@mileage/core/id';
import { lineDrafter } from '@mileage/core/import/drafts';
import { Mapping } from '@mileage/core/import/mapping';
import type { StatementRow } from '@mileage/core/import/read-statement';
import type { FileImport } from '@mileage/core/records/file-import';
import { fold } from '@mileage/core/words';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';

/** The mark that `takeBack` leaves. */
export const IS_UNDONE = `(deletedAt is not null and importId is null and source != 'bank')`;

export const listAccounts = (reader: Reader, businessId: Id) =>
  reader.list('accounts', Q.where('businessId', businessId), Q.sortBy('createdAt'));

export const listImports = (reader: Reader, businessId: Id, limit: number) =>
  reader.list(
    'imports',
    Q.where('businessId', businessId),
    Q.sortBy('createdAt', Q.desc),
    Q.take(limit),
  );

export const isAccountInUse = async (reader: Reader, accountId: Id) =>
  (await reader.list('transactions', Q.where('accountId', accountId), Q.take(1))).length > 0;

/**
 * The id of the account or vehicle with this name. A new one's derives from the name, so that two
 * phones which import one file agree on it.
 */
export function idForName(
  table: 'accounts' | 'vehicles',
  businessId: Id,
  name: string,
  existing: readonly { id: Id; name: string }[],
): Id {
  const namesake = existing.find((record) => fold(record.name) === fold(name));
  if (namesake) return namesake.id;
  const taken = new Set(existing.map(({ id }) => id));
  let id = derivedId(table, businessId, fold(name));
  // One that has been renamed still holds the id of its first name.
  while (taken.has(id)) id = derivedId(id);
  return id;
}

const PROBED_ROWS = 10;
const RECALLED_IMPORTS = 200;

/** A mapping that an earlier release stored lacks the newer fields. */
const recalledImports = async (reader: Reader, businessId: Id) =>
  (await listImports(reader, businessId, RECALLED_IMPORTS)).map((earlier) => ({
    ...earlier,
    mapping: Mapping.safeParse(earlier.mapping).data ?? earlier.mapping,
  }));

/** Banks name each download alike, but for its dates. Four digits are likelier the account's. */
const stemOf = (fileName: string) => fold(fileName.replace(/\(\d+\)|\d{6,}|\d{4}(?:-\d\d)+/g, ''));

/** The account that holds some of these rows already. */
export async function accountHolding(
  reader: Reader,
  businessId: Id,
  rows: readonly StatementRow[],
) {
  const ends = [...rows.slice(0, PROBED_ROWS), ...rows.slice(-PROBED_ROWS)];
  const ids = (await listAccounts(reader, businessId)).flatMap((account) =>
    ends.flatMap(lineDrafter(businessId, account)).map(({ id }) => id),
  );
  const [held] = await reader.list('transactions', Q.where('id', Q.oneOf(ids)), Q.take(1));
  return held?.accountId;
}

/** The latest import of this very file, or else of one named like it. */
export async function earlierImport(
  reader: Reader,
  businessId: Id,
  fileName: string,
  fingerprint: Id,
) {
  const imports = await recalledImports(reader, businessId);
  return (
    imports.find((earlier) => earlier.fingerprint === fingerprint) ??
    imports.find((earlier) => stemOf(earlier.fileName) === stemOf(fileName))
  );
}

export const accountImports = async (reader: Reader, businessId: Id, accountId: Id | null) =>
  (await recalledImports(reader, businessId)).filter((earlier) => earlier.accountId === accountId);

export const countConfirmed = (reader: Reader, { id, businessId }: FileImport) =>
  reader.count(
    'transactions',
    Q.where('businessId', businessId),
    Q.where('status', 'confirmed'),
    Q.where('importId', id),
  );
