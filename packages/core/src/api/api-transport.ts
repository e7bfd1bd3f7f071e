export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Starts with `/api/`. Health data goes in the body, never here: hosts log paths. */
  path: string;
  body?: unknown;
}

export interface ApiReply {
  status: number;
  body: unknown;
}

/**
 * Carries one JSON request to the API as the signed-in account, over HTTP at home and through a
 * Function in the cloud. Rejects only when no reply came.
 */
export type ApiTransport = (request: ApiRequest) => Promise<ApiReply>;
