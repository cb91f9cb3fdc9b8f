import type { Instant } from '@mileage/core/day';
import type { Fix } from '@mileage/core/drives/fix';
import { kilometersAnHour } from '@mileage/core/drives/limits';
import { metersBetween, type Point } from '@mileage/core/geo';

const HEADINGS = { north: [1, 0], east: [0, 1], south: [-1, 0], west: [0, -1] } as const;
type Heading = keyof typeof HEADINGS;

export function moved<From extends Point>(from: From, meters: number, heading: Heading): From {
  const [north, east] = HEADINGS[heading];
  const along = (degrees: number) => ({
    ...from,
    lat: from.lat + north * degrees,
    lng: from.lng + east * degrees,
  });
  return along(meters / metersBetween(from, along(1)));
}

/** Makes up the fixes of a perfect GPS, one stretch after another. */
export class Outing {
  readonly fixes: Fix[];
  latest: Fix;

  constructor(
    startAt: Instant,
    private readonly secondsApart = 5,
    from: Point = { lat: 30.2672, lng: -97.7431 },
  ) {
    this.latest = { lat: from.lat, lng: from.lng, t: startAt, accuracy: 5, speed: 0 };
    this.fixes = [this.latest];
  }

  go(meters: number, kmh = 50, heading: Heading = 'north') {
    const speed = kilometersAnHour(kmh);
    return this.spend(meters / speed, speed, heading);
  }

  wait(minutes: number) {
    return this.spend(minutes * 60, 0, 'north');
  }

  /** What happens in `stretch` leaves no fixes. */
  unseen(stretch: (outing: this) => unknown) {
    const seen = this.fixes.length;
    stretch(this);
    this.fixes.length = seen;
    return this;
  }

  private spend(seconds: number, speed: number, heading: Heading) {
    const count = Math.ceil(seconds / this.secondsApart);
    const interval = seconds / count;
    for (let made = 0; made < count; made += 1) {
      const t = this.latest.t + Math.round(interval * 1000);
      this.latest = { ...moved(this.latest, speed * interval, heading), t, speed };
      this.fixes.push(this.latest);
    }
    return this;
  }
}
