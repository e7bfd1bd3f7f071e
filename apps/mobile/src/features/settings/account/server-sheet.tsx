import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { signInStrings } from '@/parts/account/sign-in-strings';
import { serverField } from '@/state/session/server-field';
import type { AccountSession } from '@/state/session/session';
import { signIn, useSignInState } from '@/state/session/sign-in-state';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';
import { accountSettingsStrings } from './strings';

const schema = object({ server: serverField });

/** A server that has moved ends no session, and signing out to reach it would erase what is unsent. */
export function ServerSheet({
  session,
  onClose,
}: {
  session: AccountSession;
  onClose: () => void;
}): ReactNode {
  const t = useStrings(accountSettingsStrings);
  const { server, fieldProblems, notices } = useStrings(signInStrings);
  const language = useLanguage();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { server: session.server.url },
  });
  const submit = handleSubmit(async (form) => {
    await signIn(form.server, session.account.email, language);
    const { problem } = useSignInState.getState();
    // A toast, since on Android the hosted page's answer takes this sheet off the screen.
    if (problem) showToast({ message: notices[problem].message, failure: true });
    onClose();
  });
  return (
    <Sheet
      title={t.serverAddress}
      footer={<Button label={t.signIn} busy={formState.isSubmitting} onPress={submit} />}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="server"
        label={server}
        hint={t.serverAddressHelp}
        problems={fieldProblems}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}
