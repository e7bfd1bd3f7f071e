import type { Account } from '@carb-diary/core/api/account';
import { momentOf } from '@carb-diary/core/records/days';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { shareText } from '@/platform/share-text';
import { useSession } from '@/state/session/use-session';
import { Button } from '@/ui/button';
import { Card } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { userStrings } from './user-strings';

interface Props {
  user: Account;
  link: string;
  expiresAt: string;
  onClose: () => void;
}

/** An invitation that the server did not mail, for the administrator to pass on. */
export function InvitationSheet({ user, link, expiresAt, onClose }: Props): ReactNode {
  const t = useStrings(userStrings);
  const format = useFormat();
  const { server } = useSession();
  const [copied, setCopied] = useState(false);
  // When either is refused, the link on screen can still be selected.
  const report = (copying: Promise<boolean>): void => void copying.then(setCopied, () => setCopied(false));

  const footer = (
    <>
      <Button
        label={t.share}
        glyph={Share}
        onPress={() => report(shareText(link).then((way) => way === 'copied'))}
      />
      <Button
        kind="secondary"
        label={copied ? t.copied : t.copy}
        glyph={copied ? Check : Copy}
        onPress={() => report(setStringAsync(link))}
      />
    </>
  );
  return (
    <Sheet title={t.invitationLink} subtitle={user.email} footer={footer} onClose={onClose}>
      {server?.sendsMail && <Notice kind="caution" message={t.mailFailed} />}
      <Text variant="small">
        {t.passOn(user.displayName, format.day(momentOf(new Date(expiresAt)).day, 'dayMonth'))}
      </Text>
      <Card>
        <Text variant="caption" selectable testID="invitation-link">
          {link}
        </Text>
      </Card>
    </Sheet>
  );
}
