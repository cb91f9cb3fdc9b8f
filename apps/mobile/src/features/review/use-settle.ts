import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { confirmAs } from '@mileage/core/books/review';
import { businessPercentOf } from '@mileage/core/books/sharing';
import type { Id } from '@mileage/core/id';
import type { Match } from '@mileage/core/matching/match';
import { acceptMatch } from '@mileage/core/matching/resolve';
import type { Change } from '@mileage/core/records/changes';
import type { Transaction } from '@mileage/core/records/transaction';
import { router } from 'expo-router';
import { useEdit, useStore } from '../../runtime';
import { confirm, showError, showToast, useFormat } from '../../ui';
import { useEntryWords } from '../transactions/use-entry-words';
import { reviewHref } from './links';
import { findMatchOf } from './match-queries';
import { similarPending } from './queries';
import { saveCorrection } from './save-correction';
import { useConfirm } from './use-confirm';

interface Settlement {
  id: Id;
  /** Confirms the entry. */
  change: Change;
  /** Confirm the other entries of its group. */
  others?: Change[];
  message: string;
  /** The owner chose something other than what was suggested. */
  isCorrection: boolean;
}

interface Offer {
  title: string;
  message: string;
  confirmLabel: string;
  accept: () => unknown;
}

/** Finds the one thing worth offering after an entry is confirmed, if there is one. */
function useOffers() {
  const { t } = useLingui();
  const store = useStore();
  const edit = useEdit();
  const format = useFormat();
  const words = useEntryWords();
  const confirmEntries = useConfirm();

  function toJoin(match: Match) {
    const line = match.entries[1];
    const merchant = words.title(line);
    const [amount, day] = [format.money(line.amountCents), format.day(line.date)];
    return {
      title: t`Already on your statement?`,
      message: t`Your bank shows ${merchant}, ${amount}, on ${day}. If that is the same one, join them so that it counts once.`,
      confirmLabel: t`Join them`,
      accept: () => edit(acceptMatch(match), t`Joined into one transaction`),
    };
  }

  function toLookAt({ entries: [line, ...payments] }: Match) {
    const [amount, day] = [format.money(line.amountCents), format.day(line.date)];
    const count = payments.length;
    return {
      title: t`Deposited together?`,
      message: t`Your deposit of ${amount} on ${day} equals ${count} payments that you entered. Join them so that the money counts once.`,
      confirmLabel: t`See them`,
      accept: () => router.push(reviewHref([line.id])),
    };
  }

  function toFix(similar: Transaction[], entry: Transaction) {
    const [count, merchant, category] = [similar.length, words.title(entry), words.decision(entry)];
    return {
      title: t`Fix the others too?`,
      message: t`${plural(count, {
        one: `# more transaction from ${merchant} is waiting. Confirm it as “${category}”?`,
        other: `# more transactions from ${merchant} are waiting. Confirm them as “${category}”?`,
      })}`,
      confirmLabel: t`Confirm ${count} more`,
      accept: () => confirmEntries(similar.map(({ id }) => confirmAs(id, entry))),
    };
  }

  return async ({ id, isCorrection }: Settlement): Promise<Offer | null> => {
    const { entry, match } = await findMatchOf(store, id);
    if (!entry) return null;
    // If its other half is confirmed too, the queue would never bring the two together.
    if (match?.kind === 'join') return toJoin(match);
    if (match?.kind === 'deposit') return toLookAt(match);
    // A share such as 60% fits the merchant's other bills. A purchase's parts don't.
    const isLesson = entry.splits ? businessPercentOf(entry.splits) !== null : isCorrection;
    const similar = isLesson ? await similarPending(store, entry) : [];
    return similar.length > 0 ? toFix(similar, entry) : null;
  };
}

/** Confirms one entry, then offers to join it to its bank line or to fix similar entries. */
export function useSettle() {
  const { t } = useLingui();
  const store = useStore();
  const offerAfter = useOffers();

  async function followUp(settlement: Settlement, onDeclined: () => void) {
    const offer = await offerAfter(settlement);
    if (!offer) return;
    if (await confirm({ ...offer, cancelLabel: t`Not now`, variant: 'primary' }))
      await offer.accept();
    else onDeclined();
  }

  return async (settlement: Settlement) => {
    const { id, change, others = [], message, isCorrection } = settlement;
    const changes = [change, ...others];
    const undo = await (isCorrection
      ? saveCorrection(store, id, ...changes)
      : store.write(changes));
    // The question covers the offer to undo, so that is shown again afterwards.
    const announce = () => showToast({ message, undo });
    announce();
    followUp(settlement, announce).catch(showError);
  };
}
