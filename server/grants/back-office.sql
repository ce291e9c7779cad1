-- Creates the back office's group role and grants it what docs/back-office.md documents.
-- Roles are cluster-wide, so this is not a migration. Run it after every `npm run migrate`; it is idempotent.
DO $$
BEGIN
  CREATE ROLE gatehouse_back_office NOLOGIN;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END $$;

GRANT USAGE ON SCHEMA public TO gatehouse_back_office;

-- Estates and residents
GRANT SELECT, INSERT, UPDATE, DELETE ON estates, properties, residents, occupancies TO gatehouse_back_office;
GRANT EXECUTE ON FUNCTION is_iana_time_zone, set_resident_password TO gatehouse_back_office;

-- Finances
GRANT SELECT, INSERT, UPDATE, DELETE
  ON accounts, statements, statement_lines, levy_charges, media_objects TO gatehouse_back_office;

-- Issues
GRANT SELECT, INSERT, UPDATE ON issues TO gatehouse_back_office;
GRANT SELECT, INSERT ON issue_events TO gatehouse_back_office;
GRANT SELECT, INSERT, DELETE ON issue_photos TO gatehouse_back_office;

-- Notices
GRANT SELECT, INSERT, UPDATE, DELETE ON notices TO gatehouse_back_office;
GRANT SELECT ON notice_reads TO gatehouse_back_office;

-- SOS
GRANT SELECT, UPDATE ON sos_alerts TO gatehouse_back_office;
GRANT SELECT ON active_sos_alerts TO gatehouse_back_office;

-- Deletion requests
GRANT SELECT ON deletion_requests, pending_deletion_requests TO gatehouse_back_office;
GRANT EXECUTE ON FUNCTION decline_deletion_request TO gatehouse_back_office;
