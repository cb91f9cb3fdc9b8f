import { useLingui } from '@lingui/react/macro';
import type { Point } from '@mileage/core/geo';
import { type Change, create, remove, update } from '@mileage/core/records/changes';
import { Place, PlaceKind } from '@mileage/core/records/place';
import { useBusiness, useEdit, useLive } from '../../runtime';
import { Button, SelectField, Sheet, TextField, useForm } from '../../ui';
import { VehicleField } from '../trip-editor/choice-fields';
import { PurposeField } from '../trip-editor/purpose-field';
import { listVehicles } from '../vehicles/queries';
import { KIND_WORDS } from './words';

const PlaceFields = Place.pick({ name: true, kind: true, purpose: true, vehicleId: true });

/** Changes a place, or names the point that isn't one yet. */
export function PlaceSheet({ at, onClose }: { at: Place | Point; onClose: () => void }) {
  const { t } = useLingui();
  const edit = useEdit();
  const businessId = useBusiness().id;
  const vehicles = useLive(listVehicles, businessId).data ?? [];
  const place = 'id' in at ? at : null;
  const form = useForm(
    PlaceFields,
    place ?? { name: null, kind: 'business', purpose: null, vehicleId: null },
  );
  const kind = form.values.kind ?? 'business';

  const finish = (change: Change, message: string) => edit([change], message).then(onClose);
  const save = () =>
    form.submit((typed) => {
      const fields = kind === 'business' ? typed : { ...typed, purpose: null, vehicleId: null };
      return finish(
        place
          ? update('places', place.id, form.edited(fields))
          : create('places', { ...at, ...fields, businessId }),
        t`Place saved`,
      );
    });

  const footer = (
    <>
      <Button label={t`Save place`} onPress={save} />
      {place && (
        <Button
          variant="secondary"
          label={t`Forget this place`}
          onPress={() => finish(remove('places', place.id), t`Place forgotten`)}
        />
      )}
    </>
  );
  return (
    <Sheet title={place?.name ?? t`Name this place`} onClose={onClose} footer={footer}>
      <TextField
        label={t`Name`}
        autoFocus={!place}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <SelectField
        label={t`Kind of place`}
        hint={t(KIND_WORDS[kind].effect)}
        options={PlaceKind.options.map((value) => ({ value, label: t(KIND_WORDS[value].name) }))}
        {...form.field('kind')}
      />
      {kind === 'business' && <PurposeField {...form.field('purpose')} />}
      {kind === 'business' && vehicles.length > 1 && (
        <VehicleField vehicles={vehicles} noneLabel={t`Any vehicle`} {...form.field('vehicleId')} />
      )}
    </Sheet>
  );
}
