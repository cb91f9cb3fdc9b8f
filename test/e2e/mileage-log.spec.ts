import { randomUUID } from 'node:crypto';
import { encodeRoute } from '@mileage/core/geo';
import { create } from '@mileage/core/records/changes';
import { drive, miles, spot } from '../support/trips';
import { expect, test } from './support/test';
import { deduction, openTrip, openTripsOf, tapIn, tripRow } from './support/trips';

const SPOTS = {
  'Maple Ave': spot(0),
  'Mill St': spot(10),
  'Quarry Rd': spot(10, 10),
  'Lake Dr': spot(0, 10),
};

/** A recorded ten miles between two of the spots. */
const leg = ({ businessId, vehicleId }, day, at, startLabel, endLabel, more = {}) => {
  const [from, to] = [SPOTS[startLabel], SPOTS[endLabel]];
  return drive({
    businessId,
    vehicleId,
    day,
    at,
    from,
    to,
    startLabel,
    endLabel,
    route: encodeRoute([from, to]),
    meters: miles(10),
    ...more,
  });
};

test('routes, places and work hours suggest, and days and selections are classified at once', async ({
  phone,
}) => {
  const owner = await phone.start();
  const truckId = randomUUID();
  await phone.write([
    create('vehicles', { id: truckId, businessId: owner.businessId, name: 'Truck', unit: 'mi' }),
    leg(owner, '2026-03-12', '09:00', 'Mill St', 'Maple Ave', {
      class: 'business',
      purpose: 'Lumber run',
      vehicleId: truckId,
    }),
    leg(owner, '2026-03-13', '10:00', 'Maple Ave', 'Mill St'),
    leg(owner, '2026-03-14', '10:00', 'Mill St', 'Quarry Rd'),
    leg(owner, '2026-03-14', '15:00', 'Quarry Rd', 'Lake Dr'),
  ]);
  await phone.openTab('Trips');
  const waiting = (count) => expect(phone.role('radio', `To classify (${count})`)).toBeVisible();

  await test.step('each suggestion says why, and none applies itself', async () => {
    await openTrip(phone, /Mill St.*Quarry Rd/);
    await phone.button('Name it').last().click();
    await phone.field('Name').fill('Stone yard');
    await tapIn(phone.page.getByRole('dialog'), 'Job site');
    await phone.tap('Save place');
    await phone.tap('Back');
    await phone.tap('Places and work hours');
    await expect(phone.button(/^Stone yard/)).toBeVisible();
    await phone.role('switch', /^Suggest by the time of day/).click();
    await phone.tap('Back');

    await expect(tripRow(phone, 'It’s outside your work hours')).toContainText('Lake Dr');
    await expect(tripRow(phone, 'It ends at Stone yard')).toContainText('Business · Job site');
    await waiting(3);
    await phone.tap('Accept: Business · Lumber run · Truck');
    await waiting(2);
  });

  await test.step('a whole day is one step, and one undo', async () => {
    await phone.tap(/^Whole day: Sat, Mar 14/);
    await phone.tap('Business');
    await expect(deduction(phone, '$29.00')).toBeVisible();
    await phone.tap('Undo');
    await waiting(2);
    await phone.tap(/^Whole day: Sat, Mar 14/);
    await phone.tap('Accept 2 suggestions');
    await expect(deduction(phone, '$21.75')).toBeVisible();
  });

  await test.step('a long press starts a selection across days', async () => {
    await tripRow(phone, 'Lake Dr').click({ delay: 900 });
    await phone.role('checkbox', /^Maple Ave/).click();
    await phone.tap('Purpose and more');
    await phone.choose('Commute');
    await phone.tap('Apply');
    await expect(tripRow(phone, 'Commute')).toHaveCount(2);
    await expect(tripRow(phone, /^Maple Ave/)).toContainText('Lumber run');
  });
});

test('a drive recorded twice counts once, and a missing one is offered as an estimate', async ({
  phone,
}) => {
  const owner = await phone.start();
  const business = (at, from, to, more = {}) =>
    leg(owner, '2026-03-16', at, from, to, { class: 'business', ...more });
  await phone.write([
    business('08:00', 'Maple Ave', 'Mill St'),
    business('08:02', 'Maple Ave', 'Mill St', { meters: miles(8) }),
  ]);
  await openTripsOf(phone, 2026);

  await expect(deduction(phone, '$7.25')).toBeVisible();
  await tapIn(tripRow(phone, 'Recorded twice'), 'It’s another drive');
  await expect(deduction(phone, '$13.05')).toBeVisible();
  await phone.tap('Undo');
  await phone.tap('Delete this copy');
  await expect(tripRow(phone, 'Maple Ave')).toHaveCount(1);

  await phone.write([business('15:00', 'Quarry Rd', 'Lake Dr')]);
  await phone.tap('I didn’t drive');
  await expect(tripRow(phone, 'Missing trip?')).toBeHidden();
  await phone.tap('Undo');
  await phone.tap('Add this trip');
  await expect(phone.field('From')).toHaveValue('Mill St');
  await expect(phone.field('To')).toHaveValue('Quarry Rd');
  await phone.choose('Business');
  await phone.tap('Save');
  await expect(tripRow(phone, 'Estimated distance')).toContainText(/8\.1\smi/);
  await expect(deduction(phone, '$14.50')).toBeVisible();

  await phone.tap('Confirm an estimated distance');
  await phone.field('Distance').fill('10');
  await phone.tap('Save');
  await expect(deduction(phone, '$21.75')).toBeVisible();
});

