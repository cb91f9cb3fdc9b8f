import type { Country } from '@mileage/core/country';
import type { FeedLine } from '@mileage/server/features/bank/bank-feed';
import { Mutex } from 'es-toolkit';
import { standInState } from '../state';
import type { Surroundings } from '../surroundings';

export type Happening = { line: FeedLine } | { removedId: string };

/** One user at one country's bank. */
export interface Customer {
  /** A cursor is a position in this list. */
  happenings: Happening[];
  /** By item id. Each sign-in makes a new item, whose accounts and lines all have new ids. */
  items: Record<string, 'good' | 'login-failed' | 'removed'>;
  isDown: boolean;
}

export type CustomerKey = `${string}/${Country}`;

/** The lines that the bank lists now, oldest first. */
export function listedLines({ happenings }: Customer) {
  const lines = new Map<string, FeedLine>();
  for (const happening of happenings) {
    if ('line' in happening) lines.set(happening.line.id, happening.line);
    else lines.delete(happening.removedId);
  }
  return [...lines.values()];
}

export type Customers = ReturnType<typeof createCustomers>;

export function createCustomers({ db }: Surroundings) {
  const state = standInState<Customer>(db, 'bank');
  const mutex = new Mutex();
  return {
    get: (key: CustomerKey) => state.get(key),

    /** Lets `work` alter a customer in place. Without one, it starts from `initial` or does nothing. */
    async alter(key: CustomerKey, work: (customer: Customer) => unknown, initial?: Customer) {
      await mutex.acquire();
      try {
        const customer = (await state.get(key)) ?? initial;
        if (!customer) return undefined;
        work(customer);
        await state.set(key, customer);
        return customer;
      } finally {
        mutex.release();
      }
    },
  };
}
