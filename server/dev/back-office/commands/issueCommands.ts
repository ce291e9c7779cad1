import { StartupError } from '../../../src/config';
import type { BackOffice } from '../connection';
import { addStaffComment, setIssueStatus } from '../issues';
import type { Command } from './command';

async function getIssueId(backOffice: BackOffice, referenceNumber: string): Promise<string> {
  const { rows } = await backOffice.query<{ id: string }>('SELECT id FROM issues WHERE reference_number = $1', [
    referenceNumber,
  ]);
  if (!rows[0]) throw new StartupError(`No issue has the number ${referenceNumber}. Run list-issues to see them.`);
  return rows[0].id;
}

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
      await setIssueStatus(backOffice, await getIssueId(backOffice, referenceNumber), status);
      return `Issue ${referenceNumber} is now ${status}.`;
    },
  },
  {
    name: 'comment-on-issue',
    parameterNames: ['issue number', 'text'],
    run: async (backOffice, referenceNumber, text) => {
      if (!text.trim()) throw new StartupError('text must not be blank');
      await addStaffComment(backOffice, await getIssueId(backOffice, referenceNumber), text);
      return `Commented on issue ${referenceNumber}.`;
    },
  },
];
