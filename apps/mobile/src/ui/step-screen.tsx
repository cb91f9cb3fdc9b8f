import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { RouteMark } from './route-mark';
import { ScreenFrame } from './screen';
import { Text } from './text';
import { space, useIsWide } from './theme';

interface StepScreenProps {
  title: string;
  message?: string;
  children?: ReactNode;
}

/** A single step outside the tabs: signing in, setting up, or recovering from a failure. */
export function StepScreen({ title, message, children }: StepScreenProps) {
  const paddingTop = useIsWide() ? 3 * space.xxl : space.xxl;
  return (
    <ScreenFrame>
      <Column gap="xl" style={[styles.step, { paddingTop }]}>
        <RouteMark />
        <Column gap="sm">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message !== undefined && <Text tone="muted">{message}</Text>}
        </Column>
        <Column gap="lg">{children}</Column>
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ step: { width: '100%', maxWidth: 420, alignSelf: 'center' } });
