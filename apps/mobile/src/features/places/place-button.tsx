import { useLingui } from '@lingui/react/macro';
import type { Place } from '@mileage/core/records/place';
import { placeAt, type Stop } from '@mileage/core/trips/stops';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar, Chip, space } from '../../ui';
import { PlaceSheet } from './place-sheet';

/** Names a stop whose position is known, or shows and changes the name that it has. */
export function PlaceButton({ stop, places }: { stop: Stop; places: readonly Place[] }) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const place = placeAt(stop, places);
  if (!stop.point) return null;
  return (
    <View style={styles.button}>
      <Bar>
        <Chip icon={MapPin} label={place?.name ?? t`Name it`} onPress={() => setIsOpen(true)} />
      </Bar>
      {isOpen && <PlaceSheet at={place ?? stop.point} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '50%', marginRight: -space.md } });
