import type { Page } from '@playwright/test';

/** Until the page has been laid out and drawn again, after a change of size or of theme. */
export async function settle(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });
}

/** Roughly a phone's 200% text, with the app's main caps: big figures, tabs and avatars grow less. */
export async function withLargeText(page: Page, look: () => Promise<void>) {
  const restore = await page.evaluateHandle(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea')];
    const sized = texts.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const outer = parseFloat(getComputedStyle(element.closest('[dir=auto]') ?? element).fontSize);
      const capped = element.closest(
        '[role=tab], [role=group], [role=radio]:has(svg), div[aria-hidden]:not([dir])',
      );
      const scale = outer > 28 || capped ? 1.15 : outer >= 20 ? 1.5 : 2;
      const grown = (length: string) => `${parseFloat(length) * scale}px`;
      return {
        element,
        before: element.style.cssText,
        fontSize: grown(fontSize),
        lineHeight: grown(lineHeight),
      };
    });
    for (const { element, fontSize, lineHeight } of sized)
      Object.assign(element.style, { fontSize, lineHeight });
    return () => sized.forEach(({ element, before }) => (element.style.cssText = before));
  });
  await look();
  await restore.evaluate((undo) => undo());
}

/** The texts and controls that reach past a side of the window, outside what scrolls sideways by design. */
export function overflowing(page: Page) {
  return page.evaluate(() => {
    const inStrip = (element: Element | null): boolean =>
      element !== null &&
      element !== document.documentElement &&
      (getComputedStyle(element).overflowX === 'auto' || inStrip(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], button, [tabindex], input, a, h1, p, code')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const outside = left < -1 || right > document.documentElement.clientWidth + 1;
        return width > 0 && outside && !inStrip(element.parentElement);
      })
      .map((element) => element.textContent || element.outerHTML);
  });
}
