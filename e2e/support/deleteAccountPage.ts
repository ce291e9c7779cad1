import type { Page } from '@playwright/test';
import { pressButton } from './actions';

export async function openDeleteAccountPage(page: Page) {
  await page.goto(`${process.env.TEST_API_URL}/delete-account`);
}

export async function submitDeleteAccountPage(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await pressButton(page, 'Request deletion');
}
