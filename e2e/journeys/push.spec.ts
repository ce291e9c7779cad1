import { insertNotice } from '../../server/dev/back-office/notices';
import { createResident } from '../../server/tests/support/fixtures';
import { pressButton, signInToHome, waitForText } from '../support/actions';
import { test } from '../support/test';

test('a resident turns notifications on and opens a new notice from its banner', async ({ page, backOffice }) => {
  const resident = await createResident(backOffice);
  await signInToHome(page, resident);
  await pressButton(page, /Settings/);
  await Promise.all([page.waitForResponse(/\/devices$/), pressButton(page, 'Turn on notifications')]);

  await insertNotice(backOffice, {
    estateId: resident.estateId,
    title: 'Water off',
    bodyMarkdown: 'Store some water.',
  });
  await pressButton(page, /^Notification: Water off/);

  await waitForText(page, 'Store some water.');
});
