import type { Page } from '@playwright/test';

/** The fields of React's node for a DOM element that hold the props which react-native-web drops. */
interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/**
 * The browser has no font scale, so this zooms present and future text as a phone at scale 2 does: up to the text's own
 * `maxFontSizeMultiplier`, and not at all with `allowFontScaling={false}`.
 */
export function doubleTextSize(page: Page) {
  return page.evaluate(() => {
    function getTextScale(element: HTMLElement) {
      let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      for (; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return Math.min(fiber.memoizedProps.maxFontSizeMultiplier, 2);
      }
      return 2;
    }

    function zoomTexts() {
      for (const text of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
        text.style.zoom ||= String(getTextScale(text));
      }
    }

    zoomTexts();
    new MutationObserver(zoomTexts).observe(document.body, { childList: true, subtree: true });
  });
}
