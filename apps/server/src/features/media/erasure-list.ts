import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Id } from '@mileage/core/id';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import { type MediaOwner, nullIfMissing } from './media-store';

const Ids = z.tuple([Id, Id.optional()]);

/**
 * The ids of erased accounts and businesses, as the names of empty files. They are kept outside the
 * database, because restoring it from a backup brings those owners' rows back.
 */
export function erasureListIn(mediaFolder: string) {
  const folder = join(mediaFolder, 'erased');
  return {
    async add({ userId, businessId }: MediaOwner) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(join(folder, compact([userId, businessId]).join('.')), '');
    },
    async all(): Promise<MediaOwner[]> {
      const names = (await readdir(folder).catch(nullIfMissing)) ?? [];
      const erased = compact(names.map((name) => Ids.safeParse(name.split('.')).data));
      return erased.map(([userId, businessId]) => ({ userId, businessId }));
    },
  };
}
