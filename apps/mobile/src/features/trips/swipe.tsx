import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { showError, size, space, themedStyles } from '../../ui';

/** 1 is to the right. */
export type Direction = 1 | -1;

export interface Pull {
  direction: Direction;
  /** Letting go now would act. */
  isArmed: boolean;
}

const THRESHOLD = 96;
/** A flick counts as the distance it would cover in this long. */
const FLICK_SECONDS = 0.12;
const SHORTEST_FLICK = 32;

interface SwipeProps {
  onSwipe: (direction: Direction) => Promise<unknown>;
  /** The row is about to leave its list, so it flies out and doesn't spring back. */
  leaves: boolean;
  renderBehind: (pull: Pull) => ReactNode;
  /** `swipe` lets a button do what the gesture does. It is null while the row is moving. */
  children: (swipe: ((direction: Direction) => void) | null) => ReactNode;
}

/** A row that follows the finger, shows what lies behind it, and ticks where it would act. */
export function Swipe({ onSwipe, leaves, renderBehind, children }: SwipeProps) {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, size.page);
  const [pull, setPull] = useState<Pull | null>(null);
  const offset = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function springBack() {
    offset.set(
      withSpring(0, { duration: 200, dampingRatio: 1 }, (isFinished) => {
        if (isFinished) scheduleOnRN(setPull, null);
      }),
    );
  }

  function act(direction: Direction) {
    onSwipe(direction).catch((error: unknown) => {
      showError(error);
      springBack();
    });
  }

  function swipe(direction: Direction) {
    setPull({ direction, isArmed: true });
    if (leaves) {
      offset.set(
        withTiming(direction * width, { duration: 160 }, () => scheduleOnRN(act, direction)),
      );
    } else {
      act(direction);
      springBack();
    }
  }

  function show(next: Pull, hasCrossedThreshold: boolean) {
    setPull(next);
    if (hasCrossedThreshold) void impactAsync(ImpactFeedbackStyle.Light);
  }

  // The row moves on the UI thread. React hears only of a change of side, or of the threshold.
  const pan = Gesture.Pan()
    .activeOffsetX([-10, 10])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => {
      const before = offset.get();
      const isArmed = Math.abs(translationX) >= THRESHOLD;
      const hasCrossed = isArmed !== Math.abs(before) >= THRESHOLD;
      offset.set(translationX);
      if (hasCrossed || Math.sign(before) !== Math.sign(translationX)) {
        scheduleOnRN(show, { direction: translationX < 0 ? -1 : 1, isArmed }, hasCrossed);
      }
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const direction = translationX < 0 ? -1 : 1;
      const reach = direction * (translationX + velocityX * FLICK_SECONDS);
      const isMeant = isReleased && Math.abs(translationX) >= SHORTEST_FLICK && reach >= THRESHOLD;
      if (isMeant) scheduleOnRN(swipe, direction);
      else scheduleOnRN(springBack);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.track}>
        {pull && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            {renderBehind(pull)}
          </View>
        )}
        <Animated.View style={[styles.row, following]}>
          {children(pull ? null : swipe)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { marginHorizontal: -space.margin, overflow: 'hidden' },
  row: { paddingHorizontal: space.margin, backgroundColor: colors.paper },
}));
