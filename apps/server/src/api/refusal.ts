import type { ApiErrorBody, ApiErrorCode } from '@carb-diary/core/api/api-errors';

/** Thrown anywhere under a route; the API answers with its code and that code's status. */
export class Refusal extends Error {
  readonly body: ApiErrorBody;

  constructor(code: ApiErrorCode, details: Omit<ApiErrorBody, 'error'> = {}) {
    super(code);
    this.body = { error: code, ...details };
  }
}
