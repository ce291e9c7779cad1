import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

// Safe-area changes and list measurement settle over a few frames, and expose no condition to wait for.
function waitForFrames(page: Page, frameCount: number) {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

// The preview occasionally misses a media change that coincides with a render, so the change is repeated.
function switchColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  return expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await waitForFrames(page, 2);
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html.dark')).toHaveCount(colorScheme === 'dark' ? 1 : 0, { timeout: 2_000 });
  }).toPass();
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
    );
}

/** Saves the current screen at both phone sizes in both themes, and checks it with axe in both themes. */
export async function captureScreen(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await switchColorScheme(page, colorScheme);
    for (const { viewport, insets } of PHONES) {
      await page.setViewportSize(viewport);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await waitForFrames(page, 12);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${viewport.width}.${colorScheme}.png`) });
    }
    expect.soft(await findSeriousViolations(page), `axe on ${name}, ${colorScheme}`).toEqual([]);
  }
}

/** Like captureScreen, for the whole of a page that the server renders. */
export async function captureWebPage(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const { viewport } of PHONES) {
      await page.setViewportSize(viewport);
      const fileName = `${name}.${viewport.width}.${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), fullPage: true });
    }
    expect.soft(await findSeriousViolations(page), `axe on ${name}, ${colorScheme}`).toEqual([]);
  }
}

/** Saves the current screen at the narrowest width, and tall enough to show what a resident would scroll to. */
export async function captureTallScreen(page: Page, name: string) {
  await page.setViewportSize({ width: 320, height: 1500 });
  await waitForFrames(page, 12);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}
