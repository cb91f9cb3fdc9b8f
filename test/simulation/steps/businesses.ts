import { remove } from '@mileage/core/records/changes';
import { startBusiness } from '../../../apps/mobile/src/features/businesses/start-business';
import type { Step, WeightedSteps } from '../world';
import { act } from './act';

const PREMISES = {
  country: 'US',
  region: 'TX',
  timeZone: 'America/Chicago',
  address: { street: '1 Main St', city: 'Austin', postalCode: '78701' },
};

export const addBusiness: Step = ({ random, names }, phone) => {
  const name = `business ${random.serial()}`;
  return act(phone, 'business added', { makes: { [name]: { isErased: false } } }, async () => {
    const { businessId } = await startBusiness(phone.store, { ...PREMISES, name }, 'Van');
    names.set(businessId, name);
  });
};

const eraseBusiness: Step = async ({ random }, phone) => {
  const businesses = phone.live('businesses');
  if (businesses.length < 2) return;
  const { id, name } = random.pick(businesses);
  // The app offers no undo for this.
  await act(phone, 'business deleted', { sets: { [name]: { isErased: true } } }, async () => {
    await phone.store.write([remove('businesses', id)]);
  });
};

export const BUSINESS_STEPS: WeightedSteps = [
  [3, addBusiness],
  [4, eraseBusiness],
];
