import { useLingui } from '@lingui/react/macro';
import { negate } from '@mileage/core/money';
import { G, Rect } from 'react-native-svg';
import { useColors } from '../../ui';
import type { Geometry } from './charts/axes';
import { ChartSection } from './charts/chart-section';
import { RouteLine } from './charts/marks';
import type { Series } from './charts/series';
import { TimeChart } from './charts/time-chart';
import type { Analysis } from './queries';

const WIDEST_BAR = 36;

function barAt(index: number, amountCents: number, { x, y, columnWidth }: Geometry) {
  const width = Math.min(WIDEST_BAR, 0.7 * columnWidth);
  const [zero, end] = [y(0), y(amountCents)];
  return { x: x(index) - width / 2, y: Math.min(zero, end), width, height: Math.abs(end - zero) };
}

/** Income rises from the zero line, expenses hang from it, and profit runs across them. */
export function CashFlow({ analysis: { step, columns } }: { analysis: Analysis }) {
  const { t } = useLingui();
  const colors = useColors();
  const income: Series = {
    label: t`Income`,
    mark: 'bar',
    tone: 'income',
    valueIn: (column) => column.incomeCents,
    filter: { kind: 'income' },
  };
  const expenses: Series = {
    label: t`Expenses`,
    mark: 'bar',
    tone: 'ink',
    valueIn: (column) => column.expenseCents,
    filter: { kind: 'expense' },
  };
  const profit: Series = {
    label: t`Profit`,
    mark: 'route',
    tone: 'accent',
    valueIn: (column) => column.profitCents,
    filter: {},
  };
  const timeline = { step, columns, series: [income, expenses, profit] };

  const chart = (
    <TimeChart
      {...timeline}
      height={250}
      extent={columns.flatMap((each) => [
        each.incomeCents,
        negate(each.expenseCents),
        each.profitCents,
      ])}
      targets={[income, expenses]}
      fills={(geometry) =>
        columns.map(({ period, incomeCents, expenseCents }, index) => (
          <G key={period.from}>
            <Rect {...barAt(index, incomeCents, geometry)} fill={colors.income} />
            <Rect {...barAt(index, negate(expenseCents), geometry)} fill={colors.ink} />
          </G>
        ))
      }
      lines={({ x, y, columnWidth }, activeIndex) => (
        <RouteLine
          tone="accent"
          points={columns.map(({ profitCents }, index) => [x(index), y(profitCents)])}
          activeIndex={activeIndex}
          columnWidth={columnWidth}
        />
      )}
    />
  );
  return <ChartSection title={t`Cash flow`} timeline={timeline} chart={chart} />;
}
