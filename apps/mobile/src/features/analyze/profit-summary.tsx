import { useLingui } from '@lingui/react/macro';
import type { Totals } from '@mileage/core/books/ledger';
import type { Period } from '@mileage/core/day';
import { StyleSheet } from 'react-native';
import { Amount, Column, Figure, Row, space, Touchable } from '../../ui';
import { openEntries } from './charts/series';

interface ProfitSummaryProps {
  label: string;
  period: Period;
  totals: Totals;
}

/** A period's profit over its income and expenses, which open the entries behind them. */
export function ProfitSummary({ label, period, totals }: ProfitSummaryProps) {
  const { t } = useLingui();
  const { profitCents, incomeCents, expenseCents } = totals;
  return (
    <Column gap="sm">
      <Figure label={label}>
        <Amount variant="figure" cents={profitCents} />
      </Figure>
      <Row wrap style={styles.halves}>
        <Touchable onPress={() => openEntries({ ...period, kind: 'income' })} style={styles.half}>
          <Figure label={t`Income`}>
            <Amount
              variant="heading"
              tone={incomeCents > 0 ? 'income' : 'ink'}
              cents={incomeCents}
            />
          </Figure>
        </Touchable>
        <Touchable onPress={() => openEntries({ ...period, kind: 'expense' })} style={styles.half}>
          <Figure label={t`Expenses`}>
            <Amount variant="heading" cents={expenseCents} />
          </Figure>
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  halves: { marginHorizontal: -space.sm },
  half: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingHorizontal: space.sm },
});
