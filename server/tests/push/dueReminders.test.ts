import { expect, it, vi } from 'vitest';
import { insertLevyCharge, recordPayment } from '../../dev/back-office/finances';
import { queueDueReminders } from '../../src/push/dueReminders';
import {
  addDevice,
  backOffice,
  context,
  createResidentWithDevice,
  runJobs,
  sender,
  setPreferences,
} from './pushScenario';

// Johannesburg is UTC+2, so 09:00 there is 07:00 UTC.
const DUE_DATE = '2030-06-10';
const UPCOMING_TIME = '2030-06-07T07:00:00Z';
const DUE_TIME = '2030-06-10T07:00:00Z';

async function createResidentWithLevy({ timezone = 'Africa/Johannesburg', dueDate = DUE_DATE } = {}) {
  const resident = await createResidentWithDevice({ estate: { timezone } });
  const { propertyId } = resident;
  const levyId = await insertLevyCharge(backOffice, {
    propertyId,
    description: 'Roof R900',
    amount: '900.00',
    dueDate,
  });
  return { ...resident, levyId };
}

function queueRemindersAt(instant: string | number) {
  vi.setSystemTime(instant);
  return queueDueReminders(context.database);
}

/** Returns the titles that one scheduled run at `instant` sends. */
async function runRemindersAt(instant: string | number) {
  const previousCount = sender.attempts.length;
  await queueRemindersAt(instant);
  await runJobs();
  return sender.attempts.slice(previousCount).map(({ message }) => message.title);
}

it.each([
  ['Africa/Johannesburg', DUE_DATE, UPCOMING_TIME, DUE_TIME],
  // UTC+14 and UTC−11.
  ['Pacific/Kiritimati', DUE_DATE, '2030-06-06T19:00:00Z', '2030-06-09T19:00:00Z'],
  ['Pacific/Pago_Pago', DUE_DATE, '2030-06-07T20:00:00Z', '2030-06-10T20:00:00Z'],
  // The clocks go forward on 10 March and back on 3 November, between the two reminders.
  ['America/New_York', '2030-03-10', '2030-03-07T14:00:00Z', '2030-03-10T13:00:00Z'],
  ['America/New_York', '2030-11-04', '2030-11-01T13:00:00Z', '2030-11-04T14:00:00Z'],
])('reminds from 09:00 in %s, 3 days before and on %s', async (timezone, dueDate, upcomingTime, dueTime) => {
  await createResidentWithLevy({ timezone, dueDate });
  const instants = [upcomingTime, dueTime].flatMap((time) => [Date.parse(time) - 60_000, Date.parse(time)]);
  const titlesByRun = [];

  for (const instant of instants) titlesByRun.push(await runRemindersAt(instant));

  expect(titlesByRun).toEqual([[], ['Levy due in 3 days'], [], ['Levy due today']]);
});

it('names the property and no amount', async () => {
  const { token, levyId, estateId, propertyId } = await createResidentWithLevy();

  await runRemindersAt(DUE_TIME);

  const target = { kind: 'reminder', recordId: levyId, estateId, propertyId };
  expect(sender.listMessages(token)).toEqual([
    { title: 'Levy due today', body: 'Unit 14, Willow Creek Estate', target },
  ]);
});

it('does not repeat a reminder on later runs', async () => {
  await createResidentWithLevy();
  await runRemindersAt(UPCOMING_TIME);

  expect(await runRemindersAt('2030-06-08T07:00:00Z')).toEqual([]);
});

it('sends once when several instances run at the same time', async () => {
  await createResidentWithLevy();

  await Promise.all(Array.from({ length: 4 }, () => queueRemindersAt(DUE_TIME)));
  await Promise.all([runJobs(), runJobs()]);

  expect(sender.attempts).toHaveLength(1);
});

it('reaches every device of every occupant', async () => {
  const { residentId, estateId, propertyId, token } = await createResidentWithLevy();
  const secondToken = await addDevice(residentId);
  const coOccupant = await createResidentWithDevice({ estateId, propertyId });

  await runRemindersAt(DUE_TIME);

  expect(sender.attempts.map((attempt) => attempt.token).sort()).toEqual([token, secondToken, coOccupant.token].sort());
});

it('sends nothing with the preference off', async () => {
  const { token } = await createResidentWithLevy();
  await setPreferences(token, { reminders: false });

  expect(await runRemindersAt(DUE_TIME)).toEqual([]);
});

it.each([
  ['899.99', ['Levy due today']],
  ['900.00', []],
])('after a payment of %s of 900.00, sends %j', async (amount, expectedTitles) => {
  const { propertyId } = await createResidentWithLevy();
  await recordPayment(backOffice, propertyId, amount);

  expect(await runRemindersAt(DUE_TIME)).toEqual(expectedTitles);
});

it('drops a queued reminder when the levy is paid before delivery', async () => {
  const { propertyId } = await createResidentWithLevy();
  await queueRemindersAt(DUE_TIME);

  await recordPayment(backOffice, propertyId, '900.00');
  await runJobs();

  expect(sender.attempts).toEqual([]);
});

it.each([
  ['the day before', '2030-06-09T12:00:00Z', ['Levy due tomorrow']],
  ['the due date', '2030-06-10T12:00:00Z', ['Levy due today']],
  ['the day after', '2030-06-11T12:00:00Z', []],
])('after downtime until %s, sends only what still applies', async (_description, instant, expectedTitles) => {
  await createResidentWithLevy();

  expect(await runRemindersAt(instant)).toEqual(expectedTitles);
});

it('drops a reminder that was queued before downtime and no longer applies', async () => {
  await createResidentWithLevy();
  await queueRemindersAt(UPCOMING_TIME);

  expect(await runRemindersAt(DUE_TIME)).toEqual(['Levy due today']);
});
