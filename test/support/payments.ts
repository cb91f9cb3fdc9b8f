import { randomUUID } from 'node:crypto';
import { sendInvoice, termsFingerprint } from '@mileage/core/invoices/api';
import { startOnboarding, startTap } from '@mileage/core/payments/api';
import { create } from '@mileage/core/records/changes';
import { users } from '@mileage/server/features/accounts/tables';
import { merchantOfBusiness } from '@mileage/server/features/payments/merchant';
import { eq } from 'drizzle-orm';
import type { TestServer } from './server';

export const SHOP = {
  name: 'Oak & Awl',
  country: 'US',
  region: 'TX',
  timeZone: 'America/Chicago',
  salesTaxPercent: 8.25,
  address: { street: '1 Main St', city: 'Austin', postalCode: '78701' },
};

/** $50 with a $5 tip and $4.13 of tax. The stand-in's fee on it is $1.75. */
export const SALE = { saleCents: 5000, taxPercent: 8.25, tipCents: 500 };

/** A verified subscriber with a business that has yet to set up payments. */
export async function premiumOwner(server: TestServer, fields = {}) {
  const owner = await server.signUp();
  const [userId, businessId] = [owner.user.id, randomUUID()];
  const write = (...changes) => server.services.books.edit(userId, (books) => books.write(changes));
  await server.db.update(users).set({ emailVerified: true }).where(eq(users.id, userId));
  await write(create('businesses', { id: businessId, ...SHOP, ...fields }));
  await server.billing.subscribe(userId);
  await server.runJobs();
  return { ...owner, ...server.services.books.read(userId), userId, businessId, write };
}

/** An owner whose business can be paid. */
export async function testSeller(server: TestServer, fields = {}) {
  const owner = await premiumOwner(server, fields);
  const { userId, businessId, call, find, list, write } = owner;
  await call(startOnboarding, { businessId });
  const { account } = await merchantOfBusiness(server.services, userId, businessId);
  await server.payments.finishOnboarding(account, 'active');

  async function draft(terms = {}) {
    const id = randomUUID();
    await write(
      create('invoices', {
        id,
        businessId,
        customerName: 'Ada Byron',
        customerEmail: `${id}@example.test`,
        lines: [{ description: 'Shelves', quantity: 2.5, unitCents: 8000 }],
        taxPercent: 8.25,
        dueDate: '2099-01-01',
        ...terms,
      }),
    );
    return find('invoices', id);
  }

  return {
    ...owner,
    account,
    draft,
    async openTap(sale = SALE, requestId = randomUUID()) {
      return find('payments', (await call(startTap, { businessId, requestId, sale })).paymentId);
    },
    /** Sends a draft, and gives it with the id of the processor's payment for it. */
    async send(invoice) {
      await call(sendInvoice, { invoiceId: invoice.id, fingerprint: termsFingerprint(invoice) });
      await server.runJobs();
      const { invoices } = await server.payments.account(account);
      const held = invoices.find(({ invoiceId }) => invoiceId === invoice.id);
      return { ...(await find('invoices', invoice.id)), payment: held?.payment };
    },
    /** Handles the waiting events, then gives each entry as its category and amount. */
    async ledger() {
      await server.runJobs();
      const entries = await list('transactions');
      return entries.map(({ categoryKey, amountCents }) => `${categoryKey} ${amountCents}`).sort();
    },
    balance: async () => (await server.payments.account(account)).balanceCents,
  };
}
