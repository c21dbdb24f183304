-- Up Migration

CREATE TABLE accounts (
  uid uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  nickname text,
  time_zone text NOT NULL,
  backup_on boolean NOT NULL DEFAULT true,
  backup_id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Apple's refresh token as a JWE, kept only to revoke it when the account is deleted.
  encrypted_refresh_token text,
  suspended_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (provider, subject)
);

CREATE TABLE auth_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (uid);

CREATE TABLE sign_in_nonces (
  nonce_hash bytea PRIMARY KEY,
  -- The PKCE challenge of an Apple sign-in.
  code_challenge text,
  expires_at timestamptz NOT NULL
);

-- Refresh tokens of deleted accounts whose revocation Apple has not confirmed yet.
CREATE TABLE pending_revocations (
  encrypted_refresh_token text PRIMARY KEY
);

-- Down Migration

DROP TABLE pending_revocations, sign_in_nonces, auth_sessions, accounts;
