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

/** Visits Home, Issues and Notices, and returns to Home. Each query fails unless exactly one element matches. */
async function readPropertyData() {
  const balance = (await screen.findByText(/^R (111|222)\.00$/)).props.children;
  await pressTab(/^Issues/);
  const issue = (await screen.findByText(/^Issue of/)).props.children;
  await pressTab(/^Notices/);
  const notice = (await screen.findByText(/^Notice for/)).props.children;
  await pressTab('Home');
  return [balance, issue, notice];
}

test("Acceptance check 2, switching property: balance, issues and notices change to B's", async () => {
  const resident = await createUnlinkedResident(backOffice);
  await addProperty(resident.residentId, 'Unit A', '111.00');
  await addProperty(resident.residentId, 'Unit B', '222.00');
  await signInToHome(resident, { unitLabel: 'Unit A' });
  expect(await readPropertyData()).toEqual(['R 111.00', 'Issue of Unit A', 'Notice for Unit A']);

  await pressButton('Settings');
  await pressButton(/^Switch property/);
  await pressButton(/^Unit B$/);

  await findHome('Unit B');
  expect(await readPropertyData()).toEqual(['R 222.00', 'Issue of Unit B', 'Notice for Unit B']);
});
