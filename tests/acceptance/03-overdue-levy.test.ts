import { screen } from '@testing-library/react-native';
import { insertLevyCharge } from '../../server/dev/back-office/finances';
import { createResident, getRelativeDate } from '../../server/tests/support/fixtures';
import { pressTab, signInToHome } from '../support/actions';
import { backOffice } from '../support/database';

test('Acceptance check 3, overdue levy: 400.00 paid of 1,000.00 due yesterday leaves 600.00 overdue', async () => {
  const resident = await createResident(backOffice);
  const { propertyId } = resident;
  const dueDate = getRelativeDate(-1);
  await insertLevyCharge(backOffice, {
    propertyId,
    description: 'Roof',
    amount: '1000.00',
    paidAmount: '400.00',
    dueDate,
  });
  await insertLevyCharge(backOffice, { propertyId, amount: '50.00', dueDate: getRelativeDate(9) });
  await signInToHome(resident);

  await pressTab('Finances');

  expect(await screen.findByRole('button', { name: /Roof/ })).toHaveTextContent(/1 day late.*R 600\.00Overdue/);
  expect(await screen.findByText('R 650.00')).toBeOnTheScreen();
});
