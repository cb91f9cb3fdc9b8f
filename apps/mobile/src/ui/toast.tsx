import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from './layout';
import { Text } from './text';
import { size, space, themedStyles, useIsTextLarge } from './theme';
import { hideToast, useToast } from './toast-store';
import { Touchable } from './touchable';
import { useAction } from './use-action';

const VISIBLE_MS = 7000;
const ABOVE_TABS = 88;

export function ToastBar() {
  const { t } = useLingui();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const { toast } = useToast();
  const undo = useAction(() => {
    hideToast();
    return toast?.undo?.();
  });

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    // The keyboard would hide that a save has failed.
    if (toast.isError) Keyboard.dismiss();
    const timer = setTimeout(hideToast, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.anchor, { bottom: bottom + ABOVE_TABS }]}>
      <Row
        wrap={isTextLarge}
        justify="flex-end"
        role={toast.isError ? 'alert' : 'status'}
        style={[styles.bar, toast.isError && styles.error]}
      >
        <Text variant="label" tone="paper" style={styles.message}>
          {toast.message}
        </Text>
        {toast.undo && (
          <Touchable onPress={undo.run} style={styles.undo}>
            <Text variant="label" tone="paper" style={styles.underlined}>{t`Undo`}</Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Only Undo takes taps, so the bar never blocks the row under it.
  bar: {
    maxWidth: 520,
    borderRadius: size.radius,
    backgroundColor: colors.ink,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.danger },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    pointerEvents: 'none',
  },
  undo: { paddingHorizontal: space.lg, backgroundColor: 'transparent' },
  underlined: { textDecorationLine: 'underline' },
}));
