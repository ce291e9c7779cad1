import moment from 'moment-timezone';
import { formatPeriod, formatShortDate, getDateInZone } from './dates';

describe('on a phone in Los Angeles', () => {
  beforeEach(() => moment.tz.setDefault('America/Los_Angeles'));
  afterEach(() => moment.tz.setDefault());

  it('does not shift a due date', () => {
    expect(formatShortDate('2027-03-01', '2027-02-20')).toBe('1 Mar');
  });

  it.each([
    ['2027-03-01T21:59:00Z', '2027-03-01'],
    ['2027-03-01T22:00:00Z', '2027-03-02'],
  ])('takes %s as %s in Johannesburg', (instant, expected) => {
    expect(getDateInZone(instant, 'Africa/Johannesburg')).toBe(expected);
  });
});

it('adds the year to a date outside the current one', () => {
  expect(formatShortDate('2026-12-15', '2027-01-10')).toBe('15 Dec 2026');
});

it.each([
  ['2026-12-01', '2026-12-31', 'December 2026'],
  ['2026-12-01', '2026-12-15', '1–15 Dec 2026'],
  ['2026-10-01', '2026-12-31', '1 Oct – 31 Dec 2026'],
  ['2026-12-15', '2027-01-14', '15 Dec 2026 – 14 Jan 2027'],
])('names the period %s to %s "%s"', (periodStart, periodEnd, expected) => {
  expect(formatPeriod({ periodStart, periodEnd })).toBe(expected);
});
