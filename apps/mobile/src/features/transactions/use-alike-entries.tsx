import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { bookedAlike } from '@mileage/core/books/alike';
import { sharingOf } from '@mileage/core/books/sharing';
import { yearOf, yearPeriod } from '@mileage/core/day';
import type { Transaction } from '@mileage/core/records/transaction';
import { useState } from 'react';
import type { Reader } from '../../db/store';
import { useLive } from '../../runtime';
import { SwitchField } from '../../ui';
import { listEntries } from './queries';
import type { EntryForm } from './use-entry-form';

/** Other years are left alone, because their returns may have been filed. */
async function listAlike(reader: Reader, entry: Transaction | null) {
  if (!entry?.merchant) return [];
  const { businessId, merchant, status, date } = entry;
  const filter = { ...yearPeriod(yearOf(date)), merchant, status };
  return bookedAlike(entry, await listEntries(reader, businessId, filter));
}

/** Parts in dollars suit only one amount, so they are never passed on. */
function isRebooked(opened: Transaction, { values }: EntryForm) {
  const before = sharingOf(opened);
  const isChanged = (['categoryKey', 'use', 'businessPercent'] as const).some(
    (name) => values[name] !== before[name],
  );
  return opened.status === 'confirmed' && isChanged && !values.parts?.length;
}

/** Offers a new category or business share to the merchant's other entries, such as a year of phone bills. */
export function useAlikeEntries(opened: Transaction | undefined, form: EntryForm) {
  const { t } = useLingui();
  const [isAccepted, setIsAccepted] = useState(false);
  const rebooked = opened && isRebooked(opened, form) ? opened : null;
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
