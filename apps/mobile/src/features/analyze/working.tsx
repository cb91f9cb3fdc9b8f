import type { EntryFilter } from '@mileage/core/books/filter';
import { Row, size, space, Text, themedStyles, Touchable } from '../../ui';
import { openEntries } from './charts/series';

interface StepProps {
  /** What is done with this line's value. */
  sign?: '+' | '−' | '÷' | '=';
  label: string;
  value: string;
  /** The entries behind the value. */
  filter?: EntryFilter;
}

/** One line of a sum, set out as on paper. */
export function Step({ sign, label, value, filter }: StepProps) {
  const styles = useStyles();
  const line = (
    <Row gap="sm" style={styles.step}>
      <Text variant="strong" tone="muted" style={styles.sign}>
        {sign}
      </Text>
      <Text variant={sign === '=' ? 'label' : 'small'} style={styles.label}>
        {label}
      </Text>
      <Text variant="label" tone={filter ? 'accent' : 'ink'} tabular>
        {value}
      </Text>
    </Row>
  );
  return filter ? <Touchable onPress={() => openEntries(filter)}>{line}</Touchable> : line;
}

/** What a sum comes to, with the words that follow it. */
export function Result({ value, words }: { value: string; words: string }) {
  const styles = useStyles();
  return (
    <Text tone="muted" style={styles.result}>
      <Text variant="title" tabular>
        {value}
      </Text>{' '}
      {words}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  step: {
    minHeight: size.target,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  sign: { minWidth: space.md },
  label: { flex: 1 },
  result: { lineHeight: 37 },
}));
