import { useLingui } from '@lingui/react/macro';
import { type Instant, minuteAt } from '@mileage/core/day';
import Bike from 'lucide-react-native/icons/bike';
import { useBooks, useBusiness, useLive } from '../../runtime';
import { Notice, showToast, useFormat } from '../../ui';
import { getSlowJourney } from './queries';
import { dismissSlowJourney, logSlowJourney } from './save-drives';

/** Asks about the latest journey that could have been a bicycle ride or a slow drive. */
export function SlowJourneyQuestion() {
  const { t } = useLingui();
  const format = useFormat();
  const { store, tracking } = useBooks();
  const business = useBusiness();
  const { data } = useLive(getSlowJourney, business);
  if (!data) return null;

  const { journey, unit } = data;
  const timeOf = (instant: Instant) => format.minute(minuteAt(instant, journey.timeZone));
  const distance = format.distance(journey.meters, unit);
  const when = `${format.day(journey.day, 'weekday')}, ${timeOf(journey.startAt)}–${timeOf(journey.endAt)}`;

  async function log() {
    await logSlowJourney(store, business.id, journey);
    tracking.findAddresses();
    showToast({ message: t`Trip added` });
  }

  async function dismiss() {
    showToast({ message: t`Left out of your log`, undo: await dismissSlowJourney(store, journey) });
  }

  return (
    <Notice
      icon={Bike}
      title={t`Was this a drive?`}
      message={t`${when}: ${distance} at a bicycle’s pace.`}
      actions={[
        { label: t`Log it`, onPress: log },
        { label: t`Not a drive`, onPress: dismiss },
      ]}
    />
  );
}
