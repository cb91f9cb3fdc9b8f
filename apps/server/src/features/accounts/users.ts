import type { User } from '@mileage/core/accounts/api';
import { eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { credentials, users } from './tables';

export const USER_COLUMNS = {
  id: users.id,
  email: users.email,
  language: users.language,
  isVerified: users.emailVerified,
};

export async function findUser(db: Database, email: string): Promise<User | undefined> {
  const [user] = await db
    .select({
      ...USER_COLUMNS,
      hasPassword: isNotNull(credentials.password).mapWith(Boolean),
    })
    .from(users)
    .leftJoin(credentials, eq(credentials.userId, users.id))
    .where(eq(users.email, email));
  return user;
}
