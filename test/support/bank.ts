import * as api from '@mileage/core/bank/api';
import { addDays, dayAt } from '@mileage/core/day';
import { update } from '@mileage/core/records/changes';
import { Q } from '@nozbe/watermelondb';
import { listBankChanges } from '../../apps/mobile/src/features/banks/queries';
import { importFile } from '../../apps/mobile/src/features/import/import-file';
import { openFile } from '../../apps/mobile/src/features/import/open-file';
import { fileOf } from './files';
import { testPhone } from './phone';
import type { TestServer } from './server';
import { addBusiness } from './store';

export const DINNER = { id: 'dinner', descriptor: 'SQ *MOSS CAFE AUSTIN TX', amountCents: -5000 };

export const confirm = ({ id }, fields = {}) =>
  update('transactions', id, { status: 'confirmed', ...fields });

/** A new owner with a phone and a business, and what they can do about their bank. */
export async function bankCustomer(server: TestServer, country = 'US') {
  const owner = await server.signUp();
  const { store, syncUp } = await testPhone(server, owner);
  const { businessId } = await addBusiness(store, { country });
  await syncUp();

  /** Lets the phone and the server's jobs catch up with each other. */
  async function settle() {
    await syncUp();
    await server.runJobs();
    await syncUp();
  }

  async function signIn(linkId?: string) {
    const started = await owner.call(api.startBankLink, { businessId, platform: 'ios', linkId });
    return server.bank.signIn(started.linkToken);
  }

  const daysAgo = (days: number) => addDays(dayAt(server.clock.now(), 'UTC'), -days);
  const connect = async () =>
    owner.call(api.finishBankLink, { businessId, publicToken: await signIn() });

  /** `destinations` go with the bank's accounts in order: checking, then the card. */
  async function choose(link, destinations = ['new', 'new'], since = daysAgo(200)) {
    const choices = destinations.map((destination, index) => ({
      key: link.accounts[index].key,
      destination,
    }));
    await syncUp();
    await owner.call(api.chooseBankAccounts, { linkId: link.id, since, choices });
    await settle();
    return (await overview()).links.at(-1);
  }

  const overview = () => owner.call(api.listBankLinks, { businessId });
  const entries = (...clauses) => store.list('transactions', ...clauses, Q.sortBy('id'));

  return {
    owner,
    userId: owner.user.id,
    store,
    businessId,
    daysAgo,
    settle,
    signIn,
    connect,
    choose,
    overview,
    entries,
    link: async (destinations?: string[]) => choose(await connect(), destinations),
    status: async () => (await overview()).links[0].status,
    worded: (descriptor: string) => entries(Q.where('descriptor', descriptor)),
    questions: () => listBankChanges(store, businessId),
    async post(...lines) {
      await server.bank.post(owner.user.id, ...lines);
      await settle();
    },
    async withdraw(id: string) {
      await server.bank.withdraw(owner.user.id, id);
      await settle();
    },
  };
}

/** One whose bank is linked already. */
export async function linkedCustomer(server: TestServer) {
  const customer = await bankCustomer(server);
  const { store, businessId, daysAgo, worded } = customer;
  const link = await customer.link();
  const accountIds = link.accounts.map(({ accountId }) => accountId);
  return {
    ...customer,
    linkId: link.id,
    accountIds,
    dinners: () => worded(DINNER.descriptor),
    /** Imports a statement of the checking account. */
    async importRows(rows: string[]) {
      const bytes = fileOf(['Date,Description,Amount', ...rows].join('\n'));
      const picked = { name: 'checking.csv', size: bytes.length, read: async () => bytes };
      const account = await store.find('accounts', accountIds[0]);
      const business = await store.find('businesses', businessId);
      const file = await openFile(store, business, picked, daysAgo(0));
      return importFile(store, business, file, { ...file.preview, account });
    },
  };
}
