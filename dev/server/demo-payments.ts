import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, dayAt } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { termsFingerprint } from '@mileage/core/invoices/api';
import { DEFAULT_DAYS_TO_PAY } from '@mileage/core/invoices/standing';
import { cents } from '@mileage/core/money';
import { Sale } from '@mileage/core/payments/amounts';
import { create } from '@mileage/core/records/changes';
import { InvoiceTerms } from '@mileage/core/records/invoice';
import { issueInvoice, queueInvoice } from '@mileage/server/features/payments/issue-invoice';
import { merchantOfAccount, requireBusiness } from '@mileage/server/features/payments/merchant';
import { openAccount } from '@mileage/server/features/payments/onboarding';
import { reconcileInvoice, reconcilePayment } from '@mileage/server/features/payments/reconcile';
import { openTap } from '@mileage/server/features/payments/taps';
import type { Services } from '@mileage/server/services';
import { asyncNoop, kebabCase } from 'es-toolkit';
import { createProcessorStandIn } from './stand-ins/payments/processor';

const TAPS = [
  { daysAgo: 19, saleCents: 14_000, tipCents: 2100 },
  { daysAgo: 12, saleCents: 22_500, tipCents: 0, refundCents: 4000 },
  { daysAgo: 9, saleCents: 8500, tipCents: 1000 },
];

// prettier-ignore
const INVOICES = [
  { daysAgo: 27, customerName: 'Hill Country Dental', work: 'Replace exam room door', hours: 5, partsCents: 26_400, paidBy: 'card' },
  { daysAgo: 20, customerName: 'Cedar Bend HOA', work: 'Pool fence repair', hours: 7.5, partsCents: 18_950, paidBy: null },
  { daysAgo: 3, customerName: 'Lamar Street Rentals', work: 'Drywall and paint, unit 4', hours: 12, partsCents: 31_275, paidBy: 'transfer' },
  { daysAgo: 0, customerName: 'Eastside Bakehouse', work: 'Build display shelves', hours: 4, partsCents: 9800, paidBy: null },
] as const;

/** The server and the processor as they were some days ago. They send no mail and no events. */
function inThePast(today: Services, daysAgo: number) {
  const clock = { now: () => today.clock.now() - daysAgo * DAY_MS };
  const quiet = { deliverWebhook: asyncNoop, mailer: { send: asyncNoop } };
  const payments = createProcessorStandIn({ ...today, ...quiet, clock, db: () => today.db });
  return { ...today, clock, payments };
}
type Past = ReturnType<typeof inThePast>;

async function addTap(past: Past, account: string, tap: (typeof TAPS)[number]) {
  const merchant = await merchantOfAccount(past, account);
  assert(merchant);
  const sale = Sale.parse({ ...tap, taxPercent: merchant.business.salesTaxPercent });
  const { paymentId } = await openTap(past, merchant, randomUUID(), sale);
  const id = (await past.books.read(merchant.userId).find('payments', paymentId))?.processorId;
  assert(id);
  await past.payments.pay(account, id, 'tap');
  if (tap.refundCents) {
    await past.payments.refund(account, id, { key: id, amountCents: cents(tap.refundCents) });
  }
  await reconcilePayment(past, merchant, id);
}

async function addInvoice(past: Past, account: string, job: (typeof INVOICES)[number]) {
  const merchant = await merchantOfAccount(past, account);
  assert(merchant);
  const { userId, businessId, business } = merchant;
  const terms = InvoiceTerms.parse({
    customerName: job.customerName,
    customerEmail: `${kebabCase(job.customerName)}@example.com`,
    lines: [
      { description: job.work, quantity: job.hours, unitCents: 7500 },
      { description: 'Materials', quantity: 1, unitCents: job.partsCents },
    ],
    taxPercent: business.salesTaxPercent,
    dueDate: addDays(dayAt(past.clock.now(), business.timeZone), DEFAULT_DAYS_TO_PAY),
  });
  const invoiceId = randomUUID();
  await past.books.edit(userId, ({ write }) =>
    write([create('invoices', { id: invoiceId, businessId, ...terms })]),
  );
  if (job.daysAgo === 0) return;

  await queueInvoice(past, merchant, { invoiceId, fingerprint: termsFingerprint(terms) });
  await issueInvoice(past, merchant, invoiceId, { isLast: false });
  const held = (await past.payments.account(account)).invoices.at(-1);
  if (!held || !job.paidBy) return;
  const outcome = job.paidBy === 'card' ? 'succeeded' : 'processing';
  await past.payments.pay(account, held.payment, job.paidBy, outcome);
  await reconcileInvoice(past, merchant, held.id);
}

/** Only the server can write payments, so this part of the demo books is made here. */
export async function addDemoPayments(
  services: Services,
  owner: { userId: string; businessId: Id },
) {
  const business = await requireBusiness(services, owner.userId, owner.businessId);
  const account = await openAccount(services, owner.userId, business);
  await inThePast(services, 0).payments.finishOnboarding(account, 'active');
  for (const job of INVOICES) await addInvoice(inThePast(services, job.daysAgo), account, job);
  for (const tap of TAPS) await addTap(inThePast(services, tap.daysAgo), account, tap);
}
