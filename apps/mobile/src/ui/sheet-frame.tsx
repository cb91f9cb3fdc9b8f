import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Bar, Column, Row } from './layout';
import { IsFramedContext } from './screen';
import { Scroller } from './scroller';
import { Text } from './text';
import { space, themedStyles, useIsShort, useIsWide, useTextScale } from './theme';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view above the scrolling part, as a search field should. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const MOST_HEIGHT = 720;

function useRise() {
  const offset = useSharedValue(48);
  useEffect(() => offset.set(withTiming(0, { duration: 140 })), [offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}

/** No `Pressable`, which a browser would give the focus to as the sheet opens. */
function Outside({ onPress }: { onPress: () => void }) {
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // A browser would go on to click whatever lies under the finger.
        event.preventDefault();
        // An iPhone's number pad has no key that puts it away.
        if (Keyboard.isVisible()) Keyboard.dismiss();
        else onPress();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Rises from the bottom of a phone, and stands in the middle of a wide window. */
export function SheetFrame({
  title,
  onClose,
  header,
  footer,
  children,
  above,
}: SheetProps & { above?: ReactNode }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const justifyContent = isWide ? 'center' : 'flex-end';
  const maxHeight = MOST_HEIGHT * useTextScale();
  const rise = useRise();
  const isShort = useIsShort();
  const actions = footer ? (
    <Column gap="sm" style={styles.part}>
      {footer}
    </Column>
  ) : null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { justifyContent, paddingTop: top + space.xxl }]}
      >
        <Outside onPress={onClose} />
        <Animated.View
          style={[
            styles.sheet,
            isWide && styles.floating,
            { maxHeight, paddingBottom: bottom + space.lg },
            rise,
          ]}
        >
          <Row style={styles.heading}>
            <Bar>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label={t`Close`} onPress={onClose} />
            </Bar>
          </Row>
          {header ? <Column style={styles.part}>{header}</Column> : null}
          <Scroller>
            <Column gap="lg" style={styles.part}>
              <IsFramedContext value>{children}</IsFramedContext>
            </Column>
            {isShort && actions}
          </Scroller>
          {!isShort && actions}
        </Animated.View>
        {above}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopWidth: 6,
    borderColor: colors.accent,
    backgroundColor: colors.raised,
  },
  floating: { marginBottom: space.xxl },
  heading: { paddingLeft: space.margin, paddingRight: space.sm, paddingTop: space.sm },
  title: { flex: 1, paddingVertical: space.sm },
  part: { paddingHorizontal: space.margin, paddingVertical: space.sm },
}));
