import { createPublicKey, X509Certificate } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { cardContent } from '@mileage/core/card/content';
import { firstDesign } from '@mileage/core/card/form';
import { passIssuerFrom } from '@mileage/server/adapters/wallets/pass-issuer';
import { readSettings } from '@mileage/server/settings';
import { unzipSync, zipSync } from 'fflate';
import { jwtVerify } from 'jose';
import { http, HttpResponse } from 'msw';
import { afterAll, describe, expect, test } from 'vitest';
import { throwAwayCertificates } from '../../dev/server/pass-issuer';
import { logoPicture, verifiedPass } from '../support/card';
import { PRODUCTION_ENV } from '../support/production-env';
import { mockNetwork } from './network';

const network = mockNetwork();
const folder = mkdtempSync(join(tmpdir(), 'wallet-keys-'));
afterAll(() => rmSync(folder, { recursive: true }));
const path = (name) => join(folder, name);

const IDS = { passTypeIdentifier: 'pass.example.card', teamIdentifier: 'TEAM123456' };
const { authority, signer } = await throwAwayCertificates(IDS);
const privateKey = signer.private;
writeFileSync(path('wwdr.pem'), authority.cert);
writeFileSync(path('wwdr.key'), authority.private);
writeFileSync(path('pass.cer'), new X509Certificate(signer.cert).raw);
writeFileSync(path('pass.key'), privateKey);
const account = { client_email: 'wallet@project.example', private_key: privateKey };
writeFileSync(path('google.json'), JSON.stringify(account));

const APPLE = {
  APPLE_PASS_CERTIFICATE: path('pass.cer'),
  APPLE_PASS_KEY: path('pass.key'),
  APPLE_WWDR_CERTIFICATE: path('wwdr.pem'),
};
const GOOGLE = { GOOGLE_WALLET_ISSUER_ID: '3388', GOOGLE_WALLET_KEY: path('google.json') };
const issuerWith = (env) => passIssuerFrom(readSettings({ ...PRODUCTION_ENV, ...env }));

const design = {
  ...firstDesign({ name: 'Service desk' }),
  phone: '+15125550142',
  color: '#F2B92F',
};
const CARD = {
  serial: 'serial-1',
  url: 'https://books.example/c/0123',
  content: cardContent(design, { name: 'Érable, Núñez; fils' }),
  logo: await logoPicture(),
  language: 'fr',
};

test('without keys there is no wallet', () => {
  expect(issuerWith({})).toEqual({});
});

test.each([
  [{ APPLE_PASS_KEY: '' }, 'APPLE_PASS_KEY is not set'],
  [{ APPLE_PASS_KEY: path('missing') }, 'APPLE_PASS_KEY must name a readable file'],
  [{ APPLE_PASS_KEY: path('wwdr.key') }, "APPLE_PASS_KEY isn't the key"],
  [{ APPLE_PASS_CERTIFICATE: path('wwdr.pem') }, 'a Pass Type ID certificate'],
  [{ APPLE_WWDR_CERTIFICATE: path('pass.cer') }, "APPLE_WWDR_CERTIFICATE didn't issue"],
  [{ GOOGLE_WALLET_KEY: path('pass.key') }, "a service account's JSON key"],
])('wrong keys stop the server (%#)', (wrong, problem) => {
  expect(() => issuerWith({ ...APPLE, ...GOOGLE, ...wrong })).toThrow(problem);
});

test('an Apple pass is signed, with the certificate’s ids and the card’s colours and code', async () => {
  const bytes = await issuerWith(APPLE).apple.buildPass(CARD);
  expect(verifiedPass(bytes, authority.cert).pass).toMatchObject({
    formatVersion: 1,
    ...IDS,
    backgroundColor: 'rgb(242, 185, 47)',
    foregroundColor: 'rgb(16, 18, 22)',
    barcodes: [{ format: 'PKBarcodeFormatQR', message: CARD.url }],
    generic: { secondaryFields: [{ label: 'Téléphone', value: '(512) 555-0142' }] },
  });

  const files = unzipSync(bytes);
  const altered = Buffer.concat([files['manifest.json'], Buffer.from(' ')]);
  expect(() =>
    verifiedPass(zipSync({ ...files, 'manifest.json': altered }), authority.cert),
  ).toThrow(/verif\w+ failure/i);
});

describe('Google Wallet', () => {
  const API = 'https://walletobjects.googleapis.com/walletobjects/v1';
  const refusal = (code) =>
    HttpResponse.json({ error: { code, message: 'Refused' } }, { status: code });

  function fakeGoogle() {
    const kept = new Map();
    const keeping =
      (mustExist) =>
      async ({ request }) => {
        if (request.headers.get('authorization') !== 'Bearer granted') return refusal(401);
        const body = await request.json();
        if (kept.has(body.id) !== mustExist) return refusal(mustExist ? 404 : 409);
        if (body.classId && !kept.has(body.classId)) return refusal(404);
        kept.set(body.id, body);
        return HttpResponse.json(body);
      };
    network.use(
      http.post('https://oauth2.googleapis.com/token', () =>
        HttpResponse.json({ access_token: 'granted', expires_in: 3600 }),
      ),
      http.post(`${API}/genericClass`, keeping(false)),
      http.post(`${API}/genericObject`, keeping(false)),
      http.put(`${API}/genericObject/:id`, keeping(true)),
    );
    return kept;
  }

  test('the save link is signed, short, and names an object with the card on it', async () => {
    const kept = fakeGoogle();
    const link = await issuerWith(GOOGLE).google.saveLink(CARD);
    const token = link.replace('https://pay.google.com/gp/v/save/', '');
    const claims = { issuer: account.client_email, audience: 'google', maxTokenAge: 60 };
    expect(link.length).toBeLessThan(1800);
    expect((await jwtVerify(token, createPublicKey(privateKey), claims)).payload).toMatchObject({
      typ: 'savetowallet',
      origins: ['https://books.example'],
      payload: { genericObjects: [{ id: '3388.serial-1' }] },
    });
    expect(kept.get('3388.serial-1')).toMatchObject({
      cardTitle: { defaultValue: { value: 'Érable, Núñez; fils' } },
      hexBackgroundColor: '#f2b92f',
      logo: { sourceUri: { uri: `${CARD.url}/icon.png` } },
      barcode: { type: 'QR_CODE', value: CARD.url },
    });
  });

  test('saving again updates the object, and withdrawing blanks it', async () => {
    const kept = fakeGoogle();
    const { google } = issuerWith(GOOGLE);
    await google.withdraw('never-saved');
    await google.saveLink({ ...CARD, serial: 'another' });
    await google.saveLink(CARD);
    await google.saveLink({ ...CARD, logo: null });
    expect(kept.get('3388.serial-1')).not.toHaveProperty('logo');
    await google.withdraw(CARD.serial);
    expect(kept.get('3388.serial-1').state).toBe('INACTIVE');
    expect(JSON.stringify(kept.get('3388.serial-1'))).not.toMatch(/Érable|555/);
  });

  test('a refusal gives no link', async () => {
    fakeGoogle();
    network.use(http.put(`${API}/genericObject/:id`, () => refusal(403)));
    await expect(issuerWith(GOOGLE).google.saveLink(CARD)).rejects.toMatchObject({ status: 403 });
  });
});