test('a trip shows its route, takes tolls, and is split, merged, reversed and moved', async ({
  phone,
}) => {
  const owner = await phone.start();
  const { businessId } = owner;
  await phone.write([
    leg(owner, '2026-03-16', '08:00', 'Maple Ave', 'Mill St', { class: 'business' }),
    create('transactions', {
      businessId,
      date: '2026-03-18',
      amountCents: -3_25,
      merchant: 'Turnpike',
      categoryKey: 'parking-tolls',
      status: 'confirmed',
      source: 'import',
    }),
  ]);
  await openTripsOf(phone, 2026);

  await openTrip(phone, 'Mill St');
  await expect(phone.role('img', 'The route that was driven')).toBeVisible();
  await phone.tap(/^Link Turnpike/);
  await phone.tap('Add parking or a toll');
  await phone.field('Amount').fill('12');
  await phone.tap('Save');
  await expect(phone.role('group', 'Parking and tolls').getByText(/−\$/)).toHaveCount(2);

  await phone.field('Purpose').fill('Roof survey');
  await phone.tap('Split in two');
  await phone.field('Distance to the stop').fill('4');
  await phone.field('Where you stopped').fill('Bank');
  await phone.tap('Split');
  await expect(tripRow(phone, /^Maple Ave4\.0\smiBank/)).toContainText('Roof survey');
  await expect(tripRow(phone, /^Bank6\.0\smiMill St/)).toContainText('Roof survey');

  await openTrip(phone, /^Bank/);
  await phone.tap(/^Merge with the trip before/);
  await openTrip(phone, /10\.0\smi/);
  await phone.tap('Add the return trip');
  await expect(deduction(phone, '$14.50')).toBeVisible();

  const otherId = randomUUID();
  await phone.write([
    create('businesses', {
      id: otherId,
      name: 'Weekend Catering',
      country: 'US',
      timeZone: 'America/Chicago',
    }),
  ]);
  await openTrip(phone, /^Mill St/);
  await phone.tap('Move to Weekend Catering');
  await expect(deduction(phone, '$7.25')).toBeVisible();
  expect(await phone.list('trips')).toContainEqual(
    expect.objectContaining({ businessId: otherId, endLabel: 'Maple Ave' }),
  );
});

test('January asks for the odometer, which gives a Canadian vehicle its business share', async ({
  newPhone,
}) => {
  const phone = await newPhone({ timezoneId: 'Asia/Tokyo' });
  const owner = await phone.start({ country: 'CA', region: 'ON' });
  await phone.write([
    leg(owner, '2026-05-04', '08:00', 'Mill St', 'Maple Ave', {
      meters: 2_000_000,
      class: 'personal',
      isCommute: true,
    }),
    leg(owner, '2026-12-31', '23:40', 'Maple Ave', 'Mill St', {
      meters: 6_000_000,
      class: 'business',
      minutes: 45,
    }),
  ]);
  await openTripsOf(phone, 2026);
  await phone.tap('By vehicle');
  const van = phone.role('group', 'Van');
  await expect(van).toContainText(/Commuting2,000\.0\skm.*in the log75%/);
  await expect(phone.role('figure', 'Reference value: $4,320.00')).toBeVisible();

  await phone.tap(/^Odometer/);
  await phone.field('Odometer at the start of 2026').fill('50000');
  await phone.field('Odometer at the end of 2026').fill('70000');
  await phone.tap('Save');
  await expect(van).toContainText(/Personal and other12,000\.0\skm.*on the odometer30%/);
  await phone.tap('Back');

  const nextYear = new Date().getFullYear() + 1;
  await phone.setClockOffset(Date.UTC(nextYear, 0, 5) - Date.now());
  await phone.page.reload();
  await phone.tap('Note the odometer: Van');
  await phone.field(`Odometer at the start of ${nextYear}`).fill('90000');
  await phone.tap('Save');
  await expect(phone.text('Reading saved')).toBeVisible();
  await expect(phone.button('Note the odometer: Van')).toBeHidden();
});
