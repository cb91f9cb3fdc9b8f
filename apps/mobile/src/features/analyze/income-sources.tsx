import { useLingui } from '@lingui/react/macro';
import { cents, type Cents, sumAmounts } from '@mileage/core/money';
import { View } from 'react-native';
import {
  Amount,
  Row,
  Section,
  size,
  space,
  Text,
  themedStyles,
  Touchable,
  useFormat,
} from '../../ui';
import { AxisLabel } from './charts/axes';
import { moneyScale, tickLabel } from './charts/scale';
import { openEntries } from './charts/series';
import type { Analysis } from './queries';

const NAMED_SOURCES = 6;

interface Bar {
  /** Left out for the bar that gathers all the others. */
  merchant?: string;
  amountCents: Cents;
}

function barsOf({ sources, totals }: Analysis): Bar[] {
  const named = sources
    .flatMap(({ merchant, amountCents }) => (merchant ? { merchant, amountCents } : []))
    .slice(0, NAMED_SOURCES);
  const rest = cents(totals.incomeCents - sumAmounts(named));
  return rest === 0 ? named : [...named, { amountCents: rest }];
}

/** Who paid the most. Each bar carries its own name and value, so the chart is its own table. */
export function IncomeSources({ analysis }: { analysis: Analysis }) {
  const { t } = useLingui();
  const styles = useStyles();
  const format = useFormat();
  const { period, totals } = analysis;
  const bars = barsOf(analysis);
  const lengths = bars.map(({ amountCents }) => Math.max(0, amountCents));
  const { position: percentAt, ticks } = moneyScale(lengths, [0, 100], 3);
  const isShared = totals.incomeCents > 0 && bars.every(({ amountCents }) => amountCents > 0);

  return (
    <Section title={t`Income sources`}>
      {bars.length === 0 ? (
        <Text tone="muted">{t`No income on these dates.`}</Text>
      ) : (
        <>
          <View style={styles.plot}>
            {bars.map(({ merchant, amountCents }) => (
              <Touchable
                key={merchant ?? ''}
                onPress={() => openEntries({ ...period, kind: 'income', merchant })}
                style={styles.source}
              >
                <Row wrap style={styles.words}>
                  <Text variant="label" numberOfLines={2} style={styles.name}>
                    {merchant ?? (bars.length > 1 ? t`Everyone else` : t`No payer named`)}
                  </Text>
                  {isShared && (
                    <Text variant="caption" tone="muted" tabular>
                      {format.percent(amountCents / totals.incomeCents)}
                    </Text>
                  )}
                  <Amount variant="label" cents={amountCents} />
                </Row>
                <View
                  style={[
                    styles.bar,
                    !merchant && styles.rest,
                    { width: `${percentAt(Math.max(0, amountCents))}%` },
                  ]}
                />
              </Touchable>
            ))}
          </View>
          <View aria-hidden style={styles.axis}>
            {ticks.slice(1).map((tick) => (
              <AxisLabel key={tick} style={[styles.tick, { right: `${100 - percentAt(tick)}%` }]}>
                {tickLabel(tick, format.language)}
              </AxisLabel>
            ))}
          </View>
        </>
      )}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  plot: {
    paddingBottom: space.sm,
    borderLeftWidth: size.rule,
    borderBottomWidth: size.rule,
    borderColor: colors.ink,
  },
  source: { gap: space.xs, paddingVertical: space.sm, borderRadius: 0 },
  words: { columnGap: space.sm, paddingLeft: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  bar: { height: 16, backgroundColor: colors.income },
  rest: { backgroundColor: colors.muted },
  axis: { height: space.xl },
  tick: {
    position: 'absolute',
    paddingTop: space.xs,
    paddingRight: space.xs,
    borderRightWidth: 1,
    borderColor: colors.ink,
  },
}));
