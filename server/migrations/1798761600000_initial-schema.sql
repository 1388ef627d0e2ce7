-- Up Migration

CREATE FUNCTION get_age_ms(moment timestamptz) RETURNS float8 LANGUAGE sql STABLE
  AS $$ SELECT greatest(0, round(date_part('epoch', now() - moment) * 1000)) $$;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  premium_until timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- One row for each store subscription. id is Apple's original transaction id or Google's token.
CREATE TABLE purchases (
  store text NOT NULL,
  id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  -- The store's last answer, the last lookup, and the first lookup since then without an answer.
  verified_at timestamptz NOT NULL DEFAULT now(),
  checked_at timestamptz NOT NULL DEFAULT now(),
  unanswered_since timestamptz,
  PRIMARY KEY (store, id)
);
CREATE INDEX ON purchases (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The live status shares a row with primary_device_id, so one row lock orders a status write
-- against a change of primary. The free space keeps those frequent updates heap-only.
CREATE TABLE boats (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  length_m float8,
  primary_device_id uuid,
  live_status json,
  live_session_id uuid,
  live_is_ended boolean NOT NULL DEFAULT false,
  live_alarm_ids uuid[] NOT NULL DEFAULT '{}',
  -- Summarizes the parts of live_status whose change is pushed.
  live_push_key text,
  live_sequence bigint,
  live_revision bigint NOT NULL DEFAULT 0,
  live_updated_at timestamptz
) WITH (fillfactor = 50);
CREATE INDEX ON boats (primary_device_id);

CREATE TABLE join_codes (
  code text PRIMARY KEY,
  boat_id uuid NOT NULL UNIQUE REFERENCES boats ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

-- One row for each token. Crew devices have no user_id.
CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  boat_id uuid REFERENCES boats ON DELETE SET NULL,
  join_key_hash bytea,
  departure_reason text CHECK (departure_reason IN ('removed', 'boat_deleted')),
  name text NOT NULL,
  battery_pct float8,
  wake_state text NOT NULL DEFAULT 'off_watch',
  presence_sequence bigint,
  last_seen_at timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (boat_id, join_key_hash)
);
CREATE INDEX ON devices (user_id);

ALTER TABLE boats ADD FOREIGN KEY (primary_device_id) REFERENCES devices ON DELETE SET NULL;

-- Client-generated ids are scoped to their boat. A deleted session stays as an empty tombstone.
CREATE TABLE sessions (
  boat_id uuid NOT NULL REFERENCES boats ON DELETE CASCADE,
  id uuid NOT NULL,
  details json,
  sequence bigint NOT NULL DEFAULT 0,
  final_status json,
  final_status_at timestamptz,
  ended_at timestamptz,
  is_deleted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (boat_id, id)
);

CREATE TABLE alarm_events (
  boat_id uuid NOT NULL,
  session_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL,
  fired_at timestamptz NOT NULL,
  ack_at timestamptz,
  ack_device_id uuid,
  distance_m float8,
  ring_count integer NOT NULL,
  PRIMARY KEY (boat_id, session_id, id),
  FOREIGN KEY (boat_id, session_id) REFERENCES sessions ON DELETE CASCADE
);

CREATE TABLE roll_calls (
  boat_id uuid NOT NULL REFERENCES boats ON DELETE CASCADE,
  id uuid NOT NULL,
  started_by_device_id uuid NOT NULL,
  started_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (boat_id, id)
);

-- alarm_id names an alarm or a roll call. It has no foreign key, because crew can acknowledge an
-- alarm from the live status before its event arrives.
CREATE TABLE acknowledgements (
  boat_id uuid NOT NULL REFERENCES boats ON DELETE CASCADE,
  alarm_id uuid NOT NULL,
  ring_count integer NOT NULL,
  device_id uuid NOT NULL,
  device_name text NOT NULL,
  session_id uuid,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (boat_id, alarm_id, ring_count, device_id)
);

-- A revoked link keeps only its id, as a tombstone.
CREATE TABLE share_links (
  id uuid PRIMARY KEY,
  boat_id uuid NOT NULL REFERENCES boats ON DELETE CASCADE,
  session_id uuid,
  token text UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  revoked_at timestamptz,
  FOREIGN KEY (boat_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  CHECK ((token IS NULL) = (revoked_at IS NOT NULL))
);
CREATE INDEX ON share_links (boat_id, session_id);

-- Saves the last status of a replaced or ended session, and notifies every server process. As a
-- trigger it is atomic with the status write, which remains a single statement.

CREATE FUNCTION publish_live_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.live_session_id <> NEW.live_session_id AND NOT OLD.live_is_ended THEN
    INSERT INTO sessions (boat_id, id, final_status, final_status_at)
    VALUES (OLD.id, OLD.live_session_id, OLD.live_status, OLD.live_updated_at)
    ON CONFLICT (boat_id, id) DO UPDATE
      SET final_status = excluded.final_status, final_status_at = excluded.final_status_at;
  END IF;

  IF NEW.live_is_ended AND NEW.live_status IS NOT NULL THEN
    INSERT INTO sessions (boat_id, id, final_status, final_status_at, ended_at)
    VALUES (NEW.id, NEW.live_session_id, NEW.live_status, NEW.live_updated_at, now())
    ON CONFLICT (boat_id, id) DO UPDATE
      SET final_status = excluded.final_status, final_status_at = excluded.final_status_at,
          ended_at = coalesce(sessions.ended_at, excluded.ended_at);
  END IF;

  PERFORM pg_notify('boat_changes', json_build_object('boatId', NEW.id)::text);
  RETURN NULL;
END $$;

CREATE TRIGGER publish_live_change AFTER UPDATE ON boats FOR EACH ROW
  WHEN (OLD.live_push_key IS DISTINCT FROM NEW.live_push_key)
  EXECUTE FUNCTION publish_live_change();
