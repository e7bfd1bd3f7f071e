import type { ServerInfo, SessionGrant } from '@carb-diary/core/api/account-api';
import type { ApiTransport } from '@carb-diary/core/api/api-transport';

/** Only the address is known until the server has said what it is. */
export type ServerLocation = { url: string } & Partial<ServerInfo>;

/** All that differs, for the app, between one host of the API and another. */
export interface Backend {
  /** Calls the API as the holder of a credential, or as a guest. */
  transport(credential: string | null): ApiTransport;
  /** Turns what signing in granted into the credential that the device keeps. */
  openSession(grant: SessionGrant): Promise<string>;
  closeSession(credential: string): Promise<void>;
  /** How often the diary asks for news while it is on screen. */
  livePollMs: number;
}
