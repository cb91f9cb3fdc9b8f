import { remove } from '@mileage/core/records/changes';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, enqueue, handleJob } from '../../jobs/job';
import type { Services } from '../../services';
import { deleteUser } from '../accounts/delete-user';
import { users } from '../accounts/tables';
import type { Feature } from '../feature';
import { ownedBy } from '../sync/stored-records';
import { records } from '../sync/tables';
import { erasureListIn } from './erasure-list';
import { MediaOwner } from './media-store';

const eraseMedia = defineJob({ name: 'erase-media', payload: MediaOwner });
const eraseRestored = defineJob({ name: 'erase-restored', payload: z.object({}) });

async function eraseIfRestored(services: Services, { userId, businessId }: MediaOwner) {
  const { books, db } = services;
  if (!businessId) {
    if (await db.$count(users, eq(users.id, userId))) await deleteUser(services, userId);
  } else if (await books.read(userId).find('businesses', businessId)) {
    await books.edit(userId, async ({ tx, write }) => {
      // Phones are told to erase a moved record wherever they hold it, but since the backup it may
      // have been moved out again.
      const isInside = ownedBy({ db: tx, userId }, eq(records.businessId, businessId));
      await tx.update(records).set({ wasMoved: false }).where(and(isInside, records.wasMoved));
      await write([remove('businesses', businessId)]);
    });
  }
}

export const media: Feature = (services) => {
  const erased = erasureListIn(services.mediaFolder);
  return {
    start: () => enqueue(services.db, eraseRestored, {}, { key: 'all' }),
    jobs: [
      handleJob(eraseMedia, async (owner) => {
        await erased.add(owner);
        await services.media.remove(owner);
      }),
      handleJob(eraseRestored, async () => {
        for (const owner of await erased.all()) await eraseIfRestored(services, owner);
      }),
    ],
    eraseBusiness: (tx, business) => enqueue(tx, eraseMedia, business),
    eraseUser: (tx, userId) => enqueue(tx, eraseMedia, { userId }),
  };
};
