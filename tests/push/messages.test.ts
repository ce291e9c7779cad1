import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createScriptedMessage } from '@/dev/stand-ins/scriptedMessages';
import { insertLevyCharge, insertStatement } from '../../server/dev/back-office/finances';
import { insertIssue } from '../../server/dev/back-office/issues';
import { insertNotice } from '../../server/dev/back-office/notices';
import { endOccupancy } from '../../server/dev/back-office/residents';
import { addOccupancy, createResident, getRelativeDate } from '../../server/tests/support/fixtures';
import { findHome, pressButton, submitSignIn, waitUntilStored } from '../support/actions';
import { backOffice } from '../support/database';
import {
  BANNER_NAME,
  findBanner,
  findServerPreferences,
  signInWithPush,
  tapNotification,
  waitForDelivery,
} from './pushScenario';

function postStatement(propertyId: string) {
  const date = getRelativeDate(0);
  const lines = [{ date, description: 'Borehole levy', amount: '120.00' }];
  return insertStatement(backOffice, { propertyId, periodStart: date, periodEnd: date, lines });
}

/** Signs in to Unit 14 as a resident who also has Flat 3 in another estate. */
async function signInWithTwoProperties() {
  const resident = await createResident(backOffice);
  const flat = await addOccupancy(backOffice, resident.residentId, { unitLabel: 'Flat 3' });
  return { resident, flat, phone: await signInWithPush(resident, 'Unit 14') };
}

async function signInWithOneProperty() {
  const resident = await createResident(backOffice);
  return { resident, phone: await signInWithPush(resident) };
}

/** Resolves once the issue's detail is cached with the status "Submitted". */
async function signInWithCachedIssue() {
  const resident = await createResident(backOffice);
  const issueId = await insertIssue(backOffice, { ...resident, title: 'Gate motor stuck' });
  const phone = await signInWithPush(resident);
  await waitUntilStored(phone, 'getIssue');
  return { issueId, phone };
}

function startIssueWork(issueId: string) {
  return backOffice.query("UPDATE issues SET status = 'in_progress' WHERE id = $1", [issueId]);
}

async function signOut() {
  await pressButton(/Settings/);
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

describe('the banner', () => {
  test('opens its record', async () => {
    const { resident } = await signInWithOneProperty();
    await postStatement(resident.propertyId);

    fireEvent.press(await findBanner());

    expect(await screen.findByText('Borehole levy')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BANNER_NAME })).not.toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    const { resident } = await signInWithOneProperty();
    await postStatement(resident.propertyId);

    await pressButton('Dismiss notification');

    expect(screen.queryByRole('button', { name: BANNER_NAME })).not.toBeOnTheScreen();
  });

  test('closes after 8 seconds', async () => {
    const { phone } = await signInWithOneProperty();
    await phone.pushGateway.emitScriptedMessage('sos');
    await findBanner();

    await act(async () => phone.clock.advance(8000));

    expect(screen.queryByRole('button', { name: BANNER_NAME })).not.toBeOnTheScreen();
  });

  test('restarts its timeout for a new message', async () => {
    const { phone } = await signInWithOneProperty();
    await phone.pushGateway.emitScriptedMessage('sos');
    phone.clock.advance(7000);
    await phone.pushGateway.emitScriptedMessage('sos');

    await act(async () => phone.clock.advance(7000));

    expect(screen.getByRole('button', { name: BANNER_NAME })).toBeOnTheScreen();
  });

  test('keeps an SOS update when another message arrives', async () => {
    const { resident, phone } = await signInWithOneProperty();
    await phone.pushGateway.emitScriptedMessage('sos');

    const { estateId, propertyId } = resident;
    const reminder = createScriptedMessage({ kind: 'reminder', recordId: propertyId, estateId, propertyId });
    act(() => phone.pushGateway.emitMessage(reminder));

    expect(await findBanner()).toHaveTextContent(/Security has seen your SOS/);
  });
});

describe("an issue update's banner", () => {
  const ISSUE_REQUEST = /^GET \/issues\/[^/]+$/;

  test('waits until the cache has the update', async () => {
    const { issueId, phone } = await signInWithCachedIssue();
    phone.network.injectFault(ISSUE_REQUEST, 'hang');

    await startIssueWork(issueId);
    await waitForDelivery(phone);

    expect(screen.queryByRole('button', { name: BANNER_NAME })).not.toBeOnTheScreen();
  });

  test('opens the updated issue without a further response', async () => {
    const { issueId, phone } = await signInWithCachedIssue();
    await startIssueWork(issueId);
    const banner = await findBanner();
    phone.network.injectFault(ISSUE_REQUEST, 'hang');

    fireEvent.press(banner);

    expect(await screen.findByHintText('Current step')).toHaveTextContent('In progress');
  });

  test('is not shown after its resident has signed out', async () => {
    const { issueId, phone } = await signInWithCachedIssue();
    phone.network.injectFault(ISSUE_REQUEST, 'hang');
    await startIssueWork(issueId);
    await waitForDelivery(phone);
    await signOut();

    await act(async () => phone.clock.advance(3000));

    expect(screen.queryByRole('button', { name: BANNER_NAME })).not.toBeOnTheScreen();
  });

  test('appears after 3 seconds if the issue does not load', async () => {
    const { issueId, phone } = await signInWithCachedIssue();
    phone.network.injectFault(ISSUE_REQUEST, 'hang');
    await startIssueWork(issueId);
    await waitForDelivery(phone);

    phone.clock.advance(3000);

    expect(await findBanner()).toHaveTextContent(/Your issue is in progress/);
  });
});

