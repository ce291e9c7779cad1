import { formatMoney } from './money';

it.each([
  ['3436.40', 'ZAR', 'R\u00A03,436.40'],
  ['-2862.75', 'ZAR', '−R\u00A02,862.75'],
  ['-0.00', 'ZAR', 'R\u00A00.00'],
  ['185.00', 'GBP', '£185.00'],
  ['1200.00', 'JPY', '¥1,200.00'],
  ['999999999999.99', 'KES', 'KES\u00A0999,999,999,999.99'],
])('formats %s %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});
