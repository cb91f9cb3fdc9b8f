import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { waive } from '@mileage/core/readiness/waive';
import type { Transaction } from '@mileage/core/records/transaction';
import {
  CANADIAN_SALES_TAXES,
  type CanadianSalesTax,
  includeTax,
} from '@mileage/core/tax/canadian-sales-tax';
import { useState } from 'react';
import { useEdit } from '../../runtime';
import { Button, OptionSheet, showError, useFormat } from '../../ui';
import { QuestionedEntry } from './entry-questions';
import { type BooksYear, listSalesWithoutTax } from './queries';
import { QuestionList, usePagedQuestion } from './question-list';

function RateSheet({ sales, onClose }: { sales: Transaction[]; onClose: () => void }) {
  const { t } = useLingui();
  const edit = useEdit();
  const format = useFormat();
  const names = { gst: t`GST`, 'gst-and-qst': t`GST and QST`, hst: t`HST` };
  const options = CANADIAN_SALES_TAXES.map((value) => ({
    value,
    label: `${names[value.name]} · ${format.rate(value.gst + value.qst)}`,
  }));

  function include(tax: CanadianSalesTax) {
    const changes = sales.map((sale) => includeTax(sale, tax));
    edit(changes, t`Tax taken out of your income`).catch(showError);
  }

  return (
    <OptionSheet
      title={t`Which tax did you charge?`}
      options={options}
      value={null}
      onChange={include}
      onClose={onClose}
    />
  );
}

/** A bank's line shows only what was paid, so a registrant's tax would pass for income. */
export function SalesTaxQuestion(books: BooksYear) {
  const { t } = useLingui();
  const edit = useEdit();
  const list = usePagedQuestion(listSalesWithoutTax, books);
  const [chosen, choose] = useState<Transaction[]>();
  const count = list.query.data?.length ?? 0;
  const answersFor = (sale: Transaction) => [
    { label: t`Tax is included`, onPress: () => choose([sale]) },
    { label: t`I charged none`, onPress: () => edit([waive('tax', sale)], t`Taken off the list`) },
  ];
  const footer = count > 1 && (
    <Button
      label={t`${plural(count, { one: '# sale includes tax', other: 'All # include tax' })}`}
      onPress={() => choose(list.query.data)}
    />
  );
  return (
    <>
      <QuestionList question="tax" {...list} footer={footer}>
        {(sale) => <QuestionedEntry entry={sale} answers={answersFor(sale)} />}
      </QuestionList>
      {chosen && <RateSheet sales={chosen} onClose={() => choose(undefined)} />}
    </>
  );
}
