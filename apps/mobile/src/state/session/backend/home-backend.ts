import { ACCOUNT_PATHS } from '@carb-diary/core/api/account-api';
import type { ApiTransport } from '@carb-diary/core/api/api-transport';
import type { Backend } from './backend';

/** Enough for the largest request on a poor link. With none, one stalled request would stop syncing. */
export const REQUEST_TIMEOUT_MS = 60_000;

function httpTransport(serverUrl: string, token: string | null): ApiTransport {
  return async ({ method, path, body }) => {
    const stop = new AbortController();
    const timer = setTimeout(() => stop.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(serverUrl + path, {
        method,
        headers: {
          ...(body === undefined ? {} : { 'Content-Type': 'application/json' }),
          ...(token === null ? {} : { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
        signal: stop.signal,
      });
      // A proxy or a hotel's Wi-Fi answers with a page of its own.
      const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
      return { status: response.status, body: isJson ? await response.json() : null };
    } finally {
      clearTimeout(timer);
    }
  };
}

/** The server that `carb-diary serve` runs: HTTP with a bearer token. */
export function homeBackend(serverUrl: string): Backend {
  return {
    transport: (token) => httpTransport(serverUrl, token),
    async openSession(grant) {
      if (grant.kind !== 'bearer') throw new Error(`A home server cannot grant a "${grant.kind}" session`);
      return grant.token;
    },
    async closeSession(token) {
      await httpTransport(serverUrl, token)({ method: 'POST', path: ACCOUNT_PATHS.signOut, body: {} });
    },
    livePollMs: 4000,
  };
}
