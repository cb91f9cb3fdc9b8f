import { createHmac } from 'node:crypto';

/** A hash that needs the secret, for values so short that a plain hash could be searched. */
export const fingerprint = (secret: string, purpose: string, value: string) =>
  createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
