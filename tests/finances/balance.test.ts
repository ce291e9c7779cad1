import { screen } from '@testing-library/react-native';
import { insertLevyCharge, setBalance } from '../../server/dev/back-office/finances';
import { createResident, getRelativeDate } from '../../server/tests/support/fixtures';
import { pressButton, pressTab, signInToHome } from '../support/actions';
import { backOffice } from '../support/database';

async function createResidentWithBalance(balance: string) {
  const resident = await createResident(backOffice);
  await setBalance(backOffice, resident.propertyId, balance);
  return resident;
}

it('shows a balance of -250.00 as credit, not as a debt', async () => {
  await signInToHome(await createResidentWithBalance('-250.00'));

  expect(await screen.findByRole('button', { name: /R 250\.00/ })).toHaveTextContent(/^BalanceR 250\.00 in credit/);
});

it('shows a zero balance as all paid up', async () => {
  await signInToHome(await createResidentWithBalance('0.00'));

  expect(await screen.findByText('All paid up')).toBeOnTheScreen();
});

it('shows a missing account as not available, never as 0.00', async () => {
  await signInToHome(await createResident(backOffice));

  expect(await screen.findByText('Balance not available')).toBeOnTheScreen();
  expect(screen.queryByText(/0\.00/)).toBeNull();
});

it('shows the next due date and amount on Home', async () => {
  const resident = await createResidentWithBalance('2450.00');
  await insertLevyCharge(backOffice, {
    propertyId: resident.propertyId,
    amount: '2450.00',
    dueDate: getRelativeDate(5),
  });

  await signInToHome(resident);

  expect(await screen.findByText('Next due · in 5 days')).toBeOnTheScreen();
  expect(screen.getByText(/· R 2,450\.00$/)).toBeOnTheScreen();
});

it('explains a balance that differs from the outstanding levies', async () => {
  await signInToHome(await createResidentWithBalance('80.00'));

  await pressTab('Finances');

  expect(await screen.findByText(/Your balance covers the whole account/)).toBeOnTheScreen();
});

it('shows what is left of a partly paid levy in its sheet', async () => {
  const resident = await createResidentWithBalance('100.00');
  const levy = { description: 'Roof', amount: '1000.00', paidAmount: '900.00', dueDate: getRelativeDate(7) };
  await insertLevyCharge(backOffice, { propertyId: resident.propertyId, ...levy });
  await signInToHome(resident);
  await pressTab('Finances');

  await pressButton(/Roof/);

  expect(await screen.findByLabelText('Roof')).toHaveTextContent(/Partly paid.*Left to payR 100\.00/);
});
