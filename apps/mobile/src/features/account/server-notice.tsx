import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useOnline } from '@/platform/use-online';
import { Notice } from '@/ui/notice';
import { NeedsConnection } from './needs-connection';
import type { FailureCode } from './server-call';
import { accountProblems } from './strings';

/** Goes above a button that calls the server: why it cannot now, or why it last failed. */
export function ServerNotice({ failure }: { failure: string | undefined }): ReactNode {
  const problems = useStrings(accountProblems);
  if (!useOnline()) return <NeedsConnection />;
  return failure ? (
    <Notice kind="error" message={problems[failure as FailureCode] ?? problems.unreachable} />
  ) : null;
}
