import { useLingui } from '@lingui/react/macro';
import { uniq } from 'es-toolkit';
import { useBusiness, useLive } from '../../runtime';
import { Chip, Column, type FieldProps, TextField } from '../../ui';
import { Offers } from './offers';
import { listRecentPurposes } from './queries';

/** Offers the recent purposes, narrowed by what has been typed. */
export function PurposeField(field: Omit<FieldProps<string>, 'label'>) {
  const { t } = useLingui();
  const recent = useLive(listRecentPurposes, useBusiness().id).data ?? [];
  const known = uniq([...recent, t`Client visit`, t`Job site`, t`Delivery`, t`Buying supplies`]);
  const typed = field.value && !known.includes(field.value) ? field.value.toLowerCase() : '';
  const offered = known.filter((purpose) => purpose.toLowerCase().includes(typed));
  return (
    <Column>
      <TextField label={t`Purpose`} {...field} />
      <Offers>
        {offered.map((purpose) => (
          <Chip
            key={purpose}
            label={purpose}
            selected={purpose === field.value}
            onPress={() => field.onChange(purpose)}
          />
        ))}
      </Offers>
    </Column>
  );
}
