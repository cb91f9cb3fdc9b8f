import { File, Paths } from 'expo-file-system';
import { eraseLeftovers } from './erase-leftovers';

jest.useFakeTimers();

const HOUR = 3_600_000;

test('what the pickers left is erased once it is old, and nothing else is', () => {
  const files = [
    'ImagePicker/photo.jpg',
    'ImageManipulator/cropped.jpg',
    'DocumentPicker/statement.csv',
    'E621E1F8-C36C-495A-93FC-0C247A3E6E5F.jpg',
    'ExponentAsset-icon.png',
  ].map((path) => new File(Paths.cache, path));
  for (const file of files) file.create({ intermediates: true });
  const left = () => files.filter(({ exists }) => exists).map(({ name }) => name);
  const pickedAt = files[0].lastModified;

  eraseLeftovers(pickedAt);
  jest.advanceTimersByTime(1000);
  expect(left()).toHaveLength(files.length);
  jest.advanceTimersByTime(HOUR);
  expect(left()).toEqual(['ExponentAsset-icon.png']);
});
