-- A message can quote a board's script, so it is deleted with that board.
CREATE TABLE chat_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_id uuid REFERENCES devices ON DELETE CASCADE,
  role text NOT NULL,
  mode text NOT NULL,
  chip text NOT NULL,
  text text NOT NULL,
  commands text[] NOT NULL,
  source text,
  filename text,
  verified boolean NOT NULL,
  unknown_commands text[] NOT NULL,
  created_at bigint NOT NULL,
  creation_order bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON chat_messages (user_id, creation_order);
CREATE INDEX ON chat_messages (device_id);
