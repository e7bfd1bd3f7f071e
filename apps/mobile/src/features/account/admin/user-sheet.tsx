import type { Account } from '@carb-diary/core/api/account';
import { userActionPath } from '@carb-diary/core/api/account-api';
import type { ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useOnline } from '@/platform/use-online';
import { failureCode } from '@/state/session/server-call';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ServerNotice } from '../server-notice';
import { useChangeUser, type UserChange } from './user-queries';
import { userStrings } from './user-strings';
import { UserTags } from './user-tags';

const ACTIONS = {
  invited: ['invite', 'deactivate'],
  active: ['deactivate'],
  deactivated: ['reactivate'],
} as const;

interface Props {
  user: Account;
  onChanged: (change: UserChange) => void;
  onClose: () => void;
}

export function UserSheet({ user, onChanged, onClose }: Props): ReactNode {
  const t = useStrings(userStrings);
  const language = useLanguage();
  const online = useOnline();
  const change = useChangeUser();

  const buttons = ACTIONS[user.status].map((action) => {
    const path = userActionPath(user.id, action);
    return (
      <Button
        key={action}
        kind={action === 'deactivate' ? 'danger' : 'primary'}
        label={t.actions[action]}
        disabled={!online || change.isPending}
        busy={change.isPending && change.variables.path === path}
        onPress={() => change.mutate({ path, body: { language } }, { onSuccess: onChanged })}
      />
    );
  });
  return (
    <Sheet title={user.displayName} subtitle={user.email} footer={buttons} onClose={onClose}>
      <UserTags user={user} />
      <Text variant="small">{t.statusHints[user.status]}</Text>
      <ServerNotice failure={change.isError ? failureCode(change.error) : undefined} />
    </Sheet>
  );
}
