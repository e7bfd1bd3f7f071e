import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { NeedsConnection } from '@/parts/account/needs-connection';
import { useOnline } from '@/platform/use-online';
import type { FailureCode } from '@/state/session/server-call';
import { Notice } from '@/ui/notice';
import { accountProblems } from './strings';

/** Goes above a button that calls the server: why it cannot now, or why it last failed. */
export function ServerNotice({ failure }: { failure: string | undefined }): ReactNode {
  const problems = useStrings(accountProblems);
  if (!useOnline()) return <NeedsConnection />;
  return failure ? (
    <Notice kind="error" message={problems[failure as FailureCode] ?? problems.unreachable} />
  ) : null;
}
