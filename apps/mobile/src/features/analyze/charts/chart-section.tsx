import { useLingui } from '@lingui/react/macro';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useState } from 'react';
import {
  Amount,
  Column,
  Row,
  Section,
  space,
  Text,
  themedStyles,
  Touchable,
  useFormat,
} from '../../../ui';
import { openEntries, type Timeline, useColumnName } from './series';

function SeriesTable({ step, columns, series }: Timeline) {
  const styles = useStyles();
  const format = useFormat();
  const nameOf = useColumnName(step);
  return columns.map((column) => (
    <Column key={column.period.from} style={styles.row}>
      <Text variant="strong">{nameOf(column.period)}</Text>
      <Row wrap style={styles.cells}>
        {series.map(
          ({ label, valueIn, filter }) =>
            filter && (
              <Touchable
                key={label}
                aria-label={`${label}, ${nameOf(column.period)}: ${format.money(valueIn(column))}`}
                onPress={() => openEntries({ ...filter, ...column.period })}
                style={styles.cell}
              >
                <Text variant="caption" tone="muted">
                  {label}
                </Text>
                <Amount variant="label" cents={valueIn(column)} />
              </Touchable>
            ),
        )}
      </Row>
    </Column>
  ));
}

interface ChartSectionProps {
  title: string;
  timeline: Timeline;
  chart: ReactNode;
  children?: ReactNode;
}

/** A chart that can also be read as a table. */
export function ChartSection({ title, timeline, chart, children }: ChartSectionProps) {
  const { t } = useLingui();
  const [isTable, setIsTable] = useState(false);
  const action = isTable
    ? { label: t`Chart`, icon: ChartColumn }
    : { label: t`Table`, icon: Table };
  return (
    <Section title={title} action={{ ...action, onPress: () => setIsTable(!isTable) }}>
      {isTable ? <SeriesTable {...timeline} /> : chart}
      {children}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingTop: space.sm, borderBottomWidth: 1, borderColor: colors.hairline },
  cells: { columnGap: space.sm },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
}));
