import { createLedger } from './ledger';

const sumCents = (amounts: (string | undefined)[]) =>
  amounts.reduce((sum, amount) => sum + Math.round(Number(amount) * 100), 0);

function createTestLedger(standing: 'arrears' | 'credit' | 'settled') {
  return createLedger({ propertyId: 'property', timezone: 'Africa/Johannesburg', monthlyLevyCents: 245_000, standing });
}

it('opens each statement with the previous closing balance', () => {
  const { statements } = createTestLedger('arrears');

  const closingCents = statements.map(({ openingBalance, lines = [] }) =>
    sumCents([openingBalance, ...lines.map(({ amount }) => amount)]),
  );

  expect(statements.slice(1).map(({ openingBalance }) => sumCents([openingBalance]))).toEqual(
    closingCents.slice(0, -1),
  );
});

it('gives an account in arrears a balance equal to its unpaid levies', () => {
  const { balance, levies } = createTestLedger('arrears');

  const unpaidCents =
    sumCents(levies.map(({ amount }) => amount)) - sumCents(levies.map(({ paidAmount }) => paidAmount));

  expect(sumCents([balance])).toBe(unpaidCents);
});

it.each([
  ['credit', '-250.00'],
  ['settled', '0.00'],
] as const)('gives the standing %s a balance of %s', (standing, expected) => {
  expect(createTestLedger(standing).balance).toBe(expected);
});
