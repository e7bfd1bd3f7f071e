import type { Account } from '@carb-diary/core/api/account';
import UserPlus from 'lucide-react-native/icons/user-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { RequireAdmin } from '@/parts/account/require-admin';
import { useOnline } from '@/platform/use-online';
import { useSession } from '@/state/session/use-session';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Group, ListRow } from '@/ui/list';
import { Header, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { Loading } from '@/ui/when-loaded';
import { AddUserSheet } from './add-user-sheet';
import { InvitationSheet } from './invitation-sheet';
import { useUsers, type UserChange } from './user-queries';
import { UserSheet } from './user-sheet';
import { userStrings } from './user-strings';
import { UserTags } from './user-tags';

type OpenSheet =
  | { kind: 'add' }
  | { kind: 'user'; user: Account }
  | ({ kind: 'link' } & Omit<ComponentProps<typeof InvitationSheet>, 'onClose'>);

function UserList({ onOpen }: { onOpen: (user: Account) => void }): ReactNode {
  const t = useStrings(userStrings);
  const { retry } = useStrings(commonStrings);
  const ownId = useSession().account?.id;
  const { data: users, isError, refetch } = useUsers();
  if (isError) {
    return (
      <EmptyState glyph={WifiOff} title={t.unreachable} message={t.offline}>
        <Button kind="secondary" label={retry} onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  if (!users) return <Loading />;
  return (
    <>
      <Group>
        {users.map((user) => (
          <ListRow
            key={user.id}
            testID="user"
            title={user.id === ownId ? t.you(user.displayName) : user.displayName}
            subtitle={user.email}
            chevron={user.id !== ownId}
            onPress={user.id === ownId ? undefined : () => onOpen(user)}
          >
            <UserTags user={user} />
          </ListRow>
        ))}
      </Group>
      <Text variant="caption" tone="muted">
        {t.usersHint}
      </Text>
    </>
  );
}

function Users(): ReactNode {
  const t = useStrings(userStrings);
  const online = useOnline();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const close = (): void => setSheet(null);
  const report = ({ account: user, invitation }: UserChange): void => {
    if (invitation?.delivery === 'link') return setSheet({ kind: 'link', user, ...invitation });
    close();
    const statusChange = user.status === 'deactivated' ? t.deactivated : t.reactivated;
    showToast({ message: (invitation ? t.invitationSent : statusChange)(user.email) });
  };
  const footer = (
    <Button label={t.addUser} glyph={UserPlus} disabled={!online} onPress={() => setSheet({ kind: 'add' })} />
  );
  return (
    <>
      <Screen header={<Header title={t.users} />} footer={footer}>
        {online ? (
          <UserList onOpen={(user) => setSheet({ kind: 'user', user })} />
        ) : (
          <EmptyState glyph={WifiOff} title={t.noConnection} message={t.offline} />
        )}
      </Screen>
      {sheet?.kind === 'add' && <AddUserSheet onAdded={report} onClose={close} />}
      {sheet?.kind === 'user' && <UserSheet user={sheet.user} onChanged={report} onClose={close} />}
      {sheet?.kind === 'link' && <InvitationSheet {...sheet} onClose={close} />}
    </>
  );
}

export function UsersScreen(): ReactNode {
  return (
    <RequireAdmin>
      <Users />
    </RequireAdmin>
  );
}
