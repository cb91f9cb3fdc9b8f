import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createKeyring } from './keyring';

const [oldKey, newKey] = [randomBytes(32), randomBytes(32)];
const keyring = createKeyring([oldKey]);

test('opens the text and bytes that it sealed', () => {
  const plain = fc.oneof(fc.string({ unit: 'grapheme' }), fc.uint8Array());
  fc.assert(
    fc.property(plain, fc.string(), (value, context) => {
      expect(keyring.open(keyring.seal(value, context), context)).toEqual(Buffer.from(value));
    }),
  );
});

test('equal values look different once sealed', () => {
  const sealed = Array.from({ length: 1000 }, () => keyring.seal('Shell', 'row').toString('hex'));
  expect(new Set(sealed).size).toBe(sealed.length);
});

test('refuses a value that was moved, changed or cut short', () => {
  const sealed = keyring.seal('12 Main Street', 'trips:1');
  expect(() => keyring.open(sealed, 'trips:2')).toThrow();
  for (let at = 0; at < sealed.length; at++) {
    const changed = Buffer.from(sealed);
    changed[at] ^= 1;
    expect(() => keyring.open(changed, 'trips:1')).toThrow();
    expect(() => keyring.open(sealed.subarray(0, at), 'trips:1')).toThrow();
  }
});

test('a resealed value needs only the new key, and still its own context', () => {
  const resealed = createKeyring([newKey, oldKey]).reseal(keyring.seal('before', 'row'));
  expect(createKeyring([newKey]).open(resealed, 'row').toString()).toBe('before');
  expect(() => createKeyring([newKey]).open(resealed, 'another row')).toThrow();
});

test('after a rotation the new key seals and the old one still opens', () => {
  const rotated = createKeyring([newKey, oldKey]);
  expect(rotated.open(keyring.seal('before', 'row'), 'row').toString()).toBe('before');

  const after = rotated.seal('after', 'row');
  expect(after.indexOf(rotated.currentKeyId)).toBe(0);
  expect(() => keyring.open(after, 'row')).toThrow('not in the keyring');
});
