import { useLingui } from '@lingui/react/macro';
import { upsert } from '@mileage/core/records/changes';
import { type Vehicle, VehicleYear, vehicleYearId } from '@mileage/core/records/vehicle';
import type { VehicleMileage } from '@mileage/core/trips/mileage-year';
import { useBusiness, useEdit } from '../../runtime';
import { Button, DistanceField, SegmentedField, Sheet, useForm } from '../../ui';

const Fields = VehicleYear.pick({
  startOdometerMeters: true,
  endOdometerMeters: true,
  method: true,
});

interface VehicleYearSheetProps {
  vehicle: Vehicle;
  year: number;
  mileage: VehicleMileage;
  onClose: () => void;
}

export function VehicleYearSheet({ vehicle, year, mileage, onClose }: VehicleYearSheetProps) {
  const { t } = useLingui();
  const edit = useEdit();
  const { id: businessId, country } = useBusiness();
  const form = useForm(
    Fields.refine(
      (typed) => (typed.endOdometerMeters ?? Infinity) >= (typed.startOdometerMeters ?? 0),
      {
        path: ['endOdometerMeters'],
        message: t`This must be above the reading at the start.`,
      },
    ),
    Fields.parse(mileage),
  );

  const save = () =>
    form.submit(async (typed) => {
      // A reading that comes from the neighbouring year stays there, unless it was changed.
      const changed = form.edited(typed);
      const key = { id: vehicleYearId(vehicle.id, year), businessId, vehicleId: vehicle.id, year };
      await edit([upsert('vehicleYears', { ...key, ...changed })], t`Saved for ${year}`);
      onClose();
    });

  const methods = [
    { value: 'mileage', label: t`Mileage rate` },
    { value: 'actual', label: t`Actual costs` },
  ] as const;
  return (
    <Sheet
      title={`${vehicle.name}, ${year}`}
      onClose={onClose}
      footer={<Button label={t`Save`} onPress={save} />}
    >
      <DistanceField
        label={t`Odometer at the start of ${year}`}
        hint={t`Or on the day that you got the vehicle.`}
        unit={vehicle.unit}
        {...form.field('startOdometerMeters')}
      />
      <DistanceField
        label={t`Odometer at the end of ${year}`}
        unit={vehicle.unit}
        {...form.field('endOdometerMeters')}
      />
      {country === 'US' && (
        <SegmentedField
          label={t`What you claim`}
          hint={t`The mileage rate stands in for fuel, repairs and insurance, so a year has one or the other.`}
          options={methods}
          {...form.field('method')}
        />
      )}
    </Sheet>
  );
}
