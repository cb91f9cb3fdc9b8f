import type { Id } from '@mileage/core/id';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';

const IS_UNCLASSIFIED = Q.where('class', 'unclassified');

/** Of every year, so that December's trips aren't forgotten in January. */
export const countUnclassifiedTrips = (reader: Reader, businessId: Id) =>
  reader.count('trips', Q.where('businessId', businessId), IS_UNCLASSIFIED);
