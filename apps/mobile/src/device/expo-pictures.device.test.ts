import { moveCorner, WHOLE_PHOTO } from '@mileage/core/receipts/crop';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { expoPictures } from './expo-pictures';

jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PHOTO = { uri: 'file:///cache/photo.heic', width: 3000, height: 4000 };
const PICKED = { canceled: false, assets: [{ ...PHOTO, exif: { GPSLatitude: 30 } }] };
let deleted, editing, image;

beforeEach(() => {
  jest.resetAllMocks();
  deleted = [];
  File.mockImplementation((uri) => ({ exists: true, delete: () => deleted.push(uri) }));
  image = {
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/edited.jpg', base64: '/9j/' })),
    release: jest.fn(),
  };
  editing = {
    crop: jest.fn(() => editing),
    resize: jest.fn(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(editing);
});

test('opens the camera only with permission', async () => {
  Picker.requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  Picker.launchCameraAsync.mockResolvedValue(PICKED);
  expect(await expoPictures.takePhoto()).toBe('denied');
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(await expoPictures.takePhoto()).toEqual([PHOTO]);
});

test('picks photos without asking for the whole library', async () => {
  Picker.launchImageLibraryAsync
    .mockResolvedValueOnce(PICKED)
    .mockResolvedValue({ canceled: true, assets: null });
  expect(await expoPictures.pickPhotos(30)).toEqual([PHOTO]);
  expect(await expoPictures.pickPhotos(1)).toEqual([]);
  expect(Picker.launchImageLibraryAsync.mock.calls.flat()).toMatchObject([
    { allowsMultipleSelection: true, selectionLimit: 30 },
    { allowsMultipleSelection: false },
  ]);
  expect(Picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [PICKED, [PHOTO]],
  [{ code: 'E_FAILED', message: 'The camera closed' }, []],
  [null, []],
])('recovers a photo taken while the app was ended (%#)', async (pending, photos) => {
  Picker.getPendingResultAsync.mockResolvedValue(pending);
  expect(await expoPictures.recoverPhotos()).toEqual(photos);
});

test('scales a large photo down to a JPEG, and leaves no copy', async () => {
  expect([...(await expoPictures.toJpeg(PHOTO, WHOLE_PHOTO))]).toEqual([0xff, 0xd8, 0xff]);
  expoPictures.discard(PHOTO);
  expect(editing.resize).toHaveBeenCalledWith({ width: 2122 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(deleted).toEqual(['file:///cache/edited.jpg', PHOTO.uri]);
});

test('scales a logo down by its longer side, to a PNG', async () => {
  await expoPictures.toPng(PHOTO, 1000);
  expect(editing.resize).toHaveBeenCalledWith({ width: 750 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
});

test('crops within the photo, however far a corner is dragged', async () => {
  await expoPictures.toJpeg(PHOTO, moveCorner(WHOLE_PHOTO, { across: 'left', down: 'top' }, 5, -5));
  expect(editing.crop).toHaveBeenCalledWith({
    originX: 2700,
    originY: 0,
    width: 300,
    height: 4000,
  });
  expect(editing.resize).not.toHaveBeenCalled();
});

test('frees its memory and keeps the photo when saving fails', async () => {
  image.saveAsync.mockRejectedValue(new Error('The disk is full'));
  await expect(expoPictures.toJpeg(PHOTO, WHOLE_PHOTO)).rejects.toThrow('full');
  expect([image.release.mock.calls.length, editing.release.mock.calls.length, deleted]).toEqual([
    1,
    1,
    [],
  ]);
});
