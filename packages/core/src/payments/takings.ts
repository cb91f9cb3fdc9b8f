import { type LedgerEntry, type TaxStanding, totalsOf } from '../books/ledger';
import { sumCents } from '../money';

/** What payments' entries come to: what customers paid less refunds, and that less the fees. */
export function takingsOf(entries: readonly LedgerEntry[], business: TaxStanding) {
  const { byCategory, expenseCents: feeCents } = totalsOf(entries, business);
  const netCents = sumCents(byCategory.values());
  return { collectedCents: sumCents([netCents, feeCents]), netCents };
}
