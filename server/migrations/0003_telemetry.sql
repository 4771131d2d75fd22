-- The history tables have no foreign key to variables, which would cost a lookup and a row lock
-- for each point. deleted_variables, below, does the work of ON DELETE CASCADE.

CREATE TABLE telemetry_points (
  ts bigint NOT NULL,
  -- A number, or a bool as 0 or 1.
  number double precision,
  variable_id integer NOT NULL,
  -- Any value but a number.
  json_value jsonb,
  PRIMARY KEY (variable_id, ts)
) PARTITION BY RANGE (ts);

-- The points that the rollups do not include yet: one row for each commit, written by the
-- statement that stores the points. The arrays are parallel.
CREATE TABLE rollup_queue (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  point_count integer NOT NULL,
  variable_ids integer[] NOT NULL,
  timestamps bigint[] NOT NULL,
  numbers double precision[] NOT NULL
);
-- The rows live for seconds, so compressing them would only slow the commit.
ALTER TABLE rollup_queue
  ALTER variable_ids SET STORAGE EXTERNAL,
  ALTER timestamps SET STORAGE EXTERNAL,
  ALTER numbers SET STORAGE EXTERNAL;

CREATE TABLE hour_rollups (
  ts bigint NOT NULL,
  min double precision NOT NULL,
  max double precision NOT NULL,
  sum double precision NOT NULL,
  count integer NOT NULL,
  variable_id integer NOT NULL,
  PRIMARY KEY (variable_id, ts)
);

CREATE TABLE minute_rollups (LIKE hour_rollups INCLUDING ALL) PARTITION BY RANGE (ts);

-- Creates the partitions of the UTC day that starts at start_ts, if they are missing. Attaching
-- a table does not wait for readers such as pg_dump, as CREATE TABLE ... PARTITION OF would.
CREATE FUNCTION create_day_partitions(start_ts bigint) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  suffix text := to_char(to_timestamp(start_ts / 1000) AT TIME ZONE 'UTC', '_YYYY_MM_DD');
  parent text;
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext('create_day_partitions'));
  FOREACH parent IN ARRAY ARRAY['telemetry_points', 'minute_rollups'] LOOP
    CONTINUE WHEN EXISTS (
      SELECT FROM pg_tables WHERE schemaname = current_schema AND tablename = parent || suffix);
    EXECUTE format('CREATE TABLE %I (LIKE %I INCLUDING ALL)', parent || suffix, parent);
    EXECUTE format('ALTER TABLE %I ATTACH PARTITION %I FOR VALUES FROM (%s) TO (%s)',
      parent, parent || suffix, start_ts, start_ts + 86400000);
  END LOOP;
END $$;

CREATE VIEW current_variables AS
SELECT id, device_id, key, type, unit, min, max, stale_after_ms, writable, declared,
  coalesce(newest.json_value, to_jsonb(newest.number), last_value) AS last_value,
  coalesce(newest.ts, last_at) AS last_at
FROM variables
LEFT JOIN LATERAL (
  SELECT * FROM telemetry_points
  WHERE variable_id = variables.id AND ts > coalesce(variables.last_at, 0)
  ORDER BY ts DESC LIMIT 1
) AS newest ON true;

-- The variables whose history is still to be deleted.
CREATE TABLE deleted_variables (variable_id integer PRIMARY KEY);

CREATE FUNCTION record_deleted_variable() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_variables VALUES (OLD.id);
  RETURN NULL;
END $$;

CREATE TRIGGER record_deleted_variable AFTER DELETE ON variables
FOR EACH ROW EXECUTE FUNCTION record_deleted_variable();

-- Where each point from the future was stored, so that a resend of it maps to the same row.
CREATE TABLE clamped_timestamps (
  variable_id integer NOT NULL REFERENCES variables ON DELETE CASCADE,
  reported_ts bigint NOT NULL,
  ts bigint NOT NULL,
  PRIMARY KEY (variable_id, reported_ts)
);
