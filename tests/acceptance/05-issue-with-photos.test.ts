import { screen } from '@testing-library/react-native';
import { arrangeIssuesTab, loadPhotoWidth, sendReport, waitForEmptyOutbox } from '../issues/issueActions';
import { pressButton } from '../support/actions';

test('Acceptance check 5, issue with photos: it appears as submitted and both photos display', async () => {
  const { phone } = await arrangeIssuesTab();

  await sendReport(phone, 'Leak under the sink', [100, 200]);
  await waitForEmptyOutbox(phone);
  // Without the cached copies, the photos must come from the server.
  await phone.imageCache.clear();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Leak under the sink' })).toHaveTextContent(/No\. \d+.*Submitted/);
  await pressButton('Leak under the sink');

  expect(await loadPhotoWidth(phone, 'Photo 1 of 2')).toBe(100);
  expect(await loadPhotoWidth(phone, 'Photo 2 of 2')).toBe(200);
});
