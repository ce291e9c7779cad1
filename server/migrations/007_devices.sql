CREATE TYPE device_platform AS ENUM ('ios', 'android');

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  resident_id uuid NOT NULL REFERENCES residents ON DELETE CASCADE,
  platform device_platform NOT NULL,
  prefs jsonb NOT NULL DEFAULT '{"statements": true, "notices": true, "issues": true, "reminders": true}',
  -- Names the device in job payloads, which must not hold its token.
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  -- Sign-out, expiry and a password reset delete the session, and the token with it.
  session_id uuid REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX device_tokens_resident_id_index ON device_tokens (resident_id);
CREATE INDEX device_tokens_session_id_index ON device_tokens (session_id);
