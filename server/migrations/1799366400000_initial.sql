-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL
);

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  code_hmac bytea NOT NULL,
  attempts integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (account_id);

-- A vehicle outlives its owner's account as an empty row, so that its members learn that the share has ended.
CREATE TABLE vehicles (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES accounts ON DELETE SET NULL,
  revision integer NOT NULL DEFAULT 0
);
CREATE INDEX ON vehicles (owner_id);

CREATE TABLE log_rows (
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  id uuid NOT NULL,
  kind text NOT NULL,
  updated_at bigint NOT NULL,
  created_by uuid NOT NULL,
  revision integer NOT NULL,
  -- Null for a tombstone. Not jsonb, which rejects a NUL or half an emoji in someone's note.
  data json,
  PRIMARY KEY (vehicle_id, id)
);
CREATE INDEX ON log_rows (vehicle_id, revision);

-- An invitation is tied to an address and holds no secret. The account is known once it has been accepted.
CREATE TABLE participants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  email text NOT NULL,
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('editor', 'viewer')),
  status text NOT NULL CHECK (status IN ('invited', 'accepted', 'removed')),
  invited_until timestamptz NOT NULL,
  UNIQUE (vehicle_id, email)
);
CREATE INDEX ON participants (email);
CREATE INDEX ON participants (account_id);

CREATE TABLE purchases (
  store text NOT NULL,
  id text NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- Both in milliseconds. A purchase that gives nothing expires at 0.
  expires_at bigint NOT NULL,
  checked_at bigint NOT NULL,
  is_replaced boolean NOT NULL DEFAULT false,
  PRIMARY KEY (store, id)
);
CREATE INDEX ON purchases (account_id);

CREATE TABLE backups (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name text NOT NULL,
  archive bytea NOT NULL,
  PRIMARY KEY (account_id, name)
);

-- The shape that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
