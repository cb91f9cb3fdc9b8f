import type { Id } from '@mileage/core/id';
import { MAX_NAME_LENGTH } from '@mileage/core/records/fields';
import { fold } from '@mileage/core/words';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLive } from '../../runtime';
import { Chip, Column, type FieldProps, Row, space, TextField } from '../../ui';
import { recentMerchants } from './queries';

const MAX_COMPLETIONS = 3;

/** Completes a name from the business's recent entries. */
export function MerchantField({ businessId, ...field }: FieldProps<string> & { businessId: Id }) {
  const [typed, setTyped] = useState('');
  const { data: merchants } = useLive(recentMerchants, businessId);
  const known = useMemo(
    () => (merchants ?? []).map((name) => ({ name, words: ` ${fold(name)}` })),
    [merchants],
  );
  const start = fold(typed);
  const completions = known
    .filter(({ name, words }) => start && name !== typed && words.includes(` ${start}`))
    .slice(0, MAX_COMPLETIONS);

  function change(name: string, search: string) {
    setTyped(search);
    field.onChange(name);
  }

  return (
    <Column>
      <TextField
        {...field}
        onChange={(text) => change(text, text)}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Row wrap style={styles.completions}>
        {completions.map(({ name }) => (
          <Chip key={name} label={name} onPress={() => change(name, '')} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ completions: { columnGap: space.sm } });
