import { randomUUID } from 'node:crypto';
import { COUNTRIES } from '@mileage/core/country';
import { create } from '@mileage/core/records/changes';
import { expect, type FileChooser, type Page } from '@playwright/test';
import type { Backend } from './backend';

/** What the dev entry puts on the page's `globalThis`. */
declare const dev;

type Words = string | RegExp;

/** The app in one browser. Its locators match only what is in view, and strings match whole. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly backend: Backend,
  ) {}

  text = (words: Words) => this.page.getByText(words, { exact: true }).filter({ visible: true });
  field = (label: Words) => this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  role = (role, name: Words) => this.page.getByRole(role, { name, exact: true });
  button = (name: Words) => this.role('button', name);
  tap = (name: Words) => this.button(name).click();
  choose = (name: Words) => this.role('radio', name).click();
  openTab = (name: Words) => this.role('tab', name).click();

  /** Opens the select field with this label, and chooses an option. */
  async select(label: string, option: Words) {
    await this.page.getByRole('button', { name: `${label}: ` }).click();
    await this.page.getByRole('dialog').getByRole('radio', { name: option }).first().click();
  }

  /** Taps a button that asks for files, and gives it these. */
  async pick(button: string, files: Parameters<FileChooser['setFiles']>[0]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(files);
  }

  /** Goes to a screen without reloading. */
  go = (path: string) => this.page.evaluate((href) => dev.router.navigate(href), path);

  /** Signs in with a session, past the sign-in and permission screens. */
  async signIn(session) {
    await this.page.goto('/');
    await this.page.evaluate(async (started) => {
      await dev.runtime.signIn(started);
      await dev.skipOnboarding(await dev.runtime.books());
    }, session);
  }

  /** Signs a new owner up, with one business and one vehicle, and waits for Home. */
  async start({ language = 'en', country = 'US', ...fields } = {}) {
    const session = await this.backend.signUp(language);
    const [businessId, vehicleId] = [randomUUID(), randomUUID()];
    await this.signIn(session);
    await this.write([
      create('businesses', {
        id: businessId,
        name: 'Test Business',
        timeZone: 'America/Chicago',
        country,
        ...fields,
      }),
      create('vehicles', { id: vehicleId, businessId, name: 'Van', unit: COUNTRIES[country].unit }),
    ]);
    await expect(this.page.getByRole('tablist')).toBeVisible();
    return { session, businessId, vehicleId };
  }

  /** Saves changes in the phone's store, as a screen would. */
  write = (changes) =>
    this.page.evaluate(async (json) => {
      await (await dev.runtime.books()).store.write(JSON.parse(json));
    }, JSON.stringify(changes));

  list = (table: string) =>
    this.page.evaluate(async (name) => (await dev.runtime.books()).store.list(name), table);

  async sync() {
    expect(await this.page.evaluate(async () => (await dev.runtime.books()).sync.now())).toBe(true);
  }

  setOnline = (isOnline: boolean) =>
    this.page.evaluate((state) => void dev.networkState.setState(state), { isOnline });

  /** Sets this phone's clock and the server's ahead of real time, until the test ends. */
  setClockOffset = (offsetMs: number) =>
    this.page.evaluate((offset) => dev.setClockOffset(offset).then(dev.runtime.wake), offsetMs);

  /** Unfolds the dev panel for `work`, then folds it again. */
  async inDevPanel(work) {
    await this.tap('Dev panel');
    await work(this.role('complementary', 'Dev panel'));
    await this.tap('Dev panel');
  }
}
