import { isEqual, pick } from 'es-toolkit';
import type { z } from 'zod';
import { changedFields, type Fields } from '../records/apply-change';
import { parserOf } from '../records/parsers';
import { type Row, SCHEMAS, SERVER_OWNED, type TableName } from '../records/tables';
import type { PushedRow, RowRefusal } from './api';

/** The row to keep and its fields that differ from the stored one, or why there is none. */
type Merge = { row: Row; changed: string[] } | { reason: RowRefusal };

/** All else on a payment's ledger entries must go on agreeing with the processor. */
const OPEN_ON_PAYMENT_ENTRIES = ['note'];

const shapeOf = (table: TableName): Partial<Record<string, z.ZodType>> => SCHEMAS[table].shape;

const isPaymentEntry = (table: TableName, row: Fields) =>
  table === 'transactions' && (row.source === 'payment' || row.paymentId !== null);

const isIssuedInvoice = (table: TableName, { status }: Fields) =>
  table === 'invoices' && (status === 'sent' || status === 'paid' || status === 'void');

function trespass(
  table: TableName,
  row: Fields,
  stored: Fields | undefined,
  changed: string[],
): RowRefusal | null {
  if (changed.length === 0) return null;
  if (stored && isPaymentEntry(table, stored)) {
    return changed.every((field) => OPEN_ON_PAYMENT_ENTRIES.includes(field))
      ? null
      : 'payment-entry';
  }
  if (table === 'invoices' && stored && stored.status !== 'draft') return 'invoice-sent';
  const owned: 'all' | string[] = SERVER_OWNED[table] ?? [];
  if (owned === 'all' || isPaymentEntry(table, row)) return 'server-owned';
  const rightful = (field: string) =>
    stored ? stored[field] : shapeOf(table)[field]?.safeParse(undefined).data;
  return owned.every((field) => isEqual(row[field], rightful(field))) ? null : 'server-owned';
}

/** The fields of `row` that any phone's edits can have reached. */
export function editableFields(table: TableName, row: Fields) {
  const owned: 'all' | string[] = SERVER_OWNED[table] ?? [];
  if (owned === 'all') return [];
  if (isPaymentEntry(table, row)) return OPEN_ON_PAYMENT_ENTRIES;
  // The processor gives its terms back. Until then this is refused, so the phone keeps its copy.
  if (isIssuedInvoice(table, row)) return ['processorId'];
  return Object.keys(row).filter((field) => !owned.includes(field));
}

/**
 * What a pushed row makes of the server's. A new row is taken whole. An existing one takes only
 * the fields that the phone edited, so edits to different fields both survive, and a second phone
 * that makes the same row undoes nothing.
 */
export function mergePushed(
  table: TableName,
  pushed: Pick<PushedRow, 'row' | 'changed'>,
  stored: Row | undefined,
): Merge {
  const offered: Fields = stored ? pick(pushed.row, pushed.changed) : pushed.row;
  const shape = shapeOf(table);
  // Dropping what a newer app wrote would lose it. Refused, it waits there for a newer server.
  const isUnknown = (field: string) => !Object.hasOwn(shape, field) && offered[field] !== null;
  if (Object.keys(offered).some(isUnknown)) return { reason: 'unsupported' };

  const { data: row } = parserOf(table).safeParse(
    stored ? { ...stored, ...offered, createdAt: stored.createdAt } : offered,
  );
  if (!row) return { reason: 'invalid' };

  const changed = stored ? changedFields(stored, row) : Object.keys(row);
  const reason = trespass(table, row, stored, changed);
  return reason ? { reason } : { row, changed };
}
