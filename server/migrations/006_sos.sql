CREATE TYPE sos_status AS ENUM ('sent', 'acknowledged', 'resolved', 'cancelled');

CREATE TABLE sos_alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL DEFAULT gen_random_uuid(),
  resident_id uuid NOT NULL REFERENCES residents ON DELETE CASCADE,
  property_id uuid NOT NULL REFERENCES properties,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision CHECK (accuracy_m >= 0),
  status sos_status NOT NULL DEFAULT 'sent',
  created_at timestamptz NOT NULL DEFAULT now(),
  acknowledged_at timestamptz,
  CONSTRAINT sos_alerts_coordinates_check CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE UNIQUE INDEX sos_alerts_one_active_key ON sos_alerts (resident_id) WHERE status IN ('sent', 'acknowledged');
CREATE INDEX sos_alerts_resident_index ON sos_alerts (resident_id, created_at DESC);
