import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deepStrictEqual } from 'node:assert';
import { mapValues } from 'es-toolkit';
import { unzipSync } from 'fflate';
import jsQR from 'jsqr';
import sharp from 'sharp';
import vCardParser from 'vcard-parser';

// Everything here is read by another program than the one that wrote it.

export async function decodeQr(picture: Uint8Array) {
  const { data, info } = await sharp(picture)
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Each property's value, by its name in lower case. */
export const readVCard = (text: string) =>
  mapValues(vCardParser.parse(text), ([{ value }]) => value);

/** Keep to commands that macOS's LibreSSL has too: its older versions lack `cms`. */
const openssl = (cwd: string, command: string) =>
  execFileSync('openssl', command.split(' '), { cwd, stdio: 'pipe' });

/**
 * Opens a `.pkpass`. Throws unless the manifest has every file's hash and OpenSSL verifies its
 * signature, up to `authority` or else to the one that the pass carries.
 */
export function verifiedPass(bytes: Uint8Array, authority?: Uint8Array) {
  const { signature, 'manifest.json': manifest, ...files } = unzipSync(bytes);
  const json = (file) => JSON.parse(Buffer.from(file).toString());
  const hashes = mapValues(files, (file) => createHash('sha1').update(file).digest('hex'));
  deepStrictEqual(json(manifest), hashes);

  const folder = mkdtempSync(join(tmpdir(), 'pass-'));
  try {
    writeFileSync(join(folder, 'signature'), signature);
    writeFileSync(join(folder, 'manifest'), manifest);
    if (authority) writeFileSync(join(folder, 'trusted'), authority);
    else openssl(folder, 'pkcs7 -inform DER -in signature -print_certs -out trusted');
    openssl(
      folder,
      'smime -verify -binary -inform DER -in signature -content manifest -CAfile trusted -purpose any',
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
  return { pass: json(files['pass.json']), files };
}

/** A wide logo on a transparent ground. */
export const logoPicture = (color = '#0B6E75') =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400" fill="${color}">
      <path d="M170 100c40 55 70 90 70 130a70 70 0 0 1-140 0c0-40 30-75 70-130z"/>
      <path d="M270 165h230v40H270zM270 235h160v40H270z"/>
    </svg>`),
  )
    .png()
    .toBuffer();
