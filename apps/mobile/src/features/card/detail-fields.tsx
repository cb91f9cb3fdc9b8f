import { useLingui } from '@lingui/react/macro';
import type { CardInput } from '@mileage/core/card/form';
import { type Form, TextField } from '../../ui';
import { EmailField } from '../accounts/form-parts';
import { WebAddressField } from './web-address-field';

export function DetailFields({ form }: { form: Pick<Form<CardInput, unknown>, 'field'> }) {
  const { t } = useLingui();
  const phone = form.field('phone');
  return (
    <>
      <TextField
        label={t`Name`}
        hint={t`Your own, or the business’s.`}
        autoCapitalize="words"
        autoComplete="name"
        {...form.field('name')}
      />
      <TextField label={t`Title or trade`} {...form.field('title')} />
      <TextField
        label={t`Phone`}
        inputMode="tel"
        autoComplete="tel"
        {...phone}
        error={phone.error && t`Enter a number with its area code, such as (512) 555-0142.`}
      />
      <EmailField {...form.field('email')} />
      <WebAddressField label={t`Website`} {...form.field('website')} />
    </>
  );
}
