import { Country } from '@mileage/core/country';
import type { Day } from '@mileage/core/day';
import type { BankEvent, FeedLine } from '@mileage/server/features/bank/bank-feed';
import { mapValues } from 'es-toolkit';
import { signEvent } from '../signed-event';
import type { Surroundings } from '../surroundings';
import { type Customer, type Customers, listedLines } from './customers';
import { INSTITUTIONS, lineOn, type LineSketch, sketchOf } from './institutions';

const TIP = 1.2;

/** What can happen at a user's banks. Each does nothing for a user who has never linked one. */
export function bankControls(
  customers: Customers,
  today: () => Day,
  { deliverWebhook }: Surroundings,
) {
  async function happen(
    userId: string,
    work: (customer: Customer, country: Country) => unknown,
    kind: BankEvent['kind'] = 'changed',
  ) {
    for (const country of Country.options) {
      const customer = await customers.alter(`${userId}/${country}`, (one) => work(one, country));
      for (const [itemId, state] of Object.entries(customer?.items ?? {})) {
        if (state !== 'removed') await deliverWebhook('bank', signEvent({ itemId, kind }));
      }
    }
  }

  function add({ happenings }: Customer, sketches: LineSketch[]) {
    for (const sketch of sketches) {
      happenings.push({ line: lineOn(today(), `line-${happenings.length}`, sketch) });
    }
  }

  const withLatest = (work: (customer: Customer, line: FeedLine) => unknown) => (userId: string) =>
    happen(userId, (customer) => {
      const latest = listedLines(customer).at(-1);
      if (latest) work(customer, latest);
    });

  return {
    /** A sketch with the id of an earlier line modifies that line. */
    post: (userId: string, ...sketches: LineSketch[]) =>
      happen(userId, (customer) => add(customer, sketches)),

    withdraw: (userId: string, removedId: string) =>
      happen(userId, ({ happenings }) => happenings.push({ removedId })),

    postSamples: (userId: string) =>
      happen(userId, (customer, country) => {
        const turn = customer.happenings.length;
        const { habits } = INSTITUTIONS[country];
        const some = habits.filter((_, index) => (index + turn) % habits.length < 3);
        add(
          customer,
          some.map((habit) => sketchOf(habit, turn)),
        );
      }),

    changeLatest: withLatest((customer, line) =>
      add(customer, [{ ...line, amountCents: Math.round(line.amountCents * TIP) }]),
    ),

    withdrawLatest: withLatest(({ happenings }, { id }) => happenings.push({ removedId: id })),

    failLogin: (userId: string) =>
      happen(userId, (customer) => {
        customer.items = mapValues(customer.items, (state) =>
          state === 'good' ? 'login-failed' : state,
        );
      }),

    warnOfExpiry: (userId: string) => happen(userId, () => undefined, 'login-expiring'),
    startOutage: (userId: string) => happen(userId, (customer) => (customer.isDown = true)),
    endOutage: (userId: string) => happen(userId, (customer) => (customer.isDown = false)),
  };
}
