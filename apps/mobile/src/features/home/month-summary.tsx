import { useLingui } from '@lingui/react/macro';
import { monthPeriod } from '@mileage/core/day';
import type { Cents } from '@mileage/core/money';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useBusiness, useLive, useToday } from '../../runtime';
import { Amount, Column, Figure, Loaded, Row, space, Touchable, useFormat } from '../../ui';
import { entriesHref } from '../transactions/links';
import { monthTotals } from './queries';

function Subtotal({
  label,
  kind,
  cents,
}: {
  label: string;
  kind: 'income' | 'expense';
  cents: Cents;
}) {
  const link = entriesHref({
    ...monthPeriod(useToday()),
    kind,
    status: 'confirmed',
    use: 'business',
  });
  return (
    <Touchable onPress={() => router.navigate(link)} style={styles.subtotal}>
      <Figure label={label}>
        <Amount
          variant="heading"
          tone={kind === 'income' && cents > 0 ? 'income' : 'ink'}
          cents={cents}
        />
      </Figure>
    </Touchable>
  );
}

export function MonthSummary() {
  const { t } = useLingui();
  const today = useToday();
  const month = useFormat().day(today, 'month');
  return (
    <Loaded query={useLive(monthTotals, useBusiness(), today)}>
      {({ profitCents, incomeCents, expenseCents }) => (
        <Column gap="sm">
          <Figure label={t`Profit in ${month}`}>
            <Amount variant="figure" cents={profitCents} numberOfLines={1} adjustsFontSizeToFit />
          </Figure>
          <Row wrap style={styles.subtotals}>
            <Subtotal label={t`Income`} kind="income" cents={incomeCents} />
            <Subtotal label={t`Expenses`} kind="expense" cents={expenseCents} />
          </Row>
        </Column>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  subtotals: { marginHorizontal: -space.sm },
  subtotal: { flexGrow: 1, minWidth: '50%', paddingHorizontal: space.sm },
});
