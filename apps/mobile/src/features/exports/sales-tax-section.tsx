import { useLingui } from '@lingui/react/macro';
import { yearPeriod } from '@mileage/core/day';
import type { Cents } from '@mileage/core/money';
import { quartersOf, type SalesTaxSummary } from '@mileage/core/tax/sales-tax-summary';
import { SALES_TAX_WORDS } from '@mileage/core/tax/sales-tax-words';
import { useState } from 'react';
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

const Tax = ({ name, cents }: { name: string; cents: Cents }) => (
  <Row gap="sm" wrap justify="flex-end">
    <Text variant="caption" tone="muted">
      {name}
    </Text>
    <Amount cents={cents} />
  </Row>
);

function Summary({ incomeCents, lines, remittedCents }: SalesTaxSummary) {
  const { t } = useLingui();
  const words = SALES_TAX_WORDS[useFormat().language];
  const hasQst = lines.some(({ qstCents }) => qstCents !== 0);
  return (
    <Column gap="sm">
      <Column>
        <ListRow title={words.income} trailing={<Amount cents={incomeCents} />} />
        {lines.map(({ source, gstCents, qstCents }) => (
          <ListRow
            key={source}
            title={words.sources[source]}
            trailing={
              <Column>
                <Tax name={t`GST/HST`} cents={gstCents} />
                {hasQst && <Tax name={t`QST`} cents={qstCents} />}
              </Column>
            }
          />
        ))}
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
  const [quarter, setQuarter] = useState(0);
  const period = quartersOf(year)[quarter - 1] ?? yearPeriod(year);
  const options = [0, 1, 2, 3, 4].map((number) => ({
    value: number,
    label: number > 0 ? t`Q${number}` : String(year),
  }));
  return (
    <Section title={t`Tax collected and paid`} gap="sm">
      <Segmented label={t`Quarter`} options={options} value={quarter} onChange={setQuarter} />
      <Loaded query={useLive(getSalesTax, business, period)}>
        {(summary) => <Summary {...summary} />}
      </Loaded>
    </Section>
  );
}
