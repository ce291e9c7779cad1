import { expect, it } from 'vitest';
import { insertLevyCharge, setBalance } from '../../dev/back-office/finances';
import { endOccupancy } from '../../dev/back-office/residents';
import { addOccupancy, createProperty } from '../support/fixtures';
import { backOffice, createSignedInResident } from '../support/testServer';

it('lists each property with its own balance and overdue amount', async () => {
  const { client, residentId } = await createSignedInResident({ unitLabel: 'Unit 1' });
  const { propertyId } = await addOccupancy(backOffice, residentId, { unitLabel: 'Unit 2' });
  await setBalance(backOffice, propertyId, '650.00');
  await insertLevyCharge(backOffice, { propertyId, amount: '600.00', dueDate: '2020-01-01' });

  const response = await client.get('/properties');

  expect(response.body.items).toMatchObject([
    { unitLabel: 'Unit 1', balance: null, overdueAmount: '0.00' },
    { unitLabel: 'Unit 2', balance: '650.00', overdueAmount: '600.00', estate: { currency: 'ZAR' } },
  ]);
});

it('omits a property whose occupancy has ended', async () => {
  const resident = await createSignedInResident();
  await endOccupancy(backOffice, resident);

  const response = await resident.client.get('/properties');

  expect(response.body.items).toEqual([]);
});

it.each(['Mars/Olympus', 'UTC+2', 'SAST'])('rejects the estate time zone %s', async (timezone) => {
  await expect(createProperty(backOffice, { estate: { timezone } })).rejects.toThrow('estates_timezone_check');
});
