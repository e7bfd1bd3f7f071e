import {
  fromPersonForm,
  personFormSchema,
  toPersonForm,
  type PersonForm,
} from '@carb-diary/core/forms/person-form';
import { NO_TARGETS, PERSON_COLORS, type Person } from '@carb-diary/core/records/person';
import type { Unstamped } from '@carb-diary/core/records/record';
import { yupResolver } from '@hookform/resolvers/yup';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { commonStrings } from '@/i18n/common-strings';
import { regionFibreConvention, useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { personChoiceStrings } from '@/parts/persons/strings';
import { newId } from '@/platform/ids';
import { usePersons } from '@/state/diary/persons';
import { useWrite } from '@/state/diary/use-write';
import { Button } from '@/ui/button';
import { goBack, Header, Screen } from '@/ui/screen';
import { useDiscardGuard } from '@/ui/use-discard-guard';
import { AccentProvider } from '@/ui/use-theme';
import { DeletePersonSheet } from './delete-person-sheet';
import { PersonFields } from './person-fields';
import { personStrings } from './strings';

function newPerson(others: readonly Person[]): Unstamped<Person> {
  const unusedColor = PERSON_COLORS.find((color) => others.every((other) => other.color !== color));
  return {
    kind: 'person',
    id: newId(),
    name: '',
    color: unusedColor ?? 'teal',
    targets: NO_TARGETS,
    fibreInCarbs: regionFibreConvention(),
    exchangeGrams: null,
    pinnedFoodIds: [],
    createdAt: new Date().toISOString(),
  };
}

function PersonEditor({ person, isNew }: { person: Unstamped<Person>; isNew: boolean }): ReactNode {
  const t = useStrings(personStrings);
  const { edit } = useStrings(personChoiceStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const write = useWrite();
  const [deleting, setDeleting] = useState(false);
  const { control, handleSubmit, formState } = useForm<PersonForm>({
    resolver: yupResolver(personFormSchema),
    defaultValues: toPersonForm(person, format),
  });
  const color = useWatch({ control, name: 'color' });
  const guard = useDiscardGuard(formState.isDirty);

  const save = handleSubmit(async (form) => {
    if (await write([{ put: { ...person, ...fromPersonForm(form) } }])) guard.leave(goBack);
  });
  const remove = async (): Promise<void> => {
    setDeleting(false);
    if (await write([{ remove: { kind: 'person', id: person.id } }]))
      guard.leave(() => router.dismissTo('/persons'));
  };
  return (
    <AccentProvider color={color}>
      <Screen
        header={<Header title={isNew ? t.newTitle : edit(person.name)} />}
        footer={<Button label={common.save} busy={formState.isSubmitting} onPress={() => void save()} />}
      >
        <PersonFields control={control} isNew={isNew} />
        {!isNew && <Button kind="danger" glyph={Trash} label={t.delete} onPress={() => setDeleting(true)} />}
      </Screen>
      {deleting && (
        <DeletePersonSheet
          person={person}
          onConfirm={() => void remove()}
          onCancel={() => setDeleting(false)}
        />
      )}
      {guard.question}
    </AccentProvider>
  );
}

export function PersonFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const persons = usePersons();
  // The version that was opened, so that another device's change meanwhile is seen as a conflict.
  const [person] = useState(() =>
    id ? persons.find((candidate) => candidate.id === id) : newPerson(persons),
  );
  return person ? <PersonEditor person={person} isNew={!id} /> : <Redirect href="/persons" />;
}
