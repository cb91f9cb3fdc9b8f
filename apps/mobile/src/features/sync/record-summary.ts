import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Id } from '@mileage/core/id';
import type { Row, TableName } from '@mileage/core/records/tables';
import { compact } from 'es-toolkit';
import type { Href } from 'expo-router';
import type { Format } from '../../ui';

interface Kind {
  name: MessageDescriptor;
  editor?: (id: Id) => Href;
}

const KINDS: Partial<Record<TableName, Kind>> = {
  businesses: {
    name: msg({ message: 'Business', context: 'company' }),
    editor: (id) => `/settings/business/${id}`,
  },
  vehicles: { name: msg`Vehicle`, editor: (id) => `/settings/vehicle/${id}` },
  vehicleYears: { name: msg`Odometer readings` },
  ownRates: { name: msg`Mileage rate` },
  alertRules: { name: msg`Spending limit`, editor: () => '/alerts' },
  advisorMessages: { name: msg`Advisor message` },
  places: { name: msg`Named place`, editor: () => '/places' },
  accounts: { name: msg`Bank account or card` },
  imports: { name: msg`Imported file` },
  trips: { name: msg`Trip`, editor: (id) => `/trip/${id}` },
  cards: { name: msg`Business card`, editor: () => '/card/edit' },
  receipts: { name: msg`Receipt` },
  bankChanges: { name: msg`Change from your bank` },
  invoices: { name: msg`Invoice`, editor: (id) => `/payments/invoice/${id}` },
  payments: { name: msg`Payment` },
  transactions: { name: msg`Transaction`, editor: (id) => `/transaction/${id}` },
};

export const kindOf = (table: TableName): Kind => KINDS[table] ?? { name: msg`Other record` };

/** What tells one record from others of its kind. */
export const particularsOf = (row: Row, format: Format) =>
  compact([
    'name' in row && row.name,
    'merchant' in row && row.merchant,
    'endLabel' in row && row.endLabel,
    'date' in row && format.day(row.date),
    'day' in row && format.day(row.day),
    'year' in row && String(row.year),
    'amountCents' in row && format.money(row.amountCents),
  ]).join(' · ');
