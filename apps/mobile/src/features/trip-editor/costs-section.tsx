import { useLingui } from '@lingui/react/macro';
import { magnitude } from '@mileage/core/money';
import { linkCost } from '@mileage/core/trips/edits';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { useEdit } from '../../runtime';
import { ListRow, Section, Text, useFormat } from '../../ui';
import { EntryRow } from '../transactions/entry-row';
import { useEntryWords } from '../transactions/use-entry-words';
import type { TripDetail } from './queries';

/** They are ordinary transactions, so a bank line can't count one a second time. */
export function CostsSection({ detail: { trip, costs, unlinkedCosts } }: { detail: TripDetail }) {
  const { t } = useLingui();
  const edit = useEdit();
  const format = useFormat();
  const words = useEntryWords();
  const params = {
    date: trip.day,
    categoryKey: 'parking-tolls',
    tripId: trip.id,
    vehicleId: trip.vehicleId ?? undefined,
  };
  const add = {
    label: t`Add`,
    spokenLabel: t`Add parking or a toll`,
    onPress: () => router.push({ pathname: '/transaction/new', params }),
  };
  return (
    <Section title={format.category('parking-tolls')} action={add}>
      <Text
        variant="small"
        tone="muted"
      >{t`On a business trip, they count on top of the distance.`}</Text>
      {costs.map((cost) => (
        <EntryRow key={cost.id} entry={cost} />
      ))}
      {unlinkedCosts.map((cost) => {
        const [name, day, amount] = [
          words.title(cost),
          format.day(cost.date, 'short'),
          format.money(magnitude(cost.amountCents)),
        ];
        return (
          <ListRow
            key={cost.id}
            icon={Link}
            tone="accent"
            title={t`Link ${name}`}
            detail={t`${amount} on ${day}, already in your books`}
            onPress={() => edit([linkCost(trip, cost)], t`Linked to this trip`)}
          />
        );
      })}
    </Section>
  );
}
