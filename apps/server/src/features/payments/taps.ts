import { Refusal } from '@mileage/core/api/refusal';
import { MINUTE_MS } from '@mileage/core/day';
import { derivedId, type Id } from '@mileage/core/id';
import { formatMoney } from '@mileage/core/money';
import { type Charged, type Sale, saleTotals, saleWithin } from '@mileage/core/payments/amounts';
import { create } from '@mileage/core/records/changes';
import { paymentIdOf } from '@mileage/core/records/payment';
import { z } from 'zod';
import { defineJob, enqueue } from '../../jobs/job';
import type { Services } from '../../services';
import { isAccount, type Merchant } from './merchant';
import { reconcilePayment } from './reconcile';
import { paymentAccounts } from './tables';

/** A tap that nobody finished is canceled after this long, so that none stays pending for ever. */
const TAP_LIFETIME_MS = 30 * MINUTE_MS;

export const expireTapJob = defineJob({
  name: 'expire-tap',
  payload: z.object({ account: z.string(), processorId: z.string() }),
});

/** The processor ties each reader to an address. A business that moves gets a new location. */
async function locationOf({ db }: Services, merchant: Merchant) {
  const { account, processor, business } = merchant;
  const { name, address, region } = business;
  if (!address || !region) throw new Refusal('address-required');
  const key = derivedId('location', name, address.street, address.city, region, address.postalCode);
  if (merchant.locationId && merchant.locationKey === key) return merchant.locationId;
  const locationId = await processor.createLocation(account, { key, name, region, ...address });
  await db.update(paymentAccounts).set({ locationId, locationKey: key }).where(isAccount(account));
  return locationId;
}

/** The processor's receipt has only the total, and many states want sales tax stated apart. */
const itemized = (charged: Charged) =>
  Object.entries({
    Sale: saleWithin(charged),
    'Sales tax': charged.taxCents,
    Tip: charged.tipCents,
  })
    .filter(([, amount]) => amount > 0)
    .map(([part, amount]) => `${part} ${formatMoney(amount, 'en')}`)
    .join(' + ');

/** The record holds the sale's parts before the phone gets the secret that lets it be paid. */
export async function openTap(services: Services, merchant: Merchant, requestId: Id, sale: Sale) {
  const { account, processor, businessId, userId } = merchant;
  const locationId = await locationOf(services, merchant);
  const charged = saleTotals(sale);
  const { id: processorId, clientSecret } = await processor.createTap(account, {
    key: `tap:${requestId}`,
    description: itemized(charged),
    ...charged,
  });
  const id = paymentIdOf(processorId);
  await services.books.edit(userId, async ({ write, tx }) => {
    await write([
      create('payments', {
        id,
        businessId,
        processorId,
        kind: 'tap',
        status: 'pending',
        ...charged,
      }),
    ]);
    const later = { key: processorId, delayMs: TAP_LIFETIME_MS };
    await enqueue(tx, expireTapJob, { account, processorId }, later);
  });
  return { paymentId: id, clientSecret, locationId };
}

export async function closeTap(services: Services, merchant: Merchant, processorId: string) {
  await merchant.processor.cancelPayment(merchant.account, processorId);
  await reconcilePayment(services, merchant, processorId);
}
