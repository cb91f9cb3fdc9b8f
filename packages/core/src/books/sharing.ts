import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { allocate, type Cents, cents, magnitude } from '../money';
import { update } from '../records/changes';
import { MAX_SPLIT_PARTS, type SplitPart, type Transaction } from '../records/transaction';
import { CategoryKey } from '../tax/categories';

/** A percentage is stored as weights in hundredths of a percent. */
const WEIGHT_PER_PERCENT = 100;
const WHOLE_WEIGHT = 100 * WEIGHT_PER_PERCENT;

export const BusinessPercent = z
  .number()
  .min(1 / WEIGHT_PER_PERCENT)
  .max(100 - 1 / WEIGHT_PER_PERCENT);

/** A number field that may be blank or hold nonsense while it is out of use. */
const TypedNumber = z.number().or(z.nan()).nullable();

const Part = z.object({
  amountCents: TypedNumber,
  categoryKey: CategoryKey.nullable(),
  isBusiness: z.boolean(),
});
export type Part = z.infer<typeof Part>;

/**
 * How the owner shares out an entry: by a business percentage, or by splitting parts off it.
 * The entry's own category takes what the parts leave, so a split cannot be out of balance.
 */
export const Sharing = z.object({
  categoryKey: CategoryKey.nullable(),
  use: z.enum(['business', 'personal', 'mixed']),
  businessPercent: TypedNumber,
  parts: z.array(Part).max(MAX_SPLIT_PARTS - 1),
});
export type Sharing = z.infer<typeof Sharing>;

type SplitFields = Pick<Transaction, 'categoryKey' | 'isBusiness' | 'splits'>;

const centsOf = (part: Part) => part.amountCents || 0;

const businessWeight = ({ businessPercent }: Sharing) =>
  Math.round((businessPercent || 0) * WEIGHT_PER_PERCENT);

const isByPercent = ({ use, parts }: Sharing) => use === 'mixed' && parts.length === 0;

export const isTaxPart = ({ categoryKey }: Pick<Part, 'categoryKey'>) =>
  categoryKey === 'sales-tax';

export const remainderOf = (amount: number, parts: readonly Part[]) =>
  cents(amount - sumBy(parts, centsOf));

/** No tax is charged on a tip, or on another sales tax. */
export const isUntaxed = (part: Pick<Part, 'categoryKey'>) =>
  isTaxPart(part) || part.categoryKey === 'tips';

/** What a rate applies to, the tax included. */
export const taxedAmount = (amount: number, parts: readonly Part[]) =>
  remainderOf(amount, parts.filter(isUntaxed));

export function sharingProblem(sharing: Sharing, amount: Cents) {
  const { parts } = sharing;
  if (isByPercent(sharing) && !BusinessPercent.safeParse(sharing.businessPercent).success) {
    return { field: 'businessPercent', problem: 'percent-out-of-range' } as const;
  }
  if (parts.some((part) => centsOf(part) <= 0)) {
    return { field: 'parts', problem: 'empty-part' } as const;
  }
  if (parts.length > 0 && remainderOf(amount, parts) <= 0) {
    return { field: 'parts', problem: 'nothing-left' } as const;
  }
  return null;
}

function splitsOf(sharing: Sharing, amount: Cents): SplitPart[] | null {
  const { categoryKey, use, parts } = sharing;
  if (isByPercent(sharing)) {
    const weight = businessWeight(sharing);
    return [
      { weight, categoryKey, isBusiness: true },
      { weight: WHOLE_WEIGHT - weight, categoryKey, isBusiness: false },
    ];
  }
  if (parts.length === 0) return null;
  return [
    { weight: remainderOf(amount, parts), categoryKey, isBusiness: use !== 'personal' },
    ...parts.map((part) => ({
      weight: centsOf(part),
      categoryKey: part.categoryKey,
      isBusiness: part.isBusiness,
    })),
  ];
}

export function splitFieldsOf(sharing: Sharing, amount: Cents): SplitFields {
  const splits = splitsOf(sharing, amount);
  const isBusiness = splits?.some((part) => part.isBusiness) ?? sharing.use === 'business';
  return { categoryKey: sharing.categoryKey, isBusiness, splits };
}

export const shareByPercent = (
  { id, categoryKey, amountCents }: Transaction,
  businessPercent: number,
) =>
  update(
    'transactions',
    id,
    splitFieldsOf({ categoryKey, use: 'mixed', businessPercent, parts: [] }, amountCents),
  );

/** The business percentage that these parts stand for, if they stand for one. */
export function businessPercentOf([business, personal, ...others]: readonly SplitPart[]) {
  const isPercentage =
    business?.isBusiness &&
    personal?.isBusiness === false &&
    others.length === 0 &&
    business.categoryKey === personal.categoryKey &&
    business.weight + personal.weight === WHOLE_WEIGHT;
  return isPercentage ? business.weight / WEIGHT_PER_PERCENT : null;
}

export function sharingOf(entry: SplitFields & { amountCents: Cents }): Sharing {
  const splits = entry.splits ?? [];
  const businessPercent = businessPercentOf(splits);
  if (businessPercent !== null) {
    const categoryKey = splits[0]?.categoryKey ?? null;
    return { categoryKey, use: 'mixed', businessPercent, parts: [] };
  }
  const [main = entry, ...parts] = allocate(magnitude(entry.amountCents), splits)
    .filter(({ share }) => share > 0)
    .map(({ share, categoryKey, isBusiness }) => ({ amountCents: share, categoryKey, isBusiness }));
  const use = main.isBusiness ? 'business' : 'personal';
  return { categoryKey: main.categoryKey, use, businessPercent, parts };
}
