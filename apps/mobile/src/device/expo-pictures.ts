import { fromBase64 } from '@exodus/bytes/base64.js';
import { keptWidth } from '@mileage/core/receipts/api';
import { cropPixels, WHOLE_PHOTO } from '@mileage/core/receipts/crop';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { discardFile } from './discard-file';
import type { Photo, Pictures } from './pictures';

const JPEG_QUALITY = 0.85;

function photosIn(result: Awaited<ReturnType<typeof getPendingResultAsync>>): Photo[] {
  const assets = result && 'assets' in result ? result.assets : null;
  return assets?.map(({ uri, width, height }) => ({ uri, width, height })) ?? [];
}

async function encode(
  photo: Photo,
  part: ReturnType<typeof cropPixels>,
  maxWidth: number,
  options: SaveOptions,
) {
  const editing = ImageManipulator.manipulate(photo.uri).crop(part);
  try {
    if (maxWidth < part.width) editing.resize({ width: maxWidth });
    const image = await editing.renderAsync();
    const { uri, base64 = '' } = await image
      .saveAsync({ ...options, base64: true })
      .finally(() => image.release());
    discardFile(uri);
    return fromBase64(base64);
  } finally {
    editing.release();
  }
}

// The pickers' own editing is left off: on iOS it only crops to a square.
export const expoPictures: Pictures = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? photosIn(await launchCameraAsync({ mediaTypes: 'images' })) : 'denied';
  },

  // The system's picker hands over only what is chosen, and so needs no permission.
  pickPhotos: async (limit) =>
    photosIn(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      }),
    ),

  recoverPhotos: async () => photosIn(await getPendingResultAsync()),

  toJpeg(photo, crop) {
    const part = cropPixels(crop, photo);
    return encode(photo, part, keptWidth(part), {
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
  },

  toPng(photo, maxSide) {
    const width = Math.ceil((photo.width * maxSide) / Math.max(photo.width, photo.height));
    return encode(photo, cropPixels(WHOLE_PHOTO, photo), width, { format: SaveFormat.PNG });
  },

  discard: ({ uri }) => discardFile(uri),
};
