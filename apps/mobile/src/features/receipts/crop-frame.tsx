import { useLingui } from '@lingui/react/macro';
import type { Size } from '@mileage/core/receipts/api';
import { type Corner, type Crop, cropPixels, moveCorner } from '@mileage/core/receipts/crop';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { fitContainer } from 'react-native-zoom-toolkit';
import type { Photo } from '../../device/pictures';
import { size, themedStyles } from '../../ui';

const CORNERS: Corner[] = [
  { across: 'left', down: 'top' },
  { across: 'right', down: 'top' },
  { across: 'left', down: 'bottom' },
  { across: 'right', down: 'bottom' },
];

interface CropProps {
  crop: Crop;
  onChange: (change: (crop: Crop) => Crop) => void;
}

function Handle({ corner, shown, crop, onChange }: CropProps & { corner: Corner; shown: Size }) {
  const styles = useStyles();
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) =>
      onChange((last) => moveCorner(last, corner, changeX / shown.width, changeY / shown.height)),
    );
  const place = { left: crop[corner.across] * shown.width, top: crop[corner.down] * shown.height };
  return (
    <GestureDetector gesture={drag}>
      <View
        testID={`crop-${corner.down}-${corner.across}`}
        collapsable={false}
        style={[styles.handle, place]}
      >
        <View style={styles.grip} />
      </View>
    </GestureDetector>
  );
}

/** A photo as large as fits, with four corners to drag. Cropping is never required. */
export function CropFrame({ photo, crop, onChange }: CropProps & { photo: Photo }) {
  const { t } = useLingui();
  const styles = useStyles();
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const shown = fitContainer(photo.width / photo.height, room);
  const part = cropPixels(crop, shown);
  const shade = {
    borderLeftWidth: part.originX,
    borderTopWidth: part.originY,
    borderRightWidth: Math.max(0, shown.width - part.originX - part.width),
    borderBottomWidth: Math.max(0, shown.height - part.originY - part.height),
  };
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View style={[styles.layer, shown]}>
        <Image aria-label={t`The photo to crop`} source={{ uri: photo.uri }} style={shown} />
        <View style={[styles.layer, styles.shade, shown, shade]}>
          <View style={styles.outline} />
        </View>
        {CORNERS.map((corner) => (
          <Handle key={corner.down + corner.across} {...{ corner, shown, crop, onChange }} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The margin keeps the corners clear of the system's gestures at the screen's edges.
  room: {
    flex: 1,
    marginHorizontal: 36,
    marginVertical: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: { position: 'absolute' },
  shade: { borderColor: colors.scrim },
  outline: { flex: 1, borderWidth: size.rule, borderColor: colors.accent },
  handle: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    margin: -size.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 5,
    borderColor: colors.accent,
    backgroundColor: colors.paper,
  },
}));
