import { useLingui } from '@lingui/react/macro';
import { directionOf } from '@mileage/core/books/ledger';
import {
  confirmAs,
  type Decision,
  type EntryItem,
  isSameDecision,
} from '@mileage/core/books/review';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Amount,
  Button,
  Chip,
  Column,
  IconButton,
  OptionSheet,
  Row,
  Rule,
  showError,
  space,
  Text,
  useFormat,
} from '../../ui';
import { useCategoryOptions } from '../transactions/category-field';
import { entryHref } from '../transactions/links';
import { useEntryWords } from '../transactions/use-entry-words';
import { FeeSheet } from './fee-sheet';
import { useConfirm } from './use-confirm';
import { useReasonWords } from './use-reason-words';
import { useSettle } from './use-settle';

/** Choosing here confirms the entry, so a correction takes two taps. */
function CategorySheet({
  item: { id, entry, proposal },
  onClose,
}: {
  item: EntryItem;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const settle = useSettle();

  function decide(decision: Decision) {
    const isCorrection = !isSameDecision(decision, proposal);
    onClose();
    settle({
      id,
      change: confirmAs(id, decision),
      message: t`Transaction confirmed`,
      isCorrection,
    }).catch(showError);
  }

  return (
    <OptionSheet
      title={t`Confirm as`}
      options={useCategoryOptions(directionOf(entry.amountCents))}
      value={proposal?.isBusiness ? proposal.categoryKey : null}
      onChange={(categoryKey) => decide({ categoryKey, isBusiness: true })}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t`This is personal`}
          onPress={() => decide({ categoryKey: null, isBusiness: false })}
        />
      }
    />
  );
}

/** A pending entry, with its suggested category and the reason for it. */
export function PendingEntry({ item }: { item: EntryItem }) {
  const { t } = useLingui();
  const format = useFormat();
  const words = useEntryWords();
  const reasonWords = useReasonWords();
  const confirmEntries = useConfirm();
  const [sheet, setSheet] = useState<'category' | 'fee'>();
  const { id, entry, proposal } = item;
  const name = words.title(entry);
  const isUnread = entry.amountCents === 0;
  const missing = isUnread ? t`Fill in the amount` : t`Choose a category`;
  const openEditor = () => router.push(entryHref(id));
  const closeSheet = () => setSheet(undefined);

  return (
    <Column role="group" aria-label={name} gap="sm" style={styles.item}>
      <Column>
        <Row gap="md" align="flex-start">
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {!isUnread && <Amount signed cents={entry.amountCents} />}
        </Row>
        <Text variant="small" tone="muted">
          {format.day(entry.date)}
          {proposal && ` · ${reasonWords(proposal.reason)}`}
        </Text>
      </Column>
      <Row gap="sm">
        <Row grow wrap style={styles.choices}>
          <Chip
            label={proposal ? words.decision({ ...entry, ...proposal }) : missing}
            icon={ChevronDown}
            onPress={isUnread || entry.splits ? openEditor : () => setSheet('category')}
          />
          {proposal?.reason.kind === 'net-payout' && (
            <Button variant="quiet" label={t`Add the fee`} onPress={() => setSheet('fee')} />
          )}
        </Row>
        <IconButton icon={Pencil} label={t`Edit ${name}`} onPress={openEditor} />
        <IconButton
          variant="secondary"
          icon={Check}
          label={t`Confirm ${name}`}
          disabled={!proposal}
          onPress={() => proposal && confirmEntries([confirmAs(id, proposal)])}
        />
      </Row>
      <Rule />
      {sheet === 'category' && <CategorySheet item={item} onClose={closeSheet} />}
      {sheet === 'fee' && <FeeSheet payout={entry} onClose={closeSheet} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: space.md },
  name: { flex: 1 },
  choices: { columnGap: space.lg },
});
