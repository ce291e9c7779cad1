import { expect, type Page } from '@playwright/test';

interface Credentials {
  email: string;
  password: string;
}

export async function openApp(page: Page, { isOnboardingComplete = true } = {}) {
  if (isOnboardingComplete) {
    await page.addInitScript(() => localStorage.setItem('isOnboardingComplete', '{"version":1,"value":true}'));
  }
  await page.goto(process.env.TEST_APP_URL as string);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function pressTab(page: Page, name: string | RegExp) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Waits until the text is visible on the current screen. */
export async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

export async function submitSignIn(page: Page, { email, password }: Credentials) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in');
}

/** Opens the app and signs in. A resident with several properties picks `unitLabel`. Resolves on Home. */
export async function signInToHome(page: Page, resident: Credentials, unitLabel?: string) {
  await openApp(page);
  await submitSignIn(page, resident);
  if (unitLabel) await page.getByRole('button', { name: unitLabel }).click();
  await expect(page.getByRole('button', { name: 'Switch property' })).toBeVisible();
}

/** Makes the API requests whose path matches `pattern` hang, fail with a 500, or find no connection. */
export async function injectFault(page: Page, pattern: RegExp, fault: 'hang' | 'server-error' | 'no-connection') {
  await page.route(
    (url) => url.origin === process.env.TEST_API_URL && pattern.test(url.pathname),
    async (route) => {
      if (fault === 'no-connection') await route.abort();
      if (fault === 'server-error')
        await route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } });
    },
  );
}
