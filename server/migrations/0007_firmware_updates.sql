-- The latest over-the-air update of each board.
CREATE TABLE firmware_updates (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  state text NOT NULL,
  previous_version text NOT NULL,
  version text NOT NULL,
  progress integer NOT NULL DEFAULT 0,
  error jsonb,
  updated_at bigint NOT NULL
);
