import { addStaffComment, findIssueId, setIssueStatus } from '../issues';
import type { Command } from './command';

export const issueCommands: Command[] = [
  {
    name: 'list-issues',
    parameterNames: [],
    run: async (backOffice) => {
      const { rows } = await backOffice.query<{ line: string }>(
        `SELECT format('%s  %-12s  %s: %s', reference_number, status, unit_label, title) AS line
         FROM issues JOIN properties ON properties.id = property_id ORDER BY reference_number`,
      );
      return rows.map(({ line }) => line).join('\n') || 'There are no issues.';
    },
  },
  {
    name: 'set-issue-status',
    parameterNames: ['issue number', 'acknowledged|in_progress|resolved|closed'],
    run: async (backOffice, referenceNumber, status) => {
      await setIssueStatus(backOffice, await findIssueId(backOffice, referenceNumber), status);
      return `Issue ${referenceNumber} is now ${status}.`;
    },
  },
  {
    name: 'comment-on-issue',
    parameterNames: ['issue number', 'text'],
    run: async (backOffice, referenceNumber, text) => {
      await addStaffComment(backOffice, await findIssueId(backOffice, referenceNumber), text);
      return `Commented on issue ${referenceNumber}.`;
    },
  },
];
