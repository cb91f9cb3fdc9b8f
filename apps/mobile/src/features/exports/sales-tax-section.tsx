import { useLingui } from '@lingui/react/macro';
import { quartersOf, yearPeriod } from '@mileage/core/day';
import type { TaxAmounts } from '@mileage/core/tax/canadian-sales-tax';
import type { SalesTaxSummary } from '@mileage/core/tax/sales-tax-summary';
import { SALES_TAX_WORDS } from '@mileage/core/tax/sales-tax-words';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLive } from '../../runtime';
import {
  Amount,
  Column,
  ListRow,
  Loaded,
  Row,
  Section,
  Segmented,
  Text,
  useFormat,
} from '../../ui';
import type { BooksYear } from '../readiness/queries';
import { getSalesTax } from './sales-tax';

function Summary(summary: SalesTaxSummary) {
  const { incomeCents, untaxedCents, taxes, lines, takenOutCents, remittedCents } = summary;
  const words = SALES_TAX_WORDS[useFormat().language];
  const amountsOf = (line: TaxAmounts) =>
    taxes.map((tax) => (
      <Row key={tax} gap="sm" wrap justify="space-between">
        <Text variant="caption" tone="muted">
          {words.taxes[tax]}
        </Text>
        <Amount cents={line[tax]} />
      </Row>
    ));
  return (
    <Column gap="sm">
      <Column>
        <ListRow title={words.income} trailing={<Amount cents={incomeCents} />} />
        {untaxedCents !== 0 && (
          <ListRow title={words.untaxed} trailing={<Amount cents={untaxedCents} />} />
        )}
        {lines.map((line) => (
          <ListRow
            key={line.source}
            title={words.sources[line.source]}
            trailing={<Column style={styles.amounts}>{amountsOf(line)}</Column>}
          />
        ))}
        {takenOutCents !== 0 && (
          <ListRow title={words.takenOut} trailing={<Amount cents={takenOutCents} />} />
        )}
        <ListRow title={words.remitted} trailing={<Amount cents={remittedCents} />} />
      </Column>
      <Text variant="small" tone="muted">
        {words.limits}
      </Text>
    </Column>
  );
}

/** A registrant's taxes for the year or for one of its quarters, as their returns ask for them. */
export function SalesTaxSection({ business, year }: BooksYear) {
  const { t } = useLingui();
  const words = SALES_TAX_WORDS[useFormat().language];
  const [quarter, setQuarter] = useState(0);
  const period = quartersOf(year)[quarter - 1] ?? yearPeriod(year);
  const options = [0, 1, 2, 3, 4].map((number) => ({
    value: number,
    label: number > 0 ? words.quarter(number) : String(year),
  }));
  return (
    <Section title={words.title} gap="sm">
      <Segmented label={t`Quarter`} options={options} value={quarter} onChange={setQuarter} />
      <Loaded query={useLive(getSalesTax, business, period)}>
        {(summary) => <Summary {...summary} />}
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({ amounts: { minWidth: 148, maxWidth: '100%' } });
