-- Every write that a resident can see publishes a change: a topic and the ids of its audience.
-- PostgreSQL delivers it on commit, and merges the identical changes of one transaction into one.
-- server/src/live-updates/schemas.ts lists the topics.
CREATE FUNCTION publish_change(topic text, audience jsonb) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('gatehouse_changes', (audience || jsonb_build_object('topic', topic))::text);
END $$;

CREATE FUNCTION publish_property_change(topic text, property_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_change(topic, jsonb_build_object('estateId', estate_id, 'propertyId', id))
  FROM properties WHERE id = ANY (property_ids);
END $$;

-- The trigger functions read both OLD and NEW, one of which is NULL outside an UPDATE, so that a row that moves
-- notifies both audiences.

-- Arguments: the topic, the audience's key, and the column that holds its id.
CREATE FUNCTION notify_audience() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_change(TG_ARGV[0], jsonb_build_object(TG_ARGV[1], audience_id))
  FROM (VALUES (to_jsonb(OLD) ->> TG_ARGV[2]), (to_jsonb(NEW) ->> TG_ARGV[2])) AS audience (audience_id)
  WHERE audience_id IS NOT NULL;
  RETURN NULL;
END $$;

-- Access: the server closes these streams, and the app authenticates again when it reconnects.

CREATE TRIGGER notify_deleted AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION notify_audience('access', 'sessionId', 'id');

CREATE TRIGGER notify_ended AFTER UPDATE ON sessions
FOR EACH ROW WHEN (NEW.resident_id IS NULL OR NEW.expires_at <= now())
EXECUTE FUNCTION notify_audience('access', 'sessionId', 'id');

CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON occupancies
FOR EACH ROW EXECUTE FUNCTION notify_audience('access', 'residentId', 'resident_id');

CREATE TRIGGER notify_moved AFTER UPDATE ON properties
FOR EACH ROW WHEN (NEW.estate_id <> OLD.estate_id) EXECUTE FUNCTION notify_audience('access', 'propertyId', 'id');

-- Estates, properties and residents

CREATE TRIGGER notify_change AFTER UPDATE ON estates
FOR EACH ROW EXECUTE FUNCTION notify_audience('properties', 'estateId', 'id');

CREATE FUNCTION notify_property_details() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_property_change('properties', ARRAY[NEW.id]);
  RETURN NULL;
END $$;

CREATE TRIGGER notify_change AFTER UPDATE OF unit_label, payment_reference ON properties
FOR EACH ROW EXECUTE FUNCTION notify_property_details();

CREATE TRIGGER notify_change AFTER UPDATE ON residents
FOR EACH ROW EXECUTE FUNCTION notify_audience('resident', 'residentId', 'id');

CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON deletion_requests
FOR EACH ROW EXECUTE FUNCTION notify_audience('deletionRequest', 'residentId', 'resident_id');

-- Finances

-- Argument: the topic.
CREATE FUNCTION notify_occupants() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_property_change(TG_ARGV[0], ARRAY[OLD.property_id, NEW.property_id]);
  RETURN NULL;
END $$;

CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON accounts
FOR EACH ROW EXECUTE FUNCTION notify_occupants('account');

CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON levy_charges
FOR EACH ROW EXECUTE FUNCTION notify_occupants('levies');

CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON statements
FOR EACH ROW EXECUTE FUNCTION notify_occupants('statements');

CREATE FUNCTION notify_statement_line() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_property_change('statements', ARRAY[property_id])
  FROM statements WHERE id IN (OLD.statement_id, NEW.statement_id);
  RETURN NULL;
END $$;

CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON statement_lines
FOR EACH ROW EXECUTE FUNCTION notify_statement_line();

-- The back office may store a PDF after its statement.
CREATE INDEX statements_pdf_key_index ON statements (pdf_key);

CREATE FUNCTION notify_statement_pdf() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_property_change('statements', ARRAY[property_id])
  FROM statements WHERE pdf_key IN (OLD.object_key, NEW.object_key);
  RETURN NULL;
END $$;

CREATE TRIGGER notify_change AFTER INSERT OR DELETE ON media_objects
FOR EACH ROW EXECUTE FUNCTION notify_statement_pdf();

-- Issues: only the reporter sees one, and only while they occupy its property.

CREATE FUNCTION publish_issue_change(issue issues) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF issue.id IS NOT NULL THEN
    PERFORM publish_change('issues', jsonb_build_object('residentId', issue.reporter_id, 'propertyId', issue.property_id));
  END IF;
END $$;

CREATE FUNCTION notify_issue() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_issue_change(OLD), publish_issue_change(NEW);
  RETURN NULL;
END $$;

CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON issues
FOR EACH ROW EXECUTE FUNCTION notify_issue();

CREATE FUNCTION notify_parent_issue() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_issue_change(issues) FROM issues WHERE id IN (OLD.issue_id, NEW.issue_id);
  RETURN NULL;
END $$;

CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON issue_events
FOR EACH ROW EXECUTE FUNCTION notify_parent_issue();

CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON issue_photos
FOR EACH ROW EXECUTE FUNCTION notify_parent_issue();

-- Notices

CREATE FUNCTION notify_notice() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_change('notices', jsonb_build_object('estateId', estate_id))
  FROM (VALUES (OLD.estate_id, OLD.posted_at), (NEW.estate_id, NEW.posted_at)) AS notice (estate_id, posted_at)
  WHERE posted_at <= clock_timestamp();

  -- No write marks the moment when a future-dated notice becomes visible, so a job publishes that change.
  IF NEW.posted_at > now() THEN
    PERFORM graphile_worker.add_job(
      'publish_scheduled_notice', json_build_object('noticeId', NEW.id),
      run_at => NEW.posted_at, job_key => 'publish_scheduled_notice:' || NEW.id
    );
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON notices
FOR EACH ROW EXECUTE FUNCTION notify_notice();

-- For the resident's other phones.
CREATE TRIGGER notify_change AFTER INSERT ON notice_reads
FOR EACH ROW EXECUTE FUNCTION notify_audience('notices', 'residentId', 'resident_id');

-- SOS

CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON sos_alerts
FOR EACH ROW EXECUTE FUNCTION notify_audience('sos', 'residentId', 'resident_id');
