import { allocate, percentOf, sumCents, ZERO } from '../money';
import type { InvoiceLine, InvoiceTerms } from '../records/invoice';

export const lineAmount = ({ quantity, unitCents }: InvoiceLine) =>
  percentOf(unitCents, 100 * quantity);

/**
 * The one place where an invoice is added up. Tax is rounded once, on the sum of the taxed lines, and
 * then shared among them, so the processor is given every figure and rounds nothing itself.
 */
export function invoiceTotals(terms: Pick<InvoiceTerms, 'lines' | 'taxPercent'>) {
  const weighted = terms.lines.map((line) => ({
    line,
    weight: line.isUntaxed ? ZERO : lineAmount(line),
    share: ZERO,
  }));
  const subtotalCents = sumCents(terms.lines.map(lineAmount));
  const taxCents = percentOf(sumCents(weighted.map(({ weight }) => weight)), terms.taxPercent);
  const taxed = taxCents === 0 ? weighted : allocate(taxCents, weighted);
  return {
    lines: taxed.map(({ line, share }) => ({
      ...line,
      amountCents: lineAmount(line),
      taxCents: share,
    })),
    subtotalCents,
    taxCents,
    totalCents: sumCents([subtotalCents, taxCents]),
  };
}

export type InvoiceTotals = ReturnType<typeof invoiceTotals>;
