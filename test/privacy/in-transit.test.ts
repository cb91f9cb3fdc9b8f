import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { TLSSocket } from 'node:tls';
import { createSmtpMailer } from '@mileage/server/adapters/smtp-mailer';
import { connectDatabase } from '@mileage/server/db/database';
import { createLog } from '@mileage/server/log';
import { DatabaseUrl, SmtpUrl } from '@mileage/server/setting-types';
import { noop } from 'es-toolkit';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { DATABASE_URL, siblingDatabase } from '../../dev/server/postgres';

const folder = mkdtempSync(join(tmpdir(), 'mileage-tls-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function certificateFor(host) {
  const { private: key, cert } = await generate([{ name: 'commonName', value: host }], {
    algorithm: 'sha256',
    extensions: [{ name: 'basicConstraints', cA: true }],
  });
  const file = join(folder, `${host}.crt`);
  writeFileSync(file, cert);
  return { file, key, cert };
}
const ours = await certificateFor('localhost');
const anothers = await certificateFor('elsewhere.example.test');

/** What production makes of an address on another host, then pointed at the test's own listener. */
async function asIfRemote(setting, address, listener, query) {
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  const remote = Object.assign(new URL(address), { hostname: 'remote.example.test', search: '' });
  const url = new URL(setting.parse(`${remote}?${new URLSearchParams(query)}`));
  return Object.assign(url, { hostname: 'localhost', port: listener.address().port }).href;
}

describe('a database on another host', () => {
  /** The tests' PostgreSQL needn't have TLS, so a front answers the request for it. */
  async function query(certificate, trusted) {
    const { hostname, port } = new URL(DATABASE_URL);
    const front = createServer((socket) =>
      socket.on('error', noop).once('data', () => {
        if (!certificate) return socket.end('N');
        socket.write('S');
        const secure = new TLSSocket(socket, { ...certificate, isServer: true });
        pipeline(secure, connect(Number(port || 5432), hostname), secure, noop);
      }),
    );
    const address = siblingDatabase(DATABASE_URL, 'postgres');
    const authority = trusted && { sslrootcert: trusted.file };
    const url = await asIfRemote(DatabaseUrl, address, front.listen(0, 'localhost'), authority);
    const { pool } = connectDatabase(url, createLog('silent'));
    return (await pool.query('select 1 as one').finally(() => pool.end())).rows;
  }

  test('is reached over TLS', () => expect(query(ours, ours)).resolves.toEqual([{ one: 1 }]));

  test.each([
    ['no TLS', undefined, ours, 'does not support SSL'],
    ['an unknown authority', ours, undefined, 'self-signed'],
    ['another host’s certificate', anothers, anothers, 'does not match'],
  ])('is refused with %s', (_, certificate, trusted, reason) =>
    expect(query(certificate, trusted)).rejects.toThrow(reason),
  );
});

describe('a mail server on another host', () => {
  async function send(certificate, trusted) {
    const received = [];
    const smtp = new SMTPServer({
      ...certificate,
      disabledCommands: certificate ? ['AUTH'] : ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData(stream, { secure }, done) {
        received.push({ secure });
        stream.on('end', done).resume();
      },
    }).on('error', noop);
    const authority = trusted && { 'tls.ca': trusted.cert };
    const url = await asIfRemote(SmtpUrl, 'smtp://host', smtp.listen(0, 'localhost'), authority);
    const mail = { to: 'owner@example.test', subject: 'Hello', text: 'Hello', html: 'Hello' };
    await createSmtpMailer({ url, from: 'hello@example.test' }).send(mail);
    return received;
  }

  test('is reached over TLS', () => expect(send(ours, ours)).resolves.toEqual([{ secure: true }]));

  test.each([
    ['no TLS', undefined, ours, 'STARTTLS'],
    ['an unknown authority', ours, undefined, 'self-signed'],
    ['another host’s certificate', anothers, anothers, 'does not match'],
  ])('is refused with %s', (_, certificate, trusted, reason) =>
    expect(send(certificate, trusted)).rejects.toThrow(reason),
  );
});
