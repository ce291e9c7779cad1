-- graphile-worker runs lower numbers first, so an SOS update overtakes a month-end run.
CREATE FUNCTION get_push_priority(kind text) RETURNS smallint LANGUAGE sql IMMUTABLE
RETURN CASE kind WHEN 'sos' THEN -90 WHEN 'issue' THEN 0 WHEN 'notice' THEN 10 ELSE 20 END;

-- A payload holds `event`, a PushEvent (src/push/pushEvent.ts), and is its job's key.
-- unsafe_dedupe skips a job that is already queued or running. Every other mode may scan the whole job table on each
-- call, which makes a month-end run quadratic.
CREATE FUNCTION add_push_job(task text, payload json, run_at timestamptz, key_mode text DEFAULT 'unsafe_dedupe')
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    task, payload, run_at => run_at, priority => get_push_priority(payload #>> '{event,kind}'),
    job_key => payload::jsonb::text, job_key_mode => key_mode
  );
END $$;

CREATE FUNCTION queue_push(event json, run_at timestamptz DEFAULT now(), key_mode text DEFAULT 'unsafe_dedupe')
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_push_job('fan_out_push', json_build_object('event', event), run_at, key_mode);
END $$;

CREATE FUNCTION queue_statement_push() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM queue_push(json_build_object('kind', 'statement', 'id', NEW.id));
  RETURN NULL;
END $$;

-- Each WHEN clause on an INSERT excludes imported history.
CREATE TRIGGER queue_statement_push AFTER INSERT ON statements
FOR EACH ROW WHEN (NEW.issued_at > now() - interval '3 days' AND NEW.period_end > current_date - 90)
EXECUTE FUNCTION queue_statement_push();

-- A rescheduled notice replaces its pending job.
CREATE FUNCTION queue_notice_push() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM queue_push(json_build_object('kind', 'notice', 'id', NEW.id), NEW.posted_at, 'replace');
  RETURN NULL;
END $$;

CREATE TRIGGER queue_notice_push AFTER INSERT ON notices
FOR EACH ROW WHEN (NEW.posted_at > now() - interval '1 day') EXECUTE FUNCTION queue_notice_push();

CREATE TRIGGER reschedule_notice_push AFTER UPDATE OF posted_at ON notices
FOR EACH ROW WHEN (NEW.posted_at <> OLD.posted_at AND greatest(NEW.posted_at, OLD.posted_at) > clock_timestamp())
EXECUTE FUNCTION queue_notice_push();

CREATE FUNCTION queue_issue_push() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- An issue's first event records its creation, not a change.
  IF EXISTS (SELECT FROM issue_events WHERE issue_id = NEW.issue_id AND id <> NEW.id) THEN
    PERFORM queue_push(json_build_object('kind', 'issue', 'id', NEW.id));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER queue_issue_push AFTER INSERT ON issue_events
FOR EACH ROW WHEN (NEW.at > now() - interval '1 day' AND (NEW.kind = 'status' OR NEW.by_staff))
EXECUTE FUNCTION queue_issue_push();

CREATE FUNCTION queue_sos_push() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM queue_push(json_build_object('kind', 'sos', 'id', NEW.id, 'status', NEW.status));
  RETURN NULL;
END $$;

CREATE TRIGGER queue_sos_push AFTER UPDATE ON sos_alerts
FOR EACH ROW WHEN (NEW.status <> OLD.status AND NEW.status <> 'sent') EXECUTE FUNCTION queue_sos_push();

CREATE TYPE reminder_stage AS ENUM ('upcoming', 'due');

-- One row per reminder that has been queued. The primary key makes it once each, whichever instance runs.
CREATE TABLE due_reminders (
  levy_charge_id uuid NOT NULL REFERENCES levy_charges ON DELETE CASCADE,
  resident_id uuid NOT NULL REFERENCES residents ON DELETE CASCADE,
  due_date date NOT NULL,
  stage reminder_stage NOT NULL,
  PRIMARY KEY (levy_charge_id, resident_id, due_date, stage)
);
CREATE INDEX due_reminders_resident_id_index ON due_reminders (resident_id);
CREATE INDEX levy_charges_due_date_index ON levy_charges (due_date) WHERE paid_amount < amount;
