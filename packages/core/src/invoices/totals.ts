import { allocate, percentOf, sumCents, ZERO } from '../money';
import type { InvoiceLine, InvoiceTerms } from '../records/invoice';

export const lineAmount = ({ quantity, unitCents }: InvoiceLine) =>
  percentOf(unitCents, 100 * quantity);

/**
 * The one place where an invoice is added up. Tax is rounded once, on the subtotal, and then shared
 * among the lines, so the processor is given every figure and rounds nothing itself.
 */
export function invoiceTotals(terms: Pick<InvoiceTerms, 'lines' | 'taxPercent'>) {
  const weighted = terms.lines.map((line) => ({ line, weight: lineAmount(line), share: ZERO }));
  const subtotalCents = sumCents(weighted.map(({ weight }) => weight));
  const taxCents = percentOf(subtotalCents, terms.taxPercent);
  const taxed = taxCents === 0 ? weighted : allocate(taxCents, weighted);
  return {
    lines: taxed.map(({ line, weight, share }) => ({
      ...line,
      amountCents: weight,
      taxCents: share,
    })),
    subtotalCents,
    taxCents,
    totalCents: sumCents([subtotalCents, taxCents]),
  };
}

export type InvoiceTotals = ReturnType<typeof invoiceTotals>;
