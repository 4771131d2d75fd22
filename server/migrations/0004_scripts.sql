CREATE TABLE scripts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  filename text NOT NULL,
  content text NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  updated_at bigint NOT NULL,
  last_check text NOT NULL,
  UNIQUE (device_id, filename)
);

-- One send of a script, with the text that was sent. These rows are also the script's versions.
CREATE TABLE deploys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  script_id uuid NOT NULL REFERENCES scripts ON DELETE CASCADE,
  content text NOT NULL,
  sent_at bigint NOT NULL,
  state text NOT NULL DEFAULT 'sending',
  failure jsonb,
  creation_order bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON deploys (script_id, creation_order);
CREATE INDEX ON deploys (device_id, creation_order);
CREATE UNIQUE INDEX ON deploys (device_id) WHERE state = 'sending';

-- The deploy whose text each board holds as its active script.
CREATE VIEW installed_deploys AS
SELECT DISTINCT ON (device_id) id, device_id
FROM deploys
WHERE state = 'running' OR failure ->> 'recovery' = 'stopped'
ORDER BY device_id, creation_order DESC;
