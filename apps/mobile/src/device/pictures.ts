import type { Size } from '@mileage/core/receipts/api';
import type { Crop } from '@mileage/core/receipts/crop';

/** The app's own temporary copy of a photo. It isn't encrypted, so `discard` it when done. */
export interface Photo extends Size {
  uri: string;
}

/** Each way of getting photos gives none if the owner cancels. */
export interface Pictures {
  takePhoto: () => Promise<Photo[] | 'denied'>;
  pickPhotos: (limit: number) => Promise<Photo[]>;
  /** What was being taken or picked when Android ended the app to free memory. */
  recoverPhotos: () => Promise<Photo[]>;
  /** Cropped, upright, no larger than is kept, and without metadata. */
  toJpeg: (photo: Photo, crop: Crop) => Promise<Uint8Array>;
  /** Keeps transparency, as a logo needs. No side is longer than `maxSide`. */
  toPng: (photo: Photo, maxSide: number) => Promise<Uint8Array>;
  discard: (photo: Photo) => void;
}
