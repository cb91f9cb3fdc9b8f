import { createAppleWallet } from '@mileage/server/adapters/wallets/apple-wallet';
import type { PassIssuer } from '@mileage/server/features/card/pass-issuer';
import { once } from 'es-toolkit';
import { generate } from 'selfsigned';

const IDS = { passTypeIdentifier: 'pass.test.mileage.card', teamIdentifier: 'DEVELOPMNT' };
const USER_ID_OID = '0.9.2342.19200300.100.1.1';

/** Certificates shaped as Apple's are. OpenSSL verifies their passes, and an iPhone won't. */
export async function throwAwayCertificates(ids: typeof IDS) {
  const authority = await generate([{ name: 'commonName', value: 'Throw-away authority' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'basicConstraints', cA: true, critical: true }],
  });
  const subject = [
    { name: USER_ID_OID, value: ids.passTypeIdentifier },
    { shortName: 'OU', value: ids.teamIdentifier },
  ];
  const signer = await generate(subject, {
    algorithm: 'sha256',
    extensions: [{ name: 'keyUsage', digitalSignature: true }],
    ca: { key: authority.private, cert: authority.cert },
  });
  return { authority, signer };
}

/** Made with the first pass and never stored. */
const throwAwayWallet = once(async () => {
  const { authority, signer } = await throwAwayCertificates(IDS);
  return createAppleWallet({
    ...IDS,
    certificates: { wwdr: authority.cert, signerCert: signer.cert, signerKey: signer.private },
  });
});

/** Google Wallet is left out, because its passes live at Google. */
export const devPassIssuer: PassIssuer = {
  apple: { buildPass: async (card) => (await throwAwayWallet()).buildPass(card) },
};
