import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { type Glyph, Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { type Signal, size, space, useColors, useIsTextLarge } from './theme';

const ICONS: Record<Signal, Glyph> = {
  accent: Info,
  income: CircleCheck,
  warning: TriangleAlert,
  danger: OctagonAlert,
};

interface NoticeProps {
  tone?: Signal;
  icon?: Glyph;
  title?: string;
  message: string;
  actions?: ButtonProps[];
}

/** A banner that says what is the matter and offers the remedy. */
export function Notice({
  tone = 'accent',
  icon = ICONS[tone],
  title,
  message,
  actions = [],
}: NoticeProps) {
  const backgroundColor = useColors()[`${tone}Wash`];
  const isStacked = useIsTextLarge();
  const isAlert = tone === 'danger';
  // Only a browser speaks an alert for its role.
  useEffect(() => {
    if (isAlert) AccessibilityInfo.announceForAccessibility(message);
  }, [isAlert, message]);
  return (
    <Column
      role={isAlert ? 'alert' : 'note'}
      gap={isStacked ? 'xs' : 'md'}
      style={[styles.notice, !isStacked && styles.inRow, { backgroundColor }]}
    >
      <Icon icon={icon} tone={tone} size={20} />
      <Column grow={!isStacked}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="small">{message}</Text>
        {actions.length > 0 && (
          <Row wrap style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="quiet" {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Column>
  );
}

/** A short status beside a row's title or amount. */
export function Tag({ label, tone }: { label: string; tone?: Signal }) {
  const backgroundColor = useColors()[tone ? (`${tone}Wash` as const) : 'wash'];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Text variant="caption" tone={tone ?? 'muted'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: size.radius },
  inRow: { flexDirection: 'row' },
  actions: { columnGap: space.xl, marginBottom: -space.md },
  tag: { maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 2, borderRadius: 2 },
});
