import { Refusal } from '@mileage/core/api/refusal';
import { logoPath } from '@mileage/core/card/api';
import { DAY_MS } from '@mileage/core/day';
import { Id } from '@mileage/core/id';
import { cardIdOf } from '@mileage/core/records/card';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { userOf } from '../../http/router';
import { defineJob, enqueue, handleJob } from '../../jobs/job';
import type { Services } from '../../services';
import type { MediaStore } from '../media/media-store';
import { serveUpload } from '../media/uploads';
import { cleanLogo } from './logo-picture';

/** Long enough for an undo, or for a phone that saved its card offline to sync. */
const KEEP_UNUSED_MS = 30 * DAY_MS;

const LogoPlace = z.object({ userId: z.string(), businessId: Id, logoId: Id });
type LogoPlace = z.infer<typeof LogoPlace>;

const sweepLogo = defineJob({ name: 'sweep-logo', payload: LogoPlace });

const keyOf = ({ logoId, ...owner }: LogoPlace) => ({ ...owner, name: `logo-${logoId}` });

/** Null if the file is gone: a card is still shown without its logo. */
export const readLogo = async (media: MediaStore, logo: LogoPlace) =>
  (await media.has(keyOf(logo))) ? media.get(keyOf(logo)) : null;

export const sweepLater = (db: Database, logo: LogoPlace) =>
  enqueue(db, sweepLogo, logo, { key: `${logo.userId}:${logo.logoId}`, delayMs: KEEP_UNUSED_MS });

export const sweepingJob = ({ books, media }: Services) =>
  handleJob(sweepLogo, async (logo) => {
    const card = await books.read(logo.userId).find('cards', cardIdOf(logo.businessId));
    if (card?.logoId !== logo.logoId) await media.remove(keyOf(logo));
  });

function requested(request: FastifyRequest): LogoPlace {
  const { data: params } = LogoPlace.omit({ userId: true }).safeParse(request.params);
  if (!params) throw new Refusal('not-found');
  return { ...params, userId: userOf(request).id };
}

export async function logoRoutes({ books, media, limiter }: Services, app: FastifyInstance) {
  const path = logoPath(':businessId', ':logoId');

  await serveUpload(app, path, async (bytes, request) => {
    const logo = requested(request);
    await limiter.spend('logosPerUser', logo.userId);
    const picture = await cleanLogo(bytes);
    await books.edit(logo.userId, async ({ find, tx }) => {
      if (!(await find('businesses', logo.businessId))) throw new Refusal('not-found');
      await media.put(keyOf(logo), picture);
      await sweepLater(tx, logo);
    });
  });

  app.get(path, async (request, reply) => {
    const picture = await media.get(keyOf(requested(request)));
    return reply.type('image/png').send(picture);
  });
}
