import { useLingui } from '@lingui/react/macro';
import { categoryTotal, dividedBy, rankCategories } from '@mileage/core/analysis/breakdown';
import type { CategoryKey } from '@mileage/core/tax/categories';
import { area } from 'd3-shape';
import { useState } from 'react';
import { View } from 'react-native';
import { G, Line, Path } from 'react-native-svg';
import { useToday } from '../../runtime';
import { Amount, Button, ListRow, Row, Section, Text, useColors, useFormat } from '../../ui';
import type { Geometry } from './charts/axes';
import { ChartSection } from './charts/chart-section';
import { DASHES, type Point, RouteLine, Sparkline } from './charts/marks';
import type { Series } from './charts/series';
import { TimeChart } from './charts/time-chart';
import type { Analysis } from './queries';

const FIRST_SHOWN = 5;

interface CategoryListProps {
  analysis: Analysis;
  chosen: CategoryKey;
  onChoose: (key: CategoryKey) => void;
}

function CategoryList({ analysis: { columns, totals }, chosen, onChoose }: CategoryListProps) {
  const { t } = useLingui();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const ranked = rankCategories(totals, 'expense');
  return (
    <>
      <View role="radiogroup" aria-label={t`Category`}>
        {ranked.slice(0, showsAll ? undefined : FIRST_SHOWN).map(({ key, amountCents }) => {
          const tone = key === chosen ? 'accent' : 'ink';
          return (
            <ListRow
              key={key}
              role="radio"
              aria-checked={key === chosen}
              title={format.category(key)}
              tone={tone}
              leading={
                <Sparkline
                  tone={tone}
                  values={columns.map((column) => categoryTotal(column, key))}
                />
              }
              trailing={<Amount cents={amountCents} />}
              onPress={() => onChoose(key)}
            />
          );
        })}
      </View>
      {ranked.length > FIRST_SHOWN && (
        <Row>
          <Button
            variant="quiet"
            label={showsAll ? t`Show fewer` : t`Show all categories`}
            onPress={() => setShowsAll(!showsAll)}
          />
        </Row>
      )}
    </>
  );
}

/** One category through time against its own average, and the shape of all the others. */
export function SpendingTrends({ analysis }: { analysis: Analysis }) {
  const { t } = useLingui();
  const colors = useColors();
  const format = useFormat();
  const today = useToday();
  const [wanted, setWanted] = useState<CategoryKey>();
  const { step, columns, totals } = analysis;
  const title = t`Spending trends`;
  const ranked = rankCategories(totals, 'expense');
  const chosen = ranked.find(({ key }) => key === wanted) ?? ranked[0];
  if (!chosen) {
    return (
      <Section title={title}>
        <Text tone="muted">{t`No expenses on these dates.`}</Text>
      </Section>
    );
  }

  const begun = columns.filter(({ period }) => period.from <= today).length;
  const averageCents = dividedBy(chosen.amountCents, begun || columns.length);
  const spent: Series = {
    label: format.category(chosen.key),
    mark: 'route',
    tone: 'accent',
    valueIn: (column) => categoryTotal(column, chosen.key),
    filter: { category: chosen.key },
  };
  const average: Series = {
    label: t`Average`,
    mark: 'dashes',
    tone: 'ink',
    valueIn: () => averageCents,
  };
  const timeline = { step, columns, series: [spent, average] };
  const pointsIn = ({ x, y }: Geometry) =>
    columns.map((column, index): Point => [x(index), y(spent.valueIn(column))]);

  const chart = (
    <TimeChart
      {...timeline}
      height={180}
      extent={columns.map(spent.valueIn)}
      targets={[spent]}
      fills={(geometry) => (
        <Path
          d={area().y0(geometry.y(0))(pointsIn(geometry)) ?? ''}
          fill={colors.accent}
          fillOpacity={0.1}
        />
      )}
      lines={(geometry, activeIndex) => (
        <G>
          <Line
            x2={geometry.width}
            y1={geometry.y(averageCents)}
            y2={geometry.y(averageCents)}
            stroke={colors.ink}
            strokeWidth={1.5}
            strokeDasharray={DASHES}
          />
          <RouteLine
            tone="accent"
            points={pointsIn(geometry)}
            activeIndex={activeIndex}
            columnWidth={geometry.columnWidth}
          />
        </G>
      )}
    />
  );
  return (
    <ChartSection title={title} timeline={timeline} chart={chart}>
      <CategoryList analysis={analysis} chosen={chosen.key} onChoose={setWanted} />
    </ChartSection>
  );
}
