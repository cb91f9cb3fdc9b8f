import { median, sum } from 'es-toolkit';
import { directionOfType, leaningOf } from './direction';
import { type AmountColumns, balanceFit, GOOD_FIT, hasPlus, writtenAmounts } from './guess-amounts';
import { soundsLikePay } from './guess-categories';
import { rankAs } from './headings';
import { readAmount } from './number-cell';
import { centsIn, type Column, shareOf } from './profile';

interface Evidence extends AmountColumns {
  /** The type column, if it is what signs the amounts. */
  direction?: Column;
  type?: Column;
  category?: Column;
  payer?: Column;
  /** Each sampled row's wording. */
  descriptions: string[];
  isCard: boolean;
  /** The headers speak of customers, and of no sellers. */
  listsSales: boolean;
}

interface SignGuess {
  isSignReversed: boolean;
  isSure: boolean;
}

const surely = (isSignReversed: boolean): SignGuess => ({ isSignReversed, isSure: true });

/** Headers, a type column or marks in the cells may say outright which way money went. */
function stated({
  amount,
  moneyOut,
  moneyIn,
  direction,
  listsSales,
  isCard,
}: Evidence): SignGuess | null {
  const isNamed =
    rankAs('moneyOut', moneyOut?.header ?? '') >= 0 ||
    rankAs('moneyIn', moneyIn?.header ?? '') >= 0;
  if (isNamed) return surely(false);
  if (direction) {
    // Among the owner's own sales, a sale is money in and a refund is money out.
    if (
      listsSales &&
      !isCard &&
      direction.filled.every((cell) => /^(?:sale|charge|payment|refund)$/i.test(cell))
    )
      return { isSignReversed: true, isSure: false };
    // A column that only ever says Credit or Sale may name the card, or the owner's own sales.
    const isSure = direction.filled.some(
      (cell) => !/^(?:credit|sale|(?:\w+ )?payment)$/i.test(cell),
    );
    return { isSignReversed: false, isSure: isSure || new Set(direction.filled).size > 1 };
  }
  const marks = amount?.filled.map((cell) => readAmount(cell, amount.mark)?.direction) ?? [];
  if (marks.includes(-1)) return surely(false);
  // Where only credits are marked, the rest are charges.
  return marks.includes(1) ? surely(true) : null;
}

/** For each row, how far its words agree with its written sign. Below zero, they contradict it. */
const votesOf = (amounts: number[], { type, descriptions, category }: Evidence) =>
  amounts.map((value, row) => {
    const byType = 2 * (directionOfType(type?.cells[row] ?? '') ?? 0);
    const leaning =
      byType || leaningOf(descriptions[row] ?? '') || leaningOf(category?.cells[row] ?? '');
    return Math.sign(value) * leaning;
  });

/** Among mostly positive amounts, whether the others look like a card's payments and refunds. */
function othersAreCredits(amounts: number[], descriptions: string[]) {
  const charged = new Set(descriptions.filter((_, row) => (amounts[row] ?? 0) > 0));
  const others = amounts.filter((value, row) => value < 0 && !charged.has(descriptions[row] ?? ''));
  return others.length === 0 || -median(others) > median(amounts.filter((value) => value > 0));
}

/** Whether positive amounts are money out, from the lines' wording, the balance and the majority. */
export function guessSign(evidence: Evidence): SignGuess {
  const outright = stated(evidence);
  if (outright) return outright;
  const { descriptions, isCard, fee, amount, balance } = evidence;
  // A processor lists sales as positive, whatever trade its customers are in.
  if (fee) return surely(false);

  const amounts = writtenAmounts(evidence);
  // A wallet names who paid whom, and writes out every sign.
  const isWallet = !!evidence.payer && (hasPlus(amount) || amounts.every((value) => value < 0));
  const listsIncome = evidence.listsSales || soundsLikePay(amount?.header ?? '');
  if (!isCard && (isWallet || listsIncome)) return { isSignReversed: false, isSure: isWallet };
  const positiveShare = shareOf(amounts.filter(Boolean), (value) => value > 0);
  const votes = votesOf(amounts, evidence);
  const agreement = sum(votes);
  const isClear = Math.abs(agreement) >= Math.max(2, sum(votes.map(Math.abs)) / 2);
  // A card's balance and a running total both grow with spending.
  const isBalanced =
    !isCard &&
    !balance?.header.endsWith('TOTAL') &&
    balanceFit(amounts, centsIn(balance)) >= GOOD_FIT;
  const looksLikeCard = isCard || (!isBalanced && othersAreCredits(amounts, descriptions));

  if (isClear && agreement > 0) return surely(false);
  // Most lines of any account are purchases, which one oddly worded line can't outweigh.
  const against = shareOf(votes, (vote) => vote < 0);
  if (positiveShare < 0.5 && against <= 0.5)
    return { isSignReversed: false, isSure: agreement >= 0 };
  // Cafés could as well be customers, so trades alone reverse only what looks like a card.
  if (isClear && (looksLikeCard || votes.includes(-2) || against >= 0.7)) {
    return { isSignReversed: true, isSure: isCard || (looksLikeCard && positiveShare < 1) };
  }
  if (isBalanced) return { isSignReversed: false, isSure: agreement >= 0 };
  const isSignReversed = amount !== undefined && looksLikeCard && agreement <= 0;
  return { isSignReversed, isSure: isSignReversed && isCard && positiveShare > 0.5 };
}
