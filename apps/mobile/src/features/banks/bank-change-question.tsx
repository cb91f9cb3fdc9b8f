import { useLingui } from '@lingui/react/macro';
import { acceptBankChange, dropQuestion } from '@mileage/core/bank/changes';
import type { BankChange } from '@mileage/core/records/bank-change';
import type { Transaction } from '@mileage/core/records/transaction';
import { useEdit } from '../../runtime';
import { Button, Column, Row, Section, Text, useFormat } from '../../ui';
import { EntryRow } from '../transactions/entry-row';

/** For the review queue. The entry counts as it stands until the owner answers. */
export function BankChangeQuestion({ change, entry }: { change: BankChange; entry: Transaction }) {
  const { t } = useLingui();
  const format = useFormat();
  const edit = useEdit();
  const { isRemoval, date, amountCents } = change;
  const [bookedDay, bankDay] = [format.day(entry.date), format.day(date)];
  return (
    <Section title={isRemoval ? t`Your bank removed this` : t`Your bank changed this`} gap="md">
      <Column>
        <EntryRow entry={entry} detail={t`${bookedDay} · In your books`} />
        {!isRemoval && (
          <EntryRow
            entry={{ ...entry, date, amountCents }}
            detail={t`${bankDay} · At your bank now`}
          />
        )}
      </Column>
      <Text variant="small" tone="muted">
        {t`Your books stay as they are until you answer.`}
      </Text>
      <Row gap="sm" wrap>
        <Button
          grow
          variant="secondary"
          label={t`Keep mine`}
          onPress={() => edit(dropQuestion(change), t`Transaction kept as it was`)}
        />
        <Button
          grow
          label={isRemoval ? t`Delete it` : t`Use the bank’s`}
          onPress={() => edit(acceptBankChange(change), t`Your books now match your bank`)}
        />
      </Row>
    </Section>
  );
}
