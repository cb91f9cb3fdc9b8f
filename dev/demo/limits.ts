import { alertRuleId } from '@mileage/core/records/alert-rule';
import { type Change, create } from '@mileage/core/records/changes';
import type { DemoSetting } from './setting';

const LIMITS = [
  { categoryKey: null, monthlyLimitCents: 350_000 },
  { categoryKey: 'meals', monthlyLimitCents: 15_000 },
  { categoryKey: 'vehicle-fuel', monthlyLimitCents: 25_000 },
] as const;

export const demoLimits = ({ businessId }: DemoSetting): Change[] =>
  LIMITS.map((limit) =>
    create('alertRules', { ...limit, businessId, id: alertRuleId(businessId, limit.categoryKey) }),
  );
