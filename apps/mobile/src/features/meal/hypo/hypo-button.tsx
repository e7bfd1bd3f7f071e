import { totalCarbs } from '@carb-diary/core/counting/carbs';
import { distinctMeals } from '@carb-diary/core/counting/habits';
import { directItem } from '@carb-diary/core/counting/items';
import { logAgain } from '@carb-diary/core/counting/log-again';
import { isUnsettled } from '@carb-diary/core/counting/recipe';
import { isEmptyDraft, mealFromDraft, newDraft } from '@carb-diary/core/records/drafts';
import type { MealItem } from '@carb-diary/core/records/meal';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { DirectSheet } from '@/parts/quantity/direct-sheet';
import { newId } from '@/platform/ids';
import { useEaterCatalog } from '@/state/catalog/use-eater-catalog';
import { showDiaryDay } from '@/state/diary/diary-day';
import { useDiary } from '@/state/diary/diary-provider';
import { useRecentMeals } from '@/state/diary/meal-queries';
import { useWrite } from '@/state/diary/use-write';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { Button } from '@/ui/button';
import { CarbFigure } from '@/ui/carb-figure';
import { HYPO_GLYPH } from '@/ui/food-glyphs';
import { Row } from '@/ui/layout';
import { Group, ListRow, Section } from '@/ui/list';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';
import { hypoStrings } from './strings';

const FIGURES = [5, 10, 15, 20];
const PAST_TREATMENTS = 3;

function HypoSheet({
  handle: { person, draft, change },
  onClose,
}: {
  handle: DraftHandle;
  onClose: () => void;
}): ReactNode {
  const t = useStrings(hypoStrings);
  const format = useFormat();
  const { device } = useDiary();
  const write = useWrite();
  const catalog = useEaterCatalog(person);
  const recent = useRecentMeals(person.id).data ?? [];
  const [typing, setTyping] = useState(false);
  const saving = useRef(false);

  // A meal of its own: whatever is in the builder stays there.
  const save = async (items: MealItem[]): Promise<void> => {
    if (saving.current) return;
    saving.current = true;
    const now = new Date();
    const meal = mealFromDraft({ ...newDraft(person, device, newId, now), hypo: true, items }, now);
    const saved = await write([{ put: meal }]);
    onClose();
    if (!saved) return;
    showToast({
      message: t.saved(person.name, format.carbs(meal.totalCarbs)),
      undo: () => write([{ remove: { kind: 'meal', id: meal.id } }]),
    });
    showDiaryDay(meal.day);
    router.navigate('/diary');
  };
  if (typing)
    return (
      <DirectSheet
        hypo
        personName={person.name}
        confirmLabel={t.save}
        onConfirm={(item) => void save([item])}
        onClose={onClose}
      />
    );

  const isFigure = ([only, ...more]: MealItem[]): boolean =>
    more.length === 0 && only?.kind === 'direct' && FIGURES.includes(only.served);
  const cannotBeCounted = (item: MealItem): boolean =>
    item.kind === 'food' && isUnsettled(catalog?.get(item.foodId));
  const past = distinctMeals(
    recent.filter(({ hypo, items }) => hypo && !isFigure(items) && !items.some(cannotBeCounted)),
  ).slice(0, PAST_TREATMENTS);
  const amountOf = (item: MealItem): string =>
    item.kind === 'food' ? format.quantity(item) : format.carbs(item.carbs);
  return (
    <Sheet title={format.words.hypo} subtitle={t.help(person.name)} onClose={onClose}>
      {catalog && past.length > 0 && (
        <Section title={t.before}>
          <Group>
            {past.map((meal) => {
              const { items } = logAgain(meal.items, catalog.get, person.fibreInCarbs, newId);
              return (
                <ListRow
                  key={meal.id}
                  title={items.map((item) => format.itemName(item)).join(' + ')}
                  subtitle={items.map(amountOf).join(' + ')}
                  trailing={<CarbFigure grams={totalCarbs(items)} />}
                  onPress={() => void save(items)}
                />
              );
            })}
          </Group>
        </Section>
      )}
      <Section title={t.figure}>
        <Row wrap>
          {FIGURES.map((grams) => (
            <Button
              key={grams}
              label={format.grams(grams)}
              style={{ flexGrow: 1, paddingHorizontal: 8 }}
              onPress={() => void save([directItem(newId(), grams)])}
            />
          ))}
        </Row>
      </Section>
      <Row wrap>
        <Button
          compact
          kind="neutral"
          label={t.otherFigure}
          style={{ flexGrow: 1 }}
          onPress={() => setTyping(true)}
        />
        {isEmptyDraft(draft) && (
          <Button
            compact
            kind="neutral"
            label={t.fromFoods}
            style={{ flexGrow: 1 }}
            onPress={() => {
              onClose();
              change({ hypo: true, moment: null });
            }}
          />
        )}
      </Row>
    </Sheet>
  );
}

/** Logs a hypo treatment in two taps. */
export function HypoButton({ handle }: { handle: DraftHandle }): ReactNode {
  const t = useStrings(hypoStrings);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button compact kind="neutral" glyph={HYPO_GLYPH} label={t.hypo} onPress={() => setOpen(true)} />
      {open && <HypoSheet handle={handle} onClose={() => setOpen(false)} />}
    </>
  );
}
