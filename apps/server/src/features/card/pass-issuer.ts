import { Wallet } from '@mileage/core/card/api';
import type { CardContent } from '@mileage/core/card/content';
import type { Language } from '@mileage/core/language';

export interface PassCard {
  /** The same for every pass of one link, so that saving again replaces the earlier pass. */
  serial: string;
  /** The public page, which the pass's QR code opens. */
  url: string;
  content: CardContent;
  logo: Buffer | null;
  /** The viewer's. */
  language: Language;
}

export interface AppleWallet {
  /** A signed `.pkpass` file. */
  buildPass(card: PassCard): Promise<Buffer>;
}

export interface GoogleWallet {
  /** Puts the pass at Google as the card now stands, and gives the link that saves it. */
  saveLink(card: PassCard): Promise<string>;
  /** Blanks and expires the pass at Google, if there is one. */
  withdraw(serial: string): Promise<void>;
}

/** A wallet that the server has no keys for is left out, and is not offered. */
export interface PassIssuer {
  apple?: AppleWallet;
  google?: GoogleWallet;
}

export const walletsOf = (passes: PassIssuer) => Wallet.options.filter((wallet) => passes[wallet]);
