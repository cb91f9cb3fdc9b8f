import { createAppleWallet } from '@mileage/server/adapters/wallets/apple-wallet';
import type { PassIssuer } from '@mileage/server/features/card/pass-issuer';
import { once } from 'es-toolkit';
import { generate } from 'selfsigned';

const PASS_TYPE_ID = 'pass.test.mileage.card';

/** Made with the first pass and never stored. OpenSSL verifies its passes, and an iPhone won't. */
const throwAwayWallet = once(async () => {
  const authority = await generate([{ name: 'commonName', value: 'Throw-away authority' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'basicConstraints', cA: true, critical: true }],
  });
  const signer = await generate([{ name: 'commonName', value: PASS_TYPE_ID }], {
    algorithm: 'sha256',
    extensions: [{ name: 'keyUsage', digitalSignature: true }],
    ca: { key: authority.private, cert: authority.cert },
  });
  return createAppleWallet({
    passTypeIdentifier: PASS_TYPE_ID,
    teamIdentifier: 'DEVELOPMNT',
    certificates: { wwdr: authority.cert, signerCert: signer.cert, signerKey: signer.private },
  });
});

/** Google Wallet is left out, because its passes live at Google. */
export const devPassIssuer: PassIssuer = {
  apple: { buildPass: async (card) => (await throwAwayWallet()).buildPass(card) },
};
