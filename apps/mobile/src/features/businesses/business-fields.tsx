import { useLingui } from '@lingui/react/macro';
import type { BusinessFields as Fields, BusinessInput } from '@mileage/core/books/business-form';
import { COUNTRIES, Country } from '@mileage/core/country';
import { REGIONS } from '@mileage/core/regions';
import Lock from 'lucide-react-native/icons/lock';
import { useDevice } from '../../runtime';
import {
  DateField,
  type Form,
  ListRow,
  NumberField,
  Section,
  SegmentedField,
  SelectField,
  TextField,
  useFormat,
} from '../../ui';
import { useCountryNames } from './use-country-names';
import { useTimeZones } from './use-time-zones';

function RegionField({ form }: { form: Form<BusinessInput, Fields> }) {
  const { t } = useLingui();
  const { language } = useFormat();
  const country = form.values.country ?? 'US';
  const regions = Object.entries(REGIONS[country])
    .map(([value, name]) => ({ value, label: name[language] }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return (
    <SelectField
      label={country === 'CA' ? t`Province or territory` : t`State`}
      options={regions}
      {...form.field('region')}
    />
  );
}

export function RegistrationFields({ form }: { form: Form<BusinessInput, Fields> }) {
  const { t } = useLingui();
  const { registration } = form.values;
  return (
    <>
      <SegmentedField
        label={t`Registered for GST/HST`}
        options={[
          { value: 'none', label: t`No` },
          { value: 'current', label: t`Yes` },
          { value: 'ended', label: t`Formerly` },
        ]}
        {...form.field('registration')}
      />
      {/* The province sets the rate. */}
      {registration !== 'none' && <RegionField form={form} />}
      {registration !== 'none' && (
        <DateField
          label={t`Registered since`}
          hint={t`From this day, the GST, HST and QST that you enter stay out of your profit. Earlier transactions don’t change.`}
          {...form.field('registeredFrom')}
        />
      )}
      {registration === 'ended' && (
        <DateField label={t`Last day of registration`} {...form.field('registeredTo')} />
      )}
    </>
  );
}

export function BusinessFields({
  form,
  isCountryLocked,
}: {
  form: Form<BusinessInput, Fields>;
  isCountryLocked: boolean;
}) {
  const { t } = useLingui();
  const countryNames = useCountryNames();
  const country = form.values.country ?? 'US';
  const isCanadian = country === 'CA';
  const isRegistrant = isCanadian && form.values.registration !== 'none';
  const timeZones = useTimeZones(country, form.values.timeZone, useDevice().clock.timeZone());
  const nameOf = (value: Country) => `${countryNames[value]} · ${COUNTRIES[value].currency}`;

  return (
    <>
      <TextField label={t`Business name`} autoCapitalize="words" {...form.field('name')} />
      {isCountryLocked ? (
        <ListRow
          icon={Lock}
          title={nameOf(country)}
          detail={t`The country and currency are fixed once a business has records.`}
        />
      ) : (
        <SegmentedField
          label={t`Country and currency`}
          options={Country.options.map((value) => ({ value, label: nameOf(value) }))}
          {...form.field('country')}
        />
      )}
      <Section title={t`Sales tax`} gap="lg">
        {isCanadian && <RegistrationFields form={form} />}
        {COUNTRIES[country].hasPayments && (
          <NumberField
            label={t`Rate that you charge`}
            unit="%"
            placeholder="0"
            {...form.field('salesTaxPercent')}
          />
        )}
      </Section>
      <Section title={t`Address`} gap="lg">
        <TextField label={t`Street`} autoComplete="street-address" {...form.field('street')} />
        <TextField label={t`City`} autoCapitalize="words" {...form.field('city')} />
        {!isRegistrant && <RegionField form={form} />}
        <TextField
          label={isCanadian ? t`Postal code` : t`ZIP code`}
          autoComplete="postal-code"
          autoCapitalize="characters"
          {...form.field('postalCode')}
        />
        <SelectField label={t`Time zone`} options={timeZones} {...form.field('timeZone')} />
      </Section>
    </>
  );
}
