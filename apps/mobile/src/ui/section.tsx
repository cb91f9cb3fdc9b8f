import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { size, type Space, space, themedStyles } from './theme';

interface SectionProps {
  title: string;
  action?: ButtonProps;
  /** Space between the children. Rows need none. */
  gap?: Space;
  children: ReactNode;
}

export function Section({ title, action, gap, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Row wrap justify="space-between" style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="quiet" {...action} />}
      </Row>
      <Column gap={gap}>{children}</Column>
    </View>
  );
}

/** A value under its caption, spoken as one. */
export function Figure({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible role="figure">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { borderTopWidth: size.rule, borderColor: colors.ink },
  header: { minHeight: size.target, columnGap: space.lg },
  title: { flexShrink: 1, paddingVertical: space.sm },
}));
