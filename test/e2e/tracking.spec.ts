import { signOut } from '@mileage/core/accounts/api';
import { DAY_MS } from '@mileage/core/day';
import { Outing } from '../../dev/drives/outing';
import { settle } from './support/screens';
import { expect, test } from './support/test';
import { tripRow } from './support/trips';

const play = (phone, start, outcome = /^Played/) =>
  phone.inDevPanel(async () => {
    await start();
    await expect(phone.text(outcome)).toBeVisible();
  });
const drive = (phone, outcome?) => play(phone, () => phone.tap('Drive 3 km and park'), outcome);

function gpxFile({ fixes }) {
  const points = fixes.map(
    ({ lat, lng, t }) =>
      `<trkpt lat="${lat}" lon="${lng}"><time>${new Date(t).toISOString()}</time></trkpt>`,
  );
  const buffer = Buffer.from(`<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`);
  return { name: 'errands.gpx', mimeType: 'application/gpx+xml', buffer };
}

test('acceptance 02: 3 km and a six-minute stop make one unclassified trip', async ({ phone }) => {
  await phone.start({ country: 'CA' });
  await phone.openTab(/^Trips/);
  await drive(phone);
  await expect(phone.text('To classify (1)')).toBeVisible();
  await expect(phone.text('3.0 km').first()).toBeVisible();
  await expect(phone.text(/Sampleton/)).toHaveCount(2);
  expect(await phone.list('trips')).toMatchObject([{ class: 'unclassified', meters: 3000 }]);

  await test.step('after a relaunch and offline, a recording adds its drives', async () => {
    await phone.setOnline(false);
    await phone.page.reload();
    await expect(phone.text('To classify (1)')).toBeVisible();
    const errands = new Outing(0).go(5200).wait(10).go(1700, 50, 'east').wait(30);
    await play(phone, () => phone.page.getByLabel('Recording').setInputFiles(gpxFile(errands)));
    await expect(phone.text('To classify (3)')).toBeVisible();
    await expect(phone.text('1.7 km').first()).toBeVisible();
  });
});

test('Home says when drives are being missed, and offers the remedy', async ({ phone }) => {
  const { session } = await phone.start();
  const flip = (name) => () => phone.role('switch', name).click();

  for (const [spoil, problem, remedy] of [
    [() => phone.choose('Never'), 'Automatic trips are off', 'Turn on'],
    [() => phone.choose('In use'), 'Drives are being missed', 'Allow always'],
    [flip('Precise location'), 'Precise location is off', 'Open settings'],
    [flip('Background activity'), 'Tracking isn’t running', 'Open settings'],
  ]) {
    await phone.inDevPanel(spoil);
    await expect(phone.text(problem)).toBeVisible();
    await expect(phone.button('Add a trip by hand')).toBeVisible();
    await phone.tap(remedy);
    await expect(phone.text(problem)).toBeHidden();
  }

  await test.step('days of silence bring a notification', async () => {
    await phone.setClockOffset(4 * DAY_MS);
    await phone.inDevPanel(() => phone.tap(/^Are your drives being logged/));
    await expect(phone.role('heading', 'Automatic trips')).toBeVisible();
    await expect(phone.text('Your log may have a gap')).toBeVisible();
    await phone.tap('Nothing is missing');
    await expect(phone.text('Your log may have a gap')).toBeHidden();
  });

  await test.step('a pause logs nothing', async () => {
    await phone.role('switch', /^Pause automatic trips/).click();
    await expect(phone.text('Automatic trips are paused')).toBeVisible();
    await drive(phone, /^Tracking is off/);
    await phone.tap('Resume');
    await expect(phone.text('Tracking is on')).toBeVisible();
    expect(await phone.list('trips')).toEqual([]);
  });

  await test.step('an expired session stops nothing', async () => {
    await phone.backend.call(signOut.path, {}, session);
    await phone.page.goto('/');
    await expect(phone.button('Sign in again')).toBeVisible();
    await drive(phone);
    expect(await phone.list('trips')).toHaveLength(1);
  });
});

test('a shift is one trip, and a slow journey is the owner’s to judge', async ({ phone }) => {
  await phone.start({ country: 'CA' });
  await phone.openTab(/^Trips/);
  const crawl = gpxFile(new Outing(0).go(2400, 20).wait(60));
  await play(phone, () => phone.page.getByLabel('Recording').setInputFiles(crawl));
  await expect(tripRow(phone, 'Was this a drive?')).toContainText('2.4 km');
  await phone.tap('Log it');
  await expect(phone.button('Business')).toBeVisible();

  await phone.openTab('Home');
  // Home's rows move as it catches up with the first trip.
  await settle(phone);
  await phone.tap(/^Start a shift/);
  await phone.openTab(/^Trips/);
  await expect(phone.text(/^On a shift since/).last()).toBeVisible();
  await drive(phone);
  await drive(phone);
  await expect(phone.text(/^6\.0\skm so far/)).toBeVisible();
  await phone.tap('End the shift');
  await expect(phone.text('To classify (2)')).toBeVisible();
  await expect(phone.text('You were on a shift')).toHaveCount(1);
  await expect(phone.text('6.0 km').first()).toBeVisible();
});
