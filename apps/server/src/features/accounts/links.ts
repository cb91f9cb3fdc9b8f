import type { MailedLink } from '@mileage/core/accounts/api';
import { Refusal } from '@mileage/core/api/refusal';
import { z } from 'zod';
import type { Keyring } from '../../keyring';

export type Purpose = MailedLink['purpose'];

export const LIFETIME_MINUTES: Record<Purpose, number> = {
  'sign-in': 10,
  verify: 60,
  reset: 30,
};

/** What a link carries: the address it went to, and the secret that proves it arrived. */
const Proof = z.object({ email: z.string(), secret: z.string() });
export type Proof = z.infer<typeof Proof>;

/** Sealed, so that a link shows neither the address nor the code, and can't be made from them. */
export const sealLinkToken = (keyring: Keyring, purpose: Purpose, proof: Proof) =>
  keyring.sealText(JSON.stringify(proof), `link:${purpose}`, 'base64url');

export function openLinkToken(keyring: Keyring, purpose: Purpose, token: string): Proof {
  try {
    return Proof.parse(JSON.parse(keyring.openText(token, `link:${purpose}`)));
  } catch {
    throw new Refusal('link-expired');
  }
}

export const linkPath = (link: MailedLink) => `/link?${new URLSearchParams(link).toString()}`;
