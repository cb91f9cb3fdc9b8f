import { useLingui } from '@lingui/react/macro';
import { counted } from '@mileage/core/analysis/breakdown';
import { yearOf, yearPeriod } from '@mileage/core/day';
import { router } from 'expo-router';
import { useBusiness, useLive, useToday } from '../../runtime';
import { Amount, ListRow, Loaded, Section, Text, useFormat } from '../../ui';
import { estimateName } from '../mileage-year/rate-words';
import { entriesHref } from '../transactions/links';
import { setTripsFilter } from '../trips/filter';
import { yearFigures } from './queries';

export function YearSection({ year }: { year: number }) {
  const { t } = useLingui();
  const format = useFormat();
  const isOver = year < yearOf(useToday());
  const figures = useLive(yearFigures, useBusiness(), year);
  const toExports = {
    label: t`Export`,
    spokenLabel: t`Export ${year}`,
    onPress: () => router.navigate(`/exports?year=${year}`),
  };
  return (
    <Section title={isOver ? t`Tax year ${year}` : t`${year} so far`} action={toExports}>
      <Loaded query={figures}>
        {({ totals, mileage }) => (
          <>
            <ListRow
              title={t`Income less expenses`}
              trailing={<Amount cents={totals.profitCents} />}
              href={entriesHref(counted(yearPeriod(year)))}
            />
            <ListRow
              title={t`Business distance`}
              href="/trips"
              onPress={() => setTripsFilter({ year, wantsAll: true })}
              trailing={
                <Text variant="strong" tabular>
                  {format.distance(mileage.businessMeters, mileage.unit)}
                </Text>
              }
            />
            <ListRow
              title={estimateName(mileage)}
              href="/mileage-year"
              onPress={() => setTripsFilter({ year })}
              trailing={
                mileage.estimateCents === null ? (
                  <Text tone="muted">{t`Rate unavailable`}</Text>
                ) : (
                  <Amount cents={mileage.estimateCents} />
                )
              }
            />
          </>
        )}
      </Loaded>
    </Section>
  );
}
