import { useLingui } from '@lingui/react/macro';
import { Country } from '@mileage/core/country';
import { Name } from '@mileage/core/records/fields';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { useDevice, useStore } from '../../runtime';
import { Button, SegmentedField, StepScreen, TextField, useForm } from '../../ui';
import { useAccountChange } from '../accounts/use-account-change';
import { startBusiness } from '../businesses/start-business';
import { useCountryNames } from '../businesses/use-country-names';

const FirstBusiness = z.object({ name: Name, country: Country, vehicleName: Name.nullable() });

export function FirstBusinessScreen() {
  const { t } = useLingui();
  const store = useStore();
  const { clock } = useDevice();
  const { signOut } = useAccountChange();
  const countryNames = useCountryNames();
  const form = useForm(FirstBusiness, {
    name: null,
    country: Country.catch('US').parse(getLocales()[0].regionCode),
    vehicleName: null,
  });
  const unnamedVehicle = t`My vehicle`;
  const countryHints = {
    US: t`US dollars, miles and Schedule C.`,
    CA: t`Canadian dollars, kilometers and form T2125.`,
  };

  const save = () =>
    form.submit(({ vehicleName, ...business }) =>
      startBusiness(
        store,
        { ...business, timeZone: clock.timeZone() },
        vehicleName ?? unnamedVehicle,
      ),
    );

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
      <TextField
        label={t`Vehicle`}
        placeholder={unnamedVehicle}
        hint={t`Its name goes on your mileage log.`}
        autoCapitalize="words"
        {...form.field('vehicleName')}
      />
      <Button label={t`Continue`} onPress={save} />
      <Button variant="quiet" label={t`Sign out`} onPress={signOut} />
    </StepScreen>
  );
}
