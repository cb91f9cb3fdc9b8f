import { useLingui } from '@lingui/react/macro';
import { uniq } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useBusiness, useLive } from '../../runtime';
import { Chip, Column, type FieldProps, Row, space, TextField } from '../../ui';
import { listRecentPurposes } from './queries';

const SHOWN_PURPOSES = 4;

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
      <Row wrap style={styles.offers}>
        {offered.slice(0, SHOWN_PURPOSES).map((purpose) => (
          <Chip
            key={purpose}
            label={purpose}
            selected={purpose === field.value}
            onPress={() => field.onChange(purpose)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ offers: { columnGap: space.sm } });
