import { z } from 'zod';
import { Id } from '../id';
import { businessRecordFields, Latitude, Longitude, Name, optional } from './fields';

/** `workplace` is the owner's regular place of work: between it and home, a trip is a commute. */
export const PlaceKind = z.enum(['home', 'workplace', 'business', 'personal']);
export type PlaceKind = z.infer<typeof PlaceKind>;

/** A spot that the owner has named, with what to suggest for trips there. */
export const Place = z.object({
  ...businessRecordFields,
  name: Name,
  lat: Latitude,
  lng: Longitude,
  kind: PlaceKind,
  purpose: optional(Name),
  vehicleId: optional(Id),
});
export type Place = z.infer<typeof Place>;
