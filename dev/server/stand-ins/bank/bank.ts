import { randomUUID } from 'node:crypto';
import { Country } from '@mileage/core/country';
import { addDays, dayAt } from '@mileage/core/day';
import { BankEvent, type BankFeed, BankFeedError } from '@mileage/server/features/bank/bank-feed';
import { range } from 'es-toolkit';
import { z } from 'zod';
import { verifySignedEvent } from '../signed-event';
import type { Surroundings } from '../surroundings';
import { bankControls } from './controls';
import { createCustomers, type Customer, type CustomerKey } from './customers';
import { INSTITUTIONS, linesOfDay } from './institutions';

const HISTORY_DAYS = 120;
/** Small, so that every first sync takes several pages. */
const PAGE_SIZE = 25;
/** The last zone to reach each day, so that no line is dated tomorrow. */
const BANK_TIME_ZONE = 'Pacific/Honolulu';

/** Every token is `kind/user/country/sign-in`, and the item's id is the same with kind `item`. */
function readToken(token: string) {
  const { data } = z
    .tuple([z.string(), z.string(), Country, z.string()])
    .safeParse(token.split('/'));
  if (!data) throw new BankFeedError('unavailable', 'INVALID_TOKEN');
  const [, userId, country, signIn] = data;
  const key: CustomerKey = `${userId}/${country}`;
  const as = (kind: string) => `${kind}/${key}/${signIn}`;
  const ownId = (id: string) => `${signIn}-${id}`;
  return { key, country, itemId: as('item'), as, ownId };
}

export type BankStandIn = ReturnType<typeof createBankStandIn>;

/** One invented bank in each country, behind a feed that behaves as Plaid's is documented to. */
export function createBankStandIn(surroundings: Surroundings) {
  const customers = createCustomers(surroundings);
  const today = () => dayAt(surroundings.clock.now(), BANK_TIME_ZONE);

  const newCustomer = (country: Country): Customer => ({
    happenings: range(-HISTORY_DAYS, 0)
      .flatMap((offset) => linesOfDay(INSTITUTIONS[country], addDays(today(), offset)))
      .map((line) => ({ line })),
    items: {},
    isDown: false,
  });

  async function reach(accessToken: string) {
    const token = readToken(accessToken);
    const customer = await customers.get(token.key);
    const state = customer?.items[token.itemId] ?? 'removed';
    if (!customer || state === 'removed') throw new BankFeedError('gone', 'ITEM_NOT_FOUND');
    if (state === 'login-failed') throw new BankFeedError('login', 'ITEM_LOGIN_REQUIRED');
    if (customer.isDown) throw new BankFeedError('unavailable', 'INSTITUTION_DOWN');
    return { ...token, customer };
  }

  const feed: BankFeed = {
    createLinkToken: ({ userId, country, accessToken }) =>
      Promise.resolve(
        accessToken
          ? readToken(accessToken).as('link')
          : `link/${userId}/${country}/${randomUUID().slice(0, 8)}`,
      ),

    async exchange(publicToken) {
      const { itemId, as } = await reach(publicToken);
      return { itemId, accessToken: as('access') };
    },

    async describe(accessToken) {
      const { country, ownId } = await reach(accessToken);
      const { name, accounts } = INSTITUTIONS[country];
      return {
        institutionId: country,
        institution: name,
        accounts: accounts.map((account) => ({ ...account, feedId: ownId(account.feedId) })),
      };
    },

    async changesAfter(accessToken, cursor) {
      const { customer, ownId } = await reach(accessToken);
      const start = Number(cursor ?? 0);
      const page = customer.happenings.slice(start, start + PAGE_SIZE);
      return {
        lines: page
          .flatMap((happening) => ('line' in happening ? happening.line : []))
          .map((line) => ({
            ...line,
            id: ownId(line.id),
            accountFeedId: ownId(line.accountFeedId),
          })),
        removedIds: page.flatMap((happening) =>
          'line' in happening ? [] : ownId(happening.removedId),
        ),
        cursor: String(start + page.length),
        hasMore: start + page.length < customer.happenings.length,
      };
    },

    async remove(accessToken) {
      const { key, itemId } = readToken(accessToken);
      await customers.alter(key, ({ items }) => (items[itemId] = 'removed'));
    },

    verifyWebhook: verifySignedEvent(BankEvent),
  };

  return {
    ...feed,
    ...bankControls(customers, today, surroundings),

    institutionOf: (linkToken: string) => INSTITUTIONS[readToken(linkToken).country].name,

    /** What the owner does in the vendor's sheet. Gives the public token. */
    async signIn(linkToken: string) {
      const { key, country, itemId, as } = readToken(linkToken);
      await customers.alter(key, ({ items }) => (items[itemId] = 'good'), newCustomer(country));
      return as('public');
    },
  };
}
