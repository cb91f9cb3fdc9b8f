import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { expoFileSharer } from './expo-file-sharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'an-id' }));
jest.useFakeTimers();

const leftOnPhone = () => {
  const outbox = new Directory(Paths.cache, 'shared');
  return outbox.exists ? outbox.list() : [];
};

const log = {
  name: 'log.csv',
  mimeType: 'text/csv',
  fill: (write) => [[1, 2], [3]].forEach((chunk) => write(Uint8Array.from(chunk))),
};

beforeEach(() => shareAsync.mockReset());

test('the sheet gets the whole file, which is erased once it has been read', async () => {
  const shared = [];
  shareAsync.mockImplementation(async (uri) => shared.push(...(await new File(uri).bytes())));
  await expoFileSharer().share(log);

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/log\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
  expect(shared).toEqual([1, 2, 3]);
  jest.advanceTimersByTime(1);
  expect(leftOnPhone()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  jest.advanceTimersByTime(60_000);
  expect(leftOnPhone()).toEqual([]);
});

test('a file that fails half-way is neither shared nor kept', async () => {
  function fill(write) {
    log.fill(write);
    throw new Error('Cancelled');
  }
  await expect(expoFileSharer().share({ ...log, fill })).rejects.toThrow('Cancelled');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(leftOnPhone()).toEqual([]);
});

test('a file left by a killed app is erased at the next start', () => {
  shareAsync.mockReturnValue(new Promise(() => {}));
  void expoFileSharer().share(log);
  expect(leftOnPhone()).toHaveLength(1);
  expoFileSharer();
  expect(leftOnPhone()).toEqual([]);
});
