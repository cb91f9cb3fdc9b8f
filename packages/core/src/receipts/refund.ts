import { anyOf, either } from '../words';
import { type Figure, type Role, withRole } from './figures';
import type { Row } from './rows';

const REFUND = anyOf('(?<!NO )REFUND(?:ED)?, (?<!AUCUN )REMBOURSE(?:MENT)?');
const SLIP_WORD = either(
  'VISA, MASTERCARD, AMEX, INTERAC, DEBIT, CREDIT, CARD, TRANS(?:ACTION)?, TYPE, RECEIPT',
);
/** A card slip prints what it is on a line of its own, and its amount with no sign. */
const REFUND_HEADING = new RegExp(`^(?:${SLIP_WORD} )*${REFUND.source}(?: ${SLIP_WORD})*$`);

/** Payments are often printed negative too, so a sign alone tells only on a total or its subtotal. */
export function isRefund(rows: Row[], figures: Figure[], total: number): boolean {
  const printed = (...roles: Role[]) =>
    withRole(figures, ...roles).filter(({ cents }) => cents === total);
  // An exchange has such a heading too, over negative lines, but its total may be owed.
  const isHeaded = ({ row, isNegative }: Figure) =>
    isNegative === figures.some((figure) => figure.isNegative) &&
    rows.some(({ words, y }) => y < row.y && REFUND_HEADING.test(words));
  const isNamed = (figure: Figure) => REFUND.test(figure.row.words) || isHeaded(figure);
  const isSigned = ({ row, isNegative }: Figure) =>
    isNegative && (/^TOTAL \d/.test(row.words) || withRole(figures, 'subtotal').at(-1)?.isNegative);
  return (
    printed('total', 'grandTotal', 'paid').some(isNamed) ||
    printed('total', 'grandTotal').some(isSigned)
  );
}
