import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { DEV_PROJECT, runExpo } from './expo';

/** Builds the dev entry as for production, and serves it on a free loopback port. */
export async function serveWebBuild() {
  await runExpo(DEV_PROJECT, ['export', '--platform', 'web']);
  const files = sirv(fileURLToPath(new URL('dist', DEV_PROJECT)), { single: true, etag: true });
  const server = createServer(files);
  await once(server.listen(0, 'localhost'), 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}
