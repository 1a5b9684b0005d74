import type { Page } from '@playwright/test';

/**
 * Grows text as a phone's setting does, which a browser lacks. Each text keeps to its
 * `maxFontSizeMultiplier`, which the web build leaves out of the page, so it is read from React.
 */
export function enlargeText(page: Page, scale: number) {
  return page.addInitScript((wanted) => {
    const grown = new WeakSet();
    function limitOf(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      return fiber?.memoizedProps.maxFontSizeMultiplier ?? 1;
    }
    new MutationObserver(() => {
      for (const element of document.querySelectorAll('.font-body, .font-strong, .font-heading')) {
        if (grown.has(element)) continue;
        grown.add(element);
        const factor = Math.min(wanted, limitOf(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, scale);
}

/** Texts that reach past the side of the screen, and ordinary words that break across lines. */
export function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (element) =>
      element &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    function spills(element) {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > screen.width + 1) && !scrollsSideways(element);
    }
    function brokenWords(element) {
      const nodes = [...element.childNodes].filter((node) => node instanceof Text);
      return nodes.flatMap((node) =>
        [...node.data.matchAll(/(?<!\S)\p{L}{2,10}(?!\S)/gu)]
          .filter((word) => {
            const range = new Range();
            range.setStart(node, word.index);
            range.setEnd(node, word.index + word[0].length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
          })
          .map(([word]) => `Broken: ${word}`),
      );
    }
    return [...document.querySelectorAll('.font-body, .font-strong, .font-heading')]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .flatMap((element) =>
        spills(element) ? `Spills: ${element.textContent}` : brokenWords(element),
      );
  });
}
