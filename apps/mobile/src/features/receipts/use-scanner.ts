import { Refusal } from '@mileage/core/api/refusal';
import type { Id } from '@mileage/core/id';
import { checkFileSize, checkPictureSize, MIME_TYPES } from '@mileage/core/receipts/api';
import { type Crop, WHOLE_PHOTO } from '@mileage/core/receipts/crop';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Photo } from '../../device/pictures';
import { useBooks, useDevice } from '../../runtime';
import { showError } from '../../ui';
import type { Destination } from './waiting';

const MAX_PHOTOS_AT_ONCE = 30;

/** Gets receipts from the camera, gallery or files, and calls `onDone` with those of one sitting. */
export function useScanner(destination: Destination, onDone: (receiptIds: Id[]) => void) {
  const { pictures, filePicker } = useDevice();
  const { uploader } = useBooks();
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [problem, setProblem] = useState<Refusal | 'camera-denied'>();
  const kept = useRef<Id[]>([]);
  const isSingle = 'entryId' in destination;

  function report(error: unknown) {
    if (!(error instanceof Refusal)) throw error;
    setProblem(error);
  }

  function isUsable(photo: Photo) {
    try {
      checkPictureSize(photo);
      return true;
    } catch (error) {
      pictures.discard(photo);
      report(error);
      return false;
    }
  }

  /** Shows the next photo to crop. With none left, the sitting is over. */
  function proceed(left: Photo[]) {
    setPhotos(left);
    if (left.length === 0 && kept.current.length > 0) onDone(kept.current.splice(0));
  }

  function receive(found: Photo[] | 'denied') {
    setProblem(found === 'denied' ? 'camera-denied' : undefined);
    proceed(found === 'denied' ? [] : found.filter(isUsable));
  }

  async function keep(photo: Photo, crop: Crop) {
    kept.current.push(await uploader.add(await pictures.toJpeg(photo, crop), destination));
    setPhotos((shown) => shown.filter((other) => other !== photo));
    pictures.discard(photo);
  }

  const recover = useEffectEvent((found: Photo[]) => found.length > 0 && receive(found));
  const discardUnused = useEffectEvent(() => photos.forEach(pictures.discard));
  useEffect(() => {
    pictures.recoverPhotos().then((found) => recover(found), showError);
    return () => discardUnused();
  }, [pictures]);

  const takePhoto = async () => receive(await pictures.takePhoto());

  return {
    /** The first is the one to crop. */
    photos,
    problem,
    isSingle,
    takePhoto,
    pickPhotos: async () => receive(await pictures.pickPhotos(isSingle ? 1 : MAX_PHOTOS_AT_ONCE)),

    async pickPdf() {
      const file = await filePicker.pick(MIME_TYPES.pdf);
      if (!file) return;
      try {
        checkFileSize(file.size);
        kept.current.push(await uploader.add(await file.read(), destination));
        receive([]);
      } catch (error) {
        report(error);
      } finally {
        file.release?.();
      }
    },

    async accept(photo: Photo, crop: Crop, then: 'next' | 'camera' | 'the-rest-whole') {
      const others = photos.slice(1);
      await keep(photo, crop);
      if (then === 'camera') return takePhoto();
      if (then === 'next') return proceed(others);
      for (const other of others) await keep(other, WHOLE_PHOTO);
      proceed([]);
    },

    reject(photo: Photo) {
      pictures.discard(photo);
      proceed(photos.slice(1));
    },
  };
}

export type Scanner = ReturnType<typeof useScanner>;
