import { z } from 'zod';
import { derivedId, type Id } from '../id';
import { Cents } from '../money';
import { CategoryKey, categoryKind } from '../tax/categories';
import { businessRecordFields, optional } from './fields';

/** A limit on a month's spending. */
export const AlertRule = z.object({
  ...businessRecordFields,
  /** Null limits all expenses together. */
  categoryKey: optional(CategoryKey.refine((key) => categoryKind(key) === 'expense')),
  monthlyLimitCents: Cents.check(z.positive()),
});
export type AlertRule = z.infer<typeof AlertRule>;

/** A category has one limit, even if two phones set it, and so one alert a month. */
export const alertRuleId = (businessId: Id, categoryKey: CategoryKey | null) =>
  derivedId('alertRules', businessId, categoryKey);
