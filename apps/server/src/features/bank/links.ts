import { Refusal } from '@mileage/core/api/refusal';
import { BankAccount } from '@mileage/core/bank/api';
import { Day } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Services } from '../../services';
import type { BooksWriter } from '../sync/books';
import { bankLinks } from './tables';

const LinkedAccount = BankAccount.extend({ feedId: z.string() });
export type LinkedAccount = z.infer<typeof LinkedAccount>;

const Details = z.object({
  /** Null once the link is closed. */
  accessToken: z.string().nullable(),
  institution: z.string(),
  accounts: z.array(LinkedAccount),
  since: Day.nullable(),
});

export type Link = Omit<typeof bankLinks.$inferSelect, 'sealedDetails'> & z.infer<typeof Details>;

export type Vault = Pick<Services, 'db' | 'keyring'>;

const sealContext = (id: Id) => `bank_links:${id}`;

export async function selectLinks({ db, keyring }: Vault, ...where: SQL[]): Promise<Link[]> {
  const rows = await db
    .select()
    .from(bankLinks)
    .where(and(...where))
    .orderBy(bankLinks.createdAt);
  return rows.map(({ sealedDetails, ...row }) => {
    const json = keyring.open(sealedDetails, sealContext(row.id)).toString();
    return { ...row, ...Details.parse(JSON.parse(json)) };
  });
}

export const linksOfBusiness = (
  vault: Vault,
  { userId, businessId }: Pick<Link, 'userId' | 'businessId'>,
) => selectLinks(vault, eq(bankLinks.userId, userId), eq(bankLinks.businessId, businessId));

export async function findLink(vault: Vault, { userId, id }: Pick<Link, 'userId' | 'id'>) {
  const [link] = await selectLinks(vault, eq(bankLinks.userId, userId), eq(bankLinks.id, id));
  return link;
}

export async function saveLink({ db, keyring }: Vault, link: Link) {
  const { accessToken, institution, accounts, since, ...columns } = link;
  const details = JSON.stringify({ accessToken, institution, accounts, since });
  const row = {
    ...columns,
    version: link.version + 1,
    sealedDetails: keyring.seal(details, sealContext(link.id)),
  };
  await db.insert(bankLinks).values(row).onConflictDoUpdate({ target: bankLinks.id, set: row });
}

export interface LinkEdit {
  link: Link;
  books: BooksWriter;
  vault: Vault;
}

/**
 * Works on a link as it is now, in one transaction with the user's books and under their lock.
 * Tells whether the user has such a link.
 */
export const editLink = (
  { books: allBooks, keyring }: Services,
  key: Pick<Link, 'userId' | 'id'>,
  work: (edit: LinkEdit) => Promise<void>,
) =>
  allBooks.edit(key.userId, async (books) => {
    const vault = { db: books.tx, keyring };
    const link = await findLink(vault, key);
    if (link) await work({ link, books, vault });
    return link !== undefined;
  });

export function found<Thing>(thing: Thing | null | undefined | false): Thing {
  if (!thing) throw new Refusal('not-found');
  return thing;
}
