import { z } from 'zod';
import { defineRoute } from '../api/route';
import { Day, Instant } from '../day';
import { Id } from '../id';
import { Account } from '../records/account';

export const MAX_BANK_LINKS = 20;

/** An account that a linked bank offers. */
export const BankAccount = z.object({
  /** From the bank, name and last digits. Unlike the vendor's ids, it survives relinking. */
  key: Id,
  name: z.string(),
  mask: z.string().nullable(),
  kind: Account.shape.kind,
  currency: z.string().nullable(),
  /** The account in the books that its lines go to. Null if it isn't synced. */
  accountId: Id.nullable(),
});
export type BankAccount = z.infer<typeof BankAccount>;

export const BankLink = z.object({
  id: Id,
  institution: z.string(),
  /** `error` needs the owner to sign in at the bank again, and `closed` needs a new link. */
  status: z.enum(['choosing', 'fetching', 'active', 'paused', 'error', 'closed']),
  accounts: z.array(BankAccount),
  /** Earlier lines are left out. Null until accounts are chosen. */
  since: Day.nullable(),
  lastSyncedAt: Instant.nullable(),
});
export type BankLink = z.infer<typeof BankLink>;

export const BankAccess = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['premium', 'untried', 'ended']) }),
  z.object({ kind: z.literal('trial'), daysLeft: z.int() }),
]);
export type BankAccess = z.infer<typeof BankAccess>;

export const listBankLinks = defineRoute({
  method: 'GET',
  path: '/v1/banks',
  input: z.object({ businessId: Id }),
  output: z.object({ access: BankAccess, links: z.array(BankLink) }),
});

export const LinkPlatform = z.enum(['ios', 'android']);
export type LinkPlatform = z.infer<typeof LinkPlatform>;

/** Gives the token that opens the vendor's sign-in sheet: for a new bank, or again for `linkId`. */
export const startBankLink = defineRoute({
  method: 'POST',
  path: '/v1/banks/start',
  input: z.object({ businessId: Id, platform: LinkPlatform, linkId: Id.optional() }),
  output: z.object({ linkToken: z.string() }),
});

export const finishBankLink = defineRoute({
  method: 'POST',
  path: '/v1/banks/finish',
  input: z.object({ businessId: Id, publicToken: z.string().min(1).max(500) }),
  output: BankLink,
});

export const AccountChoice = z.object({ key: Id, destination: z.union([Id, z.literal('new')]) });
export type AccountChoice = z.infer<typeof AccountChoice>;

/** Accounts that aren't named stop syncing. */
export const chooseBankAccounts = defineRoute({
  method: 'POST',
  path: '/v1/banks/accounts',
  input: z.object({ linkId: Id, since: Day, choices: z.array(AccountChoice).min(1).max(100) }),
  output: z.object({}),
});

/** The owner has signed in at the bank again. */
export const resumeBankLink = defineRoute({
  method: 'POST',
  path: '/v1/banks/resume',
  input: z.object({ linkId: Id }),
  output: z.object({}),
});

export const unlinkBank = defineRoute({
  method: 'POST',
  path: '/v1/banks/unlink',
  input: z.object({ linkId: Id }),
  output: z.object({}),
});
