import { totalCarbs } from '@carb-diary/core/counting/carbs';
import { unsettledIngredients } from '@carb-diary/core/counting/recipe';
import { draftTarget, draftType } from '@carb-diary/core/records/drafts';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { MealItem, MealType } from '@carb-diary/core/records/meal';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { UnsettledRecipe } from '@/parts/meal/unsettled-recipe';
import { useNow } from '@/platform/clock';
import { useCatalog } from '@/state/catalog/use-catalog';
import { showDiaryDay } from '@/state/diary/diary-day';
import { useReportFailure } from '@/state/diary/use-write';
import { draftStrings } from '@/state/drafts/strings';
import { useDraftKeeper, type DraftHandle } from '@/state/drafts/use-draft';
import { Button, IconButton } from '@/ui/button';
import { HYPO_GLYPH } from '@/ui/food-glyphs';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { radius, space } from '@/ui/theme';
import { hideToast, showToast } from '@/ui/toast';
import { useStableCallback } from '@/ui/use-stable-callback';
import { MealLine } from '../line/meal-line';
import { useMealLine } from '../line/use-meal-line';
import { IncomingFood } from './incoming-food';
import { ItemList } from './item-list';
import { MealMenu } from './meal-menu';
import { MealReadout } from './meal-readout';
import { MealTypeSelector } from './meal-type-selector';
import { NoteField } from './note-field';
import { SaveButton } from './save-button';
import { builderStrings } from './strings';

interface Outcomes {
  onSaved: () => void;
  onCopied?: () => void;
  onDelete: () => void;
}

interface BuilderParts {
  menu: ReactNode;
  content: ReactNode;
  footer: ReactNode;
  /** The draft's items and the meal line's. */
  items: MealItem[];
}

/** The builder, in the parts that the Meal tab and a saved meal's editor each put in their frame. */
export function useBuilder(handle: DraftHandle, { onSaved, onCopied, onDelete }: Outcomes): BuilderParts {
  const { draft, person, change } = handle;
  const t = useStrings(builderStrings);
  const { tooManyItems } = useStrings(draftStrings);
  const format = useFormat();
  const now = useNow();
  const keeper = useDraftKeeper();
  const report = useReportFailure();
  const catalog = useCatalog();
  const line = useMealLine(handle);
  const [menuOpen, setMenuOpen] = useState(false);

  const chooseType = useStableCallback((type: MealType) => change({ type }));

  const items = [...draft.items, ...line.items];
  // However a recipe came into the meal, it is not counted while it is unsettled. A saved item stands.
  const waiting = new Map(
    items.flatMap((item) => {
      const isSaved = handle.saved?.items.some(({ id }) => id === item.id);
      const food = item.kind === 'food' && !isSaved ? catalog?.get(item.foodId) : null;
      return food && unsettledIngredients(food).length > 0 ? [[item.id, food] as const] : [];
    }),
  );
  const incomplete = line.unsettled || waiting.size > 0;
  const total = line.reading ? undefined : totalCarbs(items.filter(({ id }) => !waiting.has(id)));
  const savable = items.length > 0 && !line.reading && !incomplete;

  const save = async (toSave: readonly MealItem[]): Promise<void> => {
    if (toSave.length > LIMITS.itemsPerMeal) return showToast({ message: tooManyItems(LIMITS.itemsPerMeal) });
    const meal = await report(keeper.save({ ...draft, items: [...toSave] }));
    if (!meal) return;
    Keyboard.dismiss();
    // An undo that is still on offer belongs to the meal that has just been closed.
    hideToast();
    showDiaryDay(meal.day, meal.id);
    onSaved();
  };
  // The menu and the picker act on items, so the line's become items first.
  const openMenu = (): void => {
    line.commit();
    setMenuOpen(true);
  };
  const openPicker = (): void => {
    line.commit();
    router.navigate(draft.editsVersion === null ? '/pick-food' : `/pick-food?meal=${draft.mealId}`);
  };

  const menu = (
    <>
      <IconButton label={t.more} glyph={Ellipsis} onPress={openMenu} />
      {menuOpen && (
        <MealMenu
          handle={handle}
          onCopied={onCopied}
          onDelete={onDelete}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </>
  );
  const content = (
    <>
      {draft.hypo ? (
        <Notice glyph={HYPO_GLYPH} message={format.words.hypo}>
          <Button
            compact
            kind="plain"
            label={t.unmarkHypo}
            style={{ marginLeft: -space.md }}
            onPress={() => change({ hypo: false })}
          />
        </Notice>
      ) : (
        <MealTypeSelector value={draftType(draft, now)} onChange={chooseType} />
      )}
      <MealReadout
        handle={handle}
        total={total}
        incomplete={incomplete}
        target={draftTarget(draft, person, now)}
      />
      {[...new Set(waiting.values())].map((food) => (
        <UnsettledRecipe key={food.id} food={food} />
      ))}
      <ItemList handle={handle} lineItems={line.items} />
      {(items.length > 0 || draft.note !== null) && (
        <NoteField key={draft.mealId} note={draft.note} onChange={(note) => change({ note })} />
      )}
      <IncomingFood handle={handle} lineItems={line.items} onSave={(only) => void save(only)} />
    </>
  );
  const footer = (
    <>
      <MealLine handle={handle} line={line} />
      <Row style={{ alignItems: 'stretch' }}>
        <Button
          compact
          kind="secondary"
          glyph={Plus}
          label={t.addFoodShort}
          aria-label={t.addFood}
          style={{ borderRadius: radius.group, maxWidth: '45%' }}
          onPress={openPicker}
        />
        <SaveButton person={person} total={savable ? total : undefined} onPress={() => void save(items)} />
      </Row>
    </>
  );
  return { menu, content, footer, items };
}
