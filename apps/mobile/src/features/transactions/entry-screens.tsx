import { useLingui } from '@lingui/react/macro';
import { Transaction } from '@mileage/core/records/transaction';
import { useLocalSearchParams } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Route from 'lucide-react-native/icons/route';
import { useLive } from '../../runtime';
import { Column, ListRow, RecordScreen } from '../../ui';
import { AttachReceiptRow, useEntryReceipt } from '../receipts/entry-receipt';
import { EntryEditor } from './entry-editor';
import { PaymentEntry } from './payment-entry';
import { findEntry } from './queries';

/** What a link may fill in, as a trip does for its parking. */
const Preset = Transaction.pick({ date: true, categoryKey: true, tripId: true, vehicleId: true })
  .partial()
  .catch({});

export function NewEntryScreen() {
  const { t } = useLingui();
  return <EntryEditor title={t`New transaction`} draft={Preset.parse(useLocalSearchParams())} />;
}

function Origin({ entry: { descriptor, tripId } }: { entry: Transaction }) {
  const { t } = useLingui();
  return (
    <Column>
      {descriptor ? (
        <ListRow icon={Landmark} title={t`On your statement`} detail={descriptor} />
      ) : null}
      {tripId && <ListRow icon={Route} title={t`Paid on a trip`} href={`/trip/${tripId}`} />}
    </Column>
  );
}

function SavedEntry({ entry }: { entry: Transaction }) {
  const { t } = useLingui();
  const receipt = useEntryReceipt(entry);
  if (entry.source === 'payment') return <PaymentEntry entry={entry} />;
  return (
    <EntryEditor title={t`Transaction`} entry={entry} {...receipt}>
      <AttachReceiptRow entry={entry} />
      <Origin entry={entry} />
    </EntryEditor>
  );
}

export function EntryScreen() {
  const { t } = useLingui();
  const query = useLive(findEntry, useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordScreen
      query={query}
      title={t`Transaction`}
      missing={t`This transaction is no longer in your books.`}
    >
      {(entry) => <SavedEntry key={entry.id} entry={entry} />}
    </RecordScreen>
  );
}
