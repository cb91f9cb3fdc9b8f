import { z } from 'zod';
import { type Language, perLanguage } from './language';

export const DistanceUnit = z.enum(['mi', 'km']);
export type DistanceUnit = z.infer<typeof DistanceUnit>;

const METERS_PER: Record<DistanceUnit, number> = { mi: 1609.344, km: 1000 };

/** Not rounded, so that 100 typed miles are priced as exactly 100. */
export const toMeters = (distance: number, unit: DistanceUnit) => distance * METERS_PER[unit];

export const fromMeters = (meters: number, unit: DistanceUnit) => meters / METERS_PER[unit];

const tenths = perLanguage(
  (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
);

export const formatDistance = (meters: number, unit: DistanceUnit, language: Language) =>
  `${tenths(language).format(fromMeters(meters, unit))}\u00a0${unit}`;
