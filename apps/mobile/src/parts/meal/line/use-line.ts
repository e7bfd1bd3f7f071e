import { totalCarbs } from '@carb-diary/core/counting/carbs';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { Meal, MealItem } from '@carb-diary/core/records/meal';
import { lineWithout, type LinePart } from '@carb-diary/foods/meal-line/line-part';
import { useMemo, useState } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { newId } from '@/platform/ids';
import { draftStrings } from '@/state/drafts/strings';
import { showToast } from '@/ui/toast';
import { swapped } from '../item-changes';
import { mealPartStrings } from '../strings';
import { isCounted, isProposed, type Counting, type LineEntry } from './line-entries';
import { lineStrings } from './strings';
import { useLineEntries } from './use-line-entries';

/** What is typed, and the items that it joins. */
export interface LineAndItems {
  line: string;
  items: MealItem[];
}

/** The meal or recipe that a line fills. */
export interface LineOwner
  extends LineAndItems, Pick<Counting, 'purpose' | 'fibreInCarbs' | 'hypo' | 'ageGroup' | 'menuLanguage'> {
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
  /** The last keystroke is drawn, and not yet read. */
  behind: boolean;
  /** Everything that is typed, to the last keystroke, is counted. */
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

const MOST_NAMED = 2;
const NO_MEALS: readonly Meal[] = [];

const itemsOf = (entries: readonly LineEntry[]): MealItem[] => entries.flatMap(({ item }) => item ?? []);

/** Reads what is typed as it is typed, and turns its parts into items. */
export function useLine(owner: LineOwner): Line {
  const { line, purpose, fibreInCarbs, hypo, ageGroup, menuLanguage, history = NO_MEALS, change } = owner;
  const t = useStrings(mealPartStrings);
  const { tooManyItems } = useStrings(draftStrings);
  const { accepted } = useStrings(lineStrings);
  const format = useFormat();
  const counting = useMemo(
    () => ({ purpose, fibreInCarbs, hypo, ageGroup, menuLanguage, history, newId }),
    [purpose, fibreInCarbs, hypo, ageGroup, menuLanguage, history],
  );
  const { entries: read, behind, readNow } = useLineEntries(owner, counting, owner.history !== undefined);
  const entries = read ?? [];
  const proposals = itemsOf(entries.filter(isProposed));
  const [openAt, setOpenAt] = useState<number | null>(null);
  const opened = entries.find(({ part }) => part.start === openAt);
  // Otherwise the next part to be typed in that place would open by itself.
  if (read && !opened && openAt !== null) setOpenAt(null);

  const move = (parts: readonly LinePart[], added: MealItem[], message?: string): void => {
    if (parts.length === 0) return;
    if (owner.items.length + added.length > LIMITS.itemsPerMeal)
      return showToast({ message: tooManyItems(LIMITS.itemsPerMeal) });
    const rest = lineWithout(line, parts);
    change(({ items }) => ({ line: rest, items: swapped(items, [], added) }));
    // Whatever was typed or settled since is kept.
    const restored = (now: string): string =>
      now === rest ? line : [now.trim(), ...parts.map(({ text }) => text)].filter(Boolean).join('; ');
    const undo = (): void =>
      change((now) => ({ items: swapped(now.items, added, []), line: restored(now.line) }));
    if (message) showToast({ message, undo });
  };
  const moveAll = (moved: readonly LineEntry[], message?: string): void =>
    move(
      moved.map(({ part }) => part),
      itemsOf(moved),
      message,
    );
  // A row that is behind the text stands at another place in it.
  const replace: Line['replace'] = (part, added, message) => {
    if (!behind) move([part], added, message);
  };
  // A proposal may have scrolled out of sight, so the message says what was accepted.
  const accept = (): void => {
    const named = proposals.map((item) => `${format.itemName(item)} (${format.carbs(item.carbs)})`);
    const message =
      named.length > MOST_NAMED
        ? accepted.many(named.length, format.carbs(totalCarbs(proposals)))
        : accepted.few(named.join(', '));
    if (!behind)
      moveAll(
        entries.filter(({ item }) => item),
        message,
      );
  };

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
    behind,
    settled: read !== undefined && !behind && !incomplete && proposals.length === 0,
    counting,
    commit: () => moveAll(readNow()?.filter(isCounted) ?? []),
    accept,
    replace,
    remove: (part) => replace(part, [], t.removed(part.text)),
    opened,
    open: (part) => setOpenAt(part?.start ?? null),
  };
}
