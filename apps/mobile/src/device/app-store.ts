import type { Plan } from '@mileage/core/premium/api';

/** A plan at the store's price, in the currency and wording of the owner's store account. */
export interface Offer {
  plan: Plan;
  price: number;
  priceText: string;
  monthlyPriceText: string | null;
}

/** The phone's half of billing. It buys; only the server says what a purchase entitles to. */
export interface AppStore {
  termsUrl: string;
  privacyUrl: string;
  offers: (userId: string) => Promise<Offer[]>;
  /** A `pending` purchase waits for someone's approval, or for a slow way of paying. */
  buy: (userId: string, plan: Plan) => Promise<'bought' | 'pending' | 'cancelled'>;
  restore: (userId: string) => Promise<void>;
  /** Opens the store's own page for changing or cancelling. */
  manage: (userId: string) => Promise<void>;
}
