CREATE TYPE device_platform AS ENUM ('ios', 'android');

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  resident_id uuid NOT NULL REFERENCES residents ON DELETE CASCADE,
  platform device_platform NOT NULL,
  prefs jsonb NOT NULL DEFAULT '{"statements": true, "notices": true, "issues": true, "reminders": true}'
);
CREATE INDEX device_tokens_resident_id_index ON device_tokens (resident_id);
