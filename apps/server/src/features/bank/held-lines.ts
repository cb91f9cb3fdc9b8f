import { type HeldLine, ReportedLine } from '@mileage/core/bank/line';
import type { Period } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { and, between, eq, ne, type SQL, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Link, Vault } from './links';
import { bankLines } from './tables';

const ROWS_PER_INSERT = 1000;

const sealContext = (userId: string, entryId: Id) => `bank_lines:${userId}:${entryId}`;

export const ofBusiness = ({ userId, businessId }: Pick<Link, 'userId' | 'businessId'>) =>
  and(eq(bankLines.userId, userId), eq(bankLines.businessId, businessId));

const withIds = (link: Link, lineIds: readonly string[]) =>
  and(eq(bankLines.linkId, link.id), sql`${bankLines.lineId} = any(${sql.param(lineIds)})`);

async function selectLines({ db, keyring }: Vault, where: SQL | undefined): Promise<HeldLine[]> {
  const rows = await db.select().from(bankLines).where(where);
  return rows.map(({ userId, entryId, sealedLine }) => {
    const json = keyring.open(sealedLine, sealContext(userId, entryId)).toString();
    return { ...ReportedLine.parse(JSON.parse(json)), entryId };
  });
}

export const heldLines = (vault: Vault, link: Link, lineIds: readonly string[]) =>
  selectLines(vault, withIds(link, lineIds));

export const linesOfOtherLinks = (vault: Vault, link: Link, { from, to }: Period) =>
  selectLines(
    vault,
    and(ofBusiness(link), ne(bankLines.linkId, link.id), between(bankLines.day, from, to)),
  );

export async function forgetLines({ db }: Vault, link: Link, lineIds: readonly string[]) {
  await db.delete(bankLines).where(withIds(link, lineIds));
}

export async function holdLines({ db, keyring }: Vault, link: Link, lines: readonly HeldLine[]) {
  const { userId, businessId, id: linkId } = link;
  for (const some of chunk(lines, ROWS_PER_INSERT)) {
    const rows = some.map((line) => {
      const { entryId, lineId, date: day } = line;
      const json = JSON.stringify(ReportedLine.parse(line));
      const sealedLine = keyring.seal(json, sealContext(userId, entryId));
      return { userId, entryId, businessId, linkId, lineId, day, sealedLine };
    });
    await db
      .insert(bankLines)
      .values(rows)
      .onConflictDoUpdate({
        target: [bankLines.userId, bankLines.entryId],
        set: {
          linkId,
          lineId: sql`excluded.line_id`,
          day: sql`excluded.day`,
          sealedLine: sql`excluded.sealed_line`,
        },
      });
  }
}
