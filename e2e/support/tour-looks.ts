import type { Page } from '@playwright/test';

/** Until the page has been laid out and drawn again, after a change of size or of theme. */
export async function settle(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });
}

/** The browser's font size, which the app follows as it does a phone's text size. */
export async function setTextSize(page: Page, percent: number) {
  await page.evaluate((size) => (document.documentElement.style.fontSize = `${size}%`), percent);
  await settle(page);
  // What has been measured in the first pass is laid out again.
  await settle(page);
}

export async function withLargeText(page: Page, look: () => Promise<void>) {
  await setTextSize(page, 200);
  await look();
  await setTextSize(page, 100);
}

/** The words that are split over two lines. An address or a code may be, since no line could hold it. */
export function brokenWords(page: Page) {
  return page.evaluate(() => {
    const broken: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (texts.nextNode()) {
      const text = texts.currentNode.textContent ?? '';
      const isCovered = texts.currentNode.parentElement?.closest('[inert]');
      if (isCovered || /@|:\/\//.test(text)) continue;
      for (const { 0: word, index } of text.matchAll(/[\p{L}’]{2,}|\d[\d,.]*\d/gu)) {
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
      }
    }
    return broken;
  });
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
