import { apiErrorCode } from '@carb-diary/core/api/api-errors';
import type { ServiceFailure } from '@carb-diary/foods/lookup/product';
import { Platform } from 'react-native';
import { isOnline } from '@/platform/network';
import { useApi, useSession } from '@/state/session/use-session';

export const LOOKUP_SETTINGS = { inBrowser: Platform.OS === 'web', contact: process.env.EXPO_PUBLIC_CONTACT };

interface Failed {
  failure: ServiceFailure;
}

type Ask = <Result extends { failure?: string }>(
  request: { path: string; body: object },
  directly: () => Promise<Result>,
) => Promise<Result | Failed>;

/** Asks through the server from a signed-in browser, and otherwise directly. It never rejects. */
export function useAskService(): Ask {
  const api = useApi();
  const { account } = useSession();

  async function askServer<Result>(request: { path: string; body: object }): Promise<Result | Failed> {
    const reply = await api({ method: 'POST', ...request }).catch(() => null);
    if (!reply) return { failure: 'unreachable' };
    if (reply.status === 200 && typeof reply.body === 'object' && reply.body) return reply.body as Result;
    return { failure: apiErrorCode(reply.body) === 'rate-limited' ? 'rateLimited' : 'badReply' };
  }

  return async (request, directly) => {
    if (!isOnline()) return { failure: 'offline' };
    const viaServer = LOOKUP_SETTINGS.inBrowser && account;
    const result = await (viaServer ? askServer<Awaited<ReturnType<typeof directly>>>(request) : directly());
    return result.failure === 'unreachable' && !isOnline() ? { failure: 'offline' } : result;
  };
}
