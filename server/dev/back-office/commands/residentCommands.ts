import { endOccupancy, findPropertyId, findResidentId, setResidentPassword } from '../residents';
import type { Command } from './command';

export const residentCommands: Command[] = [
  {
    name: 'set-password',
    parameterNames: ['email', 'password'],
    run: async (backOffice, email, password) => {
      await setResidentPassword(backOffice, await findResidentId(backOffice, email), password);
      return `Set the password of ${email} and ended their sessions.`;
    },
  },
  {
    name: 'end-occupancy',
    parameterNames: ['email', 'unit'],
    run: async (backOffice, email, unitLabel) => {
      const residentId = await findResidentId(backOffice, email);
      await endOccupancy(backOffice, { residentId, propertyId: await findPropertyId(backOffice, unitLabel) });
      return `Ended the occupancy of ${unitLabel} by ${email}.`;
    },
  },
];
