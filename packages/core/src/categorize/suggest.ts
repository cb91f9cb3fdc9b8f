import { memoize } from 'es-toolkit';
import { derivedId, type Id } from '../id';
import type { CategoryRule } from '../records/category-rule';
import { type Change, upsert } from '../records/changes';
import type { Payout } from '../records/payout';
import type { Transaction } from '../records/transaction';
import { categoryKind } from '../tax/categories';
import { fold } from '../words';
import { builtInSuggestion, type Circumstances, OWN_PAYOUT } from './built-in';
import { merchantKey } from './merchant';
import { payoutRecognizer } from './own-payouts';
import type { Choice, Describable, Suggestion } from './suggestion';
import { isDeposit, isPlatform, processorIn } from './wording';

export type Confirmation = Pick<
  Transaction,
  'merchant' | 'amountCents' | 'categoryKey' | 'isBusiness'
>;

export interface Experience extends Circumstances {
  rules: readonly Pick<CategoryRule, 'pattern' | 'categoryKey' | 'isBusiness'>[];
  /** Newest first. */
  confirmed: readonly Confirmation[];
  /** Those of all the owner's businesses, which may share a bank account. */
  payouts?: readonly Payout[];
}

export type Suggester = (entry: Describable) => Suggestion | null;

/** A pattern matches whole words, and the longest pattern wins. */
function fromRules(rules: Experience['rules']): Suggester {
  if (rules.length === 0) return () => null;
  const longestFirst = rules
    .map((rule) => ({ ...rule, words: ` ${fold(rule.pattern)} ` }))
    .filter(({ words }) => words.trim())
    .sort((a, b) => b.words.length - a.words.length);
  return ({ merchant, descriptor }) => {
    const text = ` ${fold(merchant ?? '')} | ${fold(descriptor ?? '')} `;
    const rule = longestFirst.find(({ words }) => text.includes(words));
    if (!rule) return null;
    const { categoryKey, isBusiness, pattern } = rule;
    return { categoryKey, isBusiness, reason: { kind: 'rule', pattern } };
  };
}

/** These name a way to pay, not who was paid, so one says nothing about the next. */
const NO_PAYEE = /^(?:CHECK|CHEQUE|(?:INTERAC|SEND)?ETRANSFER|VIREMENTINTERAC|ZELLE)?\d*$/;

function habitKey(merchant: string | null, isMoneyIn: boolean) {
  const key = merchantKey(merchant ?? '');
  return NO_PAYEE.test(key) ? null : `${isMoneyIn ? '+' : '-'}${key}`;
}

/** The latest confirmation decides, so that one correction teaches the next. */
function fromHistory(confirmed: Experience['confirmed']): Suggester {
  const habits = new Map<string | null, Choice & { merchant: string; count: number }>();
  for (const { merchant, amountCents, categoryKey, isBusiness } of confirmed) {
    const key = habitKey(merchant, amountCents > 0);
    const chosen = categoryKey ?? (isBusiness ? null : 'owner-draw');
    if (!key || !merchant || !chosen) continue;
    const habit = habits.get(key);
    if (!habit) habits.set(key, { categoryKey: chosen, isBusiness, merchant, count: 1 });
    else if (habit.categoryKey === chosen && habit.isBusiness === isBusiness) habit.count++;
  }
  if (habits.size === 0) return () => null;

  function refundedHabit({ merchant, descriptor }: Describable) {
    const habit = habits.get(habitKey(merchant, false));
    if (!habit || categoryKind(habit.categoryKey) !== 'expense') return undefined;
    const name = fold(habit.merchant);
    const isEarned = isPlatform(name) || processorIn(name) || isDeposit(fold(descriptor ?? ''));
    return isEarned ? undefined : habit;
  }

  return (entry) => {
    const isMoneyIn = entry.amountCents > 0;
    const habit =
      habits.get(habitKey(entry.merchant, isMoneyIn)) ?? (isMoneyIn && refundedHabit(entry));
    if (!habit) return null;
    const { categoryKey, isBusiness, ...evidence } = habit;
    return { categoryKey, isBusiness, reason: { kind: 'history', ...evidence } };
  };
}

/** Suggests from the processor's payouts, then the owner's rules and confirmations, then general knowledge. */
export function createSuggester({
  rules,
  confirmed,
  payouts = [],
  ...circumstances
}: Experience): Suggester {
  const isOwnPayout = payoutRecognizer(payouts);
  const byRule = fromRules(rules);
  const byHistory = fromHistory(confirmed);
  const builtIn = memoize((entry: Describable) => builtInSuggestion(entry, circumstances), {
    // Lines that differ only in their reference numbers get the same answer.
    getCacheKey: (entry) =>
      [
        entry.amountCents > 0,
        entry.accountId,
        entry.merchant,
        entry.descriptor?.replace(/\d{4,}/g, ''),
      ].join('|'),
  });
  const byKnowledge: Suggester = (entry) => {
    const known = builtIn(entry);
    const { categoryKey } = entry;
    // A receipt's lines or a bank's merchant code tell more than a name does.
    return categoryKey && categoryKey !== known?.categoryKey && known?.categoryKey !== 'transfer'
      ? { categoryKey, isBusiness: true, reason: { kind: 'prefilled' } }
      : known;
  };
  // Whether one payout's sales were booked says nothing of the next, so habits don't decide these.
  const asPayout: Suggester = (entry) => {
    const known = entry.amountCents > 0 ? builtIn(entry) : null;
    if (known?.reason.kind === 'payout') return known;
    const wouldHideSales =
      known?.reason.kind === 'net-payout' && byHistory(entry)?.categoryKey === 'transfer';
    return wouldHideSales ? known : null;
  };
  return (entry) =>
    isOwnPayout(entry)
      ? OWN_PAYOUT
      : (byRule(entry) ?? asPayout(entry) ?? byHistory(entry) ?? byKnowledge(entry));
}

/** The other entries with this one's merchant, in which money moves the same way. */
export function similarEntries<Entry extends Describable & { id: Id }>(
  entry: Describable & { id: Id },
  others: readonly Entry[],
): Entry[] {
  const keyOf = ({ merchant, amountCents }: Describable) => habitKey(merchant, amountCents > 0);
  const key = keyOf(entry);
  return key ? others.filter((other) => other.id !== entry.id && keyOf(other) === key) : [];
}

/** Saves a rule, in place of any other with the same words. */
export const ruleFor = (businessId: Id, pattern: string, choice: Choice): Change =>
  upsert('categoryRules', {
    id: derivedId('categoryRules', businessId, fold(pattern)),
    businessId,
    pattern,
    categoryKey: choice.categoryKey,
    isBusiness: choice.isBusiness,
  });
