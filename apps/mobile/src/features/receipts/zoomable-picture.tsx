import { useLingui } from '@lingui/react/macro';
import type { Size } from '@mileage/core/receipts/api';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { Image, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { IconButton, size, space, themedStyles } from '../../ui';

const [STEP, MAX_SCALE] = [2, 12];

/** Fills its parent. Pinch, double-tap or use the buttons to zoom, then drag. */
export function ZoomablePicture({ uri, width, height }: Size & { uri: string }) {
  const { t } = useLingui();
  const styles = useStyles();
  const zoom = useRef<ResumableZoomRefType>(null);
  const [room, setRoom] = useState<Size>();
  // Until it is zoomed, a drag on the picture scrolls the page.
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = () => zoom.current?.getState().scale ?? 1;

  function zoomBy(factor: number) {
    setIsZoomed(scale() * factor > 1);
    zoom.current?.zoom(scale() * factor);
  }

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {room && (
        <ResumableZoom
          ref={zoom}
          extendGestures
          maxScale={MAX_SCALE}
          panEnabled={isZoomed}
          onGestureEnd={() => setIsZoomed(scale() > 1)}
        >
          <Image
            aria-label={t`The receipt`}
            source={{ uri }}
            resizeMethod="scale"
            style={fitContainer(width / height, room)}
          />
        </ResumableZoom>
      )}
      <View style={styles.buttons}>
        <IconButton icon={ZoomIn} label={t`Zoom in`} onPress={() => zoomBy(STEP)} />
        <IconButton
          icon={ZoomOut}
          label={t`Zoom out`}
          disabled={!isZoomed}
          onPress={() => zoomBy(1 / STEP)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  room: { flex: 1 },
  buttons: {
    position: 'absolute',
    // A receipt's amounts are on its right.
    left: space.xs,
    bottom: space.xs,
    borderRadius: size.radius,
    backgroundColor: colors.paper,
  },
}));
