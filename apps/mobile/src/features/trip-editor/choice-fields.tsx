import { useLingui } from '@lingui/react/macro';
import type { Id } from '@mileage/core/id';
import type { Vehicle } from '@mileage/core/records/vehicle';
import type { Use } from '@mileage/core/trips/standing';
import { Column, type FieldProps, type Option, Segmented, SelectField, Text } from '../../ui';
import { USE_NAMES } from '../trips/names';

/** Personal stands on the left and business on the right, as in a swipe. */
const KINDS: Use[] = ['personal', 'commute', 'business'];

export function KindField({ value, onChange }: Omit<FieldProps<Use>, 'label'>) {
  const { t } = useLingui();
  const options = KINDS.map((use) => ({ value: use, label: t(USE_NAMES[use]) }));
  return (
    <Column gap="xs">
      <Segmented label={t`Kind of trip`} options={options} value={value} onChange={onChange} />
      {value === 'commute' && (
        <Text
          variant="small"
          tone="muted"
        >{t`Between home and your regular workplace. It’s reported, but not deductible.`}</Text>
      )}
    </Column>
  );
}

interface VehicleFieldProps extends Omit<FieldProps<Id | null>, 'label'> {
  vehicles: readonly Vehicle[];
  /** Offers to name no vehicle, in these words. */
  noneLabel?: string;
}

export function VehicleField({ vehicles, noneLabel, ...field }: VehicleFieldProps) {
  const { t } = useLingui();
  const none: Option<Id | null>[] = noneLabel ? [{ value: null, label: noneLabel }] : [];
  const options = [...none, ...vehicles.map(({ id, name }) => ({ value: id, label: name }))];
  return <SelectField label={t`Vehicle`} options={options} {...field} />;
}
