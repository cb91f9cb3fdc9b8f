import { useLingui } from '@lingui/react/macro';
import type { CardDesign } from '@mileage/core/card/content';
import { firstDesign } from '@mileage/core/card/form';
import { CardTheme } from '@mileage/core/records/card';
import { ScrollView, View } from 'react-native';
import { useBusiness } from '../../runtime';
import { Field, size, space, Text, themedStyles, Touchable } from '../../ui';
import { CardFace } from './card-face';

/** Each sample is a real card, drawn at its full size and scaled down. */
const FULL = { width: 380, height: 232 };
const SCALE = 0.21;

interface ThemeFieldProps {
  design: CardDesign;
  onChange: (theme: CardTheme) => void;
}

export function ThemeField({ design, onChange }: ThemeFieldProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const label = t`Theme`;
  const sample = { ...firstDesign(useBusiness()), color: design.color };
  const names: Record<CardTheme, string> = {
    bold: t({ message: 'Bold', context: 'card theme' }),
    classic: t({ message: 'Classic', context: 'card theme' }),
    column: t({ message: 'Column', context: 'card theme' }),
    wave: t({ message: 'Wave', context: 'card theme' }),
    night: t({ message: 'Night', context: 'card theme' }),
  };
  return (
    <Field label={label}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        contentContainerStyle={styles.choices}
      >
        {CardTheme.options.map((theme) => (
          <Touchable
            key={theme}
            role="radio"
            aria-label={names[theme]}
            aria-checked={theme === design.theme}
            onPress={() => onChange(theme)}
            style={[styles.choice, theme === design.theme && styles.chosen]}
          >
            <View aria-hidden style={styles.window}>
              <View style={styles.sample}>
                <CardFace design={{ ...sample, theme }} />
              </View>
            </View>
            <Text variant="caption">{names[theme]}</Text>
          </Touchable>
        ))}
      </ScrollView>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  choices: { gap: space.sm },
  choice: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderWidth: size.rule,
    borderColor: colors.wash,
    backgroundColor: colors.wash,
  },
  chosen: { borderColor: colors.ink },
  window: { width: FULL.width * SCALE, height: FULL.height * SCALE, overflow: 'hidden' },
  sample: {
    position: 'absolute',
    width: FULL.width,
    transformOrigin: 'top left',
    transform: [{ scale: SCALE }],
  },
}));
