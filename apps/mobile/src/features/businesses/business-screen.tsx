import { useLingui } from '@lingui/react/macro';
import { BusinessForm, businessValuesOf } from '@mileage/core/books/business-form';
import type { Business } from '@mileage/core/records/business';
import { remove, update } from '@mileage/core/records/changes';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useBusiness, useBusinesses, useDevice, useEdit, useLive, useStore } from '../../runtime';
import { Button, Screen, showToast, useForm, useLeave } from '../../ui';
import { BusinessFields } from './business-fields';
import { DeleteBusinessSheet } from './delete-business-sheet';
import { recordCounts } from './queries';
import { startBusiness } from './start-business';

export function NewBusinessScreen() {
  const { t } = useLingui();
  const store = useStore();
  const start = { country: useBusiness().country, timeZone: useDevice().clock.timeZone() };
  const form = useForm(BusinessForm, businessValuesOf(start));
  const leave = useLeave(form.isDirty);

  const save = () =>
    form.submit(async (fields) => {
      const { name } = fields;
      await startBusiness(store, fields, t`My vehicle`);
      showToast({ message: t`You are now in the books of ${name}` });
      leave();
    });

  return (
    <Screen title={t`New business`} footer={<Button label={t`Save`} onPress={save} />}>
      <BusinessFields form={form} isCountryLocked={false} />
    </Screen>
  );
}

function BusinessEditor({ business }: { business: Business }) {
  const { t } = useLingui();
  const store = useStore();
  const edit = useEdit();
  const counts = useLive(recordCounts, business.id).data;
  const form = useForm(BusinessForm, businessValuesOf(business));
  const leave = useLeave(form.isDirty);
  const [isDeleting, setIsDeleting] = useState(false);

  const save = () =>
    form.submit(async (fields) => {
      await edit([update('businesses', business.id, form.edited(fields))], t`Business saved`);
      leave();
    });

  async function erase() {
    await store.write([remove('businesses', business.id)]);
    showToast({ message: t`Business deleted` });
    leave();
  }

  return (
    <Screen title={business.name} footer={<Button label={t`Save`} onPress={save} />}>
      <BusinessFields form={form} isCountryLocked={!counts?.isEmpty} />
      <Button
        variant="danger"
        label={t`Delete this business`}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && counts && (
        <DeleteBusinessSheet
          business={business}
          counts={counts}
          onDelete={erase}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

export function BusinessScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [opened] = useState(useBusinesses().find((business) => business.id === id));
  return opened ? <BusinessEditor business={opened} /> : <Redirect href="/settings/businesses" />;
}
