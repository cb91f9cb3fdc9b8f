import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

declare const axe;

/** Loads axe once, and returns how to list a page's serious faults, by all rules or by some. */
export async function loadAxe(page: Page) {
  await page.evaluate(axeCore.source);
  return (rules?: string[]) =>
    page.evaluate(async (runOnly) => {
      const { violations } = await axe.run({ runOnly, resultTypes: ['violations'] });
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    }, rules);
}

/**
 * react-native-web has no font scale, so this restyles the text as a phone would: doubled, but
 * within the `maxFontSizeMultiplier` of display sizes and tab labels. Returns how to undo it.
 */
export async function doubleText(page: Page) {
  const content = await page.evaluate(() => {
    const growth = (points) => (points >= 28 ? 1.3 : points >= 22 ? 1.6 : points > 12 ? 2 : 1.1);
    return [...document.styleSheets]
      .flatMap((sheet) => [...sheet.cssRules])
      .flatMap(({ cssText }) => [...cssText.matchAll(/^(\.r-\S+) { font-size: (\d+)px/g)])
      .map(
        ([, name, points]) =>
          `${name} { font-size: ${Number(points) * growth(points)}px; line-height: 1.3 }`,
      )
      .join('\n');
  });
  const sheet = await page.addStyleTag({ content });
  return () => sheet.evaluate((style: Element) => style.remove());
}

/** The words and controls that reach past either side of the window, where no swipe shows them. */
export const cutOff = (page: Page) =>
  page.getByRole('main').evaluate((main) => {
    const scrollsSideways = (element) => {
      const { overflowX, overflowY } = getComputedStyle(element);
      if (overflowX === 'auto' && overflowY === 'hidden') return true;
      return element !== main && scrollsSideways(element.parentElement);
    };
    return [...main.querySelectorAll('[dir], [role=button], input, img, svg')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
      })
      .map((element) => element.textContent || element.ariaLabel || element.tagName);
  });
