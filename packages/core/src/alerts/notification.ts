import { z } from 'zod';
import { Day, formatDay } from '../day';
import { Id } from '../id';
import type { Language, Translated } from '../language';
import { formatMoney } from '../money';
import { AlertRule } from '../records/alert-rule';
import type { Business } from '../records/business';
import { categoryName } from '../tax/categories';
import type { LimitProgress } from './limits';

/** The parameters of the screen that a tap on an alert opens. */
export const AlertLink = z.object({
  businessId: Id,
  month: Day,
  categoryKey: AlertRule.shape.categoryKey,
});

interface Wording {
  title: (category: string | null) => string;
  body: (facts: Record<'business' | 'spent' | 'limit' | 'month', string>) => string;
  unreviewed: (amount: string) => string;
}

const WORDING: Translated<Wording> = {
  en: {
    title: (category) => `${category ?? 'Spending'}: over your limit`,
    body: ({ business, spent, limit, month }) =>
      `${business} spent ${spent} in ${month}. Your limit is ${limit}.`,
    unreviewed: (amount) => `This counts ${amount} from your bank that you haven’t reviewed.`,
  },
  fr: {
    title: (category) => `${category ?? 'Dépenses'}\u00a0: limite dépassée`,
    body: ({ business, spent, limit, month }) =>
      `${business} a dépensé ${spent} en ${month}. Votre limite est de ${limit}.`,
    unreviewed: (amount) => `Le total comprend ${amount} d’opérations bancaires à réviser.`,
  },
  es: {
    title: (category) => `${category ?? 'Gastos'}: superaste tu límite`,
    body: ({ business, spent, limit, month }) =>
      `${business} gastó ${spent} en ${month}. Tu límite es de ${limit}.`,
    unreviewed: (amount) => `El total incluye ${amount} de tu banco que aún no revisas.`,
  },
};

export function alertNotification(
  { rule, spentCents, unreviewedCents }: LimitProgress,
  business: Business,
  month: Day,
  language: Language,
) {
  const { categoryKey } = rule;
  const { title, body, unreviewed } = WORDING[language];
  const route = `/spending?businessId=${business.id}&month=${month}`;
  const spending = body({
    business: business.name,
    spent: formatMoney(spentCents, language),
    limit: formatMoney(rule.monthlyLimitCents, language),
    month: formatDay(month, language, 'month'),
  });
  return {
    title: title(categoryKey && categoryName(categoryKey, language)),
    body:
      unreviewedCents > 0
        ? `${spending} ${unreviewed(formatMoney(unreviewedCents, language))}`
        : spending,
    route: categoryKey ? `${route}&categoryKey=${categoryKey}` : route,
  };
}
