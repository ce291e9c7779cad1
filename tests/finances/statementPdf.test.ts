import { resolveObjectURL } from 'node:buffer';
import { screen, waitFor } from '@testing-library/react-native';
import { expireAccessToken } from '../../server/tests/support/databaseOwner';
import { pressButton } from '../support/actions';
import { databaseOwner } from '../support/database';
import { CAPTIVE_PORTAL } from '../support/NetworkProxy';
import type { Phone } from '../support/phone';
import { arrangeStatement, openStatement } from './statementScenario';

async function openPdf({ shareSheet }: Phone) {
  const previousCount = shareSheet.sharedFiles.length;
  await pressButton('Open PDF');
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(previousCount + 1));
  const { uri, fileName } = shareSheet.sharedFiles.at(-1)!;
  return { fileName, content: await resolveObjectURL(uri)?.text() };
}

it('shares the PDF under a valid, readable name for the unit "B/12 #3"', async () => {
  const { phone } = await arrangeStatement({ unitLabel: 'B/12 #3' });
  await openStatement();

  const { fileName } = await openPdf(phone);

  expect(fileName).toBe('Statement December 2026 - B-12 3.pdf');
});

it('refreshes an expired access token, then opens the PDF', async () => {
  const { phone, residentId } = await arrangeStatement();
  await openStatement();
  await screen.findByRole('button', { name: 'Open PDF' });
  await expireAccessToken(databaseOwner, residentId);

  const { content } = await openPdf(phone);

  expect(content).toMatch(/^%PDF-/);
});

it("neither shares nor stores a captive portal's page", async () => {
  const { phone } = await arrangeStatement();
  phone.network.injectFault(/\/pdf$/, CAPTIVE_PORTAL);
  await openStatement();

  await pressButton('Open PDF');

  expect(await screen.findByText(/We couldn't open this statement/)).toBeOnTheScreen();
  expect(phone.shareSheet.sharedFiles).toEqual([]);
  expect(phone.fileStorage.files.size).toBe(0);
});

it('opens a PDF offline once it has been opened', async () => {
  const { phone } = await arrangeStatement();
  await openStatement();
  await openPdf(phone);
  phone.setAirplaneMode(true);

  const { content } = await openPdf(phone);

  expect(content).toMatch(/^%PDF-/);
});

it('asks for a connection for a PDF that was never opened', async () => {
  const { phone } = await arrangeStatement();
  await openStatement();
  await screen.findByRole('button', { name: 'Open PDF' });
  phone.setAirplaneMode(true);

  await pressButton('Open PDF');

  expect(await screen.findByText(/Try again when you're online/)).toBeOnTheScreen();
});
