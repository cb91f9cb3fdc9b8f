import { createCipheriv, createDecipheriv, createSecretKey, hash, randomBytes } from 'node:crypto';

export const KEY_BYTES = 32;
export const KEY_ID_BYTES = 4;

// A sealed value is: key id, nonce, the digest of its context, ciphertext, tag. It carries the
// digest so that keys can be rotated without knowing what each value is.
const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const NONCES_PER_DRAW = 256;
const DIGEST_BYTES = 16;
const TAG_BYTES = 16;
const DIGEST_AT = KEY_ID_BYTES + NONCE_BYTES;
const HEADER_BYTES = DIGEST_AT + DIGEST_BYTES;

/**
 * Encrypts what the server stores. `context` says where a value belongs, such as `trips:<id>`.
 * It is needed to open the value, so one that was copied to another row is useless.
 */
export interface Keyring {
  seal(plain: string | Uint8Array, context: string): Buffer;
  open(sealed: Buffer, context: string): Buffer;
  /** The same pair for text that travels as text, in a job's payload or a link. */
  sealText(plain: string, context: string, encoding?: 'base64' | 'base64url'): string;
  openText(sealed: string, context: string): string;
  /** The same value, for the same context, under the current key. */
  reseal(sealed: Buffer): Buffer;
  isUnderOtherKey(sealed: Buffer): boolean;
  /** What every newly sealed value starts with. */
  readonly currentKeyId: Buffer;
  readonly otherKeyIds: Buffer[];
}

const digest = (value: string | Uint8Array, bytes: number) =>
  hash('sha256', value, 'buffer').subarray(0, bytes);

const contextDigestIn = (sealed: Buffer) => sealed.subarray(DIGEST_AT, HEADER_BYTES);

// As text, which takes half as long as making two buffers for each record of a download.
const isSealedFor = (context: string, sealed: Buffer) =>
  hash('sha256', context).slice(0, 2 * DIGEST_BYTES) ===
  sealed.toString('hex', DIGEST_AT, HEADER_BYTES);

/** Drawing many random nonces costs about as much as drawing one. Each is handed out once. */
function* randomNonces(): Generator<Buffer, never> {
  for (;;) {
    const drawn = randomBytes(NONCE_BYTES * NONCES_PER_DRAW);
    for (let at = 0; at < drawn.length; at += NONCE_BYTES)
      yield drawn.subarray(at, at + NONCE_BYTES);
  }
}

/** The first key seals. The others still open what they sealed. */
export function createKeyring(secrets: readonly Uint8Array[]): Keyring {
  const keys = secrets.map((secret) => ({
    id: digest(secret, KEY_ID_BYTES),
    key: createSecretKey(secret),
  }));
  const [current] = keys;
  if (!current) throw new Error('The keyring needs at least one key.');
  const keysById = new Map(keys.map(({ id, key }) => [id.readUInt32BE(), key]));
  const otherKeyIds = keys.map(({ id }) => id).filter((id) => !id.equals(current.id));
  const nonces = randomNonces();

  const encrypt = (plain: string | Uint8Array, contextDigest: Buffer) => {
    const nonce = nonces.next().value;
    const cipher = createCipheriv(CIPHER, current.key, nonce).setAAD(contextDigest);
    const body = [cipher.update(plain), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat([current.id, nonce, contextDigest, ...body]);
  };

  const decrypt = (sealed: Buffer) => {
    const key = keysById.get(sealed.readUInt32BE());
    if (!key) throw new MissingKey('This value was sealed with a key that is not in the keyring.');
    const nonce = sealed.subarray(KEY_ID_BYTES, DIGEST_AT);
    const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES })
      .setAAD(contextDigestIn(sealed))
      .setAuthTag(sealed.subarray(-TAG_BYTES));
    const ciphertext = sealed.subarray(HEADER_BYTES, -TAG_BYTES);
    const plain = decipher.update(ciphertext);
    // GCM holds nothing back: this only checks the tag.
    decipher.final();
    return plain;
  };

  const seal: Keyring['seal'] = (plain, context) => encrypt(plain, digest(context, DIGEST_BYTES));

  const open: Keyring['open'] = (sealed, context) => {
    if (isSealedFor(context, sealed)) return decrypt(sealed);
    throw new Error('This value was sealed for another context.');
  };

  return {
    currentKeyId: current.id,
    otherKeyIds,
    isUnderOtherKey: (sealed) => otherKeyIds.some((id) => id.equals(sealed.subarray(0, id.length))),
    seal,
    open,
    sealText: (plain, context, encoding = 'base64') => seal(plain, context).toString(encoding),
    // Node reads both alphabets as base64.
    openText: (sealed, context) => open(Buffer.from(sealed, 'base64'), context).toString(),
    reseal: (sealed) => encrypt(decrypt(sealed), contextDigestIn(sealed)),
  };
}

class MissingKey extends Error {
  override readonly name = 'MissingKey';
}
