import type { ApiTransport } from '@carb-diary/core/api/api-transport';
import type { ServerTime } from '@carb-diary/core/sync/messages';
import type { ClockCheck } from './clock-check';

/** A reply that took longer, as one does while a phone sleeps, no longer tells the time. */
const LONGEST_TRIP_MS = 60_000;

/** A transport for the sync loop that shows the clock check the time in each reply. */
export function comparingClocks(
  transport: ApiTransport,
  clock: Pick<ClockCheck, 'compare'>,
  now: () => number = Date.now,
): ApiTransport {
  return async (request) => {
    const sentAt = now();
    const reply = await transport(request);
    const serverTime = Date.parse((reply.body as ServerTime | null)?.serverTime ?? '');
    if (!Number.isNaN(serverTime) && Math.abs(now() - sentAt) <= LONGEST_TRIP_MS) {
      // Applying the reply meets the same storage failure, and reports it.
      await clock.compare(new Date(serverTime)).catch(() => undefined);
    }
    return reply;
  };
}
