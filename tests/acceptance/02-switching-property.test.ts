import { screen } from '@testing-library/react-native';
import { setBalance } from '../../server/dev/back-office/finances';
import { insertIssue } from '../../server/dev/back-office/issues';
import { insertNotice } from '../../server/dev/back-office/notices';
import { addOccupancy, createUnlinkedResident } from '../../server/tests/support/fixtures';
import { findHome, pressButton, pressTab, signInToHome } from '../support/actions';
import { backOffice } from '../support/database';

async function addProperty(residentId: string, unitLabel: string, balance: string) {
  const { propertyId, estateId } = await addOccupancy(backOffice, residentId, { unitLabel });
  await setBalance(backOffice, propertyId, balance);
  await insertIssue(backOffice, { propertyId, residentId, title: `Issue of ${unitLabel}` });
  await insertNotice(backOffice, { estateId, title: `Notice for ${unitLabel}` });
}

/** Visits Home, Issues and Notices, and returns to Home. Each query fails if both properties' data is shown. */
async function expectPropertyData(unitLabel: string, balance: string) {
  expect(await screen.findByText(/^R (111|222)\.00$/)).toHaveTextContent(`R ${balance}`);
  await pressTab(/^Issues/);
  expect(await screen.findByText(/^Issue of/)).toHaveTextContent(`Issue of ${unitLabel}`);
  await pressTab(/^Notices/);
  expect(await screen.findByText(/^Notice for/)).toHaveTextContent(`Notice for ${unitLabel}`);
  await pressTab('Home');
}

test("Acceptance check 2, switching property: balance, issues and notices change to B's", async () => {
  const resident = await createUnlinkedResident(backOffice);
  await addProperty(resident.residentId, 'Unit A', '111.00');
  await addProperty(resident.residentId, 'Unit B', '222.00');
  await signInToHome(resident, { unitLabel: 'Unit A' });
  await expectPropertyData('Unit A', '111.00');

  await pressButton('Settings');
  await pressButton(/^Switch property/);
  await pressButton(/^Unit B$/);

  await findHome('Unit B');
  await expectPropertyData('Unit B', '222.00');
});
