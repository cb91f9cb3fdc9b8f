import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { COUNTRIES } from '@mileage/core/country';
import { countTripsToReview } from '@mileage/core/export/mileage/mileage-log';
import type { Business } from '@mileage/core/records/business';
import { useIsOnline, useLive } from '../../runtime';
import { Amount, Column, Figure, Loaded, Notice, Text, useFormat } from '../../ui';
import { getMileageSummary } from '../mileage-year/queries';
import { getYearPreview } from './queries';

interface PreviewProps {
  business: Business;
  year: number;
}

export function YearPreview({ business, year }: PreviewProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { taxForm } = COUNTRIES[business.country];
  return (
    <Loaded query={useLive(getYearPreview, business, year)}>
      {({ profitCents, incomeCents, expenseCents, pendingCount }) => {
        const [income, expenses] = [format.money(incomeCents), format.money(expenseCents)];
        return (
          <Column gap="md">
            <Figure label={t`Profit in ${year}`}>
              <Amount cents={profitCents} variant="figure" />
              <Text variant="small" tabular>{t`${income} of income, ${expenses} of expenses`}</Text>
              <Text
                variant="small"
                tone="muted"
              >{t`Confirmed transactions, grouped by ${taxForm} line`}</Text>
            </Figure>
            {pendingCount > 0 && (
              <Notice
                tone="warning"
                message={t`${plural(pendingCount, {
                  one: '# pending transaction goes under “Needs review”, outside the totals.',
                  other: '# pending transactions go under “Needs review”, outside the totals.',
                })}`}
              />
            )}
          </Column>
        );
      }}
    </Loaded>
  );
}

export function MileagePreview({ business, year }: PreviewProps) {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <Loaded query={useLive(getMileageSummary, business, year)}>
      {(summary) => {
        const tripCount = summary.tripCounts.business;
        const waitingCount = countTripsToReview(summary);
        return (
          <Column gap="md">
            <Figure label={t`Business distance in ${year}`}>
              <Text variant="figure" tabular>
                {format.distance(summary.businessMeters, summary.unit)}
              </Text>
              <Text variant="small">{t`${plural(tripCount, { one: '# business trip', other: '# business trips' })}`}</Text>
              <Text
                variant="small"
                tone="muted"
              >{t`Every trip with its date, distance, start, end, purpose and vehicle`}</Text>
            </Figure>
            {waitingCount > 0 && (
              <Notice
                tone="warning"
                message={t`${plural(waitingCount, {
                  one: '# trip that waits for you goes under “Needs review”, outside the totals.',
                  other: '# trips that wait for you go under “Needs review”, outside the totals.',
                })}`}
              />
            )}
          </Column>
        );
      }}
    </Loaded>
  );
}

export function ArchivePreview({ year }: PreviewProps) {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="heading">{t`All of ${year} in one file`}</Text>
        <Text
          variant="small"
          tone="muted"
        >{t`Both reports as PDF and CSV, and every receipt, named so that each row finds its own.`}</Text>
      </Column>
      {!isOnline && (
        <Notice
          tone="warning"
          message={t`Fetching your receipts needs a connection. The reports by themselves don’t.`}
        />
      )}
    </Column>
  );
}
