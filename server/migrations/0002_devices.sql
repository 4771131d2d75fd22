CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  mac text NOT NULL,
  name text NOT NULL,
  chip text NOT NULL,
  flash_mb integer NOT NULL,
  psram_mb integer NOT NULL,
  psram_mode text,
  firmware_version text NOT NULL DEFAULT '',
  firmware_build text,
  script_name text,
  script_state text NOT NULL DEFAULT 'none',
  status text NOT NULL DEFAULT 'provisioning',
  last_seen_at bigint,
  connected_at bigint,
  -- The server instance that accepted the latest connection.
  instance_id uuid,
  alerts_muted boolean NOT NULL DEFAULT false,
  offline_alerts_enabled boolean NOT NULL DEFAULT true,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (owner_id, mac)
-- Free space in each page lets a heartbeat update its row without touching an index.
) WITH (fillfactor = 70);

-- A board has several tokens from the time it is flashed again until a newer one connects.
CREATE TABLE device_tokens (
  token_hash bytea PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  creation_order bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON device_tokens (device_id);

CREATE TABLE variables (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  key text NOT NULL,
  type text NOT NULL,
  unit text,
  min double precision,
  max double precision,
  stale_after_ms double precision,
  writable boolean NOT NULL,
  declared boolean NOT NULL,
  -- As of the latest rollup. The view current_variables adds the points committed since.
  last_value jsonb,
  last_at bigint,
  UNIQUE (device_id, key)
) WITH (fillfactor = 50);

CREATE TABLE tiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL,
  variable_key text NOT NULL,
  kind text NOT NULL,
  "order" integer NOT NULL,
  step double precision,
  UNIQUE (device_id, variable_key),
  FOREIGN KEY (device_id, variable_key) REFERENCES variables (device_id, key) ON DELETE CASCADE
);
