import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { Place } from '@mileage/core/records/place';
import type { Use } from '@mileage/core/trips/standing';
import { describeStop, type Stop } from '@mileage/core/trips/stops';

export const USE_NAMES: Record<Use, MessageDescriptor> = {
  business: msg({ message: 'Business', context: 'kind of trip' }),
  personal: msg({ message: 'Personal', context: 'kind of trip' }),
  commute: msg({ message: 'Commute', context: 'kind of trip' }),
  unclassified: msg({ message: 'Unclassified', context: 'kind of trip' }),
};

export const stopName = (stop: Stop, place?: Place) => describeStop(stop, place) ?? t`No address`;
