CREATE TABLE terminal_lines (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  id bigint GENERATED ALWAYS AS IDENTITY,
  ts bigint NOT NULL,
  direction text NOT NULL,
  text text NOT NULL,
  message jsonb,
  is_error boolean NOT NULL,
  PRIMARY KEY (device_id, id)
);
