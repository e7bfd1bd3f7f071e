import { API_ERROR_STATUS } from '@carb-diary/core/api/api-errors';
import type { Context } from 'hono';
import { routePath } from 'hono/route';
import { logFailure } from './log-failure';
import { Refusal } from './refusal';
import { isBusy, isDiskFull } from './storage-failure';

/** What to tell the caller about an error. One that nobody foresaw is logged, by route and not by address. */
export function refusalFor(error: Error, c: Context): Refusal {
  if (error instanceof Refusal) return error;
  if (isBusy(error)) return new Refusal('service-unavailable', { retryAfterSeconds: 5 });
  logFailure(`${c.req.method} ${routePath(c)}`, error);
  return new Refusal(isDiskFull(error) ? 'server-full' : 'server-error');
}

export function refusalReply(error: Error, c: Context): Response {
  const { body } = refusalFor(error, c);
  if (body.retryAfterSeconds) c.header('Retry-After', String(body.retryAfterSeconds));
  return c.json(body, API_ERROR_STATUS[body.error]);
}
