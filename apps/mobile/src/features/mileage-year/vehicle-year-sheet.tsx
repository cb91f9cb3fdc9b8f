import { useLingui } from '@lingui/react/macro';
import { update, upsert } from '@mileage/core/records/changes';
import { Vehicle, VehicleYear, vehicleYearId } from '@mileage/core/records/vehicle';
import type { VehicleMileage } from '@mileage/core/trips/mileage-year';
import type { z } from 'zod';
import { useBusiness, useEdit } from '../../runtime';
import {
  Button,
  DateField,
  DistanceField,
  type Form,
  Section,
  SegmentedField,
  Sheet,
  useForm,
} from '../../ui';

const Fields = VehicleYear.pick({
  startOdometerMeters: true,
  endOdometerMeters: true,
  method: true,
  isAvailableOffDuty: true,
  hasOtherVehicle: true,
}).extend({ inServiceOn: Vehicle.shape.inServiceOn });

function ScheduleCFields({
  form,
}: {
  form: Form<z.input<typeof Fields>, z.output<typeof Fields>>;
}) {
  const { t } = useLingui();
  const methods = [
    { value: 'mileage', label: t`Mileage rate` },
    { value: 'actual', label: t`Actual costs` },
  ] as const;
  const answers = [
    { value: true, label: t`Yes` },
    { value: false, label: t`No` },
  ];
  return (
    <>
      <SegmentedField
        label={t`What you claim`}
        hint={t`The mileage rate stands in for fuel, repairs and insurance, so a year has one or the other.`}
        options={methods}
        {...form.field('method')}
      />
      <Section title={t`Your return also asks`} gap="lg">
        <DateField label={t`First used for business on`} {...form.field('inServiceOn')} />
        <SegmentedField
          label={t`Could you use it personally outside working hours?`}
          options={answers}
          {...form.field('isAvailableOffDuty')}
        />
        <SegmentedField
          label={t`Did you or your spouse have another vehicle for personal use?`}
          options={answers}
          {...form.field('hasOtherVehicle')}
        />
      </Section>
    </>
  );
}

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
    Fields.parse({ ...mileage, inServiceOn: vehicle.inServiceOn }),
  );

  const save = () =>
    form.submit(async (typed) => {
      // A reading that comes from the neighbouring year stays there, unless it was changed.
      const { inServiceOn, ...changed } = form.edited(typed);
      const key = { id: vehicleYearId(vehicle.id, year), businessId, vehicleId: vehicle.id, year };
      const dated = inServiceOn ? [update('vehicles', vehicle.id, { inServiceOn })] : [];
      await edit([upsert('vehicleYears', { ...key, ...changed }), ...dated], t`Saved for ${year}`);
      onClose();
    });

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
      {country === 'US' && <ScheduleCFields form={form} />}
    </Sheet>
  );
}
