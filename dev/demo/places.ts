import { type Change, create, update } from '@mileage/core/records/changes';
import type { DemoSetting } from './setting';

const NAMES = {
  US: { home: 'Home', business: 'Okafor house' },
  CA: { home: 'Maison', business: 'Studio Saint-Paul' },
};

/** Home, one client and work hours. The other stops are left for the visitor to name. */
export function demoPlaces({ trade, businessId }: DemoSetting): Change[] {
  const workHours = { weekdays: [1, 2, 3, 4, 5], fromMinute: 7 * 60, toMinute: 18 * 60 };
  const places = [trade.home, ...trade.stops.slice(0, 1)].map(({ lat, lng, purpose }) => {
    const kind = purpose ? 'business' : 'home';
    return create('places', {
      businessId,
      name: NAMES[trade.business.country][kind],
      kind,
      lat,
      lng,
      purpose,
    });
  });
  return [...places, update('businesses', businessId, { workHours })];
}
