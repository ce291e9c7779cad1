import type { Page } from '@playwright/test';
import { MEETING_NOTICE, seedNotices, WILLOW_CREEK_NOTICES } from '../../dev/seed/notices';
import { deleteNotice, insertNotice } from '../../server/dev/back-office/notices';
import { createResident } from '../../server/tests/support/fixtures';
import { injectFault, pressButton, pressTab, signInToHome, waitForText } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { createExtremeResident, createOrdinaryResident } from '../support/residents';
import { test } from '../support/test';

const EXTREME_NOTICE = {
  title:
    'Important information about the replacement of the lifts, the roof and the perimeter fence in the North Tower, and the special levy that pays for it',
  pinned: true,
  bodyMarkdown: `# Programme of works

![Site plan](https://example.com/plan.png) <b>HTML stays text</b>, and so does [this link](http://example.com).

| Block | Start | End | Contractor | Contact |
| --- | --- | --- | --- | --- |
| North Tower East Wing | 1 March | 30 June | Highveld Lifts and Escalators | 011 555 0100 |

- Parking
  1. ~~Level 1~~ Level 2
  2. https://example.com/a/very/long/address/that/has/no/space/in/it/anywhere/at/all

---

\`\`\`
Gate code: 4821#
\`\`\``,
};

async function openNotice(page: Page, title: string) {
  await pressButton(page, new RegExp(title));
  await page.getByRole('button', { name: 'Back' }).click({ trial: true });
}

test('ordinary data, then offline', async ({ page, backOffice }) => {
  const resident = await createOrdinaryResident(backOffice);
  await seedNotices(backOffice, resident.estateId, WILLOW_CREEK_NOTICES);
  await signInToHome(page, resident);
  await openNotice(page, MEETING_NOTICE.title);
  await captureScreen(page, 'notices/detail');

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: MEETING_NOTICE.title }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notices/home');

  await pressTab(page, /^Notices/);
  await captureScreen(page, 'notices/list');

  await injectFault(page, /./, 'no-connection');
  await page.reload();
  await pressTab(page, /^Notices/);
  await waitForText(page, "You're offline");
  await captureScreen(page, 'notices/list-offline');

  await openNotice(page, 'Water off');
  await captureScreen(page, 'notices/detail-offline');
});

test('extreme data, then a deleted notice', async ({ page, backOffice }) => {
  const resident = await createExtremeResident(backOffice);
  const { estateId } = resident;
  for (let number = 1; number <= 120; number++) {
    await insertNotice(backOffice, { estateId, title: `Newsletter ${number}`, postedAt: '2024-03-01T08:00Z' });
  }
  const noticeId = await insertNotice(backOffice, { ...EXTREME_NOTICE, estateId });
  await signInToHome(page, resident);
  await pressTab(page, 'Notices, 99+ unread');
  await captureScreen(page, 'notices/list-extreme');

  await openNotice(page, 'Important information');
  await captureScreen(page, 'notices/detail-extreme');

  await deleteNotice(backOffice, noticeId);
  await waitForText(page, 'This is no longer available');
  await captureScreen(page, 'notices/detail-gone');
});

test('empty', async ({ page, backOffice }) => {
  await signInToHome(page, await createResident(backOffice));
  await waitForText(page, 'No notices right now');
  await captureScreen(page, 'notices/home-empty');

  await pressTab(page, 'Notices');
  await captureScreen(page, 'notices/list-empty');
});

for (const fault of ['hang', 'server-error', 'no-connection'] as const) {
  test(`nothing cached: ${fault}`, async ({ page, backOffice }) => {
    await injectFault(page, /\/notices$/, fault);
    await signInToHome(page, await createResident(backOffice));
    await pressTab(page, 'Notices');
    await captureScreen(page, `notices/uncached-${fault}`);
  });
}
