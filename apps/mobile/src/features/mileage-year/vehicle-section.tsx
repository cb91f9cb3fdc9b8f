import { useLingui } from '@lingui/react/macro';
import type { MileageSummary, VehicleMileage } from '@mileage/core/trips/mileage-year';
import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ListRow, Notice, Row, Section, space, Text, useColors, useFormat } from '../../ui';
import { estimateName } from './rate-words';
import { VehicleYearSheet } from './vehicle-year-sheet';

const figure = (text: string) => (
  <Text variant="strong" tabular>
    {text}
  </Text>
);

interface VehicleSectionProps {
  mileage: VehicleMileage;
  summary: MileageSummary;
}

export function VehicleSection({ mileage, summary }: VehicleSectionProps) {
  const { t } = useLingui();
  const format = useFormat();
  const colors = useColors();
  const [isEditing, setIsEditing] = useState(false);
  const {
    vehicle,
    businessShare,
    estimateCents,
    startOdometerMeters: start,
    endOdometerMeters: end,
  } = mileage;
  const distance = (meters: number | null) =>
    meters === null ? '…' : format.distance(meters, vehicle?.unit ?? summary.unit);
  const total = distance(mileage.totalMeters);
  const isUs = summary.estimateKind === 'deduction';
  const parts = [
    {
      name: t({ message: 'Business', context: 'kind of trip' }),
      meters: mileage.businessMeters,
      color: colors.accent,
    },
    { name: t`Commuting`, meters: mileage.commuteMeters, color: colors.ink },
    { name: t`Personal and other`, meters: mileage.otherMeters, color: colors.hairline },
  ];
  const whyNoEstimate =
    isUs && mileage.method === 'actual'
      ? t`You claim this vehicle’s actual costs`
      : t`Rate unavailable`;

  return (
    <Section title={vehicle?.name ?? t`No vehicle`}>
      <Row aria-hidden>
        {parts.map(
          ({ name, meters, color }) =>
            meters > 0 && (
              <View key={name} style={[styles.bar, { flexGrow: meters, backgroundColor: color }]} />
            ),
        )}
      </Row>
      {parts.map(({ name, meters, color }) => (
        <ListRow
          key={name}
          title={name}
          leading={<View style={[styles.swatch, { backgroundColor: color }]} />}
          trailing={figure(distance(meters))}
        />
      ))}
      <ListRow
        title={t`Business share`}
        detail={
          mileage.totalFrom === 'odometer'
            ? t`Of ${total} on the odometer`
            : t`Of ${total} in the log`
        }
        trailing={figure(businessShare === null ? '–' : format.percent(businessShare))}
      />
      <ListRow
        title={estimateName(summary)}
        detail={estimateCents === null ? whyNoEstimate : undefined}
        trailing={figure(estimateCents === null ? '–' : format.money(estimateCents))}
      />
      {vehicle && (
        <ListRow
          icon={Gauge}
          tone="accent"
          title={isUs ? t`Odometer and method` : t`Odometer`}
          detail={
            start === null && end === null
              ? t`No readings yet`
              : `${distance(start)} → ${distance(end)}`
          }
          trailing={<Icon icon={Pencil} tone="muted" size={18} />}
          onPress={() => setIsEditing(true)}
        />
      )}
      {start !== null && end !== null && mileage.totalFrom === 'log' && (
        <Notice
          tone="warning"
          message={t`The log holds more distance than these readings allow. Check them, and which vehicle each trip names.`}
        />
      )}
      {isEditing && vehicle && (
        <VehicleYearSheet
          vehicle={vehicle}
          year={summary.year}
          mileage={mileage}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.lg },
  swatch: { width: space.md, height: space.md },
});
