import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { MileageSummary } from '@mileage/core/trips/mileage-year';
import { useBusiness, useLive } from '../../runtime';
import { ListRow, Loaded, Notice, Screen, Section, Text, useFormat } from '../../ui';
import { setTripsFilter, showTripsToClassify, useTripsFilter } from '../trips/filter';
import { rateWords } from './rate-words';
import { getMileageSummary } from './queries';
import { VehicleSection } from './vehicle-section';
import { YearEstimate } from './year-estimate';

function UnclassifiedNotice({ count }: { count: number }) {
  const { t } = useLingui();
  const message = t`${plural(count, {
    one: '# trip isn’t classified, so it earns nothing yet.',
    other: '# trips aren’t classified, so they earn nothing yet.',
  })}`;
  return (
    <Notice
      tone="warning"
      message={message}
      actions={[{ label: t`Classify`, onPress: showTripsToClassify }]}
    />
  );
}

function RatesSection({ summary: { periods, unit, estimateKind } }: { summary: MileageSummary }) {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <Section title={t`Rates`} gap="xs">
      {periods.map(({ from, to, rate, businessMeters }) => (
        <ListRow
          key={from}
          title={rateWords(rate, unit, format)}
          detail={`${format.day(from, 'short')} – ${format.day(to, 'short')}`}
          trailing={<Text tabular>{format.distance(businessMeters, unit)}</Text>}
        />
      ))}
      <Text variant="small" tone="muted">
        {estimateKind === 'deduction'
          ? t`Each business trip is priced at the rate of its own day. This is an estimate for reference, not the tax you owe.`
          : t`Canada’s rate limits what employers may reimburse. If you’re self-employed, you claim your vehicle’s actual costs times its business share.`}
      </Text>
    </Section>
  );
}

export function MileageYearScreen() {
  const { t } = useLingui();
  const query = useLive(getMileageSummary, useBusiness(), useTripsFilter().year);
  return (
    <Screen title={t`The year by vehicle`}>
      <Loaded query={query}>
        {(summary) => (
          <>
            <YearEstimate summary={summary} onYearChange={(year) => setTripsFilter({ year })} />
            {summary.tripCounts.unclassified > 0 && (
              <UnclassifiedNotice count={summary.tripCounts.unclassified} />
            )}
            {summary.vehicles.map((mileage) => (
              <VehicleSection key={mileage.vehicle?.id ?? ''} mileage={mileage} summary={summary} />
            ))}
            <RatesSection summary={summary} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
