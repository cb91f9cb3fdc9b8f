import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { directionOf } from '@mileage/core/books/ledger';
import {
  type Alike,
  confirmAs,
  confirmProposals,
  type Decision,
  type EntryItem,
  isSameDecision,
  lacksAmount,
} from '@mileage/core/books/review';
import { inCategory } from '@mileage/core/categorize/suggestion';
import { sumCents } from '@mileage/core/money';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  IconButton,
  OptionSheet,
  Row,
  showError,
  space,
  useFormat,
  useTextScale,
} from '../../ui';
import { useCategoryOptions } from '../transactions/category-field';
import { entryHref } from '../transactions/links';
import { useEntryWords } from '../transactions/use-entry-words';
import { FeeSheet } from './fee-sheet';
import { reviewHref } from './links';
import { SuggestionRow } from './suggestion-row';
import { confirmedWords, useConfirm } from './use-confirm';
import { useReasonWords } from './use-reason-words';
import { useSettle } from './use-settle';

/** With less room than this, the category takes a line of its own. */
const CHOICE_WIDTH = 140;

/** Choosing here confirms the entry, so a correction takes two taps. */
function CategorySheet({ items, onClose }: { items: Alike<EntryItem>; onClose: () => void }) {
  const { t } = useLingui();
  const [{ id, entry, proposal }, ...others] = items;
  const count = items.length;
  const name = useEntryWords().title(entry);
  const settle = useSettle();

  function decide(decision: Decision) {
    const isCorrection = !isSameDecision(decision, proposal);
    onClose();
    settle({
      id,
      change: confirmAs(id, decision),
      others: others.map((other) => confirmAs(other.id, decision)),
      message: confirmedWords(count),
      isCorrection,
    }).catch(showError);
  }

  return (
    <OptionSheet
      title={count > 1 ? t`Confirm all ${count} as` : t`Confirm “${name}” as`}
      options={useCategoryOptions(directionOf(entry.amountCents))}
      value={proposal?.isBusiness ? proposal.categoryKey : null}
      onChange={(categoryKey) => decide(inCategory(categoryKey, proposal?.splits))}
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

/** A pending entry or several like it, with the suggested category and the reason for it. */
export function PendingEntry({ items }: { items: Alike<EntryItem> }) {
  const { t } = useLingui();
  const format = useFormat();
  const words = useEntryWords();
  const reasonWords = useReasonWords();
  const textScale = useTextScale();
  const confirmEntries = useConfirm();
  const [sheet, setSheet] = useState<'category' | 'fee'>();
  const [{ id, entry, proposal }] = items;
  const count = items.length;
  const total = sumCents(items.map((item) => item.entry.amountCents));
  const day = format.day((items.at(-1)?.entry ?? entry).date);
  const when =
    count > 1
      ? t`${plural(count, { one: `# transaction since ${day}`, other: `# transactions since ${day}` })}`
      : day;
  const name = words.title(entry);
  const isUnread = lacksAmount(entry);
  const missing = isUnread ? t`Fill in the amount` : t`Choose a category`;
  const openEditor = () => router.push(entryHref(id));
  const showAll = () => router.push(reviewHref(items.map((item) => item.id)));
  const closeSheet = () => setSheet(undefined);

  return (
    <SuggestionRow
      name={name}
      detail={proposal ? `${when} · ${reasonWords(proposal)}` : when}
      totalCents={isUnread ? null : total}
      canConfirm={proposal !== null}
      onConfirm={() => confirmEntries(confirmProposals(items))}
    >
      <Row wrap style={[styles.choices, { flexBasis: CHOICE_WIDTH * textScale }]}>
        <Chip
          label={proposal ? words.decision({ ...entry, ...proposal }) : missing}
          icon={ChevronDown}
          onPress={isUnread || entry.splits ? openEditor : () => setSheet('category')}
        />
        {proposal?.reason.kind === 'net-payout' && (
          <Button
            variant="quiet"
            label={t`Add the fee`}
            onPress={count > 1 ? showAll : () => setSheet('fee')}
          />
        )}
      </Row>
      {count > 1 ? (
        <IconButton icon={List} label={t`Review ${name} one by one`} onPress={showAll} />
      ) : (
        <IconButton icon={Pencil} label={t`Edit ${name}`} onPress={openEditor} />
      )}
      {sheet === 'category' && <CategorySheet items={items} onClose={closeSheet} />}
      {sheet === 'fee' && <FeeSheet payout={entry} onClose={closeSheet} />}
    </SuggestionRow>
  );
}

const styles = StyleSheet.create({
  choices: { flexGrow: 1, flexShrink: 1, columnGap: space.lg },
});
