import { useLingui } from '@lingui/react/macro';
import { RECEIPT_THRESHOLD } from '@mileage/core/readiness/receipts';
import { z } from 'zod';
import { useFormat } from '../../ui';

/** Those that change the year's profit the most come first. */
export const Question = z.enum([
  'tax-in-income',
  'tax',
  'tax-paid',
  'home',
  'purpose',
  'receipt',
  'fuel',
  'duplicate',
]);
export type Question = z.infer<typeof Question>;

/** What an auditor would question, and why. */
export function useQuestionWords(): Record<Question, { title: string; why: string }> {
  const { t } = useLingui();
  const threshold = useFormat().money(RECEIPT_THRESHOLD);
  return {
    purpose: {
      title: t`Trips with no purpose`,
      why: t`A log must say why each business trip was made.`,
    },
    receipt: {
      title: t`Expenses with no receipt`,
      why: t`Keep proof of purchases of ${threshold} or more.`,
    },
    fuel: {
      title: t`Fuel on a day with no drive`,
      why: t`A trip may be missing from your log.`,
    },
    'tax-in-income': {
      title: t`Sales tax counted as income`,
      why: t`The tax noted on these sales stays in your profit until you take it out.`,
    },
    tax: {
      title: t`Sales with no tax marked`,
      why: t`Tax that you collected counts as income until you mark it.`,
    },
    'tax-paid': {
      title: t`Purchases with no tax marked`,
      why: t`Mark the tax that you paid, to claim it back.`,
    },
    home: {
      title: t`Home costs counted in full`,
      why: t`Only your workspace’s share is a business expense.`,
    },
    duplicate: {
      title: t`Likely duplicates`,
      why: t`The same money may be counted twice.`,
    },
  };
}
