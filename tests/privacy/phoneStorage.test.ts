import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { expireAccessToken, expireSession } from '../../server/tests/support/databaseOwner';
import { createResident } from '../../server/tests/support/fixtures';
import { createJpeg } from '../../server/tests/support/images';
import { arrangeStatement, openStatement } from '../finances/statementScenario';
import { findStatus, triggerSos } from '../sos/sosScenario';
import {
  fillField,
  findHome,
  pressButton,
  pressControl,
  pressTab,
  submitSignIn,
  waitUntilStored,
} from '../support/actions';
import { backOffice, databaseOwner } from '../support/database';
import type { Phone } from '../support/phone';
import { arrangeSettings, signOutFromSettings } from './deletionScenario';

/** A preference of the phone, not of a resident. */
const PHONE_KEYS = ['isOnboardingComplete'];

async function saveFiles({ shareSheet }: Phone) {
  await openStatement();
  await pressButton('Open PDF');
  await pressButton('Back');
  await pressTab('Home');
  await pressButton('Settings');
  await pressButton(/^Download my data/);
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(2));
  await pressButton('Back');
}

async function fillReport(phone: Phone, title: string) {
  await pressButton('Report an issue');
  await pressControl('radio', 'Plumbing');
  await fillField('Title', title);
  phone.photoLibrary.selection = [await createJpeg()];
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Remove photo 1' });
}

/** A phone in airplane mode, on Home, that holds every kind of data that the app stores. */
async function arrangePopulatedPhone() {
  const resident = await arrangeStatement();
  const { phone } = resident;
  await saveFiles(phone);
  phone.setAirplaneMode(true);
  await fillReport(phone, 'Queued leak');
  await pressButton('Send report');
  await screen.findByText('Your report');
  await pressButton('Back');
  await fillReport(phone, 'Drafted leak');
  await pressButton('Back');
  await triggerSos(phone);
  await findStatus('Your alert is not sent yet');
  await pressTab('Home');

  const storedValues = [resident.email, 'accessToken', '.pdf', '.zip', '.jpg', 'Queued leak', 'Drafted leak', '"lat"'];
  for (const storedValue of storedValues) await waitUntilStored(phone, storedValue);
  return resident;
}

function deleteResident(residentId: string) {
  return backOffice.query('DELETE FROM residents WHERE id = $1', [residentId]);
}

function waitUntilWiped(phone: Phone) {
  return waitFor(async () => {
    expect(await AsyncStorage.getAllKeys()).toEqual(PHONE_KEYS);
    expect([...phone.fileStorage.files.keys()]).toEqual([]);
    expect(phone.imageCache.clearCount).toBeGreaterThan(0);
  });
}

/** Replaces the deletion of files until the returned function is called. */
function interceptFileDeletion({ fileStorage }: Phone, deleteDirectory: () => Promise<void>) {
  const spy = jest.spyOn(fileStorage, 'deleteDirectory').mockImplementation(deleteDirectory);
  return () => spy.mockRestore();
}

it("holds nothing of a deleted resident's", async () => {
  const { phone, residentId } = await arrangePopulatedPhone();
  await deleteResident(residentId);

  phone.setAirplaneMode(false);

  await screen.findByText('Your data has been deleted');
  await pressButton('Done');
  await waitUntilWiped(phone);
});

it('holds nothing after a sign-out that warned about the unsent SOS and report', async () => {
  const { phone } = await arrangePopulatedPhone();
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByText(/Your SOS alert has not reached security yet\. 1 report or comment is still on this phone/);

  await pressButton('Discard and sign out');
  phone.setAirplaneMode(false);

  await waitUntilWiped(phone);
});

it('keeps the outbox, drafts and photos when the session only expires', async () => {
  const { phone, residentId } = await arrangePopulatedPhone();
  await expireSession(databaseOwner, residentId);

  phone.setAirplaneMode(false);

  await screen.findByText(/Your session has ended/);
  phone.restartApp();
  await screen.findByRole('button', { name: 'Sign in' });
  const storage = await phone.dumpStorage();
  expect(['Queued leak', 'Drafted leak', '.jpg'].filter((value) => !storage.includes(value))).toEqual([]);
});

it('finishes an interrupted wipe at the next launch, without a connection', async () => {
  const { phone, residentId } = await arrangePopulatedPhone();
  const restoreFileDeletion = interceptFileDeletion(phone, () => new Promise(() => undefined));
  await deleteResident(residentId);
  phone.setAirplaneMode(false);
  await waitUntilStored(phone, 'deletionNotice');
  phone.setAirplaneMode(true);
  restoreFileDeletion();

  phone.restartApp();

  await screen.findByText('Your data has been deleted');
  await pressButton('Done');
  await waitUntilWiped(phone);
});

it('does not apply a failed wipe to the next session of the same resident', async () => {
  const { phone, ...resident } = await arrangeSettings();
  const restoreFileDeletion = interceptFileDeletion(phone, () => Promise.reject(new Error('Storage is unavailable')));
  await signOutFromSettings();
  await submitSignIn(resident);
  await findHome();
  restoreFileDeletion();

  phone.restartApp();

  expect(await findHome()).toBeOnTheScreen();
});

it('learns of the deletion at a launch after its access token has expired', async () => {
  const { phone, residentId } = await arrangeSettings();
  screen.unmount();
  await expireAccessToken(databaseOwner, residentId);
  await deleteResident(residentId);

  phone.launchApp();

  expect(await screen.findByText('Your data has been deleted')).toBeOnTheScreen();
});

describe('after the session has expired', () => {
  async function arrangeExpiredSession() {
    const resident = await arrangePopulatedPhone();
    await expireSession(databaseOwner, resident.residentId);
    resident.phone.setAirplaneMode(false);
    await screen.findByText(/Your session has ended/);
    return resident;
  }

  it('learns of a later deletion at the next launch', async () => {
    const { phone, residentId } = await arrangeExpiredSession();
    screen.unmount();
    await deleteResident(residentId);

    phone.launchApp();

    await screen.findByText('Your data has been deleted');
    await pressButton('Done');
    await waitUntilWiped(phone);
  });

  it("removes the deleted resident's data without disturbing the next resident", async () => {
    const { phone, residentId } = await arrangeExpiredSession();
    await submitSignIn(await createResident(backOffice));
    await findHome();
    await deleteResident(residentId);

    phone.restartApp();

    await waitFor(async () => expect(await phone.dumpStorage()).not.toContain(residentId));
    expect(await findHome()).toBeOnTheScreen();
    expect(await phone.dumpStorage()).not.toContain('deletionNotice');
  });
});

it('learns of the deletion although the server no longer has its session', async () => {
  const { phone, residentId } = await arrangeSettings();
  screen.unmount();
  await databaseOwner.query('DELETE FROM sessions WHERE resident_id = $1', [residentId]);
  await deleteResident(residentId);

  phone.launchApp();

  await screen.findByText('Your data has been deleted');
  await pressButton('Done');
  await waitUntilWiped(phone);
});
