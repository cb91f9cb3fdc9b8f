import { accessSync, constants } from 'node:fs';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { KEY_BYTES } from './keyring';

/** How the fixed keys of development begin. */
const DEV_KEY_MARK = 'not-secret';
const HOW_TO_MAKE = 'make one with: openssl rand -base64 32';
const DEV_KEY_PROBLEM = `holds a development key; ${HOW_TO_MAKE}`;
const isSecret = (key: string | Buffer) => !key.toString().startsWith(DEV_KEY_MARK);

const listOf = <Item>(item: z.ZodType<Item, string>) =>
  z
    .string()
    .transform((list) => list.trim().split(/\s*,\s*/))
    .pipe(z.array(item));

const urlOf = (protocol: RegExp, error: string) =>
  z.url({ protocol, error }).transform((text) => new URL(text));

/** No host, or a path, means a Unix socket. */
const isThisMachine = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?|\/.*|)$/.test(host);

/** Both drivers let `?host=` name the host. */
const isLocal = (url: URL) =>
  [url.hostname, ...url.searchParams.getAll('host')].every(isThisMachine);

/** Turns verified TLS on for another host, and refuses an address whose query weakens it. */
const withTls = (switchOn: [name: string, value: string], weakening: RegExp) =>
  z
    .instanceof(URL)
    .refine(
      (url) =>
        isLocal(url) || ![...url.searchParams].some((pair) => weakening.test(pair.join('='))),
      'names another host, so it must not turn off TLS or its checks',
    )
    .transform((url) => {
      if (!isLocal(url)) url.searchParams.set(...switchOn);
      return url.href;
    });

export const DatabaseUrl = urlOf(/^postgres(ql)?$/, 'must be a postgres:// address').pipe(
  withTls(['sslmode', 'verify-full'], /^(sslmode=(disable|no-verify)|ssl=(0|false|no-verify))$/),
);

export const SmtpUrl = urlOf(/^smtps?$/, 'must be an smtp:// or smtps:// address').pipe(
  withTls(['requireTLS', 'true'], /^(ignoreTLS|opportunisticTLS|tls\.rejectUnauthorized)=/),
);

export const ModelUrl = urlOf(/^https?$/, 'must be an http:// or https:// address')
  .refine(
    (url) => url.protocol === 'https:' || isLocal(url),
    'names another host, so it must use https://',
  )
  .transform((url) => url.href);

export const PublicUrl = urlOf(/^https$/, 'must be an https:// address').transform(
  ({ origin, pathname }) => origin + pathname.replace(/\/$/, ''),
);

export const Sender = z
  .string()
  .regex(/^[^\s@<>]+@[^\s@<>]+$|^[^<>\n]*<[^\s@<>]+@[^\s@<>]+>$/, 'must be an email address');

export const SessionSecret = z
  .string()
  .min(32, `must have at least 32 characters; ${HOW_TO_MAKE}`)
  .refine(isSecret, DEV_KEY_PROBLEM);

const KEY_PROBLEM = `must list keys of ${KEY_BYTES} bytes in base64; ${HOW_TO_MAKE}`;

export const EncryptionKeys = listOf(
  z
    .base64(KEY_PROBLEM)
    .transform((key) => Buffer.from(key, 'base64'))
    .refine((key) => key.length === KEY_BYTES, KEY_PROBLEM)
    .refine(isSecret, DEV_KEY_PROBLEM),
);

const ProxyAddress = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses, CIDR ranges or "loopback"',
});
export const Proxies = listOf(ProxyAddress);

/** It is never created here: a volume that failed to mount would then go unnoticed. */
export const WritableFolder = z.string().refine((path) => {
  const [error] = attempt(() => accessSync(`${path}/`, constants.W_OK));
  return !error;
}, 'must be a folder that exists and that the server may write to');
