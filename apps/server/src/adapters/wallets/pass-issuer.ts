import type { PassIssuer } from '../../features/card/pass-issuer';
import { SetupProblem } from '../../setup-problem';
import { createAppleWallet } from './apple-wallet';
import { createGoogleWallet } from './google-wallet';
import type { AppleSettings, GoogleSettings } from './settings';

function appleFrom(settings: Partial<AppleSettings>) {
  const {
    APPLE_PASS_CERTIFICATE: pass,
    APPLE_PASS_KEY: key,
    APPLE_WWDR_CERTIFICATE: wwdr,
  } = settings;
  if (!pass || !key || !wwdr) return undefined;
  const { certificate, ...ids } = pass;
  // An iPhone refuses a badly signed pass without saying why, so it is caught here.
  if (!certificate.checkPrivateKey(key)) {
    throw new SetupProblem("APPLE_PASS_KEY isn't the key of APPLE_PASS_CERTIFICATE.");
  }
  if (!certificate.verify(wwdr.publicKey)) {
    throw new SetupProblem("APPLE_WWDR_CERTIFICATE didn't issue APPLE_PASS_CERTIFICATE.");
  }
  const signerKey = key.export({ type: 'pkcs8', format: 'pem' });
  return createAppleWallet({
    ...ids,
    certificates: { wwdr: wwdr.toString(), signerCert: certificate.toString(), signerKey },
  });
}

function googleFrom(settings: Partial<GoogleSettings>) {
  const { GOOGLE_WALLET_ISSUER_ID: issuerId, GOOGLE_WALLET_KEY: account } = settings;
  return issuerId && account ? createGoogleWallet({ issuerId, ...account }) : undefined;
}

export const passIssuerFrom = (settings: Partial<AppleSettings & GoogleSettings>): PassIssuer => ({
  apple: appleFrom(settings),
  google: googleFrom(settings),
});
