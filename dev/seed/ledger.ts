import moment, { type Moment } from 'moment-timezone';
import type { LevyChargeInput, StatementInput } from '../../server/dev/back-office/finances';

const STATEMENT_COUNT = 24;
const DATE_FORMAT = 'YYYY-MM-DD';

export interface LedgerProfile {
  propertyId: string;
  timezone: string;
  monthlyLevyCents: number;
  standing: 'arrears' | 'credit' | 'settled';
}

export interface Ledger {
  statements: StatementInput[];
  levies: LevyChargeInput[];
  balance: string;
}

interface Entry {
  date: Moment;
  description: string;
  cents: number;
}

interface Charge extends Entry {
  dueDate: Moment;
  paidCents: number;
}

function formatCents(cents: number): string {
  return (cents / 100).toFixed(2);
}

function sumCents(entries: Entry[]): number {
  return entries.reduce((total, { cents }) => total + cents, 0);
}

/** The levy and a water charge that varies with the month, both paid in full. */
function createMonthlyCharges(month: Moment, monthlyLevyCents: number): [Charge, Charge] {
  const waterCents = Math.round(monthlyLevyCents * (0.13 + ((month.month() * 7) % 12) * 0.0053));
  const createCharge = (description: string, cents: number, dueDay: number): Charge => ({
    date: month,
    description,
    cents,
    dueDate: month.clone().date(dueDay),
    paidCents: cents,
  });
  return [
    createCharge(month.format('MMMM [levy]'), monthlyLevyCents, 15),
    createCharge('Water and sewerage', waterCents, 25),
  ];
}

function createPayment(date: Moment, cents: number): Entry {
  return { date, description: 'Payment received', cents: -cents };
}

/** In each five months, the water charge is paid once after the month's end and once before its start. */
function createMonthlyPayments(month: Moment, [levy, water]: [Charge, Charge], monthsAgo: number): Entry[] {
  const waterPaymentDay = [20, 20, 34, -2, 20][monthsAgo % 5];
  return [
    createPayment(month.clone().date(7), levy.cents),
    createPayment(month.clone().add(waterPaymentDay, 'days'), water.cents),
  ];
}

/** What distinguishes the account today: its latest charges and payments. */
function createCurrentEntries({ standing, monthlyLevyCents }: LedgerProfile, today: Moment): [Charge[], Entry[]] {
  const month = today.clone().startOf('month');
  const [levy, water] = createMonthlyCharges(month, monthlyLevyCents);
  if (standing !== 'arrears') {
    const creditCents = standing === 'credit' ? 25_000 : 0;
    return [[levy, water], [createPayment(month, levy.cents + water.cents + creditCents)]];
  }

  const lastMonth = month.clone().subtract(1, 'month');
  const addDays = (dayCount: number): Moment => today.clone().add(dayCount, 'days');
  const specialLevy = { date: lastMonth, description: 'Special levy: roof repairs', cents: 100_000 };
  return [
    [
      { ...specialLevy, dueDate: addDays(-1), paidCents: 40_000 },
      { ...levy, dueDate: addDays(5), paidCents: 0 },
      { ...water, dueDate: addDays(15), paidCents: 10_000 },
    ],
    [createPayment(lastMonth.clone().date(18), 40_000), createPayment(month, 10_000)],
  ];
}

function createStatement(propertyId: string, month: Moment, entries: Entry[]): StatementInput {
  return {
    propertyId,
    periodStart: month.format(DATE_FORMAT),
    periodEnd: month.clone().endOf('month').format(DATE_FORMAT),
    openingBalance: formatCents(sumCents(entries.filter(({ date }) => date.isBefore(month)))),
    issuedAt: month.clone().add(1, 'month').toISOString(),
    lines: entries
      .filter(({ date }) => date.isSame(month, 'month'))
      .map(({ date, description, cents }) => ({
        date: date.format(DATE_FORMAT),
        description,
        amount: formatCents(cents),
      })),
  };
}

/** Derives statements, levies and the balance from one list of entries, so that their sums agree. */
export function createLedger(profile: LedgerProfile): Ledger {
  const { propertyId, timezone, monthlyLevyCents } = profile;
  const today = moment.tz(timezone).startOf('day');
  const [charges, payments] = createCurrentEntries(profile, today);
  const months: Moment[] = [];

  for (let monthsAgo = STATEMENT_COUNT; monthsAgo >= 1; monthsAgo--) {
    const month = today.clone().startOf('month').subtract(monthsAgo, 'months');
    const monthlyCharges = createMonthlyCharges(month, monthlyLevyCents);
    months.push(month);
    charges.push(...monthlyCharges);
    payments.push(...createMonthlyPayments(month, monthlyCharges, monthsAgo));
  }

  const entries = [...charges, ...payments];
  return {
    statements: months.map((month) => createStatement(propertyId, month, entries)),
    levies: charges.map(({ description, cents, paidCents, dueDate }) => ({
      propertyId,
      description,
      amount: formatCents(cents),
      paidAmount: formatCents(paidCents),
      dueDate: dueDate.format(DATE_FORMAT),
    })),
    balance: formatCents(sumCents(entries)),
  };
}
