import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import type { PlaceKind } from '@mileage/core/records/place';
import type { Reason } from '@mileage/core/trips/suggest';

export const KIND_WORDS: Record<PlaceKind, Record<'name' | 'effect', MessageDescriptor>> = {
  home: { name: msg`My home`, effect: msg`The way home gets the same suggestion as the way out.` },
  workplace: {
    name: msg`My regular workplace`,
    effect: msg`Trips between here and home are suggested as commutes.`,
  },
  business: {
    name: msg`Client, supplier or job site`,
    effect: msg`Trips here are suggested as business.`,
  },
  personal: { name: msg`Personal stop`, effect: msg`Trips here are suggested as personal.` },
};

export function reasonWords(reason: Reason) {
  const name = 'name' in reason ? reason.name : '';
  const count = 'count' in reason ? reason.count : 0;
  switch (reason.kind) {
    case 'route':
      return plural(count, {
        one: 'Like # other trip on this route',
        other: 'Like # other trips on this route',
      });
    case 'to-place':
      return t`It ends at ${name}`;
    case 'from-place':
      return t`It’s the way home from ${name}`;
    case 'commute':
      return t`It’s between home and ${name}`;
    case 'shift':
      return t`You were on a shift`;
    case 'work-hours':
      return t`It’s within your work hours`;
    case 'off-hours':
      return t`It’s outside your work hours`;
  }
}
