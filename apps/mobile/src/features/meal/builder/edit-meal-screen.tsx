import type { Person } from '@carb-diary/core/records/person';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { usePersons, useSelectedPerson } from '@/state/diary/persons';
import { useReportFailure } from '@/state/diary/use-write';
import { useBuilderState } from '@/state/drafts/builder-state';
import { useDraft, useDraftKeeper, type DraftHandle } from '@/state/drafts/use-draft';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { goBack, Header, Screen } from '@/ui/screen';
import { hideToast } from '@/ui/toast';
import { useDiscardGuard } from '@/ui/use-discard-guard';
import { WhenLoaded } from '@/ui/when-loaded';
import { builderStrings } from './strings';
import { useBuilder } from './use-builder';
import { useDeleteMeal } from './use-meal-commands';

const toDiary = (): void => router.dismissTo('/diary');

function MealEditor({
  handle,
  leave,
}: {
  handle: DraftHandle;
  leave: (navigate: () => void) => void;
}): ReactNode {
  const t = useStrings(builderStrings);
  const format = useFormat();
  const deleteMeal = useDeleteMeal();
  const keeper = useDraftKeeper();
  const report = useReportFailure();
  const remove = async (): Promise<void> => {
    if (handle.saved && !(await deleteMeal(handle.saved))) return;
    if (handle.touched) await report(keeper.discard(handle.draft));
    leave(goBack);
  };
  const { menu, content, footer } = useBuilder(handle, {
    onSaved: () => leave(toDiary),
    onCopied: () => leave(() => router.dismissTo('/')),
    onDelete: () => void remove(),
  });
  return (
    <Screen header={<Header title={t.editTitle(handle.person.name)}>{menu}</Header>} footer={footer}>
      {handle.touched && handle.saved && (
        <Notice message={t.unsavedChanges(format.carbs(handle.saved.totalCarbs))} />
      )}
      {content}
    </Screen>
  );
}

function EditMeal({ person, mealId }: { person: Person; mealId: string }): ReactNode {
  const t = useStrings(builderStrings);
  const keeper = useDraftKeeper();
  const report = useReportFailure();
  const { query, handle } = useDraft(person, mealId);
  const guard = useDiscardGuard(handle?.touched ?? false, () => {
    // An undo that is still on offer would bring the edit back.
    hideToast();
    if (handle) void report(keeper.discard(handle.draft));
  });
  useEffect(() => {
    useBuilderState.setState({ editedMealId: mealId });
    return () => useBuilderState.setState({ editedMealId: null });
  }, [mealId]);
  return (
    <>
      {handle ? (
        <MealEditor handle={handle} leave={guard.leave} />
      ) : (
        <Screen header={<Header title={t.editTitle(person.name)} />}>
          <WhenLoaded query={query}>{() => <EmptyState glyph={NotebookText} title={t.gone} />}</WhenLoaded>
        </Screen>
      )}
      {guard.question}
    </>
  );
}

/** A saved meal in the builder. The person's new meal, if one is under way, is left as it is. */
export function EditMealScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Copying the meal selects another person, and it stays this one's.
  const [personId] = useState(useSelectedPerson()?.id);
  const person = usePersons().find((candidate) => candidate.id === personId);
  return person ? <EditMeal key={id} person={person} mealId={id} /> : <Redirect href="/persons" />;
}
