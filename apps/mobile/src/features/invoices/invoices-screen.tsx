import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useBusiness, usePaged } from '../../runtime';
import {
  Amount,
  EmptyState,
  Figure,
  IconButton,
  Loaded,
  type Option,
  Screen,
  Segmented,
  VirtualList,
} from '../../ui';
import { InvoiceRow } from './invoice-row';
import { openNewInvoice, OverdueLine, useReceivables } from './invoices-summary';
import { type InvoiceView, listInvoices } from './queries';

export function InvoicesScreen() {
  const { t } = useLingui();
  const [view, setView] = useState<InvoiceView>('all');
  const { query, loadMore } = usePaged(listInvoices, useBusiness().id, view);
  const receivables = useReceivables();
  const views: Option<InvoiceView>[] = [
    { value: 'all', label: t({ message: 'All', context: 'invoices' }) },
    { value: 'unpaid', label: t({ message: 'Unpaid', context: 'invoices' }) },
    { value: 'paid', label: t({ message: 'Paid', context: 'invoices' }) },
    { value: 'draft', label: t`Drafts` },
  ];

  const header = (
    <>
      <Figure label={t`Owed to you`}>
        {receivables && <Amount variant="figure" cents={receivables.unpaidCents} />}
        <OverdueLine />
      </Figure>
      <Segmented label={t`Invoices to show`} options={views} value={view} onChange={setView} />
    </>
  );
  const empty =
    view === 'all' ? (
      <EmptyState
        title={t`No invoices yet`}
        message={t`Customers pay them online, by card or bank transfer.`}
        action={{ label: t`Write your first invoice`, onPress: openNewInvoice }}
      />
    ) : (
      <EmptyState icon={SearchX} title={t`No invoices of this kind`} />
    );
  return (
    <Screen
      title={t`Invoices`}
      scroll={false}
      actions={<IconButton icon={Plus} label={t`New invoice`} onPress={openNewInvoice} />}
    >
      <VirtualList
        data={query.data ?? []}
        estimatedItemSize={68}
        keyExtractor={({ id }) => id}
        renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
        onEndReached={loadMore}
        header={header}
        empty={<Loaded query={query}>{() => empty}</Loaded>}
      />
    </Screen>
  );
}
