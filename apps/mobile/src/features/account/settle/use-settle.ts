import { useMutation } from '@tanstack/react-query';
import { useStrings } from '@/i18n/strings';
import { showToast } from '@/ui/toast';
import { settleStrings } from './strings';

/** Runs one decision at a time, and says so when it fails. */
export function useSettle(): { settle: (decision: () => Promise<unknown>) => void; busy: boolean } {
  const t = useStrings(settleStrings);
  const { mutate, isPending } = useMutation({
    mutationFn: (decision: () => Promise<unknown>) => decision(),
    onError: () => showToast({ message: t.failed, failure: true }),
  });
  return { settle: mutate, busy: isPending };
}
