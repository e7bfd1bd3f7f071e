import { ROLES } from '@carb-diary/core/api/account';
import { ACCOUNT_PATHS } from '@carb-diary/core/api/account-api';
import { newUserSchema, type NewUser } from '@carb-diary/core/forms/account-forms';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useOnline } from '@/platform/use-online';
import { useSession } from '@/state/session/use-session';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { FormField } from '@/ui/form-field';
import { Sheet } from '@/ui/sheet';
import { EmailField } from '../email-field';
import { ServerNotice } from '../server-notice';
import { showFailure } from '../show-failure';
import { accountProblems } from '../strings';
import { useChangeUser, type UserChange } from './user-queries';
import { userStrings } from './user-strings';

interface Props {
  onAdded: (change: UserChange) => void;
  onClose: () => void;
}

export function AddUserSheet({ onAdded, onClose }: Props): ReactNode {
  const t = useStrings(userStrings);
  const problems = useStrings(accountProblems);
  const { server } = useSession();
  const online = useOnline();
  const change = useChangeUser();
  const { control, handleSubmit, setError, setFocus, formState } = useForm<NewUser>({
    resolver: yupResolver(newUserSchema),
    defaultValues: { email: '', displayName: '', role: 'member', language: useLanguage() },
  });
  const { field: role } = useController({ control, name: 'role' });

  const add = handleSubmit((body) =>
    change
      .mutateAsync({ path: ACCOUNT_PATHS.users, body })
      .then(onAdded, (error) => showFailure(setError, 'email', error)),
  );
  const footer = (
    <>
      <ServerNotice failure={formState.errors.root?.message} />
      <Button
        label={server?.sendsMail ? t.sendInvitation : t.createInvitation}
        disabled={!online}
        busy={formState.isSubmitting}
        onPress={() => void add()}
      />
    </>
  );
  return (
    <Sheet title={t.addUser} footer={footer} onClose={onClose} onShow={() => setFocus('email')}>
      <EmailField
        control={control}
        name="email"
        label={t.email}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('displayName')}
      />
      <FormField
        control={control}
        name="displayName"
        label={t.displayName}
        problems={problems}
        autoCapitalize="words"
        autoComplete="off"
      />
      <Choice
        label={t.role}
        hint={t.roleHints[role.value]}
        options={ROLES.map((value) => ({ value, label: t.roles[value] }))}
        value={role.value}
        onChange={role.onChange}
      />
    </Sheet>
  );
}
