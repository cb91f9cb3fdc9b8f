import { expect, test } from 'vitest';
import { DEV_KEYS } from '../../../dev/server/keys';
import { PRODUCTION_ENV } from '../../../test/support/production-env';
import { readSettings } from './settings';

const read = (changes) => readSettings({ ...PRODUCTION_ENV, ...changes });

test('names every problem at once', () => {
  const readNothing = () => readSettings({ PORT: 'eighty', PUBLIC_URL: '' });
  for (const name of Object.keys(PRODUCTION_ENV)) expect(readNothing).toThrow(`${name} is not set`);
  expect(readNothing).toThrow('PORT must be a port number');
});

test.each([
  ['PUBLIC_URL', 'http://books.example.test', 'must be an https:// address'],
  ['PUBLIC_URL', 'books.example.test', 'must be an https:// address'],
  ['SESSION_SECRET', 'short', 'must have at least 32'],
  ['SESSION_SECRET', DEV_KEYS.sessionSecret, 'holds a development key'],
  ['ENCRYPTION_KEYS', DEV_KEYS.encryption[0].toString('base64'), 'holds a development key'],
  ['ENCRYPTION_KEYS', 'c2hvcnQ=', 'must list keys of 32 bytes'],
  ['ENCRYPTION_KEYS', 'not base64!', 'must list keys of 32 bytes'],
  ['DATABASE_URL', 'mysql://db.example.test/books', 'must be a postgres:// address'],
  ['DATABASE_URL', 'postgres://db.example.test/books?sslmode=disable', 'names another host'],
  ['SMTP_URL', 'smtp://mail.example.test?ignoreTLS=true', 'names another host'],
  ['SMTP_URL', 'smtps://mail.example.test?tls.rejectUnauthorized=false', 'names another host'],
  ['MAIL_FROM', 'Mileage', 'must be an email address'],
  ['MEDIA_FOLDER', 'no/such/folder', 'must be a folder that exists'],
  ['MEDIA_FOLDER', 'package.json', 'must be a folder that exists'],
  ['PORT', '70000', 'must be a port number'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, everyone', 'must list IP addresses'],
])('refuses %s=%s', (name, value, problem) => {
  expect(() => read({ [name]: value })).toThrow(`${name} ${problem}`);
});

test.each([
  ['DATABASE_URL', 'postgres://localhost/books', ''],
  ['DATABASE_URL', 'postgres:///books?host=/run/postgresql', ''],
  ['DATABASE_URL', 'postgres://db.example.test/books', '?sslmode=verify-full'],
  ['DATABASE_URL', 'postgres://localhost/books?host=db.example.test', '&sslmode=verify-full'],
  ['SMTP_URL', 'smtp://127.0.0.1:25', ''],
  ['SMTP_URL', 'smtp://localhost.example.test:587', '?requireTLS=true'],
])('asks for TLS when %s=%s is another host', (name, value, added) => {
  expect(read({ [name]: value })[name]).toBe(value + added);
});

test('keeps the keys in order and drops the address’s last slash', () => {
  const keys = [Buffer.alloc(32, 1), Buffer.alloc(32, 2)];
  const ENCRYPTION_KEYS = keys.map((key) => key.toString('base64')).join(', ');
  expect(read({ ENCRYPTION_KEYS, PUBLIC_URL: 'https://example.test/' })).toMatchObject({
    ENCRYPTION_KEYS: keys,
    PUBLIC_URL: 'https://example.test',
  });
});

test('a vendor’s settings are given together or not at all', () => {
  expect(() => read({ PLAID_SECRET: 'abc' })).toThrow('PLAID_ENV is not set, though');
});
