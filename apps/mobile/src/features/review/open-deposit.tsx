import { useLingui } from '@lingui/react/macro';
import type { Id } from '@mileage/core/id';
import { depositOf } from '@mileage/core/matching/deposits';
import type { OpenDeposit } from '@mileage/core/matching/match';
import { acceptMatch, dismissMatch } from '@mileage/core/matching/resolve';
import { sumAmounts } from '@mileage/core/money';
import { xor } from 'es-toolkit';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { useEdit } from '../../runtime';
import { Amount, Button, Column, ListRow, Row, Section, Text, useFormat } from '../../ui';
import { EntryRow } from '../transactions/entry-row';
import { useEntryWords } from '../transactions/use-entry-words';

/** A deposit that may hold some of the owner's payments. Only the owner can tell which. */
export function OpenDepositQuestion({ deposit }: { deposit: OpenDeposit }) {
  const { t } = useLingui();
  const format = useFormat();
  const words = useEntryWords();
  const edit = useEdit();
  const [chosenIds, setChosenIds] = useState<Id[]>();
  const [line] = deposit.entries;
  const chosen = deposit.choices.filter(({ id }) => chosenIds?.includes(id));
  const match = depositOf(line, chosen);
  const [sum, total] = [format.money(sumAmounts(chosen)), format.money(line.amountCents)];

  return (
    <Section title={t`What is in this deposit?`} gap="md">
      <EntryRow entry={line} detail={format.day(line.date)} />
      <Text variant="small" tone="muted">
        {t`It may hold payments that are in your books already. Choose them, so that the money counts once.`}
      </Text>
      {chosenIds && (
        <>
          <Column>
            {deposit.choices.map((payment) => (
              <ListRow
                key={payment.id}
                role="checkbox"
                aria-checked={chosen.includes(payment)}
                icon={chosen.includes(payment) ? SquareCheck : Square}
                title={words.title(payment)}
                detail={format.day(payment.date)}
                trailing={<Amount cents={payment.amountCents} />}
                onPress={() => setChosenIds(xor(chosenIds, [payment.id]))}
              />
            ))}
          </Column>
          <Text variant="strong" tabular>{t`${sum} of ${total} chosen`}</Text>
        </>
      )}
      <Row gap="sm" wrap>
        <Button
          grow
          variant="secondary"
          label={t`It’s other money`}
          onPress={() => edit(dismissMatch(deposit), t`Kept separate`)}
        />
        {chosenIds ? (
          <Button
            grow
            label={t`Join them`}
            disabled={!match}
            onPress={() => match && edit(acceptMatch(match), t`Joined to the deposit`)}
          />
        ) : (
          <Button grow label={t`Choose payments`} onPress={() => setChosenIds([])} />
        )}
      </Row>
    </Section>
  );
}
