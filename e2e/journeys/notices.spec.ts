import AxeBuilder from '@axe-core/playwright';
import { MEETING_NOTICE } from '../../dev/seed/notices';
import { setBalance } from '../../server/dev/back-office/finances';
import { insertNotice } from '../../server/dev/back-office/notices';
import { createResident } from '../../server/tests/support/fixtures';
import { pressButton, signInToHome, waitForText } from '../support/actions';
import { expect, test } from '../support/test';

test("staff's notice and balance appear without a refresh, and the notice is read", async ({ page, backOffice }) => {
  const resident = await createResident(backOffice);
  await signInToHome(page, resident);
  await waitForText(page, 'No notices right now');

  await insertNotice(backOffice, { estateId: resident.estateId, title: 'Water off', bodyMarkdown: 'From **nine**.' });
  await expect(page.getByRole('tab', { name: 'Notices, 1 unread' })).toBeVisible();
  await setBalance(backOffice, resident.propertyId, '450.00');
  await waitForText(page, '450.00');

  await pressButton(page, /^Unread\. Water off/);
  await waitForText(page, 'From nine.');
  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Notices', exact: true })).toBeVisible();
});

for (const colorScheme of ['dark', 'light'] as const) {
  test(`a quote, inline code, a list, a table and a link have 4.5:1 contrast in the ${colorScheme} theme`, async ({
    page,
    backOffice,
  }) => {
    const resident = await createResident(backOffice);
    await insertNotice(backOffice, { ...MEETING_NOTICE, estateId: resident.estateId });
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 390, height: 1200 });
    await signInToHome(page, resident);
    await pressButton(page, new RegExp(MEETING_NOTICE.title));
    await expect(page.getByRole('link', { name: 'meeting pack' })).toBeVisible();
    // Home is hidden when the transition ends. Until then, axe cannot tell the background of text that wraps.
    await expect(page.getByText('Latest notices', { exact: true })).toBeHidden();
    await expect(page.locator('html.dark')).toHaveCount(colorScheme === 'dark' ? 1 : 0);

    const { violations, passes } = await new AxeBuilder({ page }).withRules('color-contrast').analyze();

    expect(violations).toEqual([]);
    const checkedElements = passes.flatMap(({ nodes }) => nodes.map(({ html }) => html)).join();
    for (const text of ['two days before', '>AGM<', 'Election of trustees', '2,590.00', 'meeting pack']) {
      expect(checkedElements).toContain(text);
    }
  });
}
