import { randomUUID } from 'node:crypto';
import {
  CARD_FILES,
  cardPath,
  changeCardLink,
  listWallets,
  logoPath,
} from '@mileage/core/card/api';
import { DAY_MS } from '@mileage/core/day';
import { UPLOAD_TYPE } from '@mileage/core/receipts/api';
import { cardIdOf, CardTheme } from '@mileage/core/records/card';
import { create, remove, update } from '@mileage/core/records/changes';
import sharp from 'sharp';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { logoPicture, readVCard, verifiedPass } from '../support/card';
import { testPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { addBusiness } from '../support/store';

const server = await startTestServer();
afterAll(() => server.close());

const DETAILS = {
  name: 'Service desk',
  title: 'Repairs',
  phone: '+15125550142;ext=12',
  email: 'desk@maple.example',
  website: 'https://maple.example/?a=1&b=2',
};

const view = async (url, language = 'en') => {
  const response = await fetch(url, {
    headers: { 'accept-language': language },
    redirect: 'manual',
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, bytes, text: String(bytes) };
};

async function newCard(fields = {}, businessName = 'Maple Repair') {
  const owner = await server.signUp();
  const { store, syncUp } = await testPhone(server, owner);
  const { businessId } = await addBusiness(store, { name: businessName });
  const id = cardIdOf(businessId);
  const save = (change) => store.write([change]).then(syncUp);
  await save(create('cards', { ...DETAILS, ...fields, id, businessId }));
  const edit = (patch) => save(update('cards', id, patch));
  return {
    owner,
    businessId,
    save,
    edit,
    async link(action) {
      await owner.call(changeCardLink, { businessId, action });
      await syncUp();
      return server.url + cardPath((await store.find('cards', id)).publicSlug);
    },
    async setLogo(body) {
      const logoId = randomUUID();
      const path = logoPath(businessId, logoId);
      await owner.transfer(path, { method: 'PUT', contentType: UPLOAD_TYPE, body });
      await edit({ logoId });
      return path;
    },
  };
}

describe('the link', () => {
  test('an unpublished, replaced or erased card is the same 404 as an unknown one', async () => {
    const card = await newCard();
    await card.setLogo(await logoPicture());
    const { text } = await view(server.url + cardPath('unknown'));
    async function expectGone(url) {
      const { logo, icon, contact, apple } = CARD_FILES;
      for (const file of ['', logo, icon, contact, apple]) {
        expect(await view(url + file)).toMatchObject({ status: 404, text });
      }
    }

    const url = await card.link('publish');
    await expectGone(await card.link('unpublish'));
    expect(await card.link('publish')).toBe(url);
    const newUrl = await card.link('replace');
    await expectGone(url);
    expect((await view(newUrl)).status).toBe(200);
    await card.save(remove('businesses', card.businessId));
    await expectGone(newUrl);
  });

  test('replacing the link of a private card leaves it private', async () => {
    const card = await newCard();
    expect((await view(await card.link('replace'))).status).toBe(404);
  });

  test.each([{ isPublished: true }, { publicSlug: 'chosen' }])(
    'a push can’t set %o',
    async (forged) => {
      const card = await newCard();
      const url = await card.link('unpublish');
      expect(await card.edit(forged)).toMatchObject({ refusedCount: 1 });
      expect((await view(url)).status).toBe(404);
      expect((await view(server.url + cardPath('chosen'))).status).toBe(404);
    },
  );

  test('another user can’t publish a card, or read or add its logo', async () => {
    const { businessId, setLogo } = await newCard();
    const body = await logoPicture();
    const path = await setLogo(body);
    const other = await server.signUp();
    await expect(other.call(changeCardLink, { businessId, action: 'publish' })).rejects.toThrow(
      'not-found',
    );
    await expect(other.transfer(path)).rejects.toThrow('not-found');
    await expect(
      other.transfer(path, { method: 'PUT', contentType: UPLOAD_TYPE, body }),
    ).rejects.toThrow('not-found');
  });
});

describe('the page', () => {
  test('is in the viewer’s language, with a link preview, and follows edits', async () => {
    const card = await newCard();
    const url = await card.link('publish');
    await card.edit({ title: 'Toitures' });
    const { text, headers } = await view(url, 'de, fr-CA;q=0.8');
    expect(text).toContain('Enregistrer le contact');
    expect(text).toContain('"og:description" content="Toitures · Maple Repair"');
    expect(text).toContain('href="sms:+15125550142"');
    expect(headers.has('set-cookie')).toBe(false);
    const { bytes } = await view(/"og:image" content="(.+?)"/.exec(text)[1]);
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 512, height: 512 });
  });

  test('is under 30 KB with its font and icon, in every theme, with every field full', async () => {
    const long = {
      name: 'é'.repeat(80),
      title: 'é'.repeat(80),
      website: DETAILS.website.padEnd(2000, 'x'),
    };
    const card = await newCard(long, 'É'.repeat(200));
    const url = await card.link('publish');
    for (const theme of CardTheme.options) {
      await card.edit({ theme });
      const page = await view(url);
      const font = await view(/src:url\("(.+?)"/.exec(page.text)[1]);
      const icon = await view(url + CARD_FILES.icon);
      expect(font.status).toBe(200);
      expect(page.bytes.length + font.bytes.length + icon.bytes.length).toBeLessThan(30_000);
    }
  });

  test('offers only the wallets that the server has keys for', async () => {
    const card = await newCard();
    const url = await card.link('publish');
    expect(await card.owner.call(listWallets, {})).toEqual(['apple']);
    expect((await view(url)).text).not.toContain('Google');
    expect((await view(url + CARD_FILES.google)).status).toBe(404);

    const google = {
      saveLink: vi.fn(async () => 'https://wallet.example/save'),
      withdraw: vi.fn(),
    };
    const other = await startTestServer({ databaseUrl: server.databaseUrl, passes: { google } });
    onTestFinished(other.close);
    const there = url.replace(server.url, other.url);
    expect((await view(there)).text.match(/Add to \w+ Wallet/g)).toEqual(['Add to Google Wallet']);
    const { headers } = await view(there + CARD_FILES.google);
    expect(headers.get('location')).toBe('https://wallet.example/save');

    other.services.log.level = 'silent';
    google.saveLink.mockRejectedValue(new Error('Google is down'));
    expect((await view(there + CARD_FILES.google, 'es')).text).toContain('inténtalo de nuevo');

    await card.link('replace');
    await other.runJobs();
    expect(google.withdraw).toHaveBeenCalledWith(google.saveLink.mock.calls[0][0].serial);
  });
});

test('the owner’s text stays text in the page, the vCard and the pass', async () => {
  const name = '"><script>alert(1)</script> Çà';
  const company = 'Érable, Núñez; & fils </title><img src=x>';
  const fields = {
    name,
    title: 'Un, deux; trois\r\nTEL:911\rNOTE:x',
    website: 'https://maple.example/"\nNOTE:x',
  };
  const url = await (await newCard(fields, company)).link('publish');
  const title = 'Un, deux; trois TEL:911 NOTE:x';

  const page = await view(url);
  expect(page.text).not.toMatch(/<script|<img/);
  expect(page.headers.get('content-security-policy')).toMatch(/^default-src 'none'/);
  const contact = readVCard((await view(url + CARD_FILES.contact)).text);
  expect(contact).toMatchObject({ fn: name, org: company, title, tel: ['+15125550142', '12'] });
  expect(contact).not.toHaveProperty('note');
  const { pass } = verifiedPass((await view(url + CARD_FILES.apple)).bytes);
  expect(pass).toMatchObject({
    logoText: company,
    generic: { primaryFields: [{ label: title, value: name }] },
  });
});

describe('the logo', () => {
  test('goes into the vCard and the pass', async () => {
    const card = await newCard();
    await card.setLogo(await logoPicture());
    const url = await card.link('publish');
    const { photo } = readVCard((await view(url + CARD_FILES.contact)).text);
    expect(await sharp(Buffer.from(photo, 'base64')).metadata()).toMatchObject({
      format: 'jpeg',
      width: 400,
    });
    const { files } = verifiedPass((await view(url + CARD_FILES.apple)).bytes);
    expect(Object.keys(files)).toEqual(expect.arrayContaining(['icon.png', 'thumbnail@2x.png']));
  });

  const plain = (width, height, background) =>
    sharp({ create: { width, height, channels: 4, background } })
      .png()
      .toBuffer();

  test.each([
    ['a dark drawing', () => logoPicture('black'), [255, 255, 255]],
    ['a white drawing', () => logoPicture('white'), [16, 18, 22]],
    ['a tall picture', () => plain(20, 400, 'red'), [255, 0, 0]],
    ['a single pixel', () => plain(1, 1, 'blue'), [0, 0, 255]],
  ])('%s gets a ground that suits it', async (_, picture, ground) => {
    const { owner, setLogo } = await newCard();
    const pixels = await sharp(await owner.transfer(await setLogo(await picture())))
      .raw()
      .toBuffer();
    expect([...pixels.subarray(0, 3)]).toEqual(ground);
  });

  test('must be a picture', async () => {
    const { setLogo } = await newCard();
    await expect(setLogo(Buffer.from('<svg onload="alert(1)"/>'))).rejects.toThrow(
      'unsupported-file',
    );
  });

  test('is erased a month after the card stops using it', async () => {
    const { owner, setLogo } = await newCard();
    const first = await setLogo(await logoPicture());
    await server.runJobs(31 * DAY_MS);
    const second = await setLogo(await logoPicture());
    await server.runJobs(29 * DAY_MS);
    await expect(owner.transfer(first)).resolves.toBeDefined();
    await server.runJobs(31 * DAY_MS);
    await expect(owner.transfer(first)).rejects.toThrow('not-found');
    await expect(owner.transfer(second)).resolves.toBeDefined();
  });
});
