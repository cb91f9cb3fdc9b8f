/** The parts of the app that may be captured. Any other, a new one included, is guarded. */
const OPEN_SECTIONS = new Set([
  '',
  'sign-in',
  'link',
  'trips',
  'trip',
  'places',
  'mileage-year',
  'more',
  'settings',
  'card',
]);

export const isGuarded = (pathname: string) => !OPEN_SECTIONS.has(pathname.split('/')[1] ?? '');
