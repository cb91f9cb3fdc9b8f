import type { Id } from '@mileage/core/id';
import { cardIdOf } from '@mileage/core/records/card';
import type { Reader } from '../../db/store';

export const findCard = (reader: Reader, businessId: Id) =>
  reader.find('cards', cardIdOf(businessId));
