import { useLingui } from '@lingui/react/macro';
import { type Cents, percentOf } from '@mileage/core/money';
import { TIP_PERCENTS } from '@mileage/core/payments/amounts';
import { Column, Row, size, space, Text, themedStyles, Touchable, useFormat } from '../../ui';

export type TipChoice = number | 'other';

interface TipTilesProps {
  saleCents: Cents;
  value: TipChoice;
  onChange: (choice: TipChoice) => void;
}

/** Large, because the customer reads and taps them on a phone that someone else is holding. */
export function TipTiles({ saleCents, value, onChange }: TipTilesProps) {
  const { t } = useLingui();
  const format = useFormat();
  const styles = useStyles();

  function tile(choice: TipChoice, label: string, amount?: string) {
    const isChosen = choice === value;
    return (
      <Touchable
        key={choice}
        role="radio"
        aria-label={label}
        aria-checked={isChosen}
        onPress={() => onChange(choice)}
        style={[styles.tile, isChosen && styles.chosen]}
      >
        <Text variant={amount ? 'heading' : 'strong'} tone={isChosen ? 'paper' : 'ink'}>
          {label}
        </Text>
        {amount !== undefined && (
          <Text tabular tone={isChosen ? 'paper' : 'muted'}>
            {amount}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Column role="radiogroup" aria-label={t`Tip`} gap="sm">
      <Row gap="sm" wrap>
        {TIP_PERCENTS.map((percent) =>
          tile(percent, format.rate(percent), format.money(percentOf(saleCents, percent))),
        )}
      </Row>
      <Row gap="sm" wrap>
        {tile(0, t`No tip`)}
        {tile('other', t`Other`)}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
    borderRadius: size.radius,
    backgroundColor: colors.wash,
  },
  chosen: { backgroundColor: colors.ink },
}));
