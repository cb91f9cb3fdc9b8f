import { cutOff, doubleText, loadAxe } from './support/legibility';
import { everyPath, openDemoBooks, settle, visit } from './support/screens';
import { expect, test } from './support/test';

test('every screen passes axe in light and dark, and fits a small phone at double text size', async ({
  newPhone,
}) => {
  test.slow();
  const phone = await newPhone({ viewport: { width: 320, height: 1200 } });
  const { page } = phone;
  await openDemoBooks(phone);
  const faults = await loadAxe(page);

  // Switching redraws the whole app, so each screen opens in the scheme that the last one left.
  const schemes: ('light' | 'dark')[] = ['light', 'dark'];

  for (const path of await everyPath(phone)) {
    await visit(phone, path, async () => {
      await expect(phone.text(/ran into a problem/), path).toHaveCount(0);
      expect.soft(await faults(), `${path} in ${schemes[0]}`).toEqual([]);
      expect.soft(await cutOff(page), `${path} at 320 points`).toEqual([]);

      await page.emulateMedia({ colorScheme: schemes.reverse()[0] });
      await settle(phone);
      expect.soft(await faults(['color-contrast']), `${path} in ${schemes[0]}`).toEqual([]);

      const restoreText = await doubleText(page);
      expect.soft(await cutOff(page), `${path} at double text size`).toEqual([]);
      await restoreText();
    });
  }
});
