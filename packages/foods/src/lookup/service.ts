import { version } from '../../package.json';
import { fieldsOf, figureOf, type Fields } from './loose-json';
import type { LookupFailure } from './product';

export interface Quota {
  requests: number;
  perMs: number;
}

export type ServiceReply = { body: Fields; failure?: never } | { body?: never; failure: LookupFailure };

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export const OFF_ORIGIN = 'https://world.openfoodfacts.org';
export const OFF_SEARCH_QUOTAS: Quota[] = [{ requests: 10, perMs: MINUTE_MS }];
export const OFF_QUOTAS: Quota[] = [{ requests: 15, perMs: MINUTE_MS }];
export const UPCITEMDB_QUOTAS: Quota[] = [
  { requests: 6, perMs: MINUTE_MS },
  { requests: 100, perMs: DAY_MS },
];

export function serviceHeaders(caller: { contact?: string; inBrowser?: boolean }): Record<string, string> {
  const agent = `CarbDiary/${version} (${caller.contact || 'self-hosted carbohydrate diary'})`;
  return { Accept: 'application/json', [caller.inBrowser ? 'X-User-Agent' : 'User-Agent']: agent };
}

/** How long a reply asks us to stay away. `X-RateLimit-Reset` is a time in seconds since 1970. */
function pauseAskedBy({ status, headers }: Response, now: number): number {
  const retryAfter = figureOf(headers.get('Retry-After'));
  if (retryAfter !== null) return retryAfter * 1000;
  const reset = figureOf(headers.get('X-RateLimit-Reset'));
  if (reset !== null && headers.get('X-RateLimit-Remaining') === '0') return reset * 1000 - now;
  return status === 429 ? MINUTE_MS : 0;
}

/** Gets JSON from one service. It never throws, and sends nothing past the service's quotas. */
export function serviceClient(
  origin: string,
  quotas: Quota[],
  headers: Record<string, string>,
  timeoutMs: number,
): (path: string) => Promise<ServiceReply> {
  let sentAt: number[] = [];
  let pausedUntil = 0;

  return async (path) => {
    const now = Date.now();
    sentAt = sentAt.filter((time) => time > now - DAY_MS);
    const spent = quotas.some(
      ({ requests, perMs }) => sentAt.filter((time) => time > now - perMs).length >= requests,
    );
    if (spent || now < pausedUntil) return { failure: 'rateLimited' };
    sentAt.push(now);

    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    let reply: Response | undefined;
    let text: string | undefined;
    try {
      reply = await fetch(origin.replace(/\/$/, '') + path, { headers, signal: timeout.signal });
      pausedUntil = Math.max(pausedUntil, now + Math.min(DAY_MS, pauseAskedBy(reply, now)));
      if (reply.status === 429) return { failure: 'rateLimited' };
      text = await reply.text();
      const body = fieldsOf(JSON.parse(text));
      if (reply.ok) return { body };
      // Open Food Facts answers 404 to an unknown product, and UPCitemdb 400 to a code that is no UPC.
      return { failure: reply.status === 404 || body.code === 'INVALID_UPC' ? 'notFound' : 'badReply' };
    } catch {
      if (timeout.signal.aborted) return { failure: 'timeout' };
      if (text !== undefined) return { failure: 'badReply' };
      // The user will try again once there is a signal, and must not find the quota spent.
      if (!reply) sentAt.pop();
      return { failure: 'unreachable' };
    } finally {
      clearTimeout(timer);
    }
  };
}
