CREATE EXTENSION IF NOT EXISTS pgcrypto;

-- Functions are executable by PUBLIC unless revoked; grants/back-office.sql grants the few that staff need.
ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;

CREATE FUNCTION is_iana_time_zone(zone_name text) RETURNS boolean LANGUAGE sql STABLE
RETURN zone_name !~ '^(posix|right/|localtime$|Factory$)'
  AND EXISTS (SELECT FROM pg_catalog.pg_timezone_names WHERE name = zone_name);

-- True inside a transaction that the API server opened for a resident; every other write is staff's.
CREATE FUNCTION is_resident_write() RETURNS boolean LANGUAGE sql STABLE
RETURN coalesce(current_setting('gatehouse.writer', true), '') = 'resident';

CREATE TABLE estates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (btrim(name) <> ''),
  security_phone text NOT NULL CHECK (btrim(security_phone) <> ''),
  timezone text NOT NULL CHECK (is_iana_time_zone(timezone)),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  office_phone text,
  office_email text,
  bank_name text,
  bank_account_name text,
  bank_account_number text,
  bank_branch_code text
);

CREATE TABLE properties (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  estate_id uuid NOT NULL REFERENCES estates,
  unit_label text NOT NULL CHECK (btrim(unit_label) <> ''),
  payment_reference text,
  first_occupancy_date date,
  has_deleted_occupancy boolean NOT NULL DEFAULT false
);
CREATE INDEX properties_estate_id_index ON properties (estate_id);

CREATE TABLE residents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject text NOT NULL UNIQUE DEFAULT gen_random_uuid()::text,
  full_name text NOT NULL CHECK (btrim(full_name) <> ''),
  email text NOT NULL CHECK (email LIKE '_%@_%' AND char_length(email) <= 254),
  phone text,
  created_at timestamptz NOT NULL DEFAULT now(),
  deletion_requested_at timestamptz
);
CREATE UNIQUE INDEX residents_email_key ON residents (lower(normalize(btrim(email))));

CREATE TYPE occupancy_role AS ENUM ('owner', 'tenant');

CREATE TABLE occupancies (
  resident_id uuid NOT NULL REFERENCES residents ON DELETE CASCADE,
  property_id uuid NOT NULL REFERENCES properties,
  role occupancy_role NOT NULL,
  active boolean NOT NULL DEFAULT true,
  history_start_date date,
  PRIMARY KEY (resident_id, property_id)
);
CREATE INDEX occupancies_property_id_index ON occupancies (property_id);

CREATE FUNCTION get_property_date(target_property_id uuid) RETURNS date LANGUAGE sql STABLE
RETURN (
  SELECT (now() AT TIME ZONE estates.timezone)::date
  FROM properties JOIN estates ON estates.id = properties.estate_id
  WHERE properties.id = target_property_id
);

CREATE FUNCTION has_former_occupant(occupancy occupancies) RETURNS boolean LANGUAGE sql STABLE
RETURN (SELECT has_deleted_occupancy FROM properties WHERE id = occupancy.property_id)
  OR EXISTS (
    SELECT FROM occupancies
    WHERE property_id = occupancy.property_id AND resident_id <> occupancy.resident_id AND NOT active
  );

-- Hides the previous occupant's history from a new occupant, unless staff supply history_start_date.
CREATE FUNCTION set_history_start_date() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  today date := get_property_date(NEW.property_id);
BEGIN
  IF NEW.history_start_date IS NULL AND (
    has_former_occupant(NEW) OR (SELECT first_occupancy_date < today FROM properties WHERE id = NEW.property_id)
  ) THEN
    NEW.history_start_date := today;
  END IF;
  UPDATE properties SET first_occupancy_date = today WHERE id = NEW.property_id AND first_occupancy_date IS NULL;
  RETURN NEW;
END $$;

CREATE TRIGGER set_history_start_date BEFORE INSERT ON occupancies
FOR EACH ROW EXECUTE FUNCTION set_history_start_date();

-- A resident who moves back in must not read the history of whoever lived there in between.
CREATE FUNCTION reset_history_start_date() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF has_former_occupant(NEW) THEN
    NEW.history_start_date := get_property_date(NEW.property_id);
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER reset_history_start_date BEFORE UPDATE ON occupancies
FOR EACH ROW WHEN (NEW.active AND NOT OLD.active AND NEW.history_start_date IS NOT DISTINCT FROM OLD.history_start_date)
EXECUTE FUNCTION reset_history_start_date();

-- Deleting a resident removes their occupancy rows, so the property records that one existed.
CREATE FUNCTION record_deleted_occupancy() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE properties SET has_deleted_occupancy = true WHERE id = OLD.property_id;
  RETURN NULL;
END $$;

CREATE TRIGGER record_deleted_occupancy AFTER DELETE ON occupancies
FOR EACH ROW EXECUTE FUNCTION record_deleted_occupancy();

CREATE TABLE media_objects (
  object_key text PRIMARY KEY DEFAULT gen_random_uuid()::text,
  content_type text NOT NULL,
  content bytea NOT NULL
);
-- JPEG and PDF content is already compressed.
ALTER TABLE media_objects ALTER COLUMN content SET STORAGE EXTERNAL;
