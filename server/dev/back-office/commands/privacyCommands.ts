import { completeDeletion, declineDeletion, listPendingDeletionRequests } from '../privacy';
import { findResidentId } from '../residents';
import type { Command } from './command';

export const privacyCommands: Command[] = [
  {
    name: 'list-deletion-requests',
    parameterNames: [],
    run: async (backOffice) => {
      const lines = (await listPendingDeletionRequests(backOffice)).map(
        ({ reference, dueDate, fullName, email }) => `${reference}  due ${dueDate}  ${fullName} <${email}>`,
      );
      return lines.join('\n') || 'No deletion request is pending.';
    },
  },
  {
    name: 'decline-deletion',
    parameterNames: ['email', 'reason'],
    run: async (backOffice, email, reason) => {
      await declineDeletion(backOffice, await findResidentId(backOffice, email), reason);
      return `Declined the deletion request of ${email}.`;
    },
  },
  {
    name: 'complete-deletion',
    parameterNames: ['email'],
    run: async (backOffice, email) => {
      await completeDeletion(backOffice, await findResidentId(backOffice, email));
      return `Deleted ${email} and their data.`;
    },
  },
];
