import { cents, formatMoney, percentOf, sumCents } from '@mileage/core/money';
import { round } from 'es-toolkit';
import type Stripe from 'stripe';
import type { NewInvoice } from '../../features/payments/processor';

/** Gives amounts and not rates, so that Stripe's rounding can't make a total other than ours. */
export const linesOf = ({ lines, taxPercent }: NewInvoice): Stripe.InvoiceAddLinesParams.Line[] => {
  const rate = { display_name: 'Sales tax', inclusive: false, percentage: round(taxPercent, 4) };
  return lines.map(({ description, quantity, unitCents, amountCents, taxCents, isTaxed }) => ({
    description:
      quantity === 1
        ? description
        : `${description} (${quantity} × ${formatMoney(unitCents, 'en')})`,
    amount: amountCents,
    tax_amounts:
      taxPercent > 0 && isTaxed
        ? [{ amount: taxCents, taxable_amount: amountCents, tax_rate_data: rate }]
        : undefined,
  }));
};

const WITH_QUANTITY = /^(.+) \((\d+(?:\.\d\d?)?) × \$([\d,]+\.\d\d)\)$/s;

/** Reads back a line that `linesOf` wrote. */
export function billedItem(
  line: Stripe.InvoiceLineItem,
  taxPercent: number,
): NewInvoice['lines'][number] {
  const [whole, taxes] = [line.description ?? '', line.taxes ?? []];
  const amountCents = cents(line.amount);
  const [, description, count, price = ''] = WITH_QUANTITY.exec(whole) ?? [];
  const [quantity, unitCents] = [Number(count), cents(Number(price.replace(/\D/g, '')))];
  // The owner's own words may end the same way.
  const item =
    description && percentOf(unitCents, 100 * quantity) === amountCents
      ? { description, quantity, unitCents }
      : { description: whole, quantity: 1, unitCents: amountCents };
  const taxCents = sumCents(taxes.map(({ amount }) => cents(amount)));
  return { ...item, amountCents, taxCents, isTaxed: taxPercent === 0 || taxes.length > 0 };
}
