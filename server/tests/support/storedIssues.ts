// Shared by the app and browser tests, so it imports no test framework.
import type { BackOffice } from '../../dev/back-office/connection';

export interface StoredIssue {
  propertyId: string;
  title: string;
  description: string;
  category: string;
  commonArea: string | null;
  status: string;
  /** As `<width>x<height>`, in upload order. */
  photoSizes: string[];
  comments: string[];
}

/** Returns the resident's issues as the back office sees them, in the order they arrived. */
export async function listStoredIssues(backOffice: BackOffice, residentId: string) {
  const { rows } = await backOffice.query<StoredIssue>(
    `SELECT property_id AS "propertyId", title, description, category, common_area AS "commonArea", status,
       array(SELECT width || 'x' || height FROM issue_photos WHERE issue_id = issues.id ORDER BY sequence_number)
         AS "photoSizes",
       array(SELECT text FROM issue_events WHERE issue_id = issues.id AND kind = 'comment' ORDER BY sequence_number)
         AS comments
     FROM issues WHERE reporter_id = $1 ORDER BY reference_number`,
    [residentId],
  );
  return rows;
}
