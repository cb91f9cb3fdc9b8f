import { useLingui } from '@lingui/react/macro';
import { normalizeColor, paletteOf, SWATCHES } from '@mileage/core/card/palette';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Column, Field, type FieldProps, Row, TextField, Touchable } from '../../ui';

type Swatch = keyof typeof SWATCHES;

export function ColorField(field: Omit<FieldProps<string>, 'label'>) {
  const { t } = useLingui();
  const label = t`Color`;
  const chosen = normalizeColor(field.value ?? '');
  const swatches: [Swatch, name: string][] = [
    ['cobalt', t`Cobalt`],
    ['navy', t`Navy`],
    ['teal', t`Teal`],
    ['forest', t`Forest green`],
    ['gold', t`Gold`],
    ['orange', t`Orange`],
    ['crimson', t`Crimson`],
    ['plum', t`Plum`],
    ['rose', t`Pink`],
    ['charcoal', t`Charcoal`],
  ];
  return (
    <Column gap="lg">
      <Field label={label}>
        <Row role="radiogroup" aria-label={label} gap="sm" wrap>
          {swatches.map(([swatch, name]) => {
            const color = SWATCHES[swatch];
            return (
              <Touchable
                key={swatch}
                role="radio"
                aria-label={name}
                aria-checked={color === chosen}
                onPress={() => field.onChange(color)}
                style={[styles.swatch, { backgroundColor: color }]}
              >
                {color === chosen && <Check color={paletteOf(color).onFill} />}
              </Touchable>
            );
          })}
        </Row>
      </Field>
      <TextField
        label={t`Color code`}
        hint={t`Any color works. We adjust its shade where text would be hard to read.`}
        autoCapitalize="characters"
        autoCorrect={false}
        {...field}
        error={field.error && t`Enter a color code, such as #1238E0.`}
      />
    </Column>
  );
}

// Five to a row.
const styles = StyleSheet.create({
  swatch: { flexBasis: '17%', flexGrow: 1, alignItems: 'center' },
});
