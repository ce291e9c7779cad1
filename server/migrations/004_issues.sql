CREATE TYPE issue_location_type AS ENUM ('unit', 'common');
CREATE TYPE issue_category AS ENUM ('plumbing', 'electrical', 'gate_access', 'grounds', 'security', 'other');
CREATE TYPE issue_status AS ENUM ('submitted', 'acknowledged', 'in_progress', 'resolved', 'closed', 'withdrawn');
CREATE TYPE issue_event_kind AS ENUM ('status', 'comment');

CREATE TABLE issues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  reporter_id uuid NOT NULL REFERENCES residents ON DELETE CASCADE,
  location_type issue_location_type NOT NULL,
  common_area text CHECK (char_length(btrim(common_area)) BETWEEN 1 AND 80),
  category issue_category NOT NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 1000),
  status issue_status NOT NULL DEFAULT 'submitted',
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (reporter_id, client_id),
  CONSTRAINT issues_location_check CHECK ((location_type = 'common') = (common_area IS NOT NULL))
);
CREATE INDEX issues_reporter_property_index ON issues (reporter_id, property_id, created_at DESC, id DESC);

CREATE TABLE issue_photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  issue_id uuid NOT NULL REFERENCES issues ON DELETE CASCADE,
  object_key text NOT NULL UNIQUE REFERENCES media_objects,
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0)
);
CREATE INDEX issue_photos_issue_id_index ON issue_photos (issue_id);

CREATE TABLE issue_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  issue_id uuid NOT NULL REFERENCES issues ON DELETE CASCADE,
  kind issue_event_kind NOT NULL,
  status issue_status,
  text text,
  by_staff boolean NOT NULL DEFAULT true,
  at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT issue_events_content_check CHECK (CASE kind WHEN 'status' THEN status IS NOT NULL ELSE text IS NOT NULL END)
);
CREATE INDEX issue_events_issue_index ON issue_events (issue_id, at);
