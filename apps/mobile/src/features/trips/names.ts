import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { Place } from '@mileage/core/records/place';
import type { Use } from '@mileage/core/trips/standing';
import type { Stop } from '@mileage/core/trips/stops';
import { compact, uniq } from 'es-toolkit';

export const USE_NAMES: Record<Use, MessageDescriptor> = {
  business: msg({ message: 'Business', context: 'kind of trip' }),
  personal: msg({ message: 'Personal', context: 'kind of trip' }),
  commute: msg({ message: 'Commute', context: 'kind of trip' }),
  unclassified: msg({ message: 'Unclassified', context: 'kind of trip' }),
};

/** Coordinates stand in until the address has been looked up. */
export function stopName({ label, point }: Stop, place?: Place) {
  const names = uniq(compact([place?.name, label]));
  if (names.length > 0) return names.join(' · ');
  return point ? `${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}` : t`No address`;
}
