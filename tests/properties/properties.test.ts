import { screen, waitFor } from '@testing-library/react-native';
import { insertLevyCharge, setBalance } from '../../server/dev/back-office/finances';
import { endOccupancy } from '../../server/dev/back-office/residents';
import { addOccupancy, createResident } from '../../server/tests/support/fixtures';
import { findHome, pressButton, signInToHome, submitSignIn, waitUntilStored } from '../support/actions';
import { backOffice } from '../support/database';
import { createPhone } from '../support/phone';

/** Unit 1 owes 600.00, all overdue. Unit 2 owes 75.00. */
async function createOwnerOfTwoUnits() {
  const resident = await createResident(backOffice, { unitLabel: 'Unit 1' });
  const secondUnit = await addOccupancy(backOffice, resident.residentId, { unitLabel: 'Unit 2' });
  await setBalance(backOffice, resident.propertyId, '600.00');
  await insertLevyCharge(backOffice, { propertyId: resident.propertyId, amount: '600.00', dueDate: '2020-01-01' });
  await setBalance(backOffice, secondUnit.propertyId, '75.00');
  return resident;
}

it("shows each property's balance and overdue amount in the picker", async () => {
  const resident = await createOwnerOfTwoUnits();
  (await createPhone()).launchApp();

  await submitSignIn(resident);

  expect(await screen.findByRole('button', { name: /Unit 1/ })).toHaveTextContent(/R 600\.00 owingR 600\.00 overdue/);
  expect(screen.getByRole('button', { name: /Unit 2/ })).not.toHaveTextContent(/overdue/);
});

it('keeps the chosen property across a restart', async () => {
  const phone = await signInToHome(await createOwnerOfTwoUnits(), { unitLabel: 'Unit 2' });

  phone.restartApp();

  expect(await findHome('Unit 2')).toBeOnTheScreen();
});

it('points to arrears on the other property from Home', async () => {
  await signInToHome(await createOwnerOfTwoUnits(), { unitLabel: 'Unit 2' });

  expect(await screen.findByText('Unit 1 has R 600.00 overdue.')).toBeOnTheScreen();
});

it("never shows the previous property's balance while the next one loads", async () => {
  const phone = await signInToHome(await createOwnerOfTwoUnits(), { unitLabel: 'Unit 2' });
  await screen.findByText('R 75.00');
  phone.network.injectFault(/\/account$/, 'hang');

  await pressButton(/Switch property/);
  await pressButton(/^Unit 1$/);

  await findHome('Unit 1');
  expect(screen.queryByText('R 75.00')).toBeNull();
});

describe("when the active property's occupancy ends while 600.00 is owed", () => {
  async function arrangeEndedOccupancy() {
    const resident = await createOwnerOfTwoUnits();
    const phone = await signInToHome(resident, { unitLabel: 'Unit 1' });
    await waitUntilStored(phone, '"dueDate":"2020-01-01"');
    await endOccupancy(backOffice, resident);
    phone.setForeground(false);
    phone.setForeground(true);
    return { ...resident, phone };
  }

  it('says that access has ended', async () => {
    await arrangeEndedOccupancy();

    expect(await screen.findByText(/You no longer have access to Unit 1/)).toBeOnTheScreen();
  });

  it("moves to the other property's balance, not to 0.00", async () => {
    await arrangeEndedOccupancy();

    await pressButton('OK');

    expect(await screen.findByText('R 75.00')).toBeOnTheScreen();
    expect(screen.queryByText('R 0.00')).toBeNull();
  });

  it("removes that property's cache from the phone", async () => {
    const { phone, propertyId } = await arrangeEndedOccupancy();

    await screen.findByText('Your access has ended');

    await waitFor(async () => expect(await phone.dumpStorage()).not.toContain(propertyId));
  });
});
