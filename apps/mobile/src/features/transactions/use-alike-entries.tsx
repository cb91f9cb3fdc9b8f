import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { isRebooked } from '@mileage/core/books/alike';
import { yearOf } from '@mileage/core/day';
import type { Transaction } from '@mileage/core/records/transaction';
import { useState } from 'react';
import { useLive } from '../../runtime';
import { SwitchField } from '../../ui';
import { listAlike } from './queries';
import type { EntryForm } from './use-entry-form';

/** Offers a new category or business share to the merchant's other entries, such as a year of phone bills. */
export function useAlikeEntries(opened: Transaction | undefined, form: EntryForm) {
  const { t } = useLingui();
  const [isAccepted, setIsAccepted] = useState(false);
  const rebooked = opened && isRebooked(opened, form.values) ? opened : null;
  const { data: alike = [] } = useLive(listAlike, rebooked);
  if (!rebooked?.merchant || alike.length === 0) return { offer: null, accepted: [] };

  const [count, merchant, year] = [alike.length, rebooked.merchant, yearOf(rebooked.date)];
  const offer = (
    <SwitchField
      label={t`${plural(count, { one: 'Change # more like it', other: 'Change # more like it' })}`}
      hint={`${merchant} · ${year}`}
      value={isAccepted}
      onChange={setIsAccepted}
    />
  );
  return { offer, accepted: isAccepted ? alike : [] };
}
