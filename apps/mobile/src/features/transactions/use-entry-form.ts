import { useLingui } from '@lingui/react/macro';
import {
  type EntryFields,
  entryForm,
  type EntryInput,
  type EntryValues,
  valuesOf,
} from '@mileage/core/books/entry-form';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Form, useForm } from '../../ui';

export type EntryForm = Form<EntryInput, EntryValues>;

type Start = Parameters<typeof valuesOf>[0];

/** The form opens on `start` and never resets. A `reading` may come later, and fills what is untouched. */
export function useEntryForm(start: Start, reading?: Partial<EntryFields>): EntryForm {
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

  const prefill = useEffectEvent(() => reading && form.prefill(valuesOf({ ...start, ...reading })));
  const readingKey = JSON.stringify(reading);
  useEffect(() => prefill(), [readingKey]);

  return form;
}
