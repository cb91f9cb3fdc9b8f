import { allocate, percentOf, sumAmounts, sumCents, ZERO } from '../money';
import type { InvoiceTerms } from '../records/invoice';
import { itemOf } from './items';

/**
 * The one place where an invoice is added up. Tax is rounded once, on the sum of the taxed lines, and
 * then shared among them, so the processor is given every figure and rounds nothing itself.
 */
export function invoiceTotals(terms: Pick<InvoiceTerms, 'lines' | 'taxPercent'>) {
  const weighted = terms.lines.map(itemOf).map((item) => {
    const amountCents = percentOf(item.unitCents, 100 * item.quantity);
    return { item, amountCents, weight: item.isTaxed ? amountCents : ZERO, share: ZERO };
  });
  const subtotalCents = sumAmounts(weighted);
  const taxCents = percentOf(sumCents(weighted.map(({ weight }) => weight)), terms.taxPercent);
  const taxed = taxCents === 0 ? weighted : allocate(taxCents, weighted);
  return {
    lines: taxed.map(({ item, amountCents, share }) => ({ ...item, amountCents, taxCents: share })),
    subtotalCents,
    taxCents,
    totalCents: sumCents([subtotalCents, taxCents]),
  };
}

export type InvoiceTotals = ReturnType<typeof invoiceTotals>;
