import type { Plan } from './api';

/** The share that the yearly plan saves over twelve months, rounded down. Zero if it saves nothing. */
export function yearlySaving(offers: readonly { plan: Plan; price: number }[]) {
  const priceOf = (wanted: Plan) => offers.find(({ plan }) => plan === wanted)?.price;
  const [monthly, yearly] = [priceOf('monthly'), priceOf('yearly')];
  if (!monthly || !yearly) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly) / (12 * monthly)) / 100);
}
