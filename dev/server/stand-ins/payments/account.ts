import { randomBytes } from 'node:crypto';
import { Refusal } from '@mileage/core/api/refusal';
import type { Instant } from '@mileage/core/day';
import type { AccountStatus } from '@mileage/core/payments/api';
import type { AccountFee } from '@mileage/core/payments/entries';
import type { PaymentState } from '@mileage/core/payments/state';
import type {
  NewInvoice,
  ProcessorEvent,
  ProcessorInvoice,
  ProcessorPayment,
  ProcessorPayout,
} from '@mileage/server/features/payments/processor';
import type { Mailer } from '@mileage/server/mail/mailer';
import pLimit from 'p-limit';
import { signEvent } from '../signed-event';
import { standInState } from '../state';
import type { Surroundings } from '../surroundings';

export interface ProcessorSurroundings extends Surroundings {
  /** Where the stand-in's pages are served. */
  publicUrl: string;
  mailer: Mailer;
}

export type Method = 'tap' | 'card' | 'transfer';

export interface HeldPayment extends PaymentState {
  id: string;
  method: Method;
  tap?: ProcessorPayment['tap'];
  description?: string;
}

export interface HeldInvoice extends NewInvoice, Pick<ProcessorInvoice, 'status'> {
  id: string;
  payment: string;
  issuedAt?: Instant;
}

/** All that the stand-in processor knows of one business. Lists are oldest first. */
export interface Account {
  id: string;
  name: string;
  status: Exclude<AccountStatus, 'none'>;
  /** `secret` is cleared once the link has been used. */
  link?: { secret: string | null; returnUrl: string; refreshUrl: string };
  /** Kept as money moves, apart from the rules that write the books. */
  balanceCents: number;
  holdsFeesBack: boolean;
  payments: HeldPayment[];
  invoices: HeldInvoice[];
  fees: AccountFee[];
  payouts: Record<string, ProcessorPayout>;
  events: { at: Instant; event: ProcessorEvent }[];
  /** What each idempotency key was answered. */
  answers: Record<string, { result: unknown }>;
}

export const newId = (prefix: string) => `${prefix}_${randomBytes(12).toString('hex')}`;

export function refuseUnless(condition: unknown): asserts condition {
  if (!condition) throw new Refusal('payment-refused');
}

export function withId<Item extends { id: string }>(items: Item[], id: string) {
  const found = items.find((item) => item.id === id);
  refuseUnless(found);
  return found;
}

export type Announce = (about: ProcessorEvent['about'], id: string) => void;
type Edit<Result> = (account: Account, announce: Announce) => Result | Promise<Result>;

const inTurn = pLimit(1);

export type Accounts = ReturnType<typeof createAccounts>;

export function createAccounts({ db, clock, deliverWebhook }: Surroundings) {
  const state = standInState<Account>(db, 'payments');

  async function read(id: string) {
    const account = await state.get(id);
    refuseUnless(account);
    return account;
  }

  /** Saves what `edit` does to the account, then delivers the events that it announced. */
  async function change<Result>(accountId: string, edit: Edit<Result>) {
    const events: ProcessorEvent[] = [];
    const result = await inTurn(async () => {
      const account = await read(accountId);
      const edited = await edit(account, (about, id) =>
        events.push({ account: accountId, about, id }),
      );
      account.events.push(...events.map((event) => ({ at: clock.now(), event })));
      await state.set(accountId, account);
      return edited;
    });
    for (const event of events) await deliverWebhook('payments', signEvent(event));
    return result;
  }

  return {
    read,
    change,
    changeOnce: <Result>(accountId: string, key: string, edit: Edit<Result>) =>
      change(accountId, async (account, announce) => {
        const answer = (account.answers[key] ??= { result: await edit(account, announce) });
        return answer.result as Result;
      }),
    open: (id: string, name: string) =>
      inTurn(async () => {
        if (await state.get(id)) return;
        const nothing = {
          payments: [],
          invoices: [],
          fees: [],
          payouts: {},
          events: [],
          answers: {},
        };
        const terms = { status: 'incomplete' as const, balanceCents: 0, holdsFeesBack: false };
        await state.set(id, { id, name, ...terms, ...nothing });
      }),
  };
}
