import { useLingui } from '@lingui/react/macro';
import {
  type EntryFields,
  entryForm,
  type EntryInput,
  type EntryValues,
  valuesOf,
} from '@mileage/core/books/entry-form';
import { proposalFor } from '@mileage/core/books/review';
import { cents } from '@mileage/core/money';
import type { Transaction } from '@mileage/core/records/transaction';
import { useEffect, useEffectEvent, useState } from 'react';
import { useLive } from '../../runtime';
import { type Form, useForm } from '../../ui';
import { loadSuggester } from './load-suggester';

export type EntryForm = Form<EntryInput, EntryValues>;

type Start = Partial<Transaction> & Pick<Transaction, 'businessId' | 'date'>;

/**
 * The editor's form. A receipt's `reading` and the suggested category may come late, and fill only
 * the fields that the owner hasn't touched.
 */
export function useEntryForm(start: Start, reading?: Partial<EntryFields>) {
  const { t } = useLingui();
  const [schema] = useState(() =>
    entryForm({
      'percent-out-of-range': t`Enter a share between 0 and 100.`,
      'empty-part': t`Give each part an amount, or remove it.`,
      'nothing-left': t`The parts must add up to less than the whole amount.`,
      'tax-over-amount': t`The tax can’t be more than the amount.`,
      'no-currency': t`Enter a three-letter code, such as EUR.`,
    }),
  );
  const form = useForm(schema, valuesOf(start));

  const known = { ...start, ...reading };
  const { businessId, merchant, direction } = form.values;
  const suggest = useLive(loadSuggester, businessId ?? start.businessId).data;
  // A suggestion depends on which way the money moved, not on how much.
  const typed = { ...known, merchant, amountCents: cents(direction === 'in' ? 1 : -1) };
  const proposal = suggest && start.status !== 'confirmed' ? proposalFor(typed, suggest) : null;

  const prefilled = valuesOf({ ...known, ...proposal });
  const prefill = useEffectEvent(() => form.prefill(prefilled));
  const prefilledKey = JSON.stringify(prefilled);
  useEffect(() => prefill(), [prefilledKey]);

  return { form, proposal };
}
