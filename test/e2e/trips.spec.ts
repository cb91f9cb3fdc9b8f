import { drive, miles } from '../support/trips';
import { expect, test } from './support/test';
import { deduction, drag, openTripsOf, tapIn, tripRow } from './support/trips';

test('acceptance 03: a swipe to the right makes a trip business and updates the estimate', async ({
  phone,
}) => {
  const { businessId, vehicleId } = await phone.start();
  const trip = (day, endLabel) =>
    drive({ businessId, vehicleId, day, endLabel, meters: miles(100) });
  await phone.write([
    trip('2026-07-02', 'Lake cabin'),
    trip('2026-07-01', 'Dayton site'),
    trip('2026-06-30', 'Akron site'),
  ]);
  await openTripsOf(phone, 2026);
  await expect(deduction(phone, '$0.00')).toBeVisible();

  await test.step('Home leads back to the trips that wait', async () => {
    await phone.choose('All of 2026');
    await phone.openTab('Home');
    await phone.tap('Trips to classify 3');
    await expect(phone.role('radio', 'To classify (3)')).toBeChecked();
  });

  await test.step('a nudge that stops short changes nothing and opens nothing', async () => {
    const letGo = await drag(tripRow(phone, 'Lake cabin'), 30);
    await letGo();
    await expect(phone.role('radio', 'To classify (3)')).toBeVisible();
  });

  await test.step('left is personal, and can be undone', async () => {
    const letGo = await drag(tripRow(phone, 'Lake cabin'), -160);
    await letGo();
    await expect(phone.role('radio', 'To classify (2)')).toBeVisible();
    await phone.tap('Undo');
    await tapIn(tripRow(phone, 'Lake cabin'), 'Personal');
    await expect(tripRow(phone, 'Lake cabin')).toBeHidden();
  });

  await test.step('right shows the deduction under the finger, then adds it', async () => {
    const letGo = await drag(tripRow(phone, 'Dayton site'), 160);
    await expect(phone.text('+$76.00')).toBeVisible();
    await letGo();
    await expect(deduction(phone, '$76.00')).toBeVisible();
  });

  await tapIn(tripRow(phone, 'Akron site'), 'Business');
  await expect(deduction(phone, '$148.50')).toBeVisible();
  await expect(phone.text('Every trip is classified.')).toBeVisible();
  await expect(tripRow(phone, 'Dayton site')).toContainText('Business');
  await expect(tripRow(phone, 'Lake cabin')).toContainText('Personal');
});

test('a trip is typed, priced at the owner’s rate in a year without one, edited and deleted', async ({
  phone,
}) => {
  await phone.start();
  await phone.openTab('Trips');
  await phone.tap('Add a trip');
  await phone.choose('By odometer');
  await phone.field('Odometer at start').fill('48,210');
  await phone.field('Odometer at end').fill('48200');
  await phone.field('To').fill('Lumber yard');
  await phone.field('Date').fill('2017-05-04');
  await phone.tap('Buying supplies');
  await phone.tap('Save');
  await expect(phone.text('This must be above the reading at the start.')).toBeVisible();
  await phone.field('Odometer at end').fill('48250');
  await phone.tap('Save');

  await expect(phone.role('figure', /^Business distance: 40\.0\smi/)).toBeVisible();
  await expect(phone.text('Rate unavailable')).toBeVisible();
  await phone.tap('Enter a rate');
  await phone.field('Cents per mile').fill('53.5');
  await phone.tap('Save');
  await expect(deduction(phone, '$21.40')).toBeVisible();
  await expect(phone.text('Your own rate: 53.5¢/mi')).toBeVisible();

  await tripRow(phone, 'Buying supplies').click();
  await phone.field('Distance').fill('20');
  await phone.field('From').fill('Workshop');
  await phone.field('Start time').fill('08:15');
  await phone.field('End time').fill('08:50');
  await phone.tap('Save');
  await expect(tripRow(phone, 'Workshop')).toContainText(/8:15\sAM – 8:50\sAM/);

  await tripRow(phone, 'Workshop').click();
  await phone.tap('Delete');
  await expect(phone.text('No trips in 2017')).toBeVisible();
  await phone.tap('Undo');
  await expect(deduction(phone, '$10.70')).toBeVisible();

  await phone.tap('Add a trip');
  await phone.tap('Workshop → Lumber yard');
  await phone.role('switch', 'Add the same distance back').click();
  await phone.field('Date').fill('2017-05-05');
  await phone.tap('Save');
  await expect(deduction(phone, '$32.10')).toBeVisible();
});
