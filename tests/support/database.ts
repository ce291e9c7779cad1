import { connectBackOffice } from '../../server/dev/back-office/connection';
import { connectDatabaseOwner } from '../../server/tests/support/databaseOwner';

const databaseUrl = process.env.TEST_DATABASE_URL as string;
/** Staff's connection, limited to the back office's grants. */
export const backOffice = connectBackOffice(databaseUrl);
export const databaseOwner = connectDatabaseOwner(databaseUrl);

afterAll(() => Promise.all([backOffice.end(), databaseOwner.end()]));
