import { hash, randomBytes } from 'node:crypto';
import { Refusal } from '@mileage/core/api/refusal';
import { cardPath, type LinkAction } from '@mileage/core/card/api';
import { cardContent } from '@mileage/core/card/content';
import { cardIdOf } from '@mileage/core/records/card';
import { update } from '@mileage/core/records/changes';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { DatabaseTransaction } from '../../db/database';
import { defineJob, enqueue } from '../../jobs/job';
import type { Services } from '../../services';
import type { MediaOwner } from '../media/media-store';
import { readLogo } from './logos';
import type { PassCard } from './pass-issuer';
import { cardLinks } from './tables';

const SLUG_BYTES = 16;

type CardOwner = Required<MediaOwner>;

export const withdrawPass = defineJob({
  name: 'withdraw-pass',
  payload: z.object({ serial: z.string() }),
});

const hashOf = (slug: string) => hash('sha256', slug, 'base64url');

/** Ends for good the link of one business, or those of all a user's businesses. */
export async function dropLinks(tx: DatabaseTransaction, { userId, businessId }: MediaOwner) {
  const ofBusiness = businessId ? eq(cardLinks.businessId, businessId) : undefined;
  const dropped = await tx
    .delete(cardLinks)
    .where(and(eq(cardLinks.userId, userId), ofBusiness))
    .returning({ serial: cardLinks.slugHash });
  for (const pass of dropped) await enqueue(tx, withdrawPass, pass);
}

async function newLink(tx: DatabaseTransaction, owner: CardOwner) {
  // Hex, because messaging apps leave a last hyphen or underscore out of a link.
  const slug = randomBytes(SLUG_BYTES).toString('hex');
  await dropLinks(tx, owner);
  await tx.insert(cardLinks).values({ ...owner, slugHash: hashOf(slug) });
  return slug;
}

export const changeLink = ({ books }: Services, owner: CardOwner, action: LinkAction) =>
  books.edit(owner.userId, async ({ find, write, tx }) => {
    const card = await find('cards', cardIdOf(owner.businessId));
    if (card?.businessId !== owner.businessId) throw new Refusal('not-found');
    const keptSlug = action === 'replace' ? null : card.publicSlug;
    const publicSlug = keptSlug ?? (await newLink(tx, owner));
    const isPublished = action === 'replace' ? card.isPublished : action === 'publish';
    await write([update('cards', card.id, { publicSlug, isPublished })]);
  });

/** Null alike for a link that is unknown, replaced or unpublished. */
export async function findPublished(
  { db, books, media, publicUrl }: Services,
  slug: string,
): Promise<Omit<PassCard, 'language'> | null> {
  const serial = hashOf(slug);
  const [link] = await db.select().from(cardLinks).where(eq(cardLinks.slugHash, serial));
  if (!link) return null;
  const { userId, businessId } = link;
  const { find } = books.read(userId);
  const card = await find('cards', cardIdOf(businessId));
  const business = card?.isPublished && (await find('businesses', businessId));
  if (!business) return null;
  const { logoId } = card;
  return {
    serial,
    url: publicUrl + cardPath(slug),
    content: cardContent(card, business),
    logo: logoId ? await readLogo(media, { userId, businessId, logoId }) : null,
  };
}
