import type Stripe from 'stripe';
import type { PaymentProcessor } from '../../features/payments/processor';
import { CURRENCY } from './conventions';

export async function readAccount(stripe: Stripe, account: string) {
  const { closed, configuration, requirements } = await stripe.v2.core.accounts.retrieve(account, {
    include: ['configuration.merchant', 'requirements'],
  });
  const capabilities = configuration?.merchant?.capabilities;
  return {
    cards: closed ? 'rejected' : capabilities?.card_payments?.status,
    takesTransfers: capabilities?.ach_debit_payments?.status === 'active',
    waitsForOwner: requirements?.entries?.some(
      (entry) =>
        entry.awaiting_action_from === 'user' && entry.minimum_deadline.status !== 'eventually_due',
    ),
  };
}

export const stripeAccounts = (stripe: Stripe) =>
  ({
    async createAccount({ key, name, email }) {
      const requested = { requested: true };
      const { id } = await stripe.v2.core.accounts.create(
        {
          display_name: name,
          contact_email: email,
          dashboard: 'full',
          identity: { country: 'us' },
          defaults: {
            currency: CURRENCY,
            responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' },
          },
          configuration: {
            merchant: { capabilities: { card_payments: requested, ach_debit_payments: requested } },
          },
        },
        { idempotencyKey: key },
      );
      return id;
    },

    async accountStatus(account) {
      const { cards, waitsForOwner } = await readAccount(stripe, account);
      if (cards === 'active') return 'active';
      if (cards === 'rejected' || cards === 'unsupported') return 'rejected';
      return waitsForOwner ? 'incomplete' : 'in-review';
    },

    async onboardingLink(account, { returnUrl, refreshUrl }) {
      const { url } = await stripe.v2.core.accountLinks.create({
        account,
        use_case: {
          type: 'account_onboarding',
          account_onboarding: { return_url: returnUrl, refresh_url: refreshUrl },
        },
      });
      return url;
    },
  }) satisfies Partial<PaymentProcessor>;
