import { useLingui } from '@lingui/react/macro';
import type { Id } from '@mileage/core/id';
import type { Invoice } from '@mileage/core/records/invoice';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useLive, useStore } from '../../runtime';
import { RecordScreen } from '../../ui';
import { InvoiceEditor } from './invoice-editor';
import { findInvoice } from './queries';
import { SentInvoice } from './sent-invoice';

function DraftOrSent({ id, invoice }: { id: Id; invoice: Invoice | null }) {
  if (invoice && invoice.status !== 'draft') return <SentInvoice invoice={invoice} />;
  return <InvoiceEditor key={id} id={id} draft={invoice} />;
}

export function NewInvoiceScreen() {
  const [id] = useState(useStore().newId);
  return <DraftOrSent id={id} invoice={useLive(findInvoice, id).data ?? null} />;
}

export function InvoiceScreen() {
  const { t } = useLingui();
  const query = useLive(findInvoice, useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordScreen
      query={query}
      title={t`Invoice`}
      missing={t`This isn’t in this business’s books.`}
    >
      {(invoice) => <DraftOrSent id={invoice.id} invoice={invoice} />}
    </RecordScreen>
  );
}
