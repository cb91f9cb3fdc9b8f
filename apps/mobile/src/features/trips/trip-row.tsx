import { useLingui } from '@lingui/react/macro';
import { update } from '@mileage/core/records/changes';
import { tripValue } from '@mileage/core/trips/mileage-year';
import { USES } from '@mileage/core/trips/standing';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useEdit } from '../../runtime';
import { space, themedStyles, Touchable, useFormat } from '../../ui';
import { setTripsFilter } from './filter';
import type { ListedTrip } from './queries';
import { SideButtons } from './side-buttons';
import { type Direction, Swipe } from './swipe';
import { SwipeOutcome } from './swipe-outcome';
import { TripSummary } from './trip-summary';

interface TripRowProps {
  listed: ListedTrip;
  /** The list holds only trips to classify, so a swiped one leaves it. */
  isQueue: boolean;
}

export function TripRow({ listed, isQueue }: TripRowProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const format = useFormat();
  const edit = useEdit();
  const { trip, year } = listed;
  const value = tripValue(trip, year);

  async function classify(direction: Direction) {
    const amount = value === null ? null : format.money(value);
    const asBusiness = amount ? t`Marked as business: +${amount}` : t`Marked as business`;
    await edit(
      [update('trips', trip.id, direction > 0 ? USES.business : USES.personal)],
      direction > 0 ? asBusiness : t`Marked as personal`,
    );
    // The figure above the list turns to the year that the swipe has changed.
    setTripsFilter({ year: year.year });
  }

  return (
    <Swipe
      // A row that flew out starts afresh if the list turns to all trips and so keeps it.
      key={String(isQueue)}
      leaves={isQueue}
      onSwipe={classify}
      renderBehind={(pull) => <SwipeOutcome {...pull} value={value} />}
    >
      {(swipe) => (
        <View role="listitem" style={styles.row}>
          <Touchable
            onPress={() => swipe && router.navigate(`/trip/${trip.id}`)}
            style={styles.summary}
          >
            <TripSummary listed={listed} />
          </Touchable>
          {trip.class === 'unclassified' && (
            <SideButtons onPress={(direction) => swipe?.(direction)} />
          )}
        </View>
      )}
    </Swipe>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingBottom: space.sm, borderTopWidth: 1, borderColor: colors.hairline },
  summary: { paddingTop: space.md, paddingBottom: space.xs, backgroundColor: 'transparent' },
}));
