import { randomBytes } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { fingerprint } from '../../fingerprint';
import { KEY_BYTES, type Keyring } from '../../keyring';
import { secrets, users } from './tables';

/** Keeps users' addresses out of the database: better-auth knows each only by its alias. */
export interface EmailVault {
  /** A keyed hash in the shape of an address. */
  aliasOf: (email: string) => string;
  /** The two columns that stand for an address. */
  hide: (email: string) => { email: string; sealedEmail: string };
  reveal: (user: { email: string; sealedEmail: string | null }) => string;
}

/** The hash's key is stored sealed, so aliases outlast a change of any key in the settings. */
async function aliasSecret(db: Database, keyring: Keyring) {
  const name = 'email-alias';
  const context = `secrets:${name}`;
  const proposed = { name, sealed: keyring.seal(randomBytes(KEY_BYTES), context) };
  const [{ sealed } = proposed] = await db
    .insert(secrets)
    .values(proposed)
    .onConflictDoUpdate({ target: secrets.name, set: { name } })
    .returning();
  return keyring.open(sealed, context).toString('base64');
}

/** Version 1.0.0 stored addresses as they are. */
async function hidePlainEmails(db: Database, { hide }: EmailVault) {
  const isPlain = isNull(users.sealedEmail);
  for (const { id, email } of await db.select().from(users).where(isPlain)) {
    await db
      .update(users)
      .set(hide(email))
      .where(and(eq(users.id, id), isPlain));
  }
}

export async function openEmailVault(db: Database, keyring: Keyring): Promise<EmailVault> {
  const secret = await aliasSecret(db, keyring);
  // better-auth puts every address in lower case.
  const aliasOf = (email: string) =>
    `${fingerprint(secret, 'email', email).toLowerCase()}@alias.invalid`;
  const vault: EmailVault = {
    aliasOf,
    hide(address) {
      const email = aliasOf(address);
      return { email, sealedEmail: keyring.sealText(address, `users:${email}`) };
    },
    reveal: ({ email, sealedEmail }) => keyring.openText(sealedEmail ?? '', `users:${email}`),
  };
  await hidePlainEmails(db, vault);
  return vault;
}
