import { type Cents, formatMoney, sumCents } from '@mileage/core/money';
import type { Server } from '@mileage/server/create-server';
import { mapValues } from 'es-toolkit';
import { htmlEscape } from 'escape-goat';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { type Account, type HeldPayment, withId } from './account';
import { buttons, page, pagePath } from './page';
import type { ProcessorStandIn } from './processor';

const VERDICTS: Record<Account['status'], string> = {
  active: 'Submit and be approved',
  'in-review': 'Submit and wait for review',
  rejected: 'Submit and be rejected',
  incomplete: 'Finish later',
};

const WAYS_TO_PAY = {
  card: { label: 'Pay by card', method: 'card', outcome: 'succeeded' },
  transfer: { label: 'Pay by bank transfer', method: 'transfer', outcome: 'processing' },
  badCard: { label: 'Try a card that is declined', method: 'card', outcome: 'declined' },
} as const;

const NEWS: Record<HeldPayment['status'], string> = {
  awaiting: 'Choose how to pay.',
  processing: 'Your bank transfer is on its way. It takes up to four business days.',
  declined: 'Your payment didn’t go through. Try again.',
  canceled: 'This invoice was voided.',
  succeeded: 'Paid. Thank you.',
};

const row = (label: string, amount: Cents) =>
  htmlEscape`<tr><td>${label}</td><td>${formatMoney(amount, 'en')}</td></tr>`;

function invoicePage({ name, invoices, payments }: Account, id: string, backUrl: string) {
  const { number, customer, lines, taxPercent, message, payment } = withId(invoices, id);
  const { status, amountCents } = withId(payments, payment);
  const isPayable = status === 'awaiting' || status === 'declined';
  const body = [
    htmlEscape`<p>Invoice ${number} from ${name} to ${customer.name}</p><p>${message ?? ''}</p><table>`,
    ...lines.map((line) => row(`${line.description} × ${line.quantity}`, line.amountCents)),
    row(`Sales tax (${taxPercent}%)`, sumCents(lines.map(({ taxCents }) => taxCents))),
    htmlEscape`</table><p role="status">${NEWS[status]}</p>`,
    ...(isPayable ? buttons(mapValues(WAYS_TO_PAY, ({ label }) => label)) : []),
  ];
  return page(formatMoney(amountCents, 'en'), body, backUrl);
}

interface Visit<Choices = never> {
  Params: { account: string; id: string };
  Querystring: { choice: keyof Choices };
}

// Our own policies would stop a form from leading back to the app's origin.
const OPEN = {
  config: { isPublic: true, isUnlimited: true },
  onRequest(_request: unknown, reply: FastifyReply, done: () => void) {
    reply.removeHeader('content-security-policy').removeHeader('cross-origin-opener-policy');
    done();
  },
};
const choosing = (choices: object) => ({
  ...OPEN,
  schema: { querystring: z.object({ choice: z.enum(Object.keys(choices)) }) },
});

/** The pages that the processor hosts: one for the owner to sign up, one for a customer to pay. */
export function addHostedPages({ app, services }: Server, processor: ProcessorStandIn) {
  const onboarding = pagePath(':account', 'onboarding', ':id');
  const invoice = pagePath(':account', 'invoice', ':id');

  app.get<Visit>(onboarding, OPEN, async ({ params }, reply) => {
    const { name, link } = await processor.account(params.account);
    if (link?.secret !== params.id) return reply.redirect(link?.refreshUrl ?? services.appUrl);
    const lead = '<p>Here Stripe would ask who you are and which bank account to pay.</p>';
    return reply.type('text/html').send(page(name, [lead, ...buttons(VERDICTS)], link.returnUrl));
  });

  app.post<Visit<typeof VERDICTS>>(
    onboarding,
    choosing(VERDICTS),
    async ({ params, query }, reply) => {
      const { link } = await processor.account(params.account);
      if (link?.secret === params.id)
        await processor.finishOnboarding(params.account, query.choice);
      return reply.redirect(link?.returnUrl ?? services.appUrl, 303);
    },
  );

  app.get<Visit>(invoice, OPEN, async ({ params }, reply) => {
    const account = await processor.account(params.account);
    const backUrl = `${services.appUrl}/payments`;
    return reply.type('text/html').send(invoicePage(account, params.id, backUrl));
  });

  app.post<Visit<typeof WAYS_TO_PAY>>(
    invoice,
    choosing(WAYS_TO_PAY),
    async ({ params, query }, reply) => {
      const { account, id } = params;
      const { method, outcome } = WAYS_TO_PAY[query.choice];
      const { payment } = withId((await processor.account(account)).invoices, id);
      await processor.pay(account, payment, method, outcome);
      return reply.redirect(pagePath(account, 'invoice', id), 303);
    },
  );
}