describe('opening a notification', () => {
  test('from a cold start switches to its property and shows the record', async () => {
    const { flat, phone } = await signInWithTwoProperties();
    screen.unmount();
    await postStatement(flat.propertyId);

    phone.pushGateway.openMessage(await waitForDelivery(phone));
    phone.launchApp();

    expect(await screen.findByText('Borehole levy')).toBeOnTheScreen();
    await pressButton('Back');
    expect(await findHome('Flat 3')).toBeOnTheScreen();
  });

  test('switches property while another screen is open', async () => {
    const { flat, phone } = await signInWithTwoProperties();
    await pressButton(/Settings/);
    await postStatement(flat.propertyId);

    tapNotification(phone, await waitForDelivery(phone));

    expect(await screen.findByText('Switched to Flat 3')).toBeOnTheScreen();
    expect(await screen.findByText('Borehole levy')).toBeOnTheScreen();
  });

  test("keeps the active property for a notice of that property's estate", async () => {
    const resident = await createResident(backOffice);
    const { estateId } = resident;
    await addOccupancy(backOffice, resident.residentId, { estateId, unitLabel: 'Unit 20' });
    const phone = await signInWithPush(resident, 'Unit 20');
    await insertNotice(backOffice, { estateId, title: 'Water off', bodyMarkdown: 'Store some water.' });

    tapNotification(phone, await waitForDelivery(phone));

    expect(await screen.findByText('Store some water.')).toBeOnTheScreen();
    await pressButton('Back');
    expect(await findHome('Unit 20')).toBeOnTheScreen();
  });

  test('finds a property that was linked while the app was closed', async () => {
    const { resident, phone } = await signInWithOneProperty();
    screen.unmount();
    const flat = await addOccupancy(backOffice, resident.residentId, { unitLabel: 'Flat 3' });
    await postStatement(flat.propertyId);

    phone.pushGateway.openMessage(await waitForDelivery(phone));
    phone.launchApp();

    expect(await screen.findByText('Borehole levy')).toBeOnTheScreen();
  });

  test.each([
    ['reminder', 'Finances'],
    ['sos', 'SOS'],
  ] as const)('of kind %s leaves the open screen for the %s tab', async (kind, tabName) => {
    const { resident, phone } = await signInWithOneProperty();
    await insertLevyCharge(backOffice, { ...resident, amount: '900.00', dueDate: getRelativeDate(20) });
    await pressButton(/Settings/);
    await phone.pushGateway.emitScriptedMessage(kind);

    fireEvent.press(await findBanner());

    expect(await screen.findByRole('tab', { name: tabName, selected: true })).toBeOnTheScreen();
  });

  test('explains that a deleted record is gone', async () => {
    const { resident, phone } = await signInWithOneProperty();
    const statementId = await postStatement(resident.propertyId);
    const message = await waitForDelivery(phone);
    await backOffice.query('DELETE FROM statements WHERE id = $1', [statementId]);

    tapNotification(phone, message);

    expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
  });

  test('explains that access to its property has ended', async () => {
    const { resident, flat, phone } = await signInWithTwoProperties();
    await postStatement(flat.propertyId);
    const message = await waitForDelivery(phone);
    await endOccupancy(backOffice, { residentId: resident.residentId, propertyId: flat.propertyId });
    phone.restartApp();
    await screen.findByText(/access.*ended/i);

    tapNotification(phone, message);

    expect(
      await screen.findByText(/a property you no longer have access to/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test("of an SOS opens the SOS tab after its property's occupancy has ended", async () => {
    const { resident, flat, phone } = await signInWithTwoProperties();
    await endOccupancy(backOffice, { residentId: resident.residentId, propertyId: flat.propertyId });
    await pressButton('OK');
    const { estateId, propertyId } = flat;

    tapNotification(phone, createScriptedMessage({ kind: 'sos', recordId: randomUUID(), estateId, propertyId }));

    expect(await screen.findByRole('tab', { name: 'SOS', selected: true })).toBeOnTheScreen();
  });

  test('while signed out shows the record after sign-in', async () => {
    const { resident, phone } = await signInWithOneProperty();
    await postStatement(resident.propertyId);
    const message = await waitForDelivery(phone);
    await signOut();

    tapNotification(phone, message);
    await submitSignIn(resident);

    expect(await screen.findByText('Borehole levy')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('clears the delivered notifications', async () => {
    const { resident, phone } = await signInWithOneProperty();
    await postStatement(resident.propertyId);
    await waitForDelivery(phone);

    await signOut();

    expect(phone.pushGateway.deliveredMessages).toEqual([]);
  });

  test('deletes the token on the server', async () => {
    const { phone } = await signInWithOneProperty();
    const { token } = phone.pushGateway;

    await signOut();

    await waitFor(async () => expect(await findServerPreferences(token)).toBeUndefined());
  });
});
