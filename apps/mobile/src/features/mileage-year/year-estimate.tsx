import { useLingui } from '@lingui/react/macro';
import { yearOf } from '@mileage/core/day';
import type { MileageSummary } from '@mileage/core/trips/mileage-year';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../runtime';
import {
  Beside,
  Button,
  type ButtonProps,
  Column,
  Row,
  size,
  space,
  Text,
  useFormat,
  YearSwitch,
} from '../../ui';
import { OwnRateSheet } from './own-rate-sheet';
import { estimateName, yearRateWords } from './rate-words';

interface YearEstimateProps {
  summary: MileageSummary;
  onYearChange: (year: number) => void;
  /** Stands beside the figure. */
  action?: ButtonProps;
}

/** The year's leading figure, with the distance and the rate behind it. */
export function YearEstimate({ summary, onYearChange, action }: YearEstimateProps) {
  const { t } = useLingui();
  const format = useFormat();
  const thisYear = yearOf(useToday());
  const [isEnteringRate, setIsEnteringRate] = useState(false);
  const { year, estimateCents, businessShare } = summary;
  const unpublished = summary.periods.find(({ rate }) => !rate || rate.isOwn);
  const distance = format.distance(summary.businessMeters, summary.unit);
  const share = format.percent(businessShare ?? 0);
  // Without odometer readings, whatever wasn't logged is missing from the share.
  const isOfLog = summary.vehicles.some(
    ({ totalFrom, totalMeters }) => totalFrom === 'log' && totalMeters > 0,
  );
  const basis = compact([
    estimateCents !== null && distance,
    summary.businessMeters > 0 && (isOfLog ? t`${share} of the log` : t`${share} business use`),
  ]).join(' · ');
  const [name, figure] =
    estimateCents === null
      ? [t`Business distance`, distance]
      : [estimateName(summary), format.money(estimateCents)];

  const rateButton = unpublished && (
    <Button
      variant="quiet"
      label={unpublished.rate ? t`Change rate` : t`Enter a rate`}
      onPress={() => setIsEnteringRate(true)}
    />
  );
  return (
    <Column>
      <Row justify="space-between" wrap style={styles.top}>
        <Text aria-hidden variant="label" tone="muted">
          {name}
        </Text>
        <YearSwitch year={year} latest={thisYear} onChange={onYearChange} />
      </Row>
      <Row justify="space-between" wrap>
        <Column accessible role="figure" aria-label={`${name}: ${figure}`}>
          <Text variant="figure" tabular numberOfLines={1} adjustsFontSizeToFit>
            {figure}
          </Text>
        </Column>
        {action && <Button variant="quiet" {...action} />}
      </Row>
      <Beside end={rateButton} style={styles.basis}>
        {basis !== '' && (
          <Text variant="small" tabular>
            {basis}
          </Text>
        )}
        <Text variant="small" tone={estimateCents === null ? 'warning' : 'muted'}>
          {yearRateWords(summary, format)}
        </Text>
        {summary.sharedTierMeters > 0 && (
          <Text variant="small" tone="muted">
            {t`The higher rate is shared with your other businesses.`}
          </Text>
        )}
      </Beside>
      {isEnteringRate && (
        <OwnRateSheet
          year={year}
          unit={summary.unit}
          current={unpublished?.rate?.centsPerUnit ?? null}
          onClose={() => setIsEnteringRate(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The year's arrows keep their full targets while their tips align with the page's edge.
  top: { marginRight: -space.lg, marginBottom: -space.sm, zIndex: 1 },
  basis: { minHeight: size.target },
});
