/** A migration: the server's identity and the list of who may come in. */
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
`;
