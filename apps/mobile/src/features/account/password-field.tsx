import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useStrings } from '@/i18n/strings';
import { IconButton } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { accountProblems, accountStrings } from './strings';

export function PasswordField<Form extends FieldValues>(
  props: ComponentProps<typeof FormField<Form>>,
): ReactNode {
  const t = useStrings(accountStrings);
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      problems={useStrings(accountProblems)}
      accessory={
        <IconButton
          label={shown ? t.hidePassword : t.showPassword}
          glyph={shown ? EyeOff : Eye}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
