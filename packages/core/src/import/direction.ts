import { categoryOfMerchant } from '../categorize/built-in';
import { isPlatform, processorIn } from '../categorize/wording';
import { categoryKind } from '../tax/categories';
import { anyOf, fold } from '../words';
import { rankAs } from './headings';
import type { Direction } from './number-cell';

const TYPE_IN =
  anyOf(`CREDIT(?! CARD), CRDT, CR, ^CT?$, DEPOSIT, DEP, DIRECTDEP, ^DEPOT, REFUND, RETURN,
  INCOME(?! TAX), INCOMING, ^IN$, MONEY IN, (?<!DEBIT )RECEIVED, RECU, REMBOURSEMENT, ABONO,
  ^CREDITO, DEVOLUCION, REEMBOLSO, INGRESOS?, REVENUE?S?, EARNINGS?`);
const TYPE_OUT =
  anyOf(`DEBIT, DBIT, DR, DB, ^DT?$, WITHDRAWAL, ^W ?DL?$, RETRAIT, PURCHASE, SALE, ACHAT, CHARGE, FEE,
  FRAIS, CHECK, CHEQUE, CH[KQ], POS, ATM, EXPENSE, ^OUT$, OUTGOING, MONEY OUT, SENT, ENVOYE,
  DEPENSE, CARGO, GASTO, EGRESO, ^DEBITO, COMPRA`);

/** What a cell such as `Debit`, `CR` or `+` says. */
export function directionOfType(cell: string): Direction | null {
  if (cell === '+') return 1;
  const type = fold(cell);
  if (TYPE_IN.test(type)) return 1;
  if (TYPE_OUT.test(type)) return -1;
  // A word that could head a column of money in or out means the same as a type.
  if (type.includes(' ')) return null;
  if (rankAs('moneyIn', type) === 0) return 1;
  return rankAs('moneyOut', type) === 0 ? -1 : null;
}

const UNDOING = anyOf('REVERS\\w+, RETURN\\w*');

/** A payment, a transfer or a reversal may go either way. */
export const isVagueType = (cell: string) => !directionOfType(cell) || UNDOING.test(fold(cell));

/** A payment leaves a bank account, and arrives on a card. */
export const isPaymentType = (cell: string) => /\b(?:PAYMENT|PAIEMENT)\b/.test(fold(cell));

/** A payment that thanks the owner, or that names no payee, is one that a card received. */
export const CARD_BILL_RECEIVED = anyOf(`(?:PAY\\w*|PAIEMENT)\\b.* (?:THANK YOU|MERCI),
  ^(?:ONLINE |INTERNET |AUTOMATIC |MOBILE )?(?:PAYMENT|PAIEMENT|AUTOPAY)(?: RECEIVED| RECU| PAYMENT)?$`);
const WORDED_IN = anyOf(`DEPOSIT, ^DEPOT, DEPOT (?:DIRECT|MOBILE|AU), REFUND, REMBOURSEMENT, PAYOUT,
  ACH CREDIT, (?<!DEBIT )RECEIVED, RECU, (?:PAYMENT|TRANSFER) FROM, CASH ?BACK, STATEMENT CREDIT,
  (?:INTEREST|DIVIDEND) (?:EARNED|PAID), INCOME(?! TAX), PAYMENTS? (?:AND )?CREDITS?$`);
const WORDED_OUT = anyOf(`PURCHASE, ACHAT, WITHDRAWAL, RETRAIT, CHECKCARD, POS, DEBIT, FEE, FRAIS,
  BILL PAYMENT, PAIEMENT FACTURE, (?:PAYMENT|TRANSFER) TO`);

/** Which way a line's wording points, and how surely: up to 2 for money in, down to -2 for out. */
export function leaningOf(description: string): number {
  const text = fold(description);
  if (CARD_BILL_RECEIVED.test(text) || WORDED_IN.test(text)) return 2;
  if (WORDED_OUT.test(text)) return -2;
  if (isPlatform(text) || processorIn(text)) return 0;
  const category = categoryOfMerchant(description);
  return category && categoryKind(category) === 'expense' ? -1 : 0;
}
