import { countBy, memoize, once, partition } from 'es-toolkit';
import { businessPercentOf } from '../books/sharing';
import { derivedId, type Id } from '../id';
import type { CategoryRule } from '../records/category-rule';
import { type Change, upsert } from '../records/changes';
import type { Payout } from '../records/payout';
import type { Transaction } from '../records/transaction';
import { categoryKind } from '../tax/categories';
import { fold } from '../words';
import { builtInSuggestion, categoryOfMerchant, type Circumstances, OWN_PAYOUT } from './built-in';
import { merchantKey } from './merchant';
import { payoutRecognizer } from './own-payouts';
import { type Choice, type Describable, isBareLine, type Suggestion } from './suggestion';
import { isDeposit, isPlatform, processorIn } from './wording';

export type Confirmation = Pick<
  Transaction,
  'merchant' | 'amountCents' | 'categoryKey' | 'isBusiness' | 'splits'
>;

interface Experience extends Circumstances {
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
const NO_PAYEE = /^(?:CHECK|CHEQUE|(?:INTERAC|SEND)?ETRANSFER|VIREMENT(?:INTERAC)?|ZELLE)?\d*$/;

/** Equal for entries with one merchant in which money moves one way. Null if there is no telling. */
export function habitKey(merchant: string | null, isMoneyIn: boolean) {
  const key = merchantKey(merchant ?? '');
  return NO_PAYEE.test(key) ? null : `${isMoneyIn ? '+' : '-'}${key}`;
}

type Habit = Omit<Suggestion, 'reason'> & { merchant: string; count: number };
type Habits = Map<string | null, Habit>;

/** The latest confirmation decides, so that one correction teaches the next. */
function habitsIn(confirmed: Experience['confirmed']): Habits {
  const habits: Habits = new Map();
  for (const { merchant, amountCents, categoryKey, isBusiness, splits } of confirmed) {
    // A percentage suits the next bill too. Parts in dollars don't.
    if (splits && businessPercentOf(splits) === null) continue;
    const key = habitKey(merchant, amountCents > 0);
    const chosen = categoryKey ?? (isBusiness ? null : 'owner-draw');
    if (!key || !merchant || !chosen) continue;
    const habit = habits.get(key);
    if (!habit)
      habits.set(key, {
        categoryKey: chosen,
        isBusiness,
        ...(splits && { splits }),
        merchant,
        count: 1,
      });
    else if (habit.categoryKey === chosen && habit.isBusiness === isBusiness) habit.count++;
  }
  return habits;
}

function fromHistory(habits: Habits): Suggester {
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
    const { merchant, count, ...choice } = habit;
    return { ...choice, reason: { kind: 'history', merchant, count } };
  };
}

const PERSONAL_MERCHANTS_TO_ONE = 3;

/** An owner who calls three restaurants personal will say so of the fourth. */
function personalCategoriesIn(habits: Habits): Set<string> {
  const purchases = [...habits].flatMap(([key, habit]) => (key?.startsWith('-') ? habit : []));
  const [business, personal] = partition(purchases, ({ isBusiness }) => isBusiness);
  const tally = (some: Habit[]) =>
    countBy(some, ({ merchant }): string => categoryOfMerchant(merchant) ?? '');
  // Supplies come from every kind of shop, so a grocer says nothing of a hardware store.
  const candidates = Object.entries(tally(personal)).filter(
    ([key, count]) => key && key !== 'supplies' && count >= PERSONAL_MERCHANTS_TO_ONE,
  );
  const against = candidates.length > 0 ? tally(business) : {};
  return new Set(
    candidates.flatMap(([key, count]) =>
      count >= PERSONAL_MERCHANTS_TO_ONE * (against[key] ?? 0) ? key : [],
    ),
  );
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
  const habits = habitsIn(confirmed);
  const byHistory = fromHistory(habits);
  const personalCategories = once(() => personalCategoriesIn(habits));
  const builtIn = memoize((entry: Describable) => builtInSuggestion(entry, circumstances), {
    // Lines that differ only in their reference numbers get the same answer.
    getCacheKey: (entry) =>
      [
        entry.amountCents > 0,
        isBareLine(entry),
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
  const byKindOfMerchant: Suggester = (entry) => {
    const known = byKnowledge(entry);
    if (!known?.isBusiness || entry.amountCents > 0 || !isBareLine(entry)) return known;
    const { categoryKey } = known;
    return personalCategories().has(categoryKey)
      ? { categoryKey, isBusiness: false, reason: { kind: 'personal-category', categoryKey } }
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
  // A rule names a category, and leaves the business share to the habit.
  const byRuleAndShare: Suggester = (entry) => {
    const ruled = byRule(entry);
    const habit = ruled?.isBusiness ? byHistory(entry) : null;
    return habit?.splits && habit.categoryKey === ruled?.categoryKey ? habit : ruled;
  };
  return (entry) =>
    isOwnPayout(entry)
      ? OWN_PAYOUT
      : (byRuleAndShare(entry) ?? asPayout(entry) ?? byHistory(entry) ?? byKindOfMerchant(entry));
}

/**
 * The category that a line is stored with while it waits. One that seems personal gets none:
 * stored as personal, it would pass for the owner's own decision and outrank their corrections.
 */
export function waitingCategory(line: Describable, suggest: Suggester) {
  const suggestion = suggest(line);
  return suggestion?.isBusiness ? suggestion.categoryKey : (line.categoryKey ?? null);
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
