import { screen } from '@testing-library/react-native';
import { insertStatement } from '../../server/dev/back-office/finances';
import { pressTab } from '../support/actions';
import { backOffice } from '../support/database';
import { arrangeStatement, createLines, openStatement } from './statementScenario';

it('shows a running balance of 0.00 with no minus sign', async () => {
  await arrangeStatement({ lines: createLines('0.30', '-0.10', '-0.20') });

  await openStatement();

  expect(await screen.findByLabelText('Line 3, 1 Dec, −R 0.20. Balance R 0.00')).toBeOnTheScreen();
});

it('states the difference when the lines do not add up', async () => {
  await arrangeStatement({ lines: createLines('100.00'), closingBalance: '125.00' });

  await openStatement();

  expect(await screen.findByText(/closing balance is R 25\.00 more than/)).toBeOnTheScreen();
});

it('has no PDF button for a statement without a PDF', async () => {
  await arrangeStatement({ hasPdf: false });

  await openStatement();

  await screen.findByText('Opening balance');
  expect(screen.queryByRole('button', { name: 'Open PDF' })).toBeNull();
});

it('labels each bar of the chart for a screen reader', async () => {
  const { phone, propertyId } = await arrangeStatement({ closingBalance: '600.00' });
  await insertStatement(backOffice, {
    propertyId,
    periodStart: '2026-11-01',
    periodEnd: '2026-11-30',
    closingBalance: '-40',
  });
  phone.restartApp();

  await pressTab('Finances');
  await pressTab('Statements');

  expect(await screen.findByLabelText('November 2026: R 40.00 in credit')).toBeOnTheScreen();
  expect(screen.getByLabelText('December 2026: R 600.00 owing')).toBeOnTheScreen();
});
