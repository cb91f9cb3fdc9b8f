import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { BusinessPercent, shareByPercent } from '@mileage/core/books/sharing';
import type { Transaction } from '@mileage/core/records/transaction';
import { useState } from 'react';
import { z } from 'zod';
import { usePaged } from '../../runtime';
import { Button, NumberField, Sheet, SwitchField, useForm } from '../../ui';
import { useEditEntries } from '../transactions/use-edit-entries';
import { Waivable } from './entry-questions';
import { type BooksYear, listWholeHomeCosts } from './queries';

const Answer = z.object({ percent: BusinessPercent, includesOthers: z.boolean() });

interface ShareSheetProps {
  cost: Transaction;
  listed: Transaction[];
  onClose: () => void;
}

function ShareSheet({ cost, listed, onClose }: ShareSheetProps) {
  const { t } = useLingui();
  const editEntries = useEditEntries();
  const form = useForm(Answer, { percent: null, includesOthers: true });
  const count = listed.length - 1;

  const save = () =>
    form.submit(async ({ percent, includesOthers }) => {
      const costs = includesOthers ? listed : [cost];
      await editEntries(costs.map((each) => shareByPercent(each, percent)));
      onClose();
    });

  return (
    <Sheet
      title={t`Your workspace`}
      onClose={onClose}
      footer={<Button label={t`Save`} onPress={save} />}
    >
      <NumberField
        autoFocus
        label={t`Share of your home`}
        hint={t`Its floor area, divided by that of the whole home.`}
        unit="%"
        {...form.field('percent')}
      />
      {count > 0 && (
        <SwitchField
          label={t`${plural(count, { one: 'Also for # other home cost', other: 'Also for # other home costs' })}`}
          {...form.field('includesOthers')}
        />
      )}
    </Sheet>
  );
}

export function HomeQuestion(books: BooksYear) {
  const { t } = useLingui();
  const list = usePaged(listWholeHomeCosts, books);
  const [open, setOpen] = useState<Transaction | null>(null);
  return (
    <>
      <Waivable
        question="home"
        list={list}
        fixLabel={t`Give the share`}
        onFix={setOpen}
        waiveLabel={t`All for business`}
      />
      {open && (
        <ShareSheet cost={open} listed={list.query.data ?? []} onClose={() => setOpen(null)} />
      )}
    </>
  );
}
