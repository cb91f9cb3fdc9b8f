import { useLingui } from '@lingui/react/macro';
import { categoriesFor, type CategoryRole, roleOf } from '@mileage/core/books/category-role';
import type { Direction } from '@mileage/core/books/ledger';
import type { CategoryKey } from '@mileage/core/tax/categories';
import { union } from 'es-toolkit';
import { useBusiness, useLive } from '../../runtime';
import { type FieldProps, type Option, SelectField, useFormat } from '../../ui';
import { usualCategories } from './queries';

/** What belongs in the categories that are often misused, or searched for by another word. */
function useCategoryNotes(): Partial<Record<CategoryKey, string>> {
  const { t } = useLingui();
  return {
    'bad-debts': t`A sale that is in your income, but will never be paid`,
    'home-office': t`Your home’s rent, mortgage interest, power, heat and insurance`,
    'mortgage-interest': t`On business premises, not on your home`,
    'pension-plans': t`Your own retirement savings are an owner’s draw`,
    'production-wages': t`Paid to employees who make what you sell`,
    travel: t`Flights, hotels, trains and taxis`,
    'vehicle-fuel': t`Gas, diesel and charging`,
    transfer: t`Card payments, payouts and moves between your own accounts`,
    'owner-draw': t`Money you take out for yourself, your income tax included`,
    'owner-contribution': t`Your own money, put into the business`,
    loan: t`Borrowed or repaid. Only the interest is an expense.`,
    'sales-tax': t`Collected from customers, or remitted`,
    equipment: t`Tools and machines that last for years`,
  };
}

export function useCategoryOptions(direction?: Direction): Option<CategoryKey>[] {
  const { t } = useLingui();
  const format = useFormat();
  const notes = useCategoryNotes();
  const groups: Record<CategoryRole, string> = {
    income: t`Income`,
    expense: t`Expenses`,
    outside: t`Outside profit`,
    refund: direction === 'in' ? t`Refund of an expense` : t`Refund of income`,
  };
  const { data: usual = [] } = useLive(usualCategories, useBusiness().id, direction ?? 'out');
  return union(usual, categoriesFor(format.language, direction)).map((key) => ({
    value: key,
    label: format.category(key),
    detail: notes[key],
    group: usual.includes(key) ? t`Most used` : groups[roleOf(key, direction)],
  }));
}

export function CategoryField({
  direction,
  ...field
}: FieldProps<CategoryKey> & { direction: Direction }) {
  const { t } = useLingui();
  const effects: Partial<Record<CategoryRole, string>> = {
    outside: t`It stays out of your profit, and is listed apart for your accountant.`,
    refund:
      direction === 'in'
        ? t`A refund: it lowers what you spent.`
        : t`A refund: it lowers your income.`,
  };
  const hint = field.value ? effects[roleOf(field.value, direction)] : undefined;
  return <SelectField options={useCategoryOptions(direction)} hint={hint} {...field} />;
}
