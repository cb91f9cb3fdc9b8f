import { useLingui } from '@lingui/react/macro';
import { editedFields, type EntryFields as Fields, fieldsOf } from '@mileage/core/books/entry-form';
import { remove, update, upsert } from '@mileage/core/records/changes';
import type { Transaction } from '@mileage/core/records/transaction';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useBusiness, useBusinesses, useEdit, useStore, useToday } from '../../runtime';
import { Button, Column, IconButton, Row, Screen, useIsWide, useLeave } from '../../ui';
import { type Doubt, EntryFields } from './entry-fields';
import { useEntryForm } from './use-entry-form';

interface EntryEditorProps {
  title: string;
  /** The saved entry to edit. Only what the owner changes is written. */
  entry?: Transaction;
  /** Or what a new entry starts with, its id and links included. Every field is written. */
  draft?: Partial<Transaction>;
  /** What a receipt says. It may come late, and never replaces what the owner has typed. */
  reading?: Partial<Fields>;
  doubtful?: readonly Doubt[];
  /** Stands above the form on a phone, and beside it on a wide screen. */
  picture?: ReactNode;
  /** Follows the form. */
  children?: ReactNode;
  /** Leads on after a save, in place of going back. */
  onSaved?: () => void;
}

export function EntryEditor({
  title,
  entry,
  draft,
  reading,
  doubtful,
  picture,
  children,
  onSaved,
}: EntryEditorProps) {
  const { t } = useLingui();
  const store = useStore();
  const edit = useEdit();
  const start = { date: useToday(), ...(entry ?? draft) };
  const current = useBusiness();
  const business = useBusinesses().find(({ id }) => id === start.businessId) ?? current;
  const [opened] = useState(entry);
  const [id] = useState(() => start.id ?? store.newId());
  const form = useEntryForm(start, reading);
  const leave = useLeave(form.isDirty);
  const isBeside = useIsWide() && picture !== undefined;

  const save = (status: Transaction['status']) =>
    form.submit(async (values) => {
      const fields = fieldsOf(values);
      const change = opened
        ? update('transactions', id, { ...editedFields(opened, fields), status, deletedAt: null })
        : upsert('transactions', {
            source: 'manual',
            ...draft,
            ...fields,
            id,
            businessId: business.id,
            status,
          });
      await edit([change], status === 'pending' ? t`Saved for review` : t`Transaction saved`);
      leave(onSaved);
    });

  async function discard() {
    await edit([remove('transactions', id)], t`Transaction deleted`);
    leave();
  }

  const footer = (
    <Row gap="sm" align="stretch" wrap>
      {opened?.status !== 'confirmed' && (
        <Button variant="secondary" label={t`Review later`} onPress={() => save('pending')} />
      )}
      <Button
        grow
        label={opened?.status === 'pending' ? t`Confirm` : t`Save`}
        onPress={() => save('confirmed')}
      />
    </Row>
  );

  return (
    <Screen
      title={title}
      actions={opened && <IconButton icon={Trash} label={t`Delete`} onPress={discard} />}
      footer={footer}
    >
      <Column gap="xl" style={isBeside && { flexDirection: 'row' }}>
        {picture !== undefined && <Column grow={isBeside}>{picture}</Column>}
        <Column gap="lg" grow={isBeside}>
          <EntryFields
            form={form}
            business={business}
            doubtful={doubtful}
            opensOnAmount={!opened && !picture}
          />
          {children}
        </Column>
      </Column>
    </Screen>
  );
}
