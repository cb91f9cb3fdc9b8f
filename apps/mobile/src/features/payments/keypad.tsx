import { useLingui } from '@lingui/react/macro';
import { clamp } from 'es-toolkit';
import Delete from 'lucide-react-native/icons/delete';
import { useWindowDimensions } from 'react-native';
import { Column, Icon, Row, size, Text, themedStyles, Touchable } from '../../ui';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['00', '0', 'erase'],
];

/** What the title, amount, tax switch and button take. The keys share the rest, down to the thumb. */
const HEIGHT_OF_THE_REST = 400;

export function Keypad({ onKey }: { onKey: (key: string) => void }) {
  const { t } = useLingui();
  const styles = useStyles();
  const room = useWindowDimensions().height - HEIGHT_OF_THE_REST;
  const minHeight = clamp(room / ROWS.length, size.target, 2 * size.target);
  return (
    <Column>
      {ROWS.map((keys) => (
        <Row key={keys.join()} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={key === 'erase' ? t`Erase a digit` : key}
              onPress={() => onKey(key)}
              style={[styles.key, { minHeight }]}
            >
              {key === 'erase' ? (
                <Icon icon={Delete} size={28} />
              ) : (
                <Text variant="title">{key}</Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.hairline },
  key: { flex: 1, alignItems: 'center' },
}));
