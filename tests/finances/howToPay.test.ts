import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createResident, type ResidentOptions } from '../../server/tests/support/fixtures';
import { pressButton, pressTab, signInToHome } from '../support/actions';
import { backOffice } from '../support/database';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openHowToPay(options: ResidentOptions) {
  await signInToHome(await createResident(backOffice, options));
  await pressTab('Finances');
  await pressButton('How to pay');
}

it('copies the payment reference', async () => {
  await openHowToPay({ paymentReference: 'WCE-0014' });

  await pressButton('Copy Payment reference');

  await screen.findByText('Payment reference copied');
  expect(setStringAsync).toHaveBeenCalledWith('WCE-0014');
});

it('hides the details that the estate has not given', async () => {
  await openHowToPay({ estate: { bankAccountNumber: '62001234567' } });

  await screen.findByText('62001234567');

  expect(screen.getAllByRole('button', { name: /^Copy / })).toHaveLength(1);
  expect(screen.queryByText('Estate office')).toBeNull();
});
