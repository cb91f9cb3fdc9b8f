import type { EntryFilter } from '@mileage/core/books/filter';
import { Beside, Row, size, space, Text, themedStyles, Touchable } from '../../ui';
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
  const figure = (
    <Text variant="label" tone={filter ? 'accent' : 'ink'} tabular>
      {value}
    </Text>
  );
  const line = (
    <Row gap="sm" style={styles.step}>
      <Text variant="strong" tone="muted" style={styles.sign}>
        {sign}
      </Text>
      <Beside end={figure} style={styles.label}>
        <Text variant={sign === '=' ? 'label' : 'small'}>{label}</Text>
      </Beside>
    </Row>
  );
  return filter ? <Touchable onPress={() => openEntries(filter)}>{line}</Touchable> : line;
}

/** The sign is half as tall as a digit, so it is set larger. */
export const ENDLESS = '∞';

/** What a sum comes to, with the words that follow it. */
export function Result({ value, words }: { value: string; words: string }) {
  const styles = useStyles();
  return (
    <Row wrap align="baseline" accessible style={styles.result}>
      <Text variant={value === ENDLESS ? 'figure' : 'title'} tabular>
        {value}{' '}
      </Text>
      <Text tone="muted">{words}</Text>
    </Row>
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
  result: { columnGap: space.xs, marginBottom: space.sm },
}));
