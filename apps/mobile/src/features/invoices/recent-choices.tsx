import { fold } from '@mileage/core/words';
import { uniqBy } from 'es-toolkit';
import { Chip, Row, space } from '../../ui';

const MOST_SHOWN = 3;

interface RecentChoicesProps<Choice> {
  /** Newest first. */
  choices: readonly Choice[];
  nameOf: (choice: Choice) => string;
  typed: string | null;
  onChoose: (choice: Choice) => void;
}

/** What earlier invoices held that fits what has been typed so far. */
export function RecentChoices<Choice>({
  choices,
  nameOf,
  typed,
  onChoose,
}: RecentChoicesProps<Choice>) {
  const wanted = fold(typed ?? '');
  const fitting = uniqBy(choices, nameOf).filter((choice) => fold(nameOf(choice)).includes(wanted));
  return (
    <Row wrap style={{ columnGap: space.sm }}>
      {fitting.slice(0, MOST_SHOWN).map((choice) => (
        <Chip key={nameOf(choice)} label={nameOf(choice)} onPress={() => onChoose(choice)} />
      ))}
    </Row>
  );
}
