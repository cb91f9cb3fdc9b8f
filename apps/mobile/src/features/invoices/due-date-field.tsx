import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { addDays } from '@mileage/core/day';
import { USUAL_DAYS_TO_PAY } from '@mileage/core/invoices/standing';
import type { ComponentProps } from 'react';
import { Column, DateField, Segmented } from '../../ui';
import { useBusinessDay } from './use-business-day';

export function DueDateField(field: Omit<ComponentProps<typeof DateField>, 'label'>) {
  const { t } = useLingui();
  const today = useBusinessDay();
  const terms = USUAL_DAYS_TO_PAY.map((days) => ({
    value: addDays(today, days),
    label: t`${plural(days, { 0: 'Today', one: '# day', other: '# days' })}`,
  }));
  return (
    <Column gap="sm">
      <DateField label={t`Due date`} {...field} />
      <Segmented
        label={t`Time to pay`}
        options={terms}
        value={terms.find(({ value }) => value === field.value)?.value}
        onChange={field.onChange}
      />
    </Column>
  );
}
