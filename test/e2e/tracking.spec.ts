import { expect, test } from './support/test';

test('acceptance 02: 3 km and a six-minute stop make one unclassified trip', async ({ phone }) => {
  await phone.start({ country: 'CA' });
  await phone.inDevPanel(async () => {
    await phone.tap('Drive 3 km and park');
    await expect(phone.text(/^Played/)).toBeVisible();
  });
  expect(await phone.list('trips')).toMatchObject([{ class: 'unclassified', meters: 3000 }]);
});
