import { useLingui } from '@lingui/react/macro';
import type { Patch } from '@mileage/core/records/changes';
import { SharedEntry } from '@mileage/core/trips/entry';
import { useBusiness, useLive } from '../../runtime';
import { Button, Sheet, Text, useForm } from '../../ui';
import { listVehicles } from '../vehicles/queries';
import { KindField, VehicleField } from './choice-fields';
import { PurposeField } from './purpose-field';

interface ManyTripsSheetProps {
  title: string;
  onApply: (fields: Patch<'trips'>) => unknown;
  onDelete: () => unknown;
  onClose: () => void;
}

export function ManyTripsSheet({ title, onApply, onDelete, onClose }: ManyTripsSheetProps) {
  const { t } = useLingui();
  const vehicles = useLive(listVehicles, useBusiness().id).data ?? [];
  const form = useForm(SharedEntry, { use: null, purpose: null, vehicleId: null });
  const footer = (
    <>
      <Button label={t`Apply`} disabled={!form.isDirty} onPress={() => form.submit(onApply)} />
      <Button variant="danger" label={t`Delete`} onPress={onDelete} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text tone="muted">{t`What you leave blank stays as it is.`}</Text>
      <KindField {...form.field('use')} />
      <PurposeField {...form.field('purpose')} />
      <VehicleField vehicles={vehicles} noneLabel={t`Unchanged`} {...form.field('vehicleId')} />
    </Sheet>
  );
}
