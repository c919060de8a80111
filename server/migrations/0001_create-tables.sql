-- Up Migration

-- No table holds resident data. A *_hash column is a SHA-256 digest, and an
-- encrypted_* column is AES-256-GCM with the row's primary key as associated data.

CREATE TABLE institutions (
  id text PRIMARY KEY,
  settings jsonb NOT NULL,
  encrypted_client_secret bytea NOT NULL,
  is_enabled boolean NOT NULL DEFAULT true
);

CREATE TABLE users (
  id text PRIMARY KEY,
  institution_id text NOT NULL REFERENCES institutions ON DELETE CASCADE,
  subject text NOT NULL,
  username text NOT NULL,
  encrypted_linked_token bytea,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sign_in_transactions (
  token_hash text PRIMARY KEY,
  institution_id text NOT NULL REFERENCES institutions ON DELETE CASCADE,
  -- NULL until the identity provider has authenticated the user.
  user_id text REFERENCES users ON DELETE CASCADE,
  encrypted_state bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE authorization_codes (
  code_hash text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  code_challenge text NOT NULL,
  encrypted_grant bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  groups text[] NOT NULL,
  encrypted_credential bytea NOT NULL,
  -- NULL when the credential cannot be refreshed.
  refresh_due_at timestamptz,
  refresh_lease_expires_at timestamptz NOT NULL DEFAULT '-infinity',
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- Down Migration

DROP TABLE sessions, authorization_codes, sign_in_transactions, users, institutions;
