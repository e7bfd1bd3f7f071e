import { LIMITS } from '@carb-diary/core/records/limits';
import type { Meal, MealItem } from '@carb-diary/core/records/meal';
import { lineWithout, type LinePart } from '@carb-diary/foods/meal-line/line-part';
import { useEffect, useMemo, useState } from 'react';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { newId } from '@/platform/ids';
import { useCatalog } from '@/state/catalog/use-catalog';
import { draftStrings } from '@/state/drafts/strings';
import { showToast } from '@/ui/toast';
import { swapped } from '../item-changes';
import { mealPartStrings } from '../strings';
import { entryOf, isCounted, isProposed, type Counting, type LineEntry } from './line-entries';
import { useLineReader } from './use-line-reader';

/** What is typed, and the items that it joins. */
export interface LineAndItems {
  line: string;
  items: MealItem[];
}

/** The meal or recipe that a line fills. */
export interface LineOwner extends LineAndItems, Pick<Counting, 'purpose' | 'fibreInCarbs' | 'hypo'> {
  /** Undefined while it loads. */
  history: readonly Meal[] | undefined;
  habits?: ReadonlyMap<string, number>;
  /** Given things as they are by then, so that a late undo loses nothing typed since. */
  change: (next: (now: LineAndItems) => Partial<LineAndItems>) => void;
}

export interface Line {
  text: string;
  type: (text: string) => void;
  entries: LineEntry[];
  /** The counted parts, which saving takes as they are. */
  items: MealItem[];
  proposals: MealItem[];
  /** Some part is neither counted nor proposed. */
  incomplete: boolean;
  /** There is text, and the foods to read it by are still loading. */
  reading: boolean;
  /** Everything that is typed is counted. */
  settled: boolean;
  counting: Counting;
  /** Moves the counted parts among the items. */
  commit: () => void;
  /** Moves the proposed parts among the items, with the counted ones that they depend on. */
  accept: () => void;
  /** Takes a part out of the line, and adds these items for it. A message brings an undo. */
  replace: (part: LinePart, items: MealItem[], message?: string) => void;
  remove: (part: LinePart) => void;
  /** The part whose sheet is open. */
  opened: LineEntry | undefined;
  open: (part: LinePart | null) => void;
}

const WARM_UP_LINE = '2 bananes, 100 g pizza, 1 s';
const NO_MEALS: readonly Meal[] = [];

const itemsOf = (entries: readonly LineEntry[]): MealItem[] => entries.flatMap(({ item }) => item ?? []);

function useEntries(owner: LineOwner, counting: Counting): LineEntry[] | undefined {
  const { line, items: beside, purpose, fibreInCarbs, history, habits } = owner;
  const language = useLanguage();
  const catalog = useCatalog();
  const read = useLineReader()?.readMealLine;
  // The reader's first run costs several keystrokes' worth, so it is made before anyone types.
  useEffect(() => {
    const timer = setTimeout(() => catalog && read?.(WARM_UP_LINE, { catalog, language }));
    return () => clearTimeout(timer);
  }, [read, catalog, language]);
  return useMemo(() => {
    if (line.trim() === '') return [];
    if (!read || !catalog || !history) return undefined;
    const parts = read(line, { catalog, language, habits, history, beside, purpose, fibreInCarbs });
    return parts.map((part) => entryOf(part, counting));
  }, [read, line, catalog, language, habits, history, beside, purpose, fibreInCarbs, counting]);
}

/** Reads what is typed as it is typed, and turns its parts into items. */
export function useLine(owner: LineOwner): Line {
  const { line, purpose, fibreInCarbs, hypo, history = NO_MEALS, change } = owner;
  const t = useStrings(mealPartStrings);
  const { tooManyItems } = useStrings(draftStrings);
  const counting = useMemo(
    () => ({ purpose, fibreInCarbs, hypo, history, newId }),
    [purpose, fibreInCarbs, hypo, history],
  );
  const read = useEntries(owner, counting);
  const entries = read ?? [];
  const [openAt, setOpenAt] = useState<number | null>(null);
  const opened = entries.find(({ part }) => part.start === openAt);
  // Otherwise the next part to be typed in that place would open by itself.
  if (read && !opened && openAt !== null) setOpenAt(null);

  /** The line that is left, or null when the items do not fit. */
  const move = (parts: readonly LinePart[], added: MealItem[]): string | null => {
    if (owner.items.length + added.length > LIMITS.itemsPerMeal) {
      showToast({ message: tooManyItems(LIMITS.itemsPerMeal) });
      return null;
    }
    const rest = lineWithout(line, parts);
    change(({ items }) => ({ line: rest, items: swapped(items, [], added) }));
    return rest;
  };
  const moveAll = (moved: readonly LineEntry[]): void => {
    const parts = moved.map(({ part }) => part);
    if (parts.length > 0) move(parts, itemsOf(moved));
  };
  const replace: Line['replace'] = (part, added, message) => {
    const rest = move([part], added);
    if (rest === null || message === undefined) return;
    const undo = (): void =>
      change((now) => ({
        items: swapped(now.items, added, []),
        // Whatever was typed or settled since is kept.
        line: now.line === rest ? line : [now.line.trim(), part.text].filter(Boolean).join('; '),
      }));
    showToast({ message, undo });
  };

  const proposals = itemsOf(entries.filter(isProposed));
  // A line that fills the field may have been cut in the middle of a number.
  const incomplete = entries.some(({ item }) => !item) || line.length >= LIMITS.mealLine;
  return {
    text: line,
    type: (text) => change(() => ({ line: text })),
    entries,
    items: itemsOf(entries.filter(isCounted)),
    proposals,
    incomplete,
    reading: !read,
    settled: read !== undefined && !incomplete && proposals.length === 0,
    counting,
    commit: () => moveAll(entries.filter(isCounted)),
    accept: () => moveAll(entries.filter(({ item }) => item)),
    replace,
    remove: (part) => replace(part, [], t.removed(part.text)),
    opened,
    open: (part) => setOpenAt(part?.start ?? null),
  };
}
