import type { Cents } from '@mileage/core/money';
import type { Business } from '@mileage/core/records/business';
import type { ComponentType } from 'react';

/** Why this phone can't take a tap. */
export type Obstacle =
  'no-nfc' | 'nfc-off' | 'old-system' | 'unsupported' | 'insecure' | 'no-location';

/** `unknown` is a time-out or a lost connection: the card may or may not have been charged. */
export type TapOutcome = 'approved' | 'declined' | 'not-read' | 'unknown' | Obstacle;

/** The business that is being paid. */
export interface Seller extends Pick<Business, 'id' | 'name' | 'region'> {
  fetchToken: () => Promise<string>;
}

export interface Charge {
  clientSecret: string;
  locationId: string;
  amountCents: Cents;
}

/** Reads contactless cards. Their data goes straight to the processor: the app never sees it. */
export interface CardReader {
  /** Must be mounted while the reader is used. */
  Host: ComponentType;
  /** Rejects if it can't find out, as when offline. */
  obstacle: (seller: Seller) => Promise<Obstacle | null>;
  /** Shows the system's tap sheet. It rejects only before a card is read, and never charges twice. */
  collect: (seller: Seller, charge: Charge) => Promise<TapOutcome>;
}
