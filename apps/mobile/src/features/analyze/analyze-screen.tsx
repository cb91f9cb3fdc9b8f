import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  closedPeriod,
  DAYS_NEEDED,
  daysOfData,
  recentMonths,
} from '@mileage/core/analysis/periods';
import type { Day, Period } from '@mileage/core/day';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBusiness, useLive, useToday } from '../../runtime';
import {
  Chip,
  Column,
  EmptyState,
  Loaded,
  ProgressBar,
  Row,
  space,
  Text,
  useFormat,
} from '../../ui';
import { AdvisorButton } from '../advisor/advisor-button';
import { TabScreen } from '../shell/tab-screen';
import { PeriodFilter } from '../transactions/period-filter';
import { firstBookedDay } from '../transactions/queries';
import { CashFlow } from './cash-flow';
import { IncomeSources } from './income-sources';
import { OutlookSections } from './outlook';
import { PerDistance } from './per-distance';
import { ProfitSummary } from './profit-summary';
import { type Analysis, getAnalysis } from './queries';
import { SpendingTrends } from './spending-trends';

const MONTH_COUNTS = [6, 12];

function TooEarly({ days }: { days: number }) {
  const { t } = useLingui();
  const progress = t`${days} of ${DAYS_NEEDED} days so far`;
  return (
    <Column gap="sm">
      <EmptyState
        title={t`Trends need ${DAYS_NEEDED} days of records.`}
        message={t`Keep confirming business transactions, or import a bank statement to see your charts today.`}
        action={{ label: t`Import a statement`, onPress: () => router.push('/import') }}
      />
      <ProgressBar label={progress} value={days / DAYS_NEEDED} />
      <Text variant="small" tone="muted">
        {progress}
      </Text>
    </Column>
  );
}

function Summary({ analysis: { period, totals } }: { analysis: Analysis }) {
  const { t } = useLingui();
  const format = useFormat();
  const [first, last] = [format.day(period.from), format.day(period.to)];
  return <ProfitSummary label={t`Profit, ${first} – ${last}`} period={period} totals={totals} />;
}

function Charts({ firstDay, today }: { firstDay: Day; today: Day }) {
  const { t } = useLingui();
  // A number of months follows the calendar. Dates stay as they were chosen.
  const [choice, setChoice] = useState<number | Partial<Period>>(6);
  const isRecent = typeof choice === 'number';
  const period = isRecent ? recentMonths(today, choice) : closedPeriod(choice, firstDay, today);
  const query = useLive(getAnalysis, useBusiness(), period);
  return (
    <>
      <Row wrap style={styles.choices}>
        {MONTH_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t`${plural(count, { one: '# month', other: '# months' })}`}
            selected={count === choice}
            onPress={() => setChoice(count)}
          />
        ))}
        <PeriodFilter dates={isRecent ? {} : period} onChange={setChoice} />
      </Row>
      <Loaded query={query}>
        {(analysis) => (
          <Fragment key={analysis.period.from + analysis.period.to}>
            <Summary analysis={analysis} />
            <CashFlow analysis={analysis} />
            <SpendingTrends analysis={analysis} />
            <IncomeSources analysis={analysis} />
            <PerDistance analysis={analysis} />
          </Fragment>
        )}
      </Loaded>
      {query.data && <OutlookSections />}
    </>
  );
}

export function AnalyzeScreen() {
  const { t } = useLingui();
  const businessId = useBusiness().id;
  const today = useToday();
  return (
    <TabScreen title={t`Analyze`} actions={<AdvisorButton />}>
      <Loaded query={useLive(firstBookedDay, businessId)}>
        {(firstDay) => {
          const days = daysOfData(firstDay, today);
          if (!firstDay || days < DAYS_NEEDED) return <TooEarly days={days} />;
          return <Charts key={businessId} firstDay={firstDay} today={today} />;
        }}
      </Loaded>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  choices: { columnGap: space.sm, marginTop: -space.sm, marginBottom: -space.md },
});
