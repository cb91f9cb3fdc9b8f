import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createSecretKey,
  randomBytes,
} from 'node:crypto';

export const KEY_BYTES = 32;

// A sealed value is: key id, nonce, ciphertext, tag.
const CIPHER = 'aes-256-gcm';
const ID_BYTES = 4;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const HEADER_BYTES = ID_BYTES + NONCE_BYTES;

/**
 * Encrypts what the server stores. `context` says where a value belongs, such as `trips:<id>`.
 * It is needed to open the value, so one that was copied to another row is useless.
 */
export interface Keyring {
  seal(plain: string | Uint8Array, context: string): Buffer;
  open(sealed: Buffer, context: string): Buffer;
  /** What every newly sealed value starts with. Any other start marks an older key. */
  readonly currentKeyId: Buffer;
}

/** The first key seals. The others still open what they sealed. */
export function createKeyring(secrets: readonly Uint8Array[]): Keyring {
  const keys = secrets.map((secret) => ({
    id: createHash('sha256').update(secret).digest().subarray(0, ID_BYTES),
    key: createSecretKey(secret),
  }));
  const [current] = keys;
  if (!current) throw new Error('The keyring needs at least one key.');
  const keysById = new Map(keys.map(({ id, key }) => [id.readUInt32BE(), key]));

  return {
    currentKeyId: current.id,

    seal(plain, context) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, current.key, nonce).setAAD(Buffer.from(context));
      const body = [cipher.update(plain), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat([current.id, nonce, ...body]);
    },

    open(sealed, context) {
      const key = keysById.get(sealed.readUInt32BE());
      if (!key)
        throw new MissingKey('This value was sealed with a key that is not in the keyring.');
      const nonce = sealed.subarray(ID_BYTES, HEADER_BYTES);
      const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES })
        .setAAD(Buffer.from(context))
        .setAuthTag(sealed.subarray(-TAG_BYTES));
      const ciphertext = sealed.subarray(HEADER_BYTES, -TAG_BYTES);
      return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
    },
  };
}

class MissingKey extends Error {
  override readonly name = 'MissingKey';
}
