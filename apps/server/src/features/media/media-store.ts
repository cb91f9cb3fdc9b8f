import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Refusal } from '@mileage/core/api/refusal';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';
import type { Keyring } from '../../keyring';

const Segment = z.string().regex(/^[\w-]+$/);
export const isMediaName = (name: string) => Segment.safeParse(name).success;

/** All of a user's files, or those of one of their businesses. */
export const MediaOwner = z.object({ userId: Segment, businessId: Segment.optional() });
export type MediaOwner = z.infer<typeof MediaOwner>;

export interface MediaKey extends Required<MediaOwner> {
  /** Letters, digits and hyphens, such as `receipt-<id>`. */
  name: string;
}

/** Users' files, encrypted on disk. They are erased with their business or account. */
export interface MediaStore {
  /** Replaces the file whole, or not at all. */
  put(key: MediaKey, bytes: Uint8Array): Promise<void>;
  has(key: MediaKey): Promise<boolean>;
  /** Refuses with `not-found` if there is no such file. */
  get(key: MediaKey): Promise<Buffer>;
  remove(what: MediaKey | MediaOwner): Promise<void>;
}

export function nullIfMissing(error: NodeJS.ErrnoException) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

export const writeSealedFile = (path: string, sealed: Buffer) =>
  writeFileAtomic(path, sealed, { mode: 0o600 });

export function createMediaStore(folder: string, keyring: Keyring): MediaStore {
  const placeOf = ({ userId, businessId, name }: MediaOwner & Partial<MediaKey>) =>
    [userId, businessId, name].flatMap((part) => Segment.optional().parse(part) ?? []).join('/');
  const pathOf = (what: MediaOwner) => join(folder, placeOf(what));
  const contextOf = (key: MediaKey) => `media:${placeOf(key)}`;

  return {
    async put(key, bytes) {
      await mkdir(dirname(pathOf(key)), { recursive: true, mode: 0o700 });
      await writeSealedFile(pathOf(key), keyring.seal(bytes, contextOf(key)));
    },
    has: async (key) => (await stat(pathOf(key)).catch(nullIfMissing)) !== null,
    async get(key) {
      const sealed = await readFile(pathOf(key)).catch(nullIfMissing);
      if (!sealed) throw new Refusal('not-found');
      return keyring.open(sealed, contextOf(key));
    },
    remove: (what) => rm(pathOf(what), { recursive: true, force: true }),
  };
}
