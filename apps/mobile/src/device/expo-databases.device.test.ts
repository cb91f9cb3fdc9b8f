import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { expoDatabases } from './expo-databases';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomBytesAsync: async (count) => Uint8Array.from(randomBytes(count)) };
});
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK: 'after first unlock',
    getItemAsync: jest.fn(async (name) => items.get(name) ?? null),
    setItemAsync: jest.fn(async (name, value) => items.set(name, value)),
    deleteItemAsync: async (name) => items.delete(name),
  };
});

/** Opens a user's store, and tells which file was opened and what it was first told. */
async function open(userId, cipher = { cipher_version: '4.7.0' }) {
  const file = { execAsync: jest.fn(), getFirstAsync: async () => cipher, closeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(file);
  await expoDatabases.open(userId);
  return { name: openDatabaseAsync.mock.lastCall[0], unlock: file.execAsync.mock.calls[0][0] };
}

test('each user keeps a file and a key of their own, which a locked phone can read', async () => {
  const [ana, ben] = [await open('ana'), await open('ben')];
  expect(ana.unlock).toMatch(/^pragma key = "x'[0-9a-f]{64}'"$/);
  expect(ben.unlock).not.toBe(ana.unlock);
  expect(ben.name).not.toBe(ana.name);
  expect(await open('ana')).toEqual(ana);
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});

test('a key that cannot be read just now is not replaced', async () => {
  const before = await open('cy');
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));
  await expect(open('cy')).rejects.toThrow('locked');
  expect(await open('cy')).toEqual(before);
});

test('erasing removes the file and the key', async () => {
  const before = await open('di');
  await expoDatabases.erase('di');
  expect(deleteDatabaseAsync).toHaveBeenCalledWith(before.name);
  expect((await open('di')).unlock).not.toBe(before.unlock);
});

test('a build without SQLCipher stores nothing', async () => {
  await expect(open('ed', null)).rejects.toThrow('SQLCipher');
});
