import { useLingui } from '@lingui/react/macro';
import { takeOutTax } from '@mileage/core/readiness/tax-in-income';
import type { Transaction } from '@mileage/core/records/transaction';
import { router } from 'expo-router';
import { useLive, usePaged } from '../../runtime';
import { Button, Notice, useFormat } from '../../ui';
import { entryHref } from '../transactions/links';
import { useEditEntries } from '../transactions/use-edit-entries';
import { QuestionedEntry } from './entry-questions';
import { questionHref } from './links';
import { type BooksYear, countSalesHoldingTax, listSalesHoldingTax } from './queries';
import { QuestionList } from './question-list';

export function TaxInIncomeQuestion(books: BooksYear) {
  const { t } = useLingui();
  const editEntries = useEditEntries();
  const format = useFormat();
  const list = usePaged(listSalesHoldingTax, books);
  const listed = list.query.data ?? [];
  const count = listed.length;
  const takeOut = (sales: Transaction[]) => editEntries(sales.map(takeOutTax));

  function answersFor(sale: Transaction) {
    const tax = format.money(sale.otherTaxCents);
    return [
      { label: t`Take out ${tax}`, onPress: () => takeOut([sale]) },
      { label: t`Edit`, onPress: () => router.push(entryHref(sale.id)) },
    ];
  }
  const footer = count > 1 && (
    <Button label={t`Take it out of these ${count}`} onPress={() => takeOut(listed)} />
  );
  return (
    <QuestionList question="tax-in-income" {...list} footer={footer}>
      {(sale) => <QuestionedEntry entry={sale} answers={answersFor(sale)} />}
    </QuestionList>
  );
}

/** The tax-time list lies below the fold, and the year's income is wrong until this is answered. */
export function TaxInIncomeNotice(books: BooksYear) {
  const { t } = useLingui();
  if (!useLive(countSalesHoldingTax, books).data) return null;
  const open = () => router.push(questionHref('tax-in-income', books));
  return (
    <Notice
      tone="warning"
      message={t`Some sales still count their sales tax as income.`}
      actions={[{ label: t`Fix them first`, onPress: open }]}
    />
  );
}
