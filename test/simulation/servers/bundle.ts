import { randomUUID } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const ROOT = join(import.meta.dirname, '../../..');

/** A killed server comes back several times faster from one file than from its sources. */
export async function bundleServer() {
  const folder = join(ROOT, '.data', `simulation-${randomUUID()}`);
  const file = join(folder, 'dist', 'server.js');
  await cp(join(ROOT, 'apps/server/migrations'), join(folder, 'migrations'), { recursive: true });
  await build({
    entryPoints: [join(import.meta.dirname, 'server-process.ts')],
    outfile: file,
    bundle: true,
    platform: 'node',
    format: 'esm',
    // These look for files beside their own code.
    external: ['graphile-worker', 'pg', 'sharp', 'tinypool'],
    banner: { js: `const require = (await import('node:module')).createRequire(import.meta.url);` },
  });
  return { file, remove: () => rm(folder, { recursive: true }) };
}
