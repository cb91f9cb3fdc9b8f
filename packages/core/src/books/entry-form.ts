import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { Day, yearOf } from '../day';
import { Id } from '../id';
import { type Cents, cents, magnitude, ZERO } from '../money';
import { update } from '../records/changes';
import { Name, Note, UnsignedCents, Year } from '../records/fields';
import type { Transaction } from '../records/transaction';
import { editedFields } from './edited-fields';
import { directionOf } from './ledger';
import { Sharing, sharingOf, sharingProblem, splitFieldsOf } from './sharing';

/** The fields of a transaction that the owner fills in. */
export type EntryFields = Pick<
  Transaction,
  | 'businessId'
  | 'date'
  | 'amountCents'
  | 'categoryKey'
  | 'isBusiness'
  | 'splits'
  | 'merchant'
  | 'note'
  | 'gstCents'
  | 'qstCents'
  | 'otherTaxCents'
  | 'original'
  | 'accountId'
  | 'vehicleId'
>;

const EntryValues = z.object({
  ...Sharing.shape,
  businessId: Id,
  direction: z.enum(['out', 'in']),
  amountCents: UnsignedCents.check(z.positive()),
  date: Day.refine((day) => Year.safeParse(yearOf(day)).success),
  merchant: Name.nullable(),
  note: Note.nullable(),
  gstCents: UnsignedCents.nullable(),
  qstCents: UnsignedCents.nullable(),
  otherTaxCents: UnsignedCents.nullable(),
  originalCents: UnsignedCents.nullable(),
  originalCurrency: z.string().trim().toUpperCase().nullable(),
  accountId: Id.nullable(),
  vehicleId: Id.nullable(),
});
export type EntryValues = z.output<typeof EntryValues>;
export type EntryInput = z.input<typeof EntryValues>;

export const TAXES = ['gstCents', 'qstCents', 'otherTaxCents'] as const;

function taxProblem(values: EntryValues) {
  const entered = TAXES.filter((name) => values[name]);
  const total = sumBy(entered, (name) => values[name] ?? 0);
  const [field] = entered;
  return field && total > values.amountCents && ({ field, problem: 'tax-over-amount' } as const);
}

const currencyProblem = ({ originalCents, originalCurrency }: EntryValues) =>
  originalCents !== null &&
  !/^[A-Z]{3}$/.test(originalCurrency ?? '') &&
  ({ field: 'originalCurrency', problem: 'no-currency' } as const);

const problemsOf = (values: EntryValues) =>
  [sharingProblem(values, values.amountCents), taxProblem(values), currencyProblem(values)].filter(
    (found) => !!found,
  );

type EntryProblem = ReturnType<typeof problemsOf>[number]['problem'];

/** The editor's rules. The caller words the ones that span several fields. */
export const entryForm = (wording: Record<EntryProblem, string>) =>
  EntryValues.superRefine((values, context) => {
    for (const { field, problem } of problemsOf(values)) {
      context.addIssue({ code: 'custom', path: [field], message: wording[problem] });
    }
  });

const blankIfZero = (amount: Cents = ZERO) => (amount === 0 ? null : magnitude(amount));

/** How the editor shows an entry. Amounts have no sign there, and a zero is a blank. */
export function valuesOf(entry: Partial<EntryFields> & Pick<EntryFields, 'businessId' | 'date'>) {
  const { amountCents = ZERO, categoryKey = null, isBusiness = true, splits = null } = entry;
  return {
    ...sharingOf({ amountCents, categoryKey, isBusiness, splits }),
    businessId: entry.businessId,
    direction: directionOf(amountCents),
    amountCents: blankIfZero(amountCents),
    date: entry.date,
    merchant: entry.merchant ?? null,
    note: entry.note ?? null,
    gstCents: blankIfZero(entry.gstCents),
    qstCents: blankIfZero(entry.qstCents),
    otherTaxCents: blankIfZero(entry.otherTaxCents),
    originalCents: entry.original?.amountCents ?? null,
    originalCurrency: entry.original?.currency ?? null,
    accountId: entry.accountId ?? null,
    vehicleId: entry.vehicleId ?? null,
  };
}

export function fieldsOf(values: EntryValues): EntryFields {
  const { direction, amountCents, originalCents, originalCurrency } = values;
  const isForeign = originalCents !== null && originalCurrency !== null;
  return {
    ...splitFieldsOf(values, amountCents),
    businessId: values.businessId,
    date: values.date,
    amountCents: cents(direction === 'in' ? amountCents : 0 - amountCents),
    merchant: values.merchant,
    note: values.note,
    gstCents: values.gstCents ?? ZERO,
    qstCents: values.qstCents ?? ZERO,
    otherTaxCents: values.otherTaxCents ?? ZERO,
    original: isForeign ? { amountCents: originalCents, currency: originalCurrency } : null,
    accountId: values.accountId,
    vehicleId: values.vehicleId,
  };
}

/** Sets only what the owner changed, so that what the bank or another phone did meanwhile stands. */
export function saveEntry(opened: Transaction, saved: EntryFields, status: Transaction['status']) {
  // Through the form and back, a split's weights are spelled anew although nobody touched them.
  const shown = fieldsOf({ ...valuesOf(opened), amountCents: magnitude(opened.amountCents) });
  const edited = editedFields({ ...shown, status: opened.status }, { ...saved, status });
  const { categoryKey, isBusiness } = saved;
  const sharing = 'splits' in edited && { categoryKey, isBusiness };
  return update('transactions', opened.id, { ...edited, ...sharing });
}

/** A statement, a receipt or a trip ties an entry to its business. One that was only typed can move. */
export const isMovable = ({
  source,
  descriptor,
  receiptId,
  tripId,
  importId,
}: Partial<Transaction>) =>
  source === 'manual' && (descriptor ?? receiptId ?? tripId ?? importId) == null;
