CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  -- Chosen by whoever raised the alert, so that raising it again stores nothing.
  source_id text NOT NULL,
  kind text NOT NULL,
  key text NOT NULL,
  value double precision,
  "limit" double precision,
  message text NOT NULL,
  parameters jsonb NOT NULL,
  cause jsonb,
  ts bigint NOT NULL,
  read boolean NOT NULL DEFAULT false,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (device_id, source_id)
);
CREATE INDEX ON alerts (device_id, ts, creation_order);

CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  platform text NOT NULL
);
