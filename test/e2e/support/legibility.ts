import type { JSHandle, Locator, Page } from '@playwright/test';
import axeCore from 'axe-core';

declare const axe;

/** What axe finds serious, within some elements or one. */
async function runAxe(page: Page, context: JSHandle, options: object): Promise<string[]> {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axeCore.source);
  return context.evaluate(async (within, chosen) => {
    if (within.length === 0) return [];
    const quickly = { resultTypes: ['violations'], selectors: false, preload: false };
    const { violations } = await axe.run(within, { ...quickly, ...chosen });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, options);
}

/** All of axe's rules but the two slow ones. Contrast is below, and a region is never serious. */
export const axeFaults = async (part: Locator) =>
  runAxe(part.page(), await part.elementHandle(), {
    rules: { 'color-contrast': { enabled: false }, region: { enabled: false } },
  });

/** Has axe judge each set of colours once. No text passes as large: 4.5 holds for all of it. */
export async function contrastFaults(part: Locator) {
  const unjudged = await part.evaluateHandle((root) => {
    const judged = (globalThis.judgedColors ??= new Set());
    const groundOf = (element) => {
      if (!element) return '';
      const { backgroundColor, opacity } = getComputedStyle(element);
      const isClear = backgroundColor === 'rgba(0, 0, 0, 0)' && opacity === '1';
      return (isClear ? '' : backgroundColor + opacity) + groundOf(element.parentElement);
    };
    return [...root.querySelectorAll('[dir], [dir] span')].filter((words) => {
      // axe can't judge what is scrolled away or covered.
      const { x, y, width, height } = words.getBoundingClientRect();
      if (document.elementFromPoint(x + width / 2, y + height / 2) !== words) return false;
      const colors = getComputedStyle(words).color + groundOf(words);
      return words.textContent.length > 1 && !judged.has(colors) && judged.add(colors);
    });
  });
  return runAxe(part.page(), unjudged, {
    runOnly: ['color-contrast'],
    checks: { 'color-contrast': { options: { boldTextPt: Infinity, largeTextPt: Infinity } } },
  });
}

/** The words that can't be read whole, and the controls that a thumb would miss. */
export const layoutFaults = (part: Locator): Promise<string[]> =>
  part.evaluate((root) => {
    const THUMB = 44;
    const CONTROLS = 'button, input, textarea, [role=radio], [role=switch], [role=checkbox]';
    const faults = new Set<string>();
    const note = (fault, element) =>
      faults.add(`${fault}: ${element.ariaLabel ?? element.textContent}`);
    const shown = (selector) =>
      [...root.querySelectorAll(selector)].filter((element) =>
        element.checkVisibility({ opacityProperty: true }),
      );
    const scrollsSideways = (element) => {
      const { overflowX, overflowY } = getComputedStyle(element);
      if (overflowX === 'auto' && overflowY === 'hidden') return true;
      return element !== root && scrollsSideways(element.parentElement);
    };

    for (const element of shown(`[dir], img, svg, ${CONTROLS}`)) {
      const { left, right } = element.getBoundingClientRect();
      const control = element.parentElement.closest(CONTROLS)?.getBoundingClientRect();
      const bounds = control ?? { left: 0, right: innerWidth };
      const isOutside = left < bounds.left - 1 || right > bounds.right + 1;
      if (isOutside && !scrollsSideways(element)) note('spills out', element);
    }

    for (const words of shown('div[dir], h1[dir]')) {
      const isShortened =
        getComputedStyle(words).overflowX !== 'visible' &&
        (words.scrollWidth > words.clientWidth + 1 ||
          words.scrollHeight > 1.2 * words.clientHeight);
      // A name in a row may end in an ellipsis, since a tap shows the rest.
      if (isShortened && !words.closest(CONTROLS)) note('cut short', words);
      for (const text of [...words.childNodes].filter((node) => node instanceof Text)) {
        for (const { 0: word, index } of text.data.matchAll(/\p{L}{2,}|\d[\d.,\u202f\xa0]*\d/gu)) {
          const range = new Range();
          range.setStart(text, index);
          range.setEnd(text, index + word.length);
          const isAddress = /@|\/\//.test(text.data);
          const lines = new Set([...range.getClientRects()].map(({ top }) => top));
          if (lines.size > 1 && !isAddress) faults.add(`broken in two: ${word}`);
        }
      }
    }

    for (const control of shown(CONTROLS)) {
      const { width, height } = control.getBoundingClientRect();
      if (Math.round(Math.min(width, height)) < THUMB) note('too small to tap', control);
    }
    return [...faults];
  });
