import { ACCOUNT_PATHS, type AccountStanding } from '@carb-diary/core/api/account-api';
import { backendAt } from './backend/backend-at';
import { keepDiary } from './device-memory';
import { currentSession, saveSession, type EndedSession, type LapsedSession } from './session';

/** True only when the account's own server says so. No answer leaves a locked diary locked. */
export async function isAccountUnknown(
  { server, credential, accountId }: LapsedSession,
  diaryKey: string,
): Promise<boolean> {
  const reply = await backendAt(server)
    .transport(credential)({
      method: 'POST',
      path: ACCOUNT_PATHS.standing,
      body: accountId ? { accountId } : { diaryKey },
    })
    .catch(() => null);
  return reply?.status === 200 && (reply.body as Partial<AccountStanding> | null)?.unknown === true;
}

/** No sign-in can unlock the diary of an account that its server has lost, so it becomes the device's own. */
export async function keepIfUnknown(ended: EndedSession): Promise<void> {
  const { email, diaryKey, lapsed } = ended;
  if (!lapsed || !(await isAccountUnknown(lapsed, diaryKey)) || currentSession() !== ended) return;
  keepDiary(diaryKey);
  await saveSession({ kind: 'unknown', email, diaryKey });
}
