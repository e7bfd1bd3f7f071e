import type { Person } from '@carb-diary/core/records/person';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { useReplica } from '@/state/diary/diary-provider';
import { useDiaryComplete } from '@/state/sync/use-sync-state';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { TextField } from '@/ui/text-field';
import { personStrings } from './strings';

interface Props {
  person: Pick<Person, 'id' | 'name'>;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A person with meals is deleted only once their name is typed. */
export function DeletePersonSheet({ person, onConfirm, onCancel }: Props): ReactNode {
  const t = useStrings(personStrings);
  const common = useStrings(commonStrings);
  const replica = useReplica();
  const [typed, setTyped] = useState('');
  const counted = useQuery({
    queryKey: ['meal', 'count', person.id],
    queryFn: () => replica.countMeals(person.id),
  });
  // During a first sync, the server may hold meals that are not here yet.
  const meals = useDiaryComplete() ? counted.data : undefined;
  const mustType = meals !== 0;
  const matches = typed.trim().localeCompare(person.name, undefined, { sensitivity: 'base' }) === 0;
  return (
    <ConfirmSheet
      title={t.deleteTitle}
      message={meals === undefined ? undefined : t.deleteHelp(person.name, meals)}
      confirmLabel={common.delete}
      confirmDisabled={mustType && !matches}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {mustType && (
        <TextField
          label={t.typeName(person.name)}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
          autoComplete="off"
        />
      )}
    </ConfirmSheet>
  );
}
