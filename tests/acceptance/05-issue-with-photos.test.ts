import { screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { arrangeIssuesTab, sendReport, waitForEmptyOutbox } from '../issues/issueActions';
import { pressButton } from '../support/actions';

/** Loads the source of a displayed photo as the native image view would, and returns its width. */
async function loadPhotoWidth(label: string) {
  const image = (await screen.findAllByLabelText(label)).find(({ props }) => props.source);
  const [{ uri, headers }] = image?.props.source;
  const response = await fetch(uri, { headers });
  return (await sharp(Buffer.from(await response.arrayBuffer())).metadata()).width;
}

test('Acceptance check 5, issue with photos: it appears as submitted and both photos display', async () => {
  const { phone } = await arrangeIssuesTab();

  await sendReport(phone, 'Leak under the sink', [100, 200]);
  await waitForEmptyOutbox(phone);
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Leak under the sink' })).toHaveTextContent(/No\. \d+.*Submitted/);
  await pressButton('Leak under the sink');

  expect([await loadPhotoWidth('Photo 1 of 2'), await loadPhotoWidth('Photo 2 of 2')]).toEqual([100, 200]);
});
