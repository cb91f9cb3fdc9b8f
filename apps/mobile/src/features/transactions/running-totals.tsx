import { useLingui } from '@lingui/react/macro';
import { type EntryFilter, isNarrowed, leadingTotal, within } from '@mileage/core/books/filter';
import { type Day, monthPeriod } from '@mileage/core/day';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBusiness, useLive } from '../../runtime';
import { Amount, Column, Figure, Loaded, Row, Rule, size, space, Text, useFormat } from '../../ui';
import { entryTotals } from './queries';

/** What the listed entries add to the books. */
export function RunningTotals({ filter, action }: { filter: EntryFilter; action?: ReactNode }) {
  const { t } = useLingui();
  const query = useLive(entryTotals, useBusiness(), filter);
  if (filter.use === 'personal')
    return <Text tone="muted">{t`Personal amounts never reach a business total.`}</Text>;
  if (filter.status === 'pending')
    return <Text tone="muted">{t`Nothing counts until you confirm it.`}</Text>;
  const profit = (filter.from ?? filter.to) ? t`Profit for these dates` : t`Profit to date`;
  return (
    <Column gap="sm" style={styles.totals}>
      <Loaded query={query}>
        {(totals) => (
          <>
            <Figure label={isNarrowed(filter) ? t`Business total of these transactions` : profit}>
              <Amount variant="figure" cents={leadingTotal(totals, filter)} />
            </Figure>
            <Row wrap style={styles.sides}>
              <Figure label={t`Income`}>
                <Amount
                  tone={totals.incomeCents > 0 ? 'income' : 'ink'}
                  cents={totals.incomeCents}
                />
              </Figure>
              <Figure label={t`Expenses`}>
                <Amount cents={totals.expenseCents} />
              </Figure>
              <Column style={styles.action}>{action}</Column>
            </Row>
          </>
        )}
      </Loaded>
    </Column>
  );
}

/** Heads the entries of the month that holds `day`, with their total. */
export function MonthHeading({ day, filter }: { day: Day; filter: EntryFilter }) {
  const format = useFormat();
  const { data } = useLive(entryTotals, useBusiness(), within(filter, monthPeriod(day)));
  return (
    <Column style={styles.month}>
      <Rule heavy />
      <Row wrap justify="space-between" style={styles.monthLine}>
        <Text role="heading" variant="heading">
          {upperFirst(format.day(day, 'month'))}
        </Text>
        {data && data.byCategory.size > 0 && (
          <Amount tone="muted" cents={leadingTotal(data, filter)} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The list below doesn't jump when the figures arrive.
  totals: { minHeight: 121 },
  sides: { columnGap: space.xl },
  action: { flexGrow: 1, alignItems: 'flex-end' },
  month: { paddingTop: space.lg },
  monthLine: { minHeight: size.target, alignContent: 'center', columnGap: space.lg },
});
