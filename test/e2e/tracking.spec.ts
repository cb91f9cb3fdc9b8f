import { Outing } from '../../dev/drives/outing';
import { expect, test } from './support/test';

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
