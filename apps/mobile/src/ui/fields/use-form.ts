import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { editedFields } from '@mileage/core/books/edited-fields';
import { useState } from 'react';
import { type FieldValues, useForm as useHookForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { noteAttempt } from './attempts';

/** Words for the rules that schemas in core state without any. A rule's own message wins. */
function issueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === null || issue.input === undefined) return t`Fill this in.`;
  if (Number.isNaN(issue.input)) return t`Enter a number, such as 12.50.`;
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return t`Enter an email address, such as name@example.com.`;
  }
  if (issue.code === 'too_small') {
    const least = Number(issue.minimum);
    return issue.origin === 'string' ? t`Use at least ${least} characters.` : t`This is too small.`;
  }
  if (issue.code === 'too_big') {
    const most = Number(issue.maximum);
    return issue.origin === 'string' ? t`Use at most ${most} characters.` : t`This is too large.`;
  }
  return t`This doesn’t look right.`;
}

/** While a form is being filled in, any field may be empty. */
export type FormValues<Input> = { [Name in keyof Input]: Input[Name] | null };

export interface Form<Input, Output> {
  values: FormValues<Input>;
  isDirty: boolean;
  /** The props that bind a field to this form. Blank text is held as null. */
  field: <Name extends keyof Input & string>(
    name: Name,
  ) => {
    value: Input[Name] | null;
    onChange: (value: Input[Name] | null) => void;
    error: string | undefined;
  };
  /** Sets the fields that the owner hasn't touched. */
  prefill: (values: Partial<FormValues<Input>>) => void;
  /** Those of `parsed` that the owner changed. Saving only these keeps what synced in meanwhile. */
  edited: (parsed: Output) => Partial<Output>;
  setError: (name: keyof Input & string, message: string) => void;
  /** Calls `save` with the parsed values, or shows each error beside its field. */
  submit: (save: (values: Output) => unknown, onInvalid?: () => void) => Promise<void>;
}

export function useForm<Input extends FieldValues, Output extends object>(
  schema: z.ZodType<Output, Input>,
  initial: NoInfer<FormValues<Input>>,
): Form<Input, Output> {
  const [opened] = useState(initial);
  const form = useHookForm<FieldValues, unknown, Output>({
    defaultValues: opened as FieldValues,
    resolver: zodResolver(schema as z.ZodType<Output, FieldValues>, { error: issueMessage }),
  });
  const values = useWatch({ control: form.control }) as FormValues<Input>;
  const { errors, isDirty, isSubmitted } = form.formState;

  return {
    values,
    isDirty,
    field: (name) => ({
      value: values[name],
      error: errors[name]?.message as string | undefined,
      onChange(value: unknown) {
        const isBlank = typeof value === 'string' && value.trim() === '';
        form.setValue<string>(name, isBlank ? null : value, {
          shouldDirty: true,
          shouldTouch: true,
          shouldValidate: isSubmitted,
        });
      },
    }),
    prefill(suggested) {
      for (const [name, value] of Object.entries(suggested)) {
        if (!form.getFieldState(name).isTouched) form.setValue(name, value);
      }
    },
    edited(parsed) {
      const { data: unedited } = schema.safeParse(opened);
      return unedited ? editedFields(unedited, parsed) : parsed;
    },
    setError(name, message) {
      form.setError(name, { message });
      noteAttempt();
    },
    async submit(save, onInvalid) {
      await form.handleSubmit((parsed) => save(parsed), onInvalid)();
      noteAttempt();
    },
  };
}
