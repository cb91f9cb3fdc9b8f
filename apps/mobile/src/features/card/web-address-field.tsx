import { useLingui } from '@lingui/react/macro';
import { normalizeWebAddress } from '@mileage/core/card/web-address';
import { TextField, type TextFieldProps } from '../../ui';

export function WebAddressField({ error, ...field }: TextFieldProps) {
  const { t } = useLingui();
  const isUnreadable = error && !normalizeWebAddress(field.value ?? '');
  return (
    <TextField
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
      error={isUnreadable ? t`Enter a web address, such as example.com.` : error}
    />
  );
}
