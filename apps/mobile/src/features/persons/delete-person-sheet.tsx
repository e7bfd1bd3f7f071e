import type { Person } from '@carb-diary/core/records/person';
import { sameName } from '@carb-diary/core/records/person-names';
import { isShownEmpty } from '@carb-diary/replica/person-changes';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { useConnection } from '@/state/session/use-session';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { TextField } from '@/ui/text-field';
import { personStrings } from './strings';
import { useMealCount } from './use-meal-count';

interface Props {
  person: Pick<Person, 'id' | 'name'>;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The name must be typed, unless a sync has just shown that the person has no meals. */
export function DeletePersonSheet({ person, onConfirm, onCancel }: Props): ReactNode {
  const t = useStrings(personStrings);
  const common = useStrings(commonStrings);
  const { replica, loop } = useConnection();
  const [typed, setTyped] = useState('');
  const meals = useMealCount(person.id);
  const shownEmpty = useQuery({
    queryKey: ['shown-empty', person.id],
    gcTime: 0,
    queryFn: () => isShownEmpty(replica, loop, person.id),
  });
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const mustType = meals !== 0 || shownEmpty.data !== true;
  const matches = sameName(typed, person.name);
  // The sheet may have been open for a while, so one more sync comes before deleting with no name.
  const confirm = async (): Promise<void> => {
    if (matches) return onConfirm();
    const { data, isSuccess } = await shownEmpty.refetch();
    if (isSuccess && data && isOpen.current) onConfirm();
  };
  const message = meals
    ? t.deleteMeals(person.name, meals)
    : (mustType ? t.deleteUnseen : t.deleteEmpty)(person.name);
  return (
    <ConfirmSheet
      title={t.deleteTitle}
      message={message}
      confirmLabel={common.delete}
      confirmDisabled={!matches && (mustType || shownEmpty.isFetching)}
      onConfirm={() => void confirm()}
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
