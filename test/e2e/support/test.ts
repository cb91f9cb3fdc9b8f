import { test as base, type BrowserContextOptions, expect } from '@playwright/test';
import { findChromium } from '../../../dev/chromium';
import { type Backend, startBackend } from './backend';
import { Phone } from './phone';

export { expect };

interface Fixtures {
  /** Opens another browser, with storage of its own. */
  newPhone: (options?: BrowserContextOptions) => Promise<Phone>;
  phone: Phone;
}

export const test = base.extend<Fixtures, { backend: Backend }>({
  launchOptions: [
    ({ launchOptions }, use) => use({ ...launchOptions, executablePath: findChromium() }),
    { scope: 'worker' },
  ],

  backend: [
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  newPhone: async ({ playwright, launchOptions, backend }, use) => {
    const baseURL = process.env.E2E_APP_URL;
    const contexts = [];
    const uncaught = [];
    await use(async (options) => {
      // A private window would keep the store in memory, behind a slow channel, and not in a file.
      const context = await playwright.chromium.launchPersistentContext('', {
        ...launchOptions,
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'America/Chicago',
        ...options,
      });
      await context.addInitScript(
        (url) => Object.assign(globalThis, { devServerUrl: url }),
        backend.url,
      );
      context.on('weberror', (event) => uncaught.push(event.error().stack));
      contexts.push(context);
      return new Phone(await context.newPage(), backend);
    });
    await Promise.all(contexts.map((context) => context.close()));
    if ((await backend.call('/dev/clock')).offsetMs !== 0)
      await backend.call('/dev/clock', { offsetMs: 0 });
    expect(uncaught).toEqual([]);
  },

  phone: async ({ newPhone }, use) => use(await newPhone()),
});
