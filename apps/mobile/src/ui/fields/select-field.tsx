import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { type Option, Segmented } from '../choice';
import { OptionSheet } from '../sheet';
import { Field, type FieldProps, PickerField } from './field';

interface ChoiceFieldProps<Value> extends FieldProps<NoInfer<Value>> {
  options: readonly Option<Value>[];
}

export function SelectField<const Value>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: ChoiceFieldProps<Value> & { placeholder?: string; disabled?: boolean }) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...field}
        text={chosen?.label}
        placeholder={placeholder ?? t`Choose`}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SegmentedField<const Value>({
  options,
  value,
  onChange,
  ...labels
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...labels}>
      <Segmented label={labels.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
