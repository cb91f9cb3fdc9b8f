import type { Country } from '../../country';
import { type Cents, negate, ZERO } from '../../money';
import { defaultVehicle } from '../../records/vehicle';
import type { CategoryKey } from '../../tax/categories';
import {
  categoryTreatment,
  isProrated,
  isVehicleCost,
  vehicleCostTreatment,
} from '../../tax/treatment';
import type { MileageSummary, PricedPeriod, VehicleMileage } from '../../trips/mileage-year';
import type { Entry } from './entry';

/** A vehicle's business distance at one US rate. No money moved, so only the form has it. */
export interface MileageClaim {
  driven: VehicleMileage;
  period: PricedPeriod;
  amountCents: Cents;
  formCents: Cents;
}

const claimsMileage = (driven: VehicleMileage) =>
  driven.method === 'mileage' && driven.businessMeters > 0;

export const mileageClaims = ({ vehicles }: MileageSummary): MileageClaim[] =>
  vehicles.filter(claimsMileage).flatMap((driven) =>
    driven.periods
      .filter((period) => period.businessMeters > 0)
      .map((period) => ({
        driven,
        period,
        amountCents: ZERO,
        formCents: negate(period.estimateCents ?? ZERO),
      })),
  );

/** A log of business trips alone, with no odometer behind it, doesn't show the personal use. */
function businessShareOf(driven?: VehicleMileage) {
  if (!driven || (driven.totalFrom === 'log' && driven.businessShare === 1)) return null;
  return driven.businessShare;
}

/** Says how much of an entry's posting goes on the form. */
export function treatmentsFor(country: Country, { vehicles }: MileageSummary) {
  const fleet = new Map(vehicles.map((driven) => [driven.vehicle?.id, driven]));
  // A cost that names no vehicle may belong to one that claims mileage, and mileage that names
  // none may have been driven in any. Reading them so keeps the form from ever holding both.
  const usual = defaultVehicle(vehicles.flatMap((driven) => driven.vehicle ?? []));
  const presumed = vehicles.find(claimsMileage) ?? fleet.get(usual?.id);
  const hasUnnamedMileage = vehicles.some((driven) => !driven.vehicle && claimsMileage(driven));

  return (entry: Entry, key: CategoryKey) => {
    if (!isVehicleCost(key)) return categoryTreatment(key, country);
    const driven = (entry.vehicleId && fleet.get(entry.vehicleId)) || presumed;
    return vehicleCostTreatment(key, {
      claimsMileage: hasUnnamedMileage || (driven !== undefined && claimsMileage(driven)),
      businessShare: isProrated(entry, key) ? 1 : businessShareOf(driven),
    });
  };
}
