import DatabaseX from 'lucide-react-native/icons/database-x';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useInstantText } from '@/parts/sync/use-instant-text';
import { dismissLoss, useCopyNote } from '@/state/session/lost-copy';
import { useSession } from '@/state/session/use-session';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { lostCopyStrings } from './strings';

export function LostCopyNotice(): ReactNode {
  const t = useStrings(lostCopyStrings);
  const instantText = useInstantText();
  const { account, diaryKey } = useSession();
  const since = useCopyNote(({ note }) => note?.lostSince);
  if (!since) return null;
  return (
    <Notice
      kind="caution"
      glyph={DatabaseX}
      title={t.title}
      message={account ? t.sinceSync(instantText(since)) : t.onlyCopy}
    >
      <Button compact kind="neutral" label={t.understood} onPress={() => dismissLoss(diaryKey)} />
    </Notice>
  );
}
