import { eq } from 'drizzle-orm';
import type { Services } from '../../services';
import { users, verifications } from './tables';

/** Rows go at once, by their foreign keys. Files and links at vendors follow, by jobs. */
export const deleteUser = ({ books, erasure }: Services, userId: string) =>
  books.edit(userId, async ({ tx }) => {
    await erasure.eraseUser(tx, userId);
    await tx.delete(verifications).where(eq(verifications.value, userId));
    await tx.delete(users).where(eq(users.id, userId));
  });
