import { randomUUID } from 'node:crypto';
import { create } from '@mileage/core/records/changes';
import { readFile } from '../support/files';
import { businessTrip, expense } from '../support/records';

/** Is in every text that the owner, their bank or their customer gives. */
export const MARK = 'Zanzibarquux';
export const marked = (text: string) => `${text} ${MARK}`;

const [LAT, LNG] = [41.9876543, -87.1234567];
export const CENTS = 7_654_321_987;
export const MARKS = [MARK, ...[LAT, LNG, CENTS].map(String)];

export const BUSINESS = {
  name: marked('Plumbing'),
  address: { street: marked('1 Main St'), city: marked('Austin'), postalCode: '78701' },
};

/** A record in every table that a phone fills by itself. */
export async function markedRecords(businessId: string, today: string) {
  const [vehicleId, entryId, importId] = [randomUUID(), randomUUID(), randomUUID()];
  const { mapping } = await readFile('Date,Description,Amount\n2026-03-14,Shell,-12.50');
  const file = { fileName: marked('March'), fingerprint: randomUUID(), mapping, rowCount: 1 };
  return [
    create('vehicles', { id: vehicleId, businessId, name: marked('Van'), unit: 'mi' }),
    create('vehicleYears', { businessId, vehicleId, year: 2026, startOdometerMeters: 1000 }),
    create('ownRates', { businessId, year: 2040, centsPerUnit: 90 }),
    create('places', { businessId, name: marked('Home'), kind: 'home', lat: LAT, lng: LNG }),
    create('imports', { id: importId, businessId, ...file }),
    businessTrip({ businessId, vehicleId }, today, 5000, {
      startLabel: marked('12 Elm St'),
      endLabel: marked('9 Oak Ave'),
      purpose: marked('Service call'),
      route: MARK,
      startLat: LAT,
      startLng: LNG,
      endLat: LAT,
      endLng: LNG,
    }),
    expense(businessId, {
      id: entryId,
      importId,
      date: today,
      amountCents: -CENTS,
      categoryKey: 'meals',
      merchant: marked('Diner'),
      note: marked('Lunch'),
    }),
    create('categoryRules', { businessId, pattern: marked('Hotel'), categoryKey: 'travel' }),
    create('alertRules', { businessId, monthlyLimitCents: 100 }),
    create('matchDismissals', { businessId }),
    create('waivers', { businessId, entryId, question: 'receipt' }),
  ];
}
