import { useLingui } from '@lingui/react/macro';
import { bookLike } from '@mileage/core/books/alike';
import {
  type EntryFields as Fields,
  fieldsOf,
  isMovable,
  saveEntry,
} from '@mileage/core/books/entry-form';
import { isSameDecision } from '@mileage/core/books/review';
import { remove, upsert } from '@mileage/core/records/changes';
import type { Transaction } from '@mileage/core/records/transaction';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useBusiness, useEdit, useStore, useToday } from '../../runtime';
import { Button, Column, IconButton, Row, Screen, useIsWide, useLeave } from '../../ui';
import { useSettle } from '../review/use-settle';
import { type Doubt, EntryFields } from './entry-fields';
import { useAlikeEntries } from './use-alike-entries';
import { useEditEntries } from './use-edit-entries';
import { useEntryForm } from './use-entry-form';

interface EntryEditorProps {
  title: string;
  /** The saved entry to edit. */
  entry?: Transaction;
  /** Without one, what a new entry starts with, its id and links included. */
  draft?: Partial<Transaction>;
  /** What a receipt says. It may come late, and never replaces what the owner has typed. */
  reading?: Partial<Fields>;
  doubtful?: readonly Doubt[];
  /** Stands above the form on a phone, and beside it on a wide screen. */
  picture?: ReactNode;
  /** Follows the form. */
  children?: ReactNode;
  /** Leads on after a save or a deletion, in place of going back. */
  onSaved?: () => void;
  /** Deletes what a draft stands for, and tells whether the owner agreed to that. */
  onDiscard?: () => Promise<boolean>;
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
  onDiscard,
}: EntryEditorProps) {
  const { t } = useLingui();
  const store = useStore();
  const edit = useEdit();
  const editEntries = useEditEntries();
  const settle = useSettle();
  const defaults = { businessId: useBusiness().id, date: useToday(), source: 'manual' } as const;
  const [opened] = useState(entry);
  const [id] = useState(() => (entry ?? draft)?.id ?? store.newId());
  const start = opened ?? { ...defaults, ...draft };
  const { form, proposal } = useEntryForm(start, reading);
  const alike = useAlikeEntries(opened, form);
  const leave = useLeave(form.isDirty);
  const isBeside = useIsWide() && picture !== undefined;

  async function write(fields: Fields, status: Transaction['status']) {
    const change = opened
      ? saveEntry(opened, fields, status)
      : upsert('transactions', { ...defaults, ...draft, ...fields, id, status });
    if (status === 'pending') return edit([change], t`Saved for review`);
    const message = t`Transaction saved`;
    const others = bookLike(fields, alike.accepted);
    if (others.length > 0) return editEntries([change, ...others]);
    if (opened?.status === 'confirmed') return edit([change], message);
    const isCorrection = opened !== undefined && !isSameDecision(fields, proposal);
    return settle({ id, change, message, isCorrection });
  }

  const save = (status: Transaction['status']) =>
    form.submit((values) => write(fieldsOf(values), status).then(() => leave(onSaved)));

  async function discard() {
    if (opened) await edit([remove('transactions', id)], t`Transaction deleted`);
    if (opened || (await onDiscard?.())) leave(onSaved);
  }

  const buttons = (
    <Row gap="sm" align="stretch" wrap>
      {opened?.status !== 'confirmed' && (
        <Button grow variant="secondary" label={t`Review later`} onPress={() => save('pending')} />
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
      actions={
        (opened ?? onDiscard) && <IconButton icon={Trash} label={t`Delete`} onPress={discard} />
      }
      footer={
        <>
          {alike.offer}
          {buttons}
        </>
      }
    >
      <Column gap="xl" style={isBeside && { flexDirection: 'row' }}>
        {picture !== undefined && <Column grow={isBeside}>{picture}</Column>}
        <Column gap="lg" grow={isBeside}>
          <EntryFields
            form={form}
            doubtful={doubtful}
            isMovable={isMovable(entry ?? start)}
            opensOnAmount={!opened && !picture}
          />
          {children}
        </Column>
      </Column>
    </Screen>
  );
}
