import { useLingui } from '@lingui/react/macro';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useState } from 'react';
import { Column, Section, space, Text, themedStyles } from '../../../ui';
import { type Timeline, useColumnName } from './series';
import { Values } from './values';

function SeriesTable({ step, columns, series }: Timeline) {
  const styles = useStyles();
  const nameOf = useColumnName(step);
  return columns.map((column) => (
    <Column key={column.period.from} style={styles.row}>
      <Text variant="strong">{nameOf(column.period)}</Text>
      <Values
        name={nameOf(column.period)}
        column={column}
        series={series.filter(({ filter }) => filter)}
      />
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
}));
