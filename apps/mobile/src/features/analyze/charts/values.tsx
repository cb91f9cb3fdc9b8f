import { StyleSheet } from 'react-native';
import { Amount, Column, Row, space, Text, Touchable, useFormat } from '../../../ui';
import { Swatch } from './marks';
import { type ChartColumn, openEntries, type Series } from './series';

interface ValuesProps {
  name: string;
  column: ChartColumn;
  series: Series[];
  isLegend?: boolean;
}

/** One column's values. Each that has entries behind it opens them. */
export function Values({ name, column, series, isLegend }: ValuesProps) {
  const format = useFormat();
  return (
    <Row wrap align="stretch" style={styles.cells}>
      {series.map(({ label, mark, tone, valueIn, filter }) => {
        const value = (
          <>
            <Row gap="xs">
              {isLegend && <Swatch mark={mark} tone={tone} />}
              <Text variant="caption" tone="muted" style={styles.label}>
                {label}
              </Text>
            </Row>
            <Amount variant="label" cents={valueIn(column)} style={filter && styles.link} />
          </>
        );
        return filter ? (
          <Touchable
            key={label}
            aria-label={`${label}, ${name}: ${format.money(valueIn(column))}`}
            onPress={() => openEntries({ ...filter, ...column.period })}
            style={styles.cell}
          >
            {value}
          </Touchable>
        ) : (
          <Column key={label} justify="center" style={styles.cell}>
            {value}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cells: { columnGap: space.sm },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  label: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
