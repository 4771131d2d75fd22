-- In every table, a time is a bigint of epoch milliseconds, as it is in the protocol.

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  display_name text NOT NULL,
  locale text NOT NULL,
  time_zone text,
  created_at bigint NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  -- The refresh token that the client presented last.
  used_refresh_token_hash bytea,
  refreshed_at bigint NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE session_tokens (
  access_token_hash bytea PRIMARY KEY,
  refresh_token_hash bytea NOT NULL UNIQUE,
  -- The refresh token that was exchanged for this pair. Null for the first pair of a session.
  parent_refresh_token_hash bytea,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  created_at bigint NOT NULL
);
CREATE INDEX ON session_tokens (session_id);

CREATE TABLE authorization_codes (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  redirect_uri text NOT NULL,
  code_challenge text NOT NULL,
  -- The hash that the sign-in verified. The code is invalid once the user has another.
  password_hash text NOT NULL,
  expires_at bigint NOT NULL
);

-- A `reset` link authorises a new password. A `change` link only names the session to keep.
CREATE TABLE password_links (
  token_hash bytea PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('reset', 'change')),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid REFERENCES sessions ON DELETE CASCADE,
  expires_at bigint NOT NULL
);

-- rate-limiter-flexible fixes the names and the order of these columns.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
