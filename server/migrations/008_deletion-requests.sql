CREATE TYPE deletion_request_status AS ENUM ('pending', 'cancelled', 'declined', 'completed');

-- A row outlives its resident as a receipt: a reference, a status and dates.
CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reference integer NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START WITH 1001),
  resident_id uuid REFERENCES residents ON DELETE SET NULL,
  status deletion_request_status NOT NULL DEFAULT 'pending',
  requested_at timestamptz NOT NULL DEFAULT now(),
  due_date date NOT NULL,
  closed_at timestamptz,
  decline_reason text CHECK (btrim(decline_reason) <> '' AND char_length(decline_reason) <= 1000),
  CONSTRAINT deletion_requests_closed_check CHECK ((status = 'pending') = (closed_at IS NULL)),
  CONSTRAINT deletion_requests_receipt_check
    CHECK (resident_id IS NOT NULL OR (status <> 'pending' AND decline_reason IS NULL))
);
CREATE UNIQUE INDEX deletion_requests_one_pending_key ON deletion_requests (resident_id) WHERE status = 'pending';
CREATE INDEX deletion_requests_resident_index ON deletion_requests (resident_id, reference DESC);

-- residents.deletion_requested_at opens and closes requests, so that the two agree whoever writes it, and the
-- resident's row lock orders a request, a cancellation and a deletion that race.
CREATE FUNCTION open_deletion_request() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  estate_time_zone text := (
    SELECT estates.timezone FROM occupancies
    JOIN properties ON properties.id = occupancies.property_id
    JOIN estates ON estates.id = properties.estate_id
    WHERE occupancies.resident_id = NEW.id
    ORDER BY occupancies.active DESC, estates.name LIMIT 1
  );
BEGIN
  INSERT INTO deletion_requests (resident_id, requested_at, due_date)
  VALUES (
    NEW.id, NEW.deletion_requested_at,
    (NEW.deletion_requested_at AT TIME ZONE coalesce(estate_time_zone, 'UTC'))::date + 30
  )
  ON CONFLICT (resident_id) WHERE status = 'pending'
  DO UPDATE SET requested_at = excluded.requested_at, due_date = excluded.due_date
  WHERE deletion_requests.requested_at <> excluded.requested_at;
  RETURN NULL;
END $$;

CREATE TRIGGER open_deletion_request AFTER INSERT OR UPDATE OF deletion_requested_at ON residents
FOR EACH ROW WHEN (NEW.deletion_requested_at IS NOT NULL) EXECUTE FUNCTION open_deletion_request();

CREATE FUNCTION close_deletion_request() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE deletion_requests
  SET status = CASE WHEN is_resident_write() THEN 'cancelled' ELSE 'declined' END::deletion_request_status,
    closed_at = now()
  WHERE resident_id = NEW.id AND status = 'pending';
  RETURN NULL;
END $$;

CREATE TRIGGER close_deletion_request AFTER UPDATE OF deletion_requested_at ON residents
FOR EACH ROW WHEN (NEW.deletion_requested_at IS NULL) EXECUTE FUNCTION close_deletion_request();

CREATE FUNCTION decline_deletion_request(request_reference integer, reason text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE residents SET deletion_requested_at = NULL
  WHERE deletion_requested_at IS NOT NULL
    AND id = (SELECT resident_id FROM deletion_requests WHERE reference = request_reference AND status = 'pending');
  IF NOT FOUND THEN
    RAISE no_data_found USING MESSAGE = format('request_reference %s names no pending request', request_reference);
  END IF;
  UPDATE deletion_requests SET decline_reason = reason WHERE reference = request_reference;
END $$;

-- Equals createKey in src/auth/rateLimits.ts: SHA-256 in base64url.
CREATE FUNCTION compute_rate_limit_key(key_prefix text, subject text) RETURNS text LANGUAGE sql STABLE
RETURN key_prefix || ':' || translate(encode(sha256(convert_to(subject, 'UTF8')), 'base64'), '+/=', '-_');

-- Foreign keys cascade to the resident's own rows. This handles what they cannot: the receipt, and hashed keys.
CREATE FUNCTION complete_deletion_request() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE deletion_requests SET status = 'completed', closed_at = now() WHERE resident_id = OLD.id AND status = 'pending';
  UPDATE deletion_requests SET decline_reason = NULL WHERE resident_id = OLD.id AND decline_reason IS NOT NULL;
  DELETE FROM rate_limits WHERE key IN (
    compute_rate_limit_key('write', OLD.id::text),
    compute_rate_limit_key('account', lower(normalize(btrim(OLD.email))))
  );
  RETURN OLD;
END $$;

CREATE TRIGGER complete_deletion_request BEFORE DELETE ON residents
FOR EACH ROW EXECUTE FUNCTION complete_deletion_request();

CREATE VIEW pending_deletion_requests AS
SELECT reference, requested_at, due_date, resident_id, full_name, email, phone,
  ARRAY(
    SELECT estates.name || ', ' || properties.unit_label FROM occupancies
    JOIN properties ON properties.id = occupancies.property_id
    JOIN estates ON estates.id = properties.estate_id
    WHERE occupancies.resident_id = residents.id AND occupancies.active
    ORDER BY 1
  ) AS active_properties
FROM deletion_requests JOIN residents ON residents.id = deletion_requests.resident_id
WHERE status = 'pending';
