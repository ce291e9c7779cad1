-- Separate from residents, so that the back office's role cannot read password hashes.
CREATE TABLE resident_credentials (
  resident_id uuid PRIMARY KEY REFERENCES residents ON DELETE CASCADE,
  password_hash text NOT NULL
);

-- A session outlives its deleted resident (resident_id is NULL), so that its tokens answer account_deleted.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  resident_id uuid REFERENCES residents ON DELETE SET NULL,
  access_token_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_token_hash bytea NOT NULL UNIQUE,
  previous_refresh_token_hash bytea UNIQUE,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_resident_id_index ON sessions (resident_id);

-- The layout that rate-limiter-flexible's PostgreSQL store requires. Keys hold SHA-256 hashes.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE FUNCTION set_resident_password(resident_id uuid, password text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  normalized_password text := normalize(password);
BEGIN
  -- bcrypt ignores every byte after the 72nd.
  IF char_length(normalized_password) < 8 OR octet_length(normalized_password) > 72 THEN
    RAISE check_violation USING MESSAGE = 'password must have at least 8 characters and at most 72 bytes';
  END IF;
  INSERT INTO resident_credentials
  VALUES (set_resident_password.resident_id, crypt(normalized_password, gen_salt('bf', 10)))
  ON CONFLICT ON CONSTRAINT resident_credentials_pkey DO UPDATE SET password_hash = excluded.password_hash;
  DELETE FROM sessions WHERE sessions.resident_id = set_resident_password.resident_id;
END $$;
