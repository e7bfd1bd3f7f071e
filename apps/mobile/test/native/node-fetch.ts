// Runs before Expo replaces these with versions that need its native code.
const { fetch, Headers, Request, Response, AbortController, AbortSignal } = globalThis;

export const NODE_FETCH = { fetch, Headers, Request, Response, AbortController, AbortSignal };
