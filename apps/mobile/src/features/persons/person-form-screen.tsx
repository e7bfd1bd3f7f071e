import {
  fromPersonForm,
  personFormSchema,
  toPersonForm,
  type PersonForm,
} from '@carb-diary/core/forms/person-form';
import { NO_TARGETS, PERSON_COLORS, type Person } from '@carb-diary/core/records/person';
import { namesakes, sameName } from '@carb-diary/core/records/person-names';
import { combinedPerson, type SettingChoices } from '@carb-diary/core/records/person-settings';
import type { Unstamped } from '@carb-diary/core/records/record';
import { regionIncludesFibre, type HomeRegion } from '@carb-diary/core/text/region';
import { combineWrites, deletePerson, mergeWrites } from '@carb-diary/replica/person-changes';
import { yupResolver } from '@hookform/resolvers/yup';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { personChoiceStrings } from '@/parts/persons/strings';
import { newId } from '@/platform/ids';
import { useReplica } from '@/state/diary/diary-provider';
import { usePersons } from '@/state/diary/persons';
import { useHomeRegion } from '@/state/diary/region';
import { useReportFailure, useWrite } from '@/state/diary/use-write';
import { Button } from '@/ui/button';
import { goBack, Header, Screen } from '@/ui/screen';
import { useDiscardGuard } from '@/ui/use-discard-guard';
import { AccentProvider } from '@/ui/use-theme';
import { DeletePersonSheet } from './delete-person-sheet';
import { MergePersonsSheet } from './merge-persons-sheet';
import { NameInUseSheet } from './name-in-use-sheet';
import { PersonFields } from './person-fields';
import { personStrings } from './strings';

function newPerson(others: readonly Person[], region: HomeRegion): Unstamped<Person> {
  const unusedColor = PERSON_COLORS.find((color) => others.every((other) => other.color !== color));
  return {
    kind: 'person',
    id: newId(),
    name: '',
    color: unusedColor ?? 'teal',
    targets: NO_TARGETS,
    fibreInCarbs: regionIncludesFibre(region),
    region,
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
  const replica = useReplica();
  const report = useReportFailure();
  const others = usePersons().filter(({ id }) => id !== person.id);
  const [sheet, setSheet] = useState<'delete' | 'merge' | null>(null);
  const [clash, setClash] = useState<{ typed: Unstamped<Person>; namesake: Person } | null>(null);
  const { control, getValues, handleSubmit, formState } = useForm<PersonForm>({
    resolver: yupResolver(personFormSchema),
    defaultValues: toPersonForm(person, format),
  });
  const color = useWatch({ control, name: 'color' });
  const guard = useDiscardGuard(formState.isDirty);

  const save = handleSubmit(async (form) => {
    const typed = { ...person, ...fromPersonForm(form) };
    const [namesake] = sameName(typed.name, person.name) ? [] : namesakes(typed.name, others);
    if (namesake) setClash({ typed, namesake });
    else if (await write([{ put: typed }])) guard.leave(goBack);
  });
  const toPicker = (): void => {
    setSheet(null);
    guard.leave(() => router.dismissTo('/persons'));
  };
  const join = async (kept: Person, typed: Unstamped<Person>, choices: SettingChoices): Promise<void> => {
    setClash(null);
    const writes = isNew
      ? combineWrites(kept, combinedPerson(kept, typed, choices))
      : mergeWrites(kept, typed, choices);
    if (await write(writes)) toPicker();
  };
  const remove = async (): Promise<void> => {
    setSheet(null);
    if ((await report(deletePerson(replica, person.id))) !== null) toPicker();
  };
  // What has been typed and not saved yet takes part in the merge, so it must be valid first.
  const askToMerge = handleSubmit(() => setSheet('merge'));
  return (
    <AccentProvider color={color}>
      <Screen
        header={<Header title={isNew ? t.newTitle : edit(person.name)} />}
        footer={<Button label={common.save} busy={formState.isSubmitting} onPress={() => void save()} />}
      >
        <PersonFields control={control} isNew={isNew} />
        {!isNew && others.length > 0 && (
          <Button kind="neutral" glyph={Merge} label={t.mergeWith} onPress={() => void askToMerge()} />
        )}
        {!isNew && <Button kind="danger" glyph={Trash} label={t.delete} onPress={() => setSheet('delete')} />}
      </Screen>
      {clash && (
        <NameInUseSheet
          {...clash}
          isNew={isNew}
          onSame={(choices) => void join(clash.namesake, clash.typed, choices)}
          onClose={() => setClash(null)}
        />
      )}
      {sheet === 'merge' && (
        <MergePersonsSheet
          person={{ ...person, ...fromPersonForm(getValues()) }}
          onMerged={toPicker}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'delete' && (
        <DeletePersonSheet person={person} onConfirm={() => void remove()} onCancel={() => setSheet(null)} />
      )}
      {guard.question}
    </AccentProvider>
  );
}

export function PersonFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const persons = usePersons();
  const region = useHomeRegion();
  // The version that was opened, so that another device's change meanwhile is seen as a conflict.
  const [person] = useState(() =>
    id ? persons.find((candidate) => candidate.id === id) : newPerson(persons, region),
  );
  return person ? <PersonEditor person={person} isNew={!id} /> : <Redirect href="/persons" />;
}
