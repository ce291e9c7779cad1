import { screen } from '@testing-library/react-native';
import { createResident, createUnlinkedResident } from '../../server/tests/support/fixtures';
import { findHome, pressButton, submitSignIn } from '../support/actions';
import { backOffice } from '../support/database';
import { CAPTIVE_PORTAL } from '../support/NetworkProxy';
import { createPhone } from '../support/phone';

async function launchSignIn() {
  const phone = await createPhone();
  phone.launchApp();
  return phone;
}

it('shows "Invalid credentials" for a wrong password', async () => {
  const { email } = await createResident(backOffice);
  await launchSignIn();

  await submitSignIn({ email, password: 'wrong password' });

  expect(await screen.findByText('Invalid credentials')).toBeOnTheScreen();
});

it('tells a resident without properties to contact the estate office', async () => {
  const resident = await createUnlinkedResident(backOffice);
  await launchSignIn();

  await submitSignIn(resident);

  expect(await screen.findByText('No properties linked — contact your estate office')).toBeOnTheScreen();
});

it('accepts an email in capitals with surrounding spaces', async () => {
  const { email, password } = await createResident(backOffice);
  await launchSignIn();

  await submitSignIn({ email: ` ${email.toUpperCase()} `, password });

  expect(await findHome()).toBeOnTheScreen();
});

it('names each empty field', async () => {
  await launchSignIn();

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your email address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

it.each([
  { cause: 'a dropped connection', fault: 'drop-request' as const, message: /You're offline/ },
  { cause: 'a captive portal', fault: CAPTIVE_PORTAL, message: /You're offline/ },
  { cause: 'a server error', fault: { status: 502 }, message: /We couldn't sign you in/ },
])('explains $cause', async ({ fault, message }) => {
  const phone = await launchSignIn();
  phone.network.injectFault(/^POST \/auth\/login/, fault);

  await submitSignIn({ email: 'resident@example.com', password: 'any password' });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('says how long a rate-limited resident must wait', async () => {
  const credentials = { email: (await createResident(backOffice)).email, password: 'wrong password' };
  await launchSignIn();
  const request = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(credentials),
  };
  await Promise.all(Array.from({ length: 10 }, () => fetch(`${process.env.TEST_API_URL}/auth/login`, request)));

  await submitSignIn(credentials);

  expect(await screen.findByText('Too many attempts. Try again in 15 minutes.')).toBeOnTheScreen();
});
