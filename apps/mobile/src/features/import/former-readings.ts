import { lineDrafter, tripDrafter } from '@mileage/core/import/drafts';
import type { Entry } from '@mileage/core/import/former-entries';
import { ROWS_PER_BATCH } from '@mileage/core/import/limits';
import { otherReadings } from '@mileage/core/import/mapping';
import { type Preview, previewOf } from '@mileage/core/import/preview';
import { inBatches, type Progress } from '@mileage/core/progress';
import type { Account } from '@mileage/core/records/account';
import type { Business } from '@mileage/core/records/business';
import { compact, unionBy } from 'es-toolkit';
import type { Reader } from '../../db/store';
import { accountImports, IS_UNDONE } from './queries';

/**
 * By line of the file, the entries or trips that earlier imports made of it with other columns or
 * signs, deleted ones included. A log has no account.
 */
export async function heldAsFormerlyRead(
  reader: Reader,
  business: Business,
  account: Pick<Account, 'id' | 'name'> | null,
  { sheet, mapping }: Preview['source'],
  progress: Progress,
) {
  const held = new Map<number, Entry[]>();
  const size = mapping.kind === 'trips' ? 'meters' : 'amountCents';
  const collect = <Row extends { line: number }>(all: Row[], draft: (row: Row) => Entry[]) =>
    inBatches(all, ROWS_PER_BATCH, progress, async (rows) => {
      const lines = new Map(rows.flatMap((row) => draft(row).map(({ id }) => [id, row.line])));
      const stored = await reader.sql<Entry>(
        [mapping.kind],
        `select id, ${size} from ${mapping.kind}
         where id in (select value from json_each(?)) and not ${IS_UNDONE}`,
        [JSON.stringify([...lines.keys()])],
      );
      for (const entry of stored) {
        const line = lines.get(entry.id) ?? 0;
        held.set(
          line,
          unionBy(held.get(line) ?? [], [entry], ({ id }) => id),
        );
      }
    });

  const earlier = await accountImports(reader, business.id, account?.id ?? null);
  const readings = otherReadings(mapping, earlier).flatMap((former) =>
    compact([sheet, sheet.unstacked]).map((table) => ({ table, former })),
  );
  for (const { table, former } of readings) {
    const preview = await previewOf(table, former, business.country, progress);
    if (preview.kind === 'trips') {
      const draft = tripDrafter(business.id, business.timeZone);
      await collect(preview.rows, (row) => [draft(row, null).trip]);
    } else if (account) {
      await collect(preview.rows, lineDrafter(business.id, account));
    }
  }
  return held;
}
