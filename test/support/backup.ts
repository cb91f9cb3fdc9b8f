import { pushes, records, revisionCounters } from '@mileage/server/features/sync/tables';
import { eq } from 'drizzle-orm';
import type { TestServer } from './server';

/** Backs up the books that the server holds for `user`, and returns how to restore them. */
export async function backUp({ db, clock }: TestServer, { user }) {
  const tables = [records, pushes, revisionCounters];
  const isTheirs = (table) => eq(table.userId, user.id);
  const rows = await Promise.all(
    tables.map((table) => db.select().from(table).where(isTheirs(table))),
  );
  return async (epoch = Math.floor(clock.now() / 1000) + 1) => {
    clock.offsetMs += 1000;
    for (const [index, table] of tables.entries()) {
      await db.delete(table).where(isTheirs(table));
      if (rows[index].length > 0) await db.insert(table).values(rows[index]);
    }
    await db.update(revisionCounters).set({ epoch }).where(isTheirs(revisionCounters));
  };
}
