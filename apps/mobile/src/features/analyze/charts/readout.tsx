import { StyleSheet } from 'react-native';
import { Amount, Column, Row, space, Text } from '../../../ui';
import { Swatch } from './marks';
import type { ChartColumn, Series } from './series';

interface ReadoutProps {
  name: string;
  column: ChartColumn;
  series: Series[];
}

/** The legend, with the values of the column under the finger. It stands above, where no hand hides it. */
export function Readout({ name, column, series }: ReadoutProps) {
  return (
    <Column gap="xs" role="status">
      <Text variant="label">{name}</Text>
      <Row wrap align="flex-start" style={styles.keys}>
        {series.map(({ label, mark, tone, valueIn }) => (
          <Column key={label} style={styles.key}>
            <Row gap="xs">
              <Swatch mark={mark} tone={tone} />
              <Text variant="caption" tone="muted" style={styles.label}>
                {label}
              </Text>
            </Row>
            <Amount variant="label" cents={valueIn(column)} />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  keys: { columnGap: space.sm, maxWidth: 420 },
  key: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  label: { flexShrink: 1 },
});
