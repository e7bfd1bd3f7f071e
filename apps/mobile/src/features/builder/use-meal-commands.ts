import { isEmptyDraft, type OpenDraft } from '@carb-diary/core/drafts';
import { logAgain, servedAgain } from '@carb-diary/core/log-again';
import type { Meal, MealItem } from '@carb-diary/core/meal';
import type { Person } from '@carb-diary/core/person';
import type { Catalog } from '@carb-diary/foods/catalog';
import { useSelectPerson } from '@/data/persons';
import { useWrite } from '@/data/use-write';
import { useStrings } from '@/i18n/strings';
import { newId } from '@/platform/ids';
import { showToast } from '@/ui/toast';
import { useBuilderState } from './builder-state';
import { builderStrings } from './strings';
import { useDraftEditors, useDraftKeeper, useReportFailure } from './use-draft';

export function useDiscardDraft(): (draft: OpenDraft) => void {
  const t = useStrings(builderStrings);
  const keeper = useDraftKeeper();
  const report = useReportFailure();
  return (draft) => {
    void report(keeper.discard(draft));
    showToast({ message: t.cleared, undo: () => report(keeper.restore(draft)) });
  };
}

/** True once it is deleted. */
export function useDeleteMeal(): (meal: Meal) => Promise<boolean> {
  const t = useStrings(builderStrings);
  const write = useWrite();
  return async (meal) => {
    const deleted = await write([{ remove: { kind: 'meal', id: meal.id } }]);
    if (deleted) showToast({ message: t.deleted, undo: () => write([{ put: meal }]) });
    return deleted;
  };
}

type Fill = (
  person: Person,
  items: readonly MealItem[],
  ifEmpty: Partial<OpenDraft>,
) => Promise<string | null>;

/** Adds to the person's new meal, and gives that meal's id. `ifEmpty` applies when it held nothing. */
function useFillNewMeal(): Fill {
  const keeper = useDraftKeeper();
  const editorOf = useDraftEditors();
  const report = useReportFailure();
  return async (person, items, ifEmpty) => {
    const draft = await report(keeper.load(person));
    return draft && editorOf(person, draft).addItems(items, isEmptyDraft(draft) ? ifEmpty : {})
      ? draft.mealId
      : null;
  };
}

/** Puts past items in the person's builder with their foods' current values. True once they are there. */
export function useLogAgain(): (
  person: Person,
  past: Pick<Meal, 'items' | 'hypo'>,
  catalog: Catalog,
) => Promise<boolean> {
  const fill = useFillNewMeal();
  return async (person, past, catalog) => {
    const { items, changes } = logAgain(past.items, catalog.get, person.fibreInCarbs, newId);
    const mealId = await fill(person, items, past.hypo ? { hypo: true } : {});
    if (mealId && changes.length > 0) useBuilderState.setState({ foodChanges: { mealId, changes } });
    return mealId !== null;
  };
}

/** Serves the same to another person, by their convention, and selects them. True once it is done. */
export function useCopyMeal(): (draft: OpenDraft, to: Person) => Promise<boolean> {
  const t = useStrings(builderStrings);
  const fill = useFillNewMeal();
  const selectPerson = useSelectPerson();
  return async ({ items, type, moment }, to) => {
    const served = items.map((item) => servedAgain(item, newId(), to.fibreInCarbs));
    if (!(await fill(to, served, { type, moment }))) return false;
    selectPerson(to.id);
    showToast({ message: t.copied(to.name) });
    return true;
  };
}
