import type { KeyObject } from 'node:crypto';
import { auth, walletobjects, type walletobjects_v1 } from '@googleapis/walletobjects';
import { CARD_FILES } from '@mileage/core/card/api';
import { LOCALES } from '@mileage/core/language';
import { SignJWT } from 'jose';
import type { GoogleWallet, PassCard } from '../../features/card/pass-issuer';
import { VENDOR_TIMEOUT_MS } from '../../vendor';

const SCOPE = 'https://www.googleapis.com/auth/wallet_object.issuer';
const SAVE_URL = 'https://pay.google.com/gp/v/save/';
const [NOT_FOUND, ALREADY_EXISTS] = [404, 409];

type PassObject = walletobjects_v1.Schema$GenericObject;

interface GoogleKeys {
  issuerId: string;
  /** The service account's. */
  email: string;
  key: KeyObject;
}

const text = (value: string) => ({ defaultValue: { language: LOCALES.en, value } });

/** Everyone who saves a card holds this one object, so it has no words but the owner's. */
function objectOf({ content, logo, url }: PassCard): PassObject {
  const { name, title, company, contacts, palette } = content;
  return {
    state: 'ACTIVE',
    cardTitle: text(company ?? name),
    header: text(name),
    subheader: title ? text(title) : undefined,
    hexBackgroundColor: palette.fill,
    logo: logo ? { sourceUri: { uri: url + CARD_FILES.icon } } : undefined,
    barcode: { type: 'QR_CODE', value: url },
    linksModuleData: {
      uris: contacts.map(({ kind, href, text }) => ({ id: kind, uri: href, description: text })),
    },
  };
}

// Google can't delete an object, and requires these two texts of every one.
const WITHDRAWN: PassObject = { state: 'INACTIVE', cardTitle: text('—'), header: text('—') };

const onStatus =
  (expected: number, recover?: () => Promise<unknown>) => (error: Error & { status?: number }) => {
    if (error.status !== expected) throw error;
    return recover?.();
  };

export function createGoogleWallet({ issuerId, email, key }: GoogleKeys): GoogleWallet {
  const pem = key.export({ type: 'pkcs8', format: 'pem' }).toString();
  const { genericclass: classes, genericobject: objects } = walletobjects({
    version: 'v1',
    auth: new auth.JWT({ email, key: pem, scopes: SCOPE }),
    timeout: VENDOR_TIMEOUT_MS,
  });
  const classId = `${issuerId}.business-card`;
  const idOf = (serial: string) => `${issuerId}.${serial}`;
  const replace = (id: string, object: PassObject) =>
    objects.update({ resourceId: id, requestBody: { ...object, id, classId } });

  async function insert(id: string, object: PassObject) {
    const shared = { id: classId, multipleDevicesAndHoldersAllowedStatus: 'MULTIPLE_HOLDERS' };
    await classes.insert({ requestBody: shared }).catch(onStatus(ALREADY_EXISTS));
    await objects
      .insert({ requestBody: { ...object, id, classId } })
      .catch(onStatus(ALREADY_EXISTS));
  }

  return {
    async saveLink(card) {
      const [id, object] = [idOf(card.serial), objectOf(card)];
      await replace(id, object).catch(onStatus(NOT_FOUND, () => insert(id, object)));
      // Browsers cut a link past 1,800 characters, so it carries only the object's id.
      const token = new SignJWT({
        typ: 'savetowallet',
        origins: [new URL(card.url).origin],
        payload: { genericObjects: [{ id, classId }] },
      })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuer(email)
        .setAudience('google')
        .setIssuedAt();
      return SAVE_URL + (await token.sign(key));
    },

    async withdraw(serial) {
      await replace(idOf(serial), WITHDRAWN).catch(onStatus(NOT_FOUND));
    },
  };
}
