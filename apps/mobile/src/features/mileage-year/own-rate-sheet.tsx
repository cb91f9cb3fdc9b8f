import { useLingui } from '@lingui/react/macro';
import type { DistanceUnit } from '@mileage/core/distance';
import { type Change, remove, upsert } from '@mileage/core/records/changes';
import { OwnRate, ownRateId } from '@mileage/core/records/own-rate';
import { useBusiness, useEdit } from '../../runtime';
import { Button, NumberField, Sheet, Text, useForm } from '../../ui';

interface OwnRateSheetProps {
  year: number;
  unit: DistanceUnit;
  current: number | null;
  onClose: () => void;
}

export function OwnRateSheet({ year, unit, current, onClose }: OwnRateSheetProps) {
  const { t } = useLingui();
  const edit = useEdit();
  const businessId = useBusiness().id;
  const id = ownRateId(businessId, year);
  const form = useForm(OwnRate.pick({ centsPerUnit: true }), { centsPerUnit: current });

  const finish = (change: Change, message: string) => edit([change], message).then(onClose);
  const save = () =>
    form.submit((rate) =>
      finish(upsert('ownRates', { ...rate, id, businessId, year }), t`Rate saved`),
    );

  const footer = (
    <>
      <Button label={t`Save`} onPress={save} />
      {current !== null && (
        <Button
          variant="secondary"
          label={t`Remove my rate`}
          onPress={() => finish(remove('ownRates', id), t`Rate removed`)}
        />
      )}
    </>
  );
  return (
    <Sheet title={t`Your own rate for ${year}`} onClose={onClose} footer={footer}>
      <Text>{t`The app has no official rate for ${year}. Yours is labeled as your own, here and in exports, and gives way to the official one when that arrives.`}</Text>
      <NumberField
        autoFocus
        label={unit === 'mi' ? t`Cents per mile` : t`Cents per kilometer`}
        hint={t`In cents, such as 72.5.`}
        unit={`¢/${unit}`}
        {...form.field('centsPerUnit')}
      />
    </Sheet>
  );
}
