import type { Id } from '@mileage/core/id';
import { type LineDraft, lineDrafter } from '@mileage/core/import/drafts';
import { ROWS_PER_BATCH } from '@mileage/core/import/limits';
import { otherReadings } from '@mileage/core/import/mapping';
import { previewOf, type StatementPreview } from '@mileage/core/import/preview';
import { inBatches, type Progress } from '@mileage/core/progress';
import type { Account } from '@mileage/core/records/account';
import type { Business } from '@mileage/core/records/business';
import { unionBy } from 'es-toolkit';
import type { Reader } from '../../db/store';
import { accountImports } from './queries';

/** By line of the file, the entries that earlier imports made of it with other columns or signs. */
export async function heldAsFormerlyRead(
  reader: Reader,
  business: Business,
  account: Pick<Account, 'id' | 'name'>,
  { sheet, mapping }: StatementPreview['source'],
  progress: Progress,
) {
  const held = new Map<number, LineDraft[]>();
  const earlier = await accountImports(reader, business.id, account.id);
  for (const former of otherReadings(mapping, earlier)) {
    const preview = await previewOf(sheet, former, business.country, progress);
    if (preview.kind === 'trips') continue;
    const draft = lineDrafter(business.id, account);
    await inBatches(preview.rows, ROWS_PER_BATCH, progress, async (rows) => {
      const drafted = rows.flatMap((row) =>
        draft(row).map((entry) => ({ ...entry, line: row.line })),
      );
      const stored = await reader.sql<{ id: Id }>(
        ['transactions'],
        'select id from transactions where id in (select value from json_each(?)) and deletedAt is null',
        [JSON.stringify(drafted.map(({ id }) => id))],
      );
      const ids = new Set(stored.map(({ id }) => id));
      for (const entry of drafted.filter(({ id }) => ids.has(id))) {
        held.set(
          entry.line,
          unionBy(held.get(entry.line) ?? [], [entry], ({ id }) => id),
        );
      }
    });
  }
  return held;
}
