import { LIMITS } from '@carb-diary/core/records/limits';
import type { MealItem } from '@carb-diary/core/records/meal';
import { lineWithout, type LinePart } from '@carb-diary/foods/meal-line/line-part';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { newId } from '@/platform/ids';
import { useCatalog } from '@/state/catalog/use-catalog';
import { useRecentMeals } from '@/state/diary/meal-queries';
import { useHabits } from '@/state/diary/use-habits';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { showToast } from '@/ui/toast';
import { builderStrings } from '../builder/strings';
import { entryOf, type Counting, type LineEntry } from './line-entries';

export interface MealLineState {
  entries: LineEntry[];
  /** The settled parts. They count in the total, and saving takes them as they are. */
  items: MealItem[];
  unsettled: boolean;
  /** There is text, and the foods to read it by are still loading. */
  reading: boolean;
  counting: Counting;
  /** Moves the settled parts into the meal's items. False when they do not fit. */
  commit: () => boolean;
  /** Takes a part out of the line, and puts the item, if any, in its place in the meal. */
  settle: (part: LinePart, item: MealItem | null) => void;
}

const WARM_UP_LINE = '2 bananes, 100 g pizza, 1 s';

export function useMealLine({ draft, person, change, addItems }: DraftHandle): MealLineState {
  const { line, fibreInCarbs, hypo } = draft;
  const t = useStrings(builderStrings);
  const language = useLanguage();
  const catalog = useCatalog();
  const habits = useHabits(person.id);
  const { data: recentMeals } = useRecentMeals(person.id);
  const { data: read } = useQuery({
    queryKey: ['meal-line-reader'],
    queryFn: async () => (await import('@carb-diary/foods/meal-line/read-line')).readMealLine,
    retry: true,
  });
  const counting = useMemo(
    () => ({ fibreInCarbs, hypo, recentMeals: recentMeals ?? [], newId }),
    [fibreInCarbs, hypo, recentMeals],
  );
  const ready = read && catalog && recentMeals;
  const entries = useMemo(
    () =>
      ready
        ? read(line, { catalog, language, habits, american: fibreInCarbs }).map((part) =>
            entryOf(part, counting),
          )
        : [],
    [ready, read, line, catalog, language, habits, fibreInCarbs, counting],
  );
  // The reader's first run costs several keystrokes' worth, so it is made before anyone types.
  useEffect(() => {
    const timer = setTimeout(() => catalog && read?.(WARM_UP_LINE, { catalog, language }));
    return () => clearTimeout(timer);
  }, [read, catalog, language]);

  const settle: MealLineState['settle'] = (part, item) => {
    const rest = lineWithout(line, [part]);
    if (item) return void addItems([item], { line: rest });
    change({ line: rest });
    // Whatever was typed or settled since is kept.
    const restored = (now: string): string =>
      now === rest ? line : [now.trim(), part.text].filter(Boolean).join('; ');
    showToast({ message: t.removed(part.text), undo: () => change((now) => ({ line: restored(now.line) })) });
  };

  const settled = entries.filter((entry) => entry.item !== undefined);
  const items = settled.map(({ item }) => item);
  return {
    entries,
    items,
    counting,
    // A line that fills the field may have been cut in the middle of a number.
    unsettled: settled.length < entries.length || line.length >= LIMITS.mealLine,
    reading: !ready && line.trim() !== '',
    commit: () =>
      items.length === 0 ||
      addItems(items, {
        line: lineWithout(
          line,
          settled.map(({ part }) => part),
        ),
      }),
    settle,
  };
}
