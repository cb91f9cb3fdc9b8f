import AxeBuilder from '@axe-core/playwright';
import { decodeQr, logoPicture, readVCard, verifiedPass } from '../support/card';
import { pdfPages } from '../support/export-files';
import { exported } from './support/exports';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

const BUSINESS = 'Côté, Núñez; Plumbing';
const NAME = 'Zoé Côté';
const TITLE = 'Pipes, drains; <b>heat</b>';
const REVIEW_URL = 'https://reviews.example/r/Cx9_Qe?hl=en&from=qr';

async function designCard(phone: Phone) {
  await phone.tap('Design your card');
  await phone.field('Name').fill(NAME);
  await phone.field('Title or trade').fill(TITLE);
  await phone.field('Phone').fill('555-0142');
  await phone.field('Email').fill('zoe@cote.example ');
  await phone.field('Website').fill('WWW.Cote.example');
  await phone.tap('Save');
  await expect(phone.text(/^Enter a number with its area code/)).toBeVisible();
  await phone.field('Phone').fill('512.555.0142');
  await expect(phone.text('(512) 555-0142')).toBeVisible();

  await phone.choose('Design');
  await phone.choose('Wave');
  await phone.choose('Teal');
  await phone.choose('Logo');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Add a logo');
  await (
    await chooser
  ).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: await logoPicture() });
  await expect(phone.page.getByRole('figure').locator('img')).toBeAttached();
  await phone.tap('Save');
}

async function scanCode(phone: Phone) {
  await expect(phone.role('img', 'QR code')).toBeVisible();
  return decodeQr(await phone.page.screenshot());
}

test('acceptance 11: a scanned card offers call, text, email and save', async ({
  phone,
  newPhone,
}) => {
  await phone.start({ name: BUSINESS });
  await phone.openTab('More');
  await phone.tap(/^Business card/);
  await designCard(phone);
  await expect(phone.text('Only you can see this card')).toBeVisible();
  await phone.tap('Publish');
  await expect(phone.button('Add to Apple Wallet')).toBeVisible();

  const url = await test.step('the code shows and saves offline', async () => {
    await phone.setOnline(false);
    await phone.tap('Show the QR code');
    const scanned = await scanCode(phone);
    expect(scanned).toMatch(/\/c\/[\da-f]{32}$/);
    const picture = await exported(phone, 'Share or save as a picture');
    expect(await decodeQr(picture.bytes)).toBe(scanned);
    await phone.setOnline(true);
    await phone.tap('Back');
    return scanned;
  });

  const customer = await newPhone();
  await test.step('a customer with no account uses every action', async () => {
    await customer.page.goto(url);
    const target = (label) => customer.role('link', label).getAttribute('href');
    const follow = async (label) => (await customer.page.request.get(await target(label))).body();
    await expect(customer.role('heading', NAME)).toBeVisible();
    await expect(customer.text(TITLE)).toBeVisible();
    await expect(customer.page.locator('img')).toHaveJSProperty('naturalHeight', 320);
    expect(await Promise.all(['Call', 'Text', 'Email', 'Website'].map(target))).toEqual([
      'tel:+15125550142',
      'sms:+15125550142',
      'mailto:zoe@cote.example',
      'https://www.cote.example/',
    ]);
    expect(readVCard(String(await follow('Save contact')))).toMatchObject({
      fn: NAME,
      org: BUSINESS,
      title: TITLE,
    });
    const { pass } = verifiedPass(await follow('Add to Apple Wallet'));
    expect(pass).toMatchObject({
      backgroundColor: 'rgb(11, 110, 117)',
      barcodes: [{ message: url }],
    });
    expect((await new AxeBuilder({ page: customer.page }).analyze()).violations).toEqual([]);
  });

  await test.step('replacing the link or unpublishing takes the page away', async () => {
    const statusOf = async (address) => (await customer.page.goto(address)).status();
    await phone.tap(/^Replace the link/);
    await phone.tap('Replace');
    await expect(phone.text('Your card has a new link')).toBeVisible();
    await phone.tap('Show the QR code');
    const newUrl = await scanCode(phone);
    expect([await statusOf(url), await statusOf(newUrl)]).toEqual([404, 200]);
    await phone.tap('Back');
    await phone.tap(/^Unpublish/);
    await expect(phone.button('Publish')).toBeVisible();
    expect(await statusOf(newUrl)).toBe(404);
  });

  await test.step('the review QR leads to the owner’s review page', async () => {
    await phone.tap('Back');
    await phone.tap(/^Review QR/);
    await phone.field('Review page').fill(REVIEW_URL.replace('https://', ''));
    await phone.tap('Make the QR code');
    expect(await scanCode(phone)).toBe(REVIEW_URL);
    const sign = await exported(phone, /^Van sign/);
    expect(await pdfPages(sign.bytes)).toEqual([expect.stringContaining(BUSINESS)]);
  });
});
