import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { expoFilePicker } from './expo-file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

test('gives nothing when the owner cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoFilePicker.pick()).toBeNull();
});

test('tells a file’s size before reading it, and deletes its own copy afterwards', async () => {
  const copy = { size: 2, bytes: jest.fn(async () => Uint8Array.of(1, 2)), delete: jest.fn() };
  File.mockImplementation(() => copy);
  const asset = { name: 'may.qfx', uri: 'file:///cache/1.qfx' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  const picked = await expoFilePicker.pick();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: true });
  expect(File).toHaveBeenCalledWith(asset.uri);
  expect(picked).toMatchObject({ name: 'may.qfx', size: 2 });
  expect(copy.bytes).not.toHaveBeenCalled();

  expect(await picked.read()).toEqual(Uint8Array.of(1, 2));
  picked.release();
  expect(copy.delete).toHaveBeenCalled();
});
