import { resolveObjectURL } from 'node:buffer';
import { screen, waitFor } from '@testing-library/react-native';
import { createUnlinkedResident } from '../../server/tests/support/fixtures';
import { pressButton, submitSignIn } from '../support/actions';
import { backOffice } from '../support/database';
import { CAPTIVE_PORTAL } from '../support/NetworkProxy';
import { createPhone } from '../support/phone';
import { arrangeSettings, signOutFromSettings } from './deletionScenario';

it('opens the ZIP through the share sheet', async () => {
  const { phone } = await arrangeSettings();

  await pressButton(/^Download my data/);

  await waitFor(() => expect(phone.shareSheet.sharedFiles).toHaveLength(1));
  const { uri, ...file } = phone.shareSheet.sharedFiles[0]!;
  expect(file).toMatchObject({ fileName: 'My Gatehouse data.zip', mimeType: 'application/zip' });
  expect(await resolveObjectURL(uri)?.text()).toMatch(/^PK.*records\/residents\.json/s);
});

it('offers no second export on the deletion screen while one from Settings is in progress', async () => {
  const { phone } = await arrangeSettings();
  const releaseRequest = phone.network.holdRequest(/\/me\/export/);
  await pressButton(/^Download my data/);

  await pressButton('Request data deletion');

  expect(await screen.findByRole('button', { name: 'Preparing your copy…' })).toBeDisabled();
  releaseRequest();
  await waitFor(() => expect(phone.shareSheet.sharedFiles).toHaveLength(1));
});

it('is open to a resident with no properties', async () => {
  const phone = await createPhone();
  phone.launchApp();
  await submitSignIn(await createUnlinkedResident(backOffice));

  await pressButton(/^Download my data/);

  await waitFor(() => expect(phone.shareSheet.sharedFiles).toHaveLength(1));
});

it("asks for a connection instead of sharing a captive portal's page", async () => {
  const { phone } = await arrangeSettings();
  phone.network.injectFault(/\/me\/export/, CAPTIVE_PORTAL);

  await pressButton(/^Download my data/);

  expect(await screen.findByText(/Downloading your data needs a connection/)).toBeOnTheScreen();
  expect(phone.shareSheet.sharedFiles).toEqual([]);
});

it('discards an export that arrives after sign-out', async () => {
  const { phone, residentId } = await arrangeSettings();
  const { fileStorage } = phone;
  const finishDownload = await new Promise<() => void>((resolve) => {
    fileStorage.download = ({ path }) =>
      new Promise<void>(resolve).then(() => void fileStorage.files.set(path, new Blob(['PK'])));
    void pressButton(/^Download my data/);
  });
  await signOutFromSettings();
  await waitFor(async () => expect(await phone.dumpStorage()).not.toContain(residentId));
  const moveFile = jest.spyOn(fileStorage, 'moveFile');

  finishDownload();

  await waitFor(() => expect(moveFile).toHaveBeenCalled());
  await waitFor(() => expect(fileStorage.files.size).toBe(0));
  expect(phone.shareSheet.sharedFiles).toEqual([]);
});
