import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, use, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Unreachable } from '../api/client';
import { errorMessage } from '../api/error-message';
import { Button, type ButtonProps } from './button';
import { useFailedReads } from './failed-reads';
import { type Glyph, Icon } from './icon';
import { Column } from './layout';
import { Notice } from './notice';
import { RouteMark } from './route-mark';
import { IsFramedContext, Screen, ScreenFrame } from './screen';
import { Text } from './text';
import { type Signal, space, useColors } from './theme';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Leave it out for "nothing yet". A filtered or a finished list shows its own icon. */
  icon?: Glyph;
  tone?: Signal;
  action?: ButtonProps;
}

export function EmptyState({ title, message, icon, tone, action }: EmptyStateProps) {
  return (
    <Column gap="lg" align="flex-start" style={styles.state}>
      {icon ? <Icon icon={icon} tone={tone} size={44} /> : <RouteMark dashed />}
      <Column gap="xs" style={styles.words}>
        <Text variant="heading">{title}</Text>
        {message !== undefined && <Text tone="muted">{message}</Text>}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

/** Most reads end sooner, and a spinner would only flash. */
const PATIENCE_MS = 250;

function Spinner() {
  const { t } = useLingui();
  const { muted } = useColors();
  const [opacity, setOpacity] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setOpacity(1), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (useFailedReads(({ retries }) => retries.length > 0)) return null;
  return (
    <ActivityIndicator aria-label={t`Loading`} color={muted} style={[styles.state, { opacity }]} />
  );
}

/** Stands in for a screen until it is known which to show. */
export function LoadingScreen() {
  const Frame = router.canGoBack() ? Screen : ScreenFrame;
  return (
    <Frame title="">
      <Spinner />
    </Frame>
  );
}

/** Outside any screen or sheet it draws one, where a failed read can then be shown. */
export function Loading() {
  return use(IsFramedContext) ? <Spinner /> : <LoadingScreen />;
}

export interface Loadable<Data> {
  data: Data | undefined;
  error?: unknown;
  refetch?: () => unknown;
}

/** Shows a query's loading and error states, and its data once there is some. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}) {
  const { t } = useLingui();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;
  return (
    <Notice
      {...(query.error instanceof Unreachable
        ? { tone: 'warning', icon: WifiOff }
        : { tone: 'danger' })}
      message={errorMessage(query.error)}
      actions={[{ label: t`Try again`, onPress: () => query.refetch?.() }]}
    />
  );
}

interface ProgressBarProps {
  /** Spoken, not shown. */
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Signal;
}

export function ProgressBar({ label, value, tone = 'accent' }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(100 * Math.min(1, Math.max(0, value)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ backgroundColor: colors.hairline }}
    >
      <View style={{ width: `${percent}%`, height: space.sm, backgroundColor: colors[tone] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xl },
  words: { alignSelf: 'stretch' },
});
