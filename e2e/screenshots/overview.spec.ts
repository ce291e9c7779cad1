import { TEST_PASSWORD, TEST_RESIDENTS } from '../../dev/seed/testLogins';
import { pressTab, signInToHome, waitForText } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

// The README's pictures.
test("every tab with the seed's data", async ({ page }) => {
  await signInToHome(page, { ...TEST_RESIDENTS.twoProperties, password: TEST_PASSWORD }, 'Unit 14');
  await waitForText(page, 'Balance owing');
  await captureScreen(page, 'overview/home');

  for (const tabName of ['Finances', 'SOS', 'Issues', 'Notices']) {
    await pressTab(page, new RegExp(`^${tabName}`));
    await captureScreen(page, `overview/${tabName.toLowerCase()}`);
  }
});
