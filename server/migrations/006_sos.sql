CREATE TYPE sos_status AS ENUM ('sent', 'acknowledged', 'resolved', 'cancelled');

-- A new request while an alert is active replaces its client_id, property, location, triggered_at and sent_at.
CREATE TABLE sos_alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL DEFAULT gen_random_uuid(),
  resident_id uuid NOT NULL REFERENCES residents ON DELETE CASCADE,
  property_id uuid NOT NULL REFERENCES properties,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision CHECK (accuracy_m >= 0),
  located_at timestamptz,
  status sos_status NOT NULL DEFAULT 'sent',
  created_at timestamptz NOT NULL DEFAULT now(),
  triggered_at timestamptz NOT NULL DEFAULT now(),
  sent_at timestamptz NOT NULL DEFAULT now(),
  acknowledged_at timestamptz,
  closed_at timestamptz,
  CONSTRAINT sos_alerts_coordinates_check CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE UNIQUE INDEX sos_alerts_one_active_key ON sos_alerts (resident_id) WHERE status IN ('sent', 'acknowledged');
CREATE INDEX sos_alerts_resident_index ON sos_alerts (resident_id, created_at DESC);

-- Every clientId that was accepted, so that a repeat changes nothing, even after its alert has closed.
-- alert_id is NULL for a request whose cancellation arrived first.
CREATE TABLE sos_requests (
  resident_id uuid NOT NULL REFERENCES residents ON DELETE CASCADE,
  client_id uuid NOT NULL,
  alert_id uuid REFERENCES sos_alerts ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (resident_id, client_id)
);
CREATE INDEX sos_requests_alert_id_index ON sos_requests (alert_id);

CREATE VIEW active_sos_alerts AS
SELECT sos_alerts.id, status, estate_id, estates.name AS estate_name, unit_label, full_name, phone,
  lat, lng, accuracy_m, located_at, triggered_at, sent_at, acknowledged_at
FROM sos_alerts
JOIN residents ON residents.id = sos_alerts.resident_id
JOIN properties ON properties.id = sos_alerts.property_id
JOIN estates ON estates.id = properties.estate_id
WHERE status IN ('sent', 'acknowledged');

CREATE FUNCTION set_sos_status_time() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status = 'acknowledged' THEN
    NEW.acknowledged_at := coalesce(NEW.acknowledged_at, now());
  ELSIF NEW.status IN ('resolved', 'cancelled') THEN
    NEW.closed_at := coalesce(NEW.closed_at, now());
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER set_sos_status_time BEFORE UPDATE OF status ON sos_alerts
FOR EACH ROW EXECUTE FUNCTION set_sos_status_time();

-- Notifies security at commit and, while the alert is unacknowledged, schedules the next notification.
-- graphile-worker runs lower priorities first, so the job never waits behind pushes.
CREATE FUNCTION notify_security(alert sos_alerts) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM pg_notify('sos_alerts', alert.id::text);
  IF alert.status = 'sent' THEN
    PERFORM graphile_worker.add_job(
      'repeat_sos_notification', json_build_object('alertId', alert.id),
      run_at => now() + interval '30 seconds', job_key => 'repeat_sos_notification:' || alert.id, priority => -100
    );
  END IF;
END $$;

CREATE FUNCTION notify_security_of_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM notify_security(NEW);
  RETURN NULL;
END $$;

CREATE TRIGGER notify_security_of_insert AFTER INSERT ON sos_alerts
FOR EACH ROW WHEN (NEW.status = 'sent') EXECUTE FUNCTION notify_security_of_change();

CREATE TRIGGER notify_security_of_update AFTER UPDATE ON sos_alerts
FOR EACH ROW WHEN (
  (NEW.client_id, NEW.lat, NEW.lng) IS DISTINCT FROM (OLD.client_id, OLD.lat, OLD.lng)
  OR (NEW.status <> OLD.status AND NEW.status IN ('sent', 'cancelled'))
) EXECUTE FUNCTION notify_security_of_change();
