import { defineJob, enqueue, handleJob } from '../../jobs/job';
import type { Feature } from '../feature';
import { MediaOwner } from './media-store';

const eraseMedia = defineJob({ name: 'erase-media', payload: MediaOwner });

export const media: Feature = (services) => ({
  jobs: [handleJob(eraseMedia, (owner) => services.media.remove(owner))],
  eraseBusiness: (tx, business) => enqueue(tx, eraseMedia, business),
  eraseUser: (tx, userId) => enqueue(tx, eraseMedia, { userId }),
});
