import type { User } from '@mileage/core/accounts/api';
import { Refusal } from '@mileage/core/api/refusal';
import { eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import type { Services } from '../../services';
import { credentials, sessions, users } from './tables';

type Directory = Pick<Services, 'db' | 'emails'>;

export const USER_COLUMNS = {
  id: users.id,
  language: users.language,
  isVerified: users.emailVerified,
};

async function userWhere({ db, emails }: Directory, condition: SQL): Promise<User | undefined> {
  const [user] = await db
    .select({
      ...USER_COLUMNS,
      email: { email: users.email, sealedEmail: users.sealedEmail },
      hasPassword: isNotNull(credentials.password).mapWith(Boolean),
    })
    .from(users)
    .leftJoin(credentials, eq(credentials.userId, users.id))
    .where(condition);
  return user && { ...user, email: emails.reveal(user.email) };
}

export const findUser = (directory: Directory, email: string) =>
  userWhere(directory, eq(users.email, directory.emails.aliasOf(email)));

export function findUserBySession(directory: Directory, sessionId: string) {
  const { id, userId } = sessions;
  const owner = directory.db.select({ userId }).from(sessions).where(eq(id, sessionId));
  return userWhere(directory, inArray(users.id, owner));
}

export async function getUser(directory: Directory, id: string) {
  const user = await userWhere(directory, eq(users.id, id));
  if (!user) throw new Refusal('signed-out');
  return user;
}
