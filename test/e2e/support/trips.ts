import type { Locator } from '@playwright/test';
import type { Phone } from './phone';

export const tripRow = (phone: Phone, words: string | RegExp) =>
  phone.page.getByRole('article').filter({ hasText: words });

export const tapIn = (part: Locator, name: string) =>
  part.getByRole('button', { name, exact: true }).click();

export const openTrip = (phone: Phone, words: string | RegExp) =>
  tripRow(phone, words).getByRole('button').first().click();

export const deduction = (phone: Phone, amount: string) =>
  phone.role('figure', `Estimated deduction: ${amount}`);

/** Drags a row sideways and holds it there. Returns how to let go. */
export async function drag(row: Locator, distance: number) {
  const { mouse } = row.page();
  await row.hover({ position: { x: 170, y: 24 } });
  const box = await row.boundingBox();
  await mouse.down();
  await mouse.move(box.x + 170 + distance, box.y + 24, { steps: 10 });
  return () => mouse.up();
}

/** Opens the Trips tab on a year that is over, whatever today is. */
export async function openTripsOf(phone: Phone, year: number) {
  await phone.openTab('Trips');
  const thisYear = await phone.page.evaluate(() => new Date().getFullYear());
  for (let shown = thisYear; shown > year; shown--) {
    await phone.text(String(shown)).waitFor();
    await phone.tap('Previous year');
  }
}
