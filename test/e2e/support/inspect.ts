import { expect } from '@playwright/test';
import { kebabCase } from 'es-toolkit';
import { axeFaults, contrastFaults, layoutFaults } from './legibility';
import type { Phone } from './phone';
import { settle } from './screens';

declare const dev;

/** Tall, so that long lists draw some rows below their headers. */
const SMALL_PHONE = { width: 320, height: 1200 };
const DESKTOP = { width: 1200, height: 1200 };

const USUAL = { colorScheme: 'light', language: 'en', textSize: '100%' } as const;
const HARDEST = {
  colorScheme: 'dark',
  language: process.env.E2E_LANGUAGE ?? 'fr',
  textSize: '200%',
} as const;

const settingsOf = new WeakMap<Phone, object>();

async function setTo(phone: Phone, settings: typeof USUAL | typeof HARDEST) {
  if (settingsOf.get(phone) === settings) return;
  settingsOf.set(phone, settings);
  await Promise.all([
    phone.page.emulateMedia(settings),
    phone.page.evaluate(({ language, textSize }) => {
      document.documentElement.style.fontSize = textSize;
      dispatchEvent(new Event('resize'));
      dev.runtime.account.state.setState({ language });
    }, settings),
  ]);
}

/** Call it before finding anything by its words, since `inspect` may leave another language on. */
export const backToEnglish = (phone: Phone) => setTo(phone, USUAL);

/** The open sheet, or else the screen. */
export const inView = ({ page }: Phone) =>
  page.locator('[role=main], [role=dialog]').filter({ visible: true }).last();

/** Checks what is in view, at the present size and with the present settings. */
export async function inspectAsItIs(
  phone: Phone,
  name: string,
  checks = [layoutFaults, contrastFaults, axeFaults],
) {
  await settle(phone);
  for (const faultsOf of checks) expect.soft(await faultsOf(inView(phone)), name).toEqual([]);
  if (process.env.E2E_PICTURES)
    await phone.page.screenshot({ path: `${process.env.E2E_PICTURES}/${kebabCase(name)}.png` });
}

/**
 * Checks what is in view on a desktop and a small phone, and there also in the dark, in French and
 * at double text size.
 */
export async function inspect(phone: Phone, name: string) {
  const looks = [
    async () => {
      await setTo(phone, USUAL);
      await phone.page.setViewportSize(DESKTOP);
      await inspectAsItIs(phone, `desktop: ${name}`, [layoutFaults]);
      await phone.page.setViewportSize(SMALL_PHONE);
      await inspectAsItIs(phone, `phone: ${name}`);
      if (!name.startsWith('a crash'))
        await expect(inView(phone), name).not.toContainText('ran into a problem');
    },
    async () => {
      await setTo(phone, HARDEST);
      await inspectAsItIs(phone, `doubled: ${name}`, [layoutFaults, contrastFaults]);
    },
  ];
  // A change of settings redraws the whole app, so those that the last screen left come first.
  if (settingsOf.get(phone) === HARDEST) looks.reverse();
  for (const look of looks) await look();
}
