import { useLingui } from '@lingui/react/macro';
import { BusinessForm, businessValuesOf } from '@mileage/core/books/business-form';
import { Country } from '@mileage/core/country';
import { MAX_NAME_LENGTH } from '@mileage/core/records/fields';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useDevice, useStore } from '../../runtime';
import { Button, SegmentedField, StepScreen, TextField, useForm } from '../../ui';
import { useAccountChange } from '../accounts/use-account-change';
import { RegistrationFields } from '../businesses/business-fields';
import { startBusiness } from '../businesses/start-business';
import { useCountryNames } from '../businesses/use-country-names';

export function FirstBusinessScreen() {
  const { t } = useLingui();
  const store = useStore();
  const { clock } = useDevice();
  const { signOut } = useAccountChange();
  const countryNames = useCountryNames();
  const country = Country.catch('US').parse(getLocales()[0].regionCode);
  const form = useForm(BusinessForm, businessValuesOf({ country, timeZone: clock.timeZone() }));
  const [vehicleName, setVehicleName] = useState('');
  const unnamedVehicle = t`My vehicle`;
  const countryHints = {
    US: t`US dollars, miles and Schedule C.`,
    CA: t`Canadian dollars, kilometers and form T2125.`,
  };

  const save = () =>
    form.submit((business) => startBusiness(store, business, vehicleName.trim() || unnamedVehicle));

  return (
    <StepScreen
      title={t`Set up your business`}
      message={t`If it has no name, use your own. You can add more businesses later.`}
    >
      <TextField label={t`Business name`} autoCapitalize="words" {...form.field('name')} />
      <SegmentedField
        label={t`Country and currency`}
        options={Country.options.map((value) => ({ value, label: countryNames[value] }))}
        hint={countryHints[form.values.country ?? 'US']}
        {...form.field('country')}
      />
      {form.values.country === 'CA' && <RegistrationFields form={form} />}
      <TextField
        label={t`Vehicle`}
        placeholder={unnamedVehicle}
        hint={t`Its name goes on your mileage log.`}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={vehicleName}
        onChange={setVehicleName}
      />
      <Button label={t`Continue`} onPress={save} />
      <Button variant="quiet" label={t`Sign out`} onPress={signOut} />
    </StepScreen>
  );
}
