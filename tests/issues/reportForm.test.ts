import { screen } from '@testing-library/react-native';
import { insertLevyCharge, insertStatement } from '../../server/dev/back-office/finances';
import { addOccupancy, createResident } from '../../server/tests/support/fixtures';
import { createJpeg } from '../../server/tests/support/images';
import { fillField, pressButton, pressControl, pressTab, signInToHome, waitUntilStored } from '../support/actions';
import { backOffice } from '../support/database';
import { arrangeIssuesTab, fillReport, waitForStoredIssues } from './issueActions';

it('trims the text and drops the common area after a switch back to My unit', async () => {
  const { resident, phone } = await arrangeIssuesTab();
  await fillReport(phone, '  Leak  ');
  await pressControl('radio', 'Common area');
  await fillField('Which common area?', 'Pool');

  await pressControl('radio', 'My unit');
  await pressButton('Send report');

  await waitForStoredIssues(resident, [{ title: 'Leak', commonArea: null }]);
});

it('counts a title of 80 emoji as the server does', async () => {
  const { resident, phone } = await arrangeIssuesTab();
  await fillReport(phone, '💧'.repeat(80));
  expect(screen.getByText('80/80')).toBeOnTheScreen();

  await pressButton('Send report');

  await waitForStoredIssues(resident, [{ title: '💧'.repeat(80) }]);
});

it('shows an error beside each invalid field', async () => {
  await arrangeIssuesTab();
  await pressButton('Report issue');
  await fillField('Title', ' ab ');
  await fillField('Description', 'a'.repeat(1001));

  await pressButton('Send report');

  expect(await screen.findByText('Choose the kind of issue.')).toBeOnTheScreen();
  expect(screen.getByText('Give it a title of at least 3 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Keep this to 1,000 characters or fewer.')).toBeOnTheScreen();
});

it('offers the draft again after a restart', async () => {
  const { phone } = await arrangeIssuesTab();
  await fillReport(phone, 'Leak in the roof');
  await waitUntilStored(phone, 'Leak in the roof');

  phone.restartApp();
  await pressButton('Finish draft');

  expect(await screen.findByDisplayValue('Leak in the roof')).toBeOnTheScreen();
});

it('restores the text, property and photos when the process dies while the gallery is open', async () => {
  const resident = await createResident(backOffice);
  const { propertyId } = await addOccupancy(backOffice, resident.residentId, { unitLabel: 'Flat 3B' });
  const phone = await signInToHome(resident, { unitLabel: 'Flat 3B' });
  await pressTab('Issues');
  await fillReport(phone, 'Leak in the roof', [100]);
  phone.photoLibrary.selection = 'never';
  await pressButton('Gallery');
  await waitUntilStored(phone, '"isPickerOpen":true');
  phone.photoLibrary.pendingSelection = [await createJpeg({ width: 200 })];

  phone.restartApp();
  await screen.findByRole('button', { name: 'Remove photo 2' });
  await pressButton('Send report');

  await waitForStoredIssues(resident, [{ title: 'Leak in the roof', propertyId, photoSizes: ['100x60', '200x60'] }]);
});

it('opens the form for a queried levy, filled in and in the category Other', async () => {
  const resident = await createResident(backOffice);
  await insertLevyCharge(backOffice, {
    ...resident,
    description: 'Roof levy',
    amount: '900.00',
    dueDate: '2026-03-01',
  });
  await signInToHome(resident);
  await pressTab('Finances');
  await pressButton(/Roof levy/);

  await pressButton('Query this charge');
  await pressButton('Send report');

  const description = expect.stringMatching(/Amount: R\s900\.00\nDate: 1 March 2026/);
  await waitForStoredIssues(resident, [{ title: 'Query: Roof levy', category: 'other', description }]);
});

it("shortens a queried statement line's long description to fit the title", async () => {
  const resident = await createResident(backOffice);
  const lines = [{ date: '2026-03-02', description: `Water ${'usage '.repeat(20)}`, amount: '310.00' }];
  await insertStatement(backOffice, { ...resident, periodStart: '2026-03-01', periodEnd: '2026-03-31', lines });
  await signInToHome(resident);
  await pressTab('Finances');
  await pressTab('Statements');
  await pressButton(/ statement, /);
  await pressButton(/^Water usage/);

  await pressButton('Query this charge');

  expect(await screen.findByDisplayValue(/^Query: Water usage.*…$/)).toBeOnTheScreen();
  expect(screen.getByText('80/80')).toBeOnTheScreen();
});
