import { useLingui } from '@lingui/react/macro';
import { type TripEntry, tripEntrySchema } from '@mileage/core/trips/entry';
import { useToday } from '../../runtime';
import { useForm } from '../../ui';

export function useTripForm(initial: TripEntry) {
  const { t } = useLingui();
  const today = useToday();
  // A trip recorded further east can be dated tomorrow here.
  const schema = tripEntrySchema(initial.day > today ? initial.day : today, {
    missing: t`Fill this in.`,
    future: t`This day hasn’t come yet.`,
    'too-old': t`Check the year.`,
    'no-distance': t`Enter a distance above zero.`,
    'odometer-backwards': t`This must be above the reading at the start.`,
    'too-far': t`That’s too far for one trip. Check the number.`,
  });
  const form = useForm(schema, initial);
  return {
    ...form,
    /** What has been typed, while it is valid. */
    entry: schema.safeParse(form.values).data,
  };
}

export type TripForm = ReturnType<typeof useTripForm>;
