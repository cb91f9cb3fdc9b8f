import { sum } from 'es-toolkit';
import { directionOfType, leaningOf } from './direction';
import { type AmountColumns, balanceFit, centsIn, GOOD_FIT, writtenAmounts } from './guess-amounts';
import { rankAs } from './headings';
import { type DecimalMark, readAmount } from './number-cell';
import { type Column, shareOf } from './profile';

interface Evidence extends AmountColumns {
  /** The type column, if it is what signs the amounts. */
  direction?: Column;
  type?: Column;
  /** Each sampled row's wording. */
  descriptions: string[];
  isCard: boolean;
  mark: DecimalMark;
}

interface SignGuess {
  isSignReversed: boolean;
  isSure: boolean;
}

const surely = (isSignReversed: boolean): SignGuess => ({ isSignReversed, isSure: true });

/** Headers, a type column or marks in the cells may say outright which way money went. */
function stated({ amount, moneyOut, moneyIn, direction, mark }: Evidence): SignGuess | null {
  const isNamed =
    rankAs('moneyOut', moneyOut?.header ?? '') >= 0 ||
    rankAs('moneyIn', moneyIn?.header ?? '') >= 0;
  if (isNamed) return surely(false);
  if (direction) {
    // A column that only ever says Credit or Sale may name the card, or the owner's own sales.
    const isSure = direction.filled.some((cell) => !/^(?:credit|sale|payment)$/i.test(cell));
    return { isSignReversed: false, isSure: isSure || new Set(direction.filled).size > 1 };
  }
  const marks = amount?.filled.map((cell) => readAmount(cell, mark)?.direction) ?? [];
  if (marks.includes(-1)) return surely(false);
  // Where only credits are marked, the rest are charges.
  return marks.includes(1) ? surely(true) : null;
}

/** Whether positive amounts are money out, from the lines' wording, the balance and the majority. */
export function guessSign(evidence: Evidence): SignGuess {
  const outright = stated(evidence);
  if (outright) return outright;
  const { descriptions, isCard, mark, fee, amount, type } = evidence;
  // A processor lists sales as positive, whatever trade its customers are in.
  if (fee) return surely(false);

  const amounts = writtenAmounts(evidence, mark);
  const balances = centsIn(evidence.balance, mark);
  const positiveShare = shareOf(amounts.filter(Boolean), (value) => value > 0);
  const leaningAt = (row: number) =>
    2 * (directionOfType(type?.cells[row] ?? '') ?? 0) || leaningOf(descriptions[row] ?? '');
  const votes = amounts.map((value, row) => Math.sign(value) * leaningAt(row));
  const agreement = sum(votes);
  const isClear = Math.abs(agreement) >= Math.max(2, sum(votes.map(Math.abs)) / 2);
  // With no minus anywhere, a list of cafés could as well be a list of customers.
  if (isClear)
    return { isSignReversed: agreement < 0, isSure: positiveShare < 1 || isCard || agreement > 0 };

  if (!isCard && balanceFit(amounts, balances) >= GOOD_FIT) {
    return { isSignReversed: false, isSure: agreement >= 0 };
  }
  if (!amount) return { isSignReversed: false, isSure: positiveShare < 0.5 };
  // Most lines of any account are purchases.
  if (positiveShare < 0.5) return { isSignReversed: false, isSure: agreement >= 0 };
  if (isCard)
    return { isSignReversed: agreement <= 0, isSure: agreement <= 0 && positiveShare > 0.5 };
  return {
    isSignReversed: agreement < 0 || (agreement === 0 && positiveShare >= 0.75),
    isSure: false,
  };
}
