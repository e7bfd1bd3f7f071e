import type { AppwriteProject } from '@carb-diary/core/api/account-api';
import type { Backend } from './backend';
import { homeBackend } from './home-backend';

/** In a browser, Appwrite's SDK is a file of its own, which the app never runs on a home server. */
const calls = (): Promise<typeof import('./cloud-calls')> => import('./cloud-calls');

/** The Function that `carb-diary deploy` creates. Guests reach it at its own address, as they do at home. */
export function cloudBackend(serverUrl: string, project: AppwriteProject): Backend {
  return {
    transport: (credential) =>
      credential === null
        ? homeBackend(serverUrl).transport(null)
        : async (request) => (await calls()).execute(project, credential, request),
    openSession: async (grant) => (await calls()).openSession(project, grant),
    closeSession: async (credential) => (await calls()).closeSession(project, credential),
    // Each poll is billed as an execution and three reads.
    livePollMs: 30_000,
  };
}
