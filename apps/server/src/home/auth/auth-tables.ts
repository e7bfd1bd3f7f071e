/**
 * A migration: better-auth's four tables, with the fields that home-auth.ts adds. The references to
 * `accounts` are ours, so that a password and its links go when the account does.
 */
export const AUTH_TABLES = `
  CREATE TABLE auth_users (
    id TEXT NOT NULL PRIMARY KEY, name TEXT NOT NULL, email TEXT NOT NULL UNIQUE,
    emailVerified INTEGER NOT NULL, image TEXT, createdAt DATE NOT NULL, updatedAt DATE NOT NULL
  );

  CREATE TABLE auth_sessions (
    id TEXT NOT NULL PRIMARY KEY, token TEXT NOT NULL UNIQUE,
    userId TEXT NOT NULL REFERENCES auth_users (id) ON DELETE CASCADE,
    providerSessionId TEXT, ipAddress TEXT, userAgent TEXT,
    expiresAt DATE NOT NULL, createdAt DATE NOT NULL, updatedAt DATE NOT NULL
  );
  CREATE INDEX auth_sessions_userId_idx ON auth_sessions (userId);

  CREATE TABLE auth_credentials (
    id TEXT NOT NULL PRIMARY KEY, providerId TEXT NOT NULL, password TEXT,
    accountId TEXT NOT NULL UNIQUE REFERENCES accounts (id) ON DELETE CASCADE,
    userId TEXT NOT NULL REFERENCES auth_users (id) ON DELETE CASCADE,
    accessToken TEXT, refreshToken TEXT, idToken TEXT, scope TEXT,
    accessTokenExpiresAt DATE, refreshTokenExpiresAt DATE, createdAt DATE NOT NULL, updatedAt DATE NOT NULL
  );
  CREATE INDEX auth_credentials_userId_idx ON auth_credentials (userId);

  CREATE TABLE auth_tickets (
    id TEXT NOT NULL PRIMARY KEY, identifier TEXT NOT NULL, value TEXT NOT NULL, purpose TEXT NOT NULL,
    accountId TEXT REFERENCES accounts (id) ON DELETE CASCADE,
    expiresAt DATE NOT NULL, createdAt DATE NOT NULL, updatedAt DATE NOT NULL
  );
  CREATE INDEX auth_tickets_identifier_idx ON auth_tickets (identifier);
  CREATE INDEX auth_tickets_accountId_idx ON auth_tickets (accountId);
  CREATE INDEX auth_tickets_expiresAt_idx ON auth_tickets (expiresAt);
`;
