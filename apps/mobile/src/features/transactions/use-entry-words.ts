import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { businessPercentOf, isTaxPart } from '@mileage/core/books/sharing';
import type { Transaction } from '@mileage/core/records/transaction';
import { useFormat } from '../../ui';

/** Words for an entry: who it was with, and where it counts. */
export function useEntryWords() {
  const { t } = useLingui();
  const format = useFormat();

  function category({ categoryKey, splits }: Pick<Transaction, 'categoryKey' | 'splits'>) {
    if (!splits) return format.category(categoryKey);
    const [only, ...others] = splits.filter((part) => !isTaxPart(part));
    if (only && others.length === 0) return format.category(only.categoryKey);
    const percent = businessPercentOf(splits);
    const count = splits.length;
    if (percent === null) return t`${plural(count, { one: '# part', other: '# parts' })}`;
    const name = format.category(splits[0]?.categoryKey ?? null);
    const share = format.percent(percent / 100);
    return t`${name}, ${share} business`;
  }

  function title({ merchant, descriptor, note, receiptId, categoryKey }: Transaction) {
    const unnamed = receiptId && !categoryKey ? t`Receipt` : format.category(categoryKey);
    return merchant || descriptor || note || unnamed;
  }

  const decision = (entry: Pick<Transaction, 'categoryKey' | 'splits' | 'isBusiness'>) =>
    entry.isBusiness ? category(entry) : t`Personal`;

  return { category, decision, title };
}
