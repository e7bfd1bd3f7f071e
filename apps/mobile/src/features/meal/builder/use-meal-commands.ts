import { servedAgain } from '@carb-diary/core/counting/log-again';
import type { OpenDraft } from '@carb-diary/core/records/drafts';
import type { Meal } from '@carb-diary/core/records/meal';
import type { Person } from '@carb-diary/core/records/person';
import { useStrings } from '@/i18n/strings';
import { newId } from '@/platform/ids';
import { useSelectPerson } from '@/state/diary/persons';
import { useReportFailure, useWrite } from '@/state/diary/use-write';
import { useBuilderState } from '@/state/drafts/builder-state';
import { useDraftKeeper } from '@/state/drafts/use-draft';
import { showToast } from '@/ui/toast';
import { builderStrings } from './strings';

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

/** Serves the same to another person, at the same time and by their convention, and selects them. */
export function useCopyMeal(): (draft: OpenDraft, to: Person) => void {
  const t = useStrings(builderStrings);
  const selectPerson = useSelectPerson();
  return (draft, to) => {
    const items = draft.items.map((item) => servedAgain(item, newId(), to.fibreInCarbs));
    const { type, moment, hypo } = draft;
    useBuilderState.setState({
      incomingMeal: { personId: to.id, items, type, moment, hypo, changes: [] },
    });
    selectPerson(to.id);
    showToast({ message: t.copied(to.name) });
  };
}
