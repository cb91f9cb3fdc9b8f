import { listRates } from '@mileage/core/tax/rates-api';
import { withUpdates } from '@mileage/core/tax/rates-table';
import type { Feature } from '../feature';

export const rates: Feature = ({ rateUpdates = [] }) => ({
  routes({ serve }) {
    serve(listRates, () => Promise.resolve({ rates: withUpdates(rateUpdates) }));
  },
});
