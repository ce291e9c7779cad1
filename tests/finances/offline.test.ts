import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { insertLevyCharge, setBalance } from '../../server/dev/back-office/finances';
import { createResident } from '../../server/tests/support/fixtures';
import { pressButton, pressTab, signInToHome, waitUntilStored } from '../support/actions';
import { backOffice } from '../support/database';
import { createPhone, type Phone } from '../support/phone';
import { arrangeStatement, createLines, openStatement } from './statementScenario';

async function arrangeCachedAccount() {
  const resident = await createResident(backOffice);
  const { propertyId } = resident;
  await setBalance(backOffice, propertyId, '321.00');
  await insertLevyCharge(backOffice, { propertyId, description: 'Roof', amount: '21.00', dueDate: '2099-03-01' });
  const phone = await signInToHome(resident);
  await waitUntilStored(phone, '"overdueAmount":"0.00","nextDueDate"');
  await waitUntilStored(phone, 'Roof');
  return { phone, propertyId };
}

afterEach(() => jest.restoreAllMocks());

it('lands on Home with the balance and its fetch time after a cold start offline', async () => {
  const { phone } = await arrangeCachedAccount();
  phone.setAirplaneMode(true);

  phone.restartApp();

  expect(await screen.findByText('R 321.00')).toBeOnTheScreen();
  expect(screen.getByText(/^You're offline\. Last updated (today|yesterday) at \d\d:\d\d\.$/)).toBeOnTheScreen();
});

it('draws Home from the cache while every request hangs', async () => {
  const { phone } = await arrangeCachedAccount();
  phone.network.injectFault(/./, 'hang');

  phone.restartApp();

  expect(await screen.findByText('R 321.00')).toBeOnTheScreen();
});

it('refetches when the connection returns', async () => {
  const { phone, propertyId } = await arrangeCachedAccount();
  phone.setAirplaneMode(true);
  await setBalance(backOffice, propertyId, '123.00');

  phone.setAirplaneMode(false);

  expect(await screen.findByText('R 123.00')).toBeOnTheScreen();
});

it.each([
  { time: '2099-03-01T21:59:00Z', text: /Due 1 Mar · today.*Due$/ },
  { time: '2099-03-01T22:00:00Z', text: /Due 1 Mar · 1 day late.*Overdue$/ },
])("dates a cached levy by the estate's time zone at $time", async ({ time, text }) => {
  const { phone } = await arrangeCachedAccount();
  phone.setAirplaneMode(true);
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
  phone.restartApp();

  await pressTab('Finances');

  expect(await screen.findByRole('button', { name: /Roof/ })).toHaveTextContent(text);
});

it('opens the lines of a recent statement that was never viewed online', async () => {
  const { phone } = await arrangeStatement({ lines: createLines('100.00') });
  await waitUntilStored(phone, 'Line 1');
  phone.setAirplaneMode(true);
  phone.restartApp();

  await openStatement();

  expect(await screen.findByText('Line 1')).toBeOnTheScreen();
});

it('keeps a cached statement that no screen showed when the app returned to the foreground', async () => {
  const { phone } = await arrangeStatement({ lines: createLines('100.00') });
  await openStatement();
  await screen.findByText('Line 1');
  await pressButton('Back');
  phone.setAirplaneMode(true);
  phone.setForeground(false);
  phone.setForeground(true);

  await pressButton(/^December 2026 statement/);

  expect(await screen.findByText('Line 1')).toBeOnTheScreen();
});

describe('when nothing is cached and the server fails', () => {
  async function arrangeFailingRequests(pattern: RegExp) {
    const resident = await createResident(backOffice);
    await setBalance(backOffice, resident.propertyId, '321.00');
    const phone = await createPhone();
    // An open event stream would refetch by itself.
    phone.network.injectFault(/\/events$/, 'hang');
    phone.network.injectFault(pattern, { status: 500 });
    return signInToHome(resident, { phone });
  }

  async function pressTryAgainAfterRecovery({ network }: Phone) {
    const button = await screen.findByRole('button', { name: 'Try again', disabled: false });
    network.clearFaults();
    fireEvent.press(button);
  }

  it('loads the balance with Try again on Home', async () => {
    const phone = await arrangeFailingRequests(/\/account$/);

    await pressTryAgainAfterRecovery(phone);

    expect(await screen.findByText('R 321.00')).toBeOnTheScreen();
  });

  it('loads both the balance and the levies with one Try again in Finances', async () => {
    const phone = await arrangeFailingRequests(/\/(account|levies)/);
    await pressTab('Finances');
    await screen.findByRole('heading', { name: "We couldn't load this" });
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());

    await pressTryAgainAfterRecovery(phone);

    expect(await screen.findByText('R 321.00')).toBeOnTheScreen();
    expect(await screen.findByText('No levies yet')).toBeOnTheScreen();
  });
});
