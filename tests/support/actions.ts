import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPhone, type Phone } from './phone';

interface Credentials {
  email: string;
  password: string;
}

/** Waits for an enabled control with this role and name, and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function pressTab(name: string | RegExp) {
  return pressControl('tab', name);
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignIn({ email, password }: Credentials) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export function findHome(unitLabel = '') {
  return screen.findByRole('button', { name: new RegExp(`^${unitLabel}.*Switch property$`) });
}

/** Launches the app and signs in. A resident with several properties picks `unitLabel`. Resolves on Home. */
export async function signInToHome(resident: Credentials, options: { phone?: Phone; unitLabel?: string } = {}) {
  const phone = options.phone ?? (await createPhone());
  phone.launchApp();
  await submitSignIn(resident);
  if (options.unitLabel) await pressButton(new RegExp(options.unitLabel));
  await findHome();
  return phone;
}

/** Waits until the phone's storage contains `text`. */
export function waitUntilStored(phone: Phone, text: string) {
  return waitFor(async () => expect(await phone.dumpStorage()).toContain(text));
}
