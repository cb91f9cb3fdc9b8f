import { COUNTRIES } from '@mileage/core/country';
import { shiftMeters } from '@mileage/core/drives/detector';
import type { Business } from '@mileage/core/records/business';
import { defaultVehicle } from '@mileage/core/records/vehicle';
import type { Reader } from '../../db/store';
import { listVehicles } from '../vehicles/queries';
import { detectorState } from './recorder';
import { asksAboutSlowJourneys } from './save-drives';
import { silentDays } from './watchdog';

/** The unit of the vehicle that a new trip would go to. */
const unitOf = async (reader: Reader, { id, country }: Business) =>
  (defaultVehicle(await listVehicles(reader, id)) ?? COUNTRIES[country]).unit;

export async function getShift(reader: Reader, business: Business) {
  const state = await reader.local(detectorState);
  if (!state.shift) return null;
  return {
    since: state.shift.since,
    meters: shiftMeters(state),
    unit: await unitOf(reader, business),
  };
}

export const getAsksAboutSlowJourneys = (reader: Reader) => reader.local(asksAboutSlowJourneys);

export const getSilentDays = (reader: Reader) => reader.local(silentDays);
