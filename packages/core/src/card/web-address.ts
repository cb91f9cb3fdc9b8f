import punycode from 'punycode/punycode.js';
import { WebAddress } from '../records/fields';

/** Expo's `URL` doesn't encode a domain with accents, as a browser's does. */
const withAsciiHost = (address: string) =>
  address.replace(
    /\/\/([^/?#]+)/,
    (_, host: string) => `//${punycode.toASCII(host.normalize().toLowerCase())}`,
  );

/** A typed address as a whole http or https one, or null if it isn't a website's. */
export function normalizeWebAddress(typed: string): string | null {
  const text = typed.trim();
  const hasScheme = /^(https?:|[a-z]+:\/)/i.test(text);
  const whole = withAsciiHost(hasScheme ? text : `https://${text}`);
  if (!URL.canParse(whole)) return null;
  const { href, username, password } = new URL(whole);
  // With a user name it is an email address, or one site dressed up as another.
  return username || password ? null : (WebAddress.safeParse(href).data ?? null);
}

/** The shortest text that normalises to the same address. */
export const asTyped = (address: string) => address.replace(/^https:\/\/([^/]+)(\/$)?/, '$1');

const MAX_SHOWN_LENGTH = 48;

/** An address as it is printed: a long one is cut down to its site. */
export function formatWebAddress(address: string): string {
  const { host, pathname } = new URL(address);
  const site = punycode.toUnicode(host).replace(/^www\./, '');
  const page = site + pathname.replace(/\/$/, '');
  return page.length <= MAX_SHOWN_LENGTH && !page.includes('%') ? page : site;
}
