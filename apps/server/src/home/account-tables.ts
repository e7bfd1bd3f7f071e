/** Tokens are kept as their SHA-256, so a copy of the database opens no session and no link. */
export const ACCOUNT_TABLES = `
  CREATE TABLE server (id TEXT NOT NULL, last_origin TEXT) STRICT;
  INSERT INTO server (id) VALUES (lower(hex(randomblob(16))));

  CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    auth_user_id TEXT UNIQUE,
    email TEXT NOT NULL UNIQUE,
    display_name TEXT NOT NULL,
    role TEXT NOT NULL,
    status TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE passwords (
    account_id TEXT PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    hash TEXT NOT NULL
  ) STRICT;

  CREATE TABLE sessions (
    token_hash TEXT PRIMARY KEY,
    auth_user_id TEXT NOT NULL,
    provider_session_id TEXT,
    expires_at INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX sessions_by_user ON sessions (auth_user_id);

  CREATE TABLE tickets (
    token_hash TEXT PRIMARY KEY,
    purpose TEXT NOT NULL,
    account_id TEXT REFERENCES accounts ON DELETE CASCADE,
    content TEXT NOT NULL,
    expires_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX tickets_by_account ON tickets (account_id);
  CREATE INDEX tickets_by_expiry ON tickets (expires_at);
`;
