import { useLine, type Line } from '@/parts/meal/line/use-line';
import { useAgeGroup } from '@/state/catalog/use-eater-catalog';
import { useLineHistory } from '@/state/diary/meal-queries';
import { useHabits } from '@/state/diary/use-habits';
import type { DraftHandle } from '@/state/drafts/use-draft';

/** The draft's line, read with its person's portions, habits and earlier choices. */
export function useMealLine({ draft, person, change }: DraftHandle): Line {
  const { line, items, fibreInCarbs, hypo } = draft;
  const habits = useHabits(person.id);
  const history = useLineHistory(person.id);
  const ageGroup = useAgeGroup(person);
  return useLine({ purpose: 'meal', line, items, fibreInCarbs, hypo, ageGroup, habits, history, change });
}
