import { apiErrorCode, type ApiErrorCode } from '@carb-diary/core/api/api-errors';
import type { ApiRequest } from '@carb-diary/core/api/api-transport';
import { useApi } from './use-session';

export type FailureCode = ApiErrorCode | 'unreachable';

class CallFailed extends Error {
  constructor(readonly code: FailureCode) {
    super(code);
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof CallFailed ? error.code : 'unreachable';
}

/** For what only the server can do, and so is never queued. It rejects on a refusal: see `failureCode`. */
export function useServerCall(): <Reply>(request: ApiRequest) => Promise<Reply> {
  const api = useApi();
  return async <Reply>(request: ApiRequest) => {
    const { status, body } = await api(request);
    // A captive portal also answers 200, but not with JSON.
    if (status !== 200 || body === null) throw new CallFailed(apiErrorCode(body) ?? 'unreachable');
    return body as Reply;
  };
}
