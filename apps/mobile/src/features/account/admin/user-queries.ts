import type { Account } from '@carb-diary/core/api/account';
import {
  ACCOUNT_PATHS,
  type AccountReply,
  type Invitation,
  type UserList,
} from '@carb-diary/core/api/account-api';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServerCall } from '@/state/session/server-call';

const queryKey = ['users'];

export type UserChange = AccountReply & { invitation?: Invitation };

/** Always the server's present list: nothing of it is kept once the screen closes. */
export function useUsers(): UseQueryResult<Account[]> {
  const call = useServerCall();
  return useQuery({
    queryKey,
    queryFn: async () => (await call<UserList>({ method: 'GET', path: ACCOUNT_PATHS.users })).users,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useChangeUser(): UseMutationResult<UserChange, Error, { path: string; body: object }> {
  const call = useServerCall();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (request) => call<UserChange>({ method: 'POST', ...request }),
    // After a failure too: the change may have been made and only its reply lost.
    onSettled: () => client.invalidateQueries({ queryKey }),
  });
}
