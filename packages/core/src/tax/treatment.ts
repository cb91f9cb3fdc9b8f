import type { Country } from '../country';
import type { Transaction } from '../records/transaction';
import type { CategoryKey } from './categories';

/** Why the form takes less of a cost than was paid, or why its figure needs a second look. */
export type Limit =
  | 'half'
  | 'notDeductible'
  | 'coveredByMileage'
  | 'businessShare'
  | 'shareUnknown'
  | 'leftToAccountant';

export interface Treatment {
  /** How much of the amount goes on the form. */
  percent: number;
  limit: Limit | null;
}

/** How the vehicle that a cost belongs to was used that year. */
interface VehicleUse {
  claimsMileage: boolean;
  /** A fraction, or null if nothing shows how it was used. */
  businessShare: number | null;
}

/** What the US standard mileage rate pays for. Parking, tolls and loan interest come on top. */
const RUNNING_COSTS = new Set<CategoryKey>([
  'vehicle-fuel',
  'vehicle-insurance',
  'vehicle-lease',
  'vehicle-maintenance',
  'vehicle-registration',
]);

/** A cost of the whole vehicle, which the business bears only as far as it uses the vehicle. */
export const isVehicleCost = (key: CategoryKey) =>
  RUNNING_COSTS.has(key) || key === 'vehicle-loan-interest';

/** The owner already took the personal part out of this cost, so no share is taken again. */
export const isProrated = ({ splits }: Pick<Transaction, 'splits'>, key: CategoryKey) =>
  splits?.some((part) => !part.isBusiness && part.categoryKey === key);

const IN_FULL: Treatment = { percent: 100, limit: null };
const HALF: Treatment = { percent: 50, limit: 'half' };
const LEFT_TO_ACCOUNTANT: Treatment = { percent: 0, limit: 'leftToAccountant' };

const LIMITED: Record<Country, Partial<Record<CategoryKey, Treatment>>> = {
  US: {
    meals: HALF,
    entertainment: { percent: 0, limit: 'notDeductible' },
    'home-office': LEFT_TO_ACCOUNTANT,
  },
  CA: { meals: HALF, entertainment: HALF, 'home-office': LEFT_TO_ACCOUNTANT },
};

export const categoryTreatment = (key: CategoryKey, country: Country) =>
  LIMITED[country][key] ?? IN_FULL;

/** A vehicle has one method a year, so its mileage and its running costs never both count. */
export function vehicleCostTreatment(key: CategoryKey, use: VehicleUse): Treatment {
  if (use.claimsMileage && RUNNING_COSTS.has(key)) {
    return { percent: 0, limit: 'coveredByMileage' };
  }
  if (use.businessShare === null) return { percent: 100, limit: 'shareUnknown' };
  if (use.businessShare >= 1) return IN_FULL;
  return { percent: use.businessShare * 100, limit: 'businessShare' };
}
