import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** A setting that names a file, which is read at start-up so that a wrong one stops the server. */
const fileOf = <Content>(what: string, read: (bytes: Buffer) => Content) =>
  z.string().transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(`must name a readable file that holds ${what}`);
      return z.NEVER;
    }
  });

/** Apple writes both ids into the certificate, so they are read there and can't disagree with it. */
function readPassCertificate(bytes: Buffer) {
  const certificate = new X509Certificate(bytes);
  const { UID: passTypeIdentifier, OU: teamIdentifier } = z
    .object({ UID: z.string().startsWith('pass.'), OU: z.string() })
    .parse(certificate.toLegacyObject().subject);
  return { certificate, passTypeIdentifier, teamIdentifier };
}

function readServiceAccount(bytes: Buffer) {
  const account = z
    .object({ client_email: z.string(), private_key: z.string() })
    .parse(JSON.parse(bytes.toString()));
  return { email: account.client_email, key: createPrivateKey(account.private_key) };
}

export const APPLE_SETTINGS = z.object({
  APPLE_PASS_CERTIFICATE: fileOf('a Pass Type ID certificate', readPassCertificate),
  APPLE_PASS_KEY: fileOf('a private key as unencrypted PEM', createPrivateKey),
  APPLE_WWDR_CERTIFICATE: fileOf('a certificate', (bytes) => new X509Certificate(bytes)),
});
export type AppleSettings = z.infer<typeof APPLE_SETTINGS>;

export const GOOGLE_SETTINGS = z.object({
  GOOGLE_WALLET_ISSUER_ID: z.string().regex(/^\d+$/, 'must be a number'),
  GOOGLE_WALLET_KEY: fileOf("a service account's JSON key", readServiceAccount),
});
export type GoogleSettings = z.infer<typeof GOOGLE_SETTINGS>;
