import { useLingui } from '@lingui/react/macro';
import type { Id } from '@mileage/core/id';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useStore } from '../../runtime';
import { ListRow, Notice } from '../../ui';
import { chosenBusiness } from '../businesses/current';
import { showTripsToClassify } from '../trips/filter';

interface VerdictProps {
  businessId: Id;
  waiting: { trips: number; entries: number };
}

/** The questions are about what is confirmed, so a year isn't ready while more of it waits. */
export function Verdict({ businessId, waiting }: VerdictProps) {
  const { t } = useLingui();
  const store = useStore();
  const actions = [
    { count: waiting.trips, label: t`Classify trips`, open: showTripsToClassify },
    {
      count: waiting.entries,
      label: t`Review transactions`,
      open: () => router.navigate('/review'),
    },
  ]
    .filter(({ count }) => count > 0)
    .map(({ label, open }) => ({
      label,
      onPress: () => store.setLocal(chosenBusiness, businessId).then(open),
    }));
  return actions.length > 0 ? (
    <Notice
      icon={Hourglass}
      tone="warning"
      title={t`Not finished yet`}
      message={t`What still waits for you is left out of the year’s totals.`}
      actions={actions}
    />
  ) : (
    <ListRow
      icon={CircleCheck}
      tone="income"
      title={t`Nothing to fix`}
      detail={t`Purposes, odometer readings, receipts and fuel are in order, with no duplicates.`}
    />
  );
}
