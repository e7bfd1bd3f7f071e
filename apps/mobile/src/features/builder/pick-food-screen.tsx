import { totalCarbs } from '@carb-diary/core/carbs';
import { draftType } from '@carb-diary/core/drafts';
import type { Food } from '@carb-diary/core/food';
import type { MealItem } from '@carb-diary/core/meal';
import { router, useLocalSearchParams } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import { useCallback, useState, type ReactNode } from 'react';
import { useNow } from '@/data/clock';
import { usePerson } from '@/data/persons';
import { useHabits } from '@/data/use-habits';
import { useFoodActions } from '@/features/food-form/use-food-actions';
import { FoodPicker } from '@/features/food-search/food-picker';
import { SearchFooter } from '@/features/food-search/search-footer';
import { RequirePerson } from '@/features/persons/require-person';
import { DirectSheet } from '@/features/quantity/direct-sheet';
import { quantityStrings } from '@/features/quantity/strings';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { goBack, Header, Screen } from '@/ui/screen';
import { WhenLoaded } from '@/ui/when-loaded';
import { MealQuantitySheet } from './meal-quantity-sheet';
import { builderStrings } from './strings';
import { useDraft, type DraftHandle } from './use-draft';

function PickFood({ handle }: { handle: DraftHandle }): ReactNode {
  const { draft, person, addItems } = handle;
  const t = useStrings(builderStrings);
  const { done } = useStrings(commonStrings);
  const { directTitle } = useStrings(quantityStrings);
  const format = useFormat();
  const now = useNow();
  const habits = useHabits(person.id);
  const { createFood } = useFoodActions();
  const create = useCallback((name: string) => createFood({ name, pick: true }), [createFood]);
  const [picked, setPicked] = useState<Food | 'direct' | null>(null);
  const [added, setAdded] = useState(0);

  // After a reload there is no editor underneath to go back to.
  const finish = draft.editsVersion === null ? goBack : (): void => router.dismissTo(`/meal/${draft.mealId}`);
  const add = (then: () => void) => (item: MealItem) => {
    setPicked(null);
    if (addItems([item])) then();
  };
  const actions = {
    onConfirm: add(finish),
    alternative: { label: t.addAnother, onConfirm: add(() => setAdded(added + 1)) },
    onClose: () => setPicked(null),
  };
  const header = (
    <Header
      onBack={finish}
      title={t.addTo(format.mealTitle({ type: draftType(draft, now), hypo: draft.hypo }), person.name)}
    >
      {added > 0 && (
        <Button compact label={`${done} · ${format.carbs(totalCarbs(draft.items))}`} onPress={finish} />
      )}
    </Header>
  );
  return (
    <Screen scroll={false} header={header} footer={<SearchFooter pick />}>
      {/* Each food added starts a fresh search. */}
      <FoodPicker
        key={added}
        fibreInCarbs={draft.fibreInCarbs}
        habits={habits}
        onPick={setPicked}
        onCreate={create}
      >
        <Chip label={directTitle} glyph={Hash} onPress={() => setPicked('direct')} />
      </FoodPicker>
      {picked === 'direct' ? (
        <DirectSheet hypo={draft.hypo} {...actions} />
      ) : (
        picked && <MealQuantitySheet handle={handle} food={picked} {...actions} />
      )}
    </Screen>
  );
}

function PickFoodForDraft(): ReactNode {
  const { meal } = useLocalSearchParams<{ meal?: string }>();
  const { query, handle } = useDraft(usePerson(), meal ?? null);
  return handle ? <PickFood handle={handle} /> : <WhenLoaded query={query}>{() => null}</WhenLoaded>;
}

/** Food search in pick mode, for the meal that is being built. */
export function PickFoodScreen(): ReactNode {
  return (
    <RequirePerson>
      <PickFoodForDraft />
    </RequirePerson>
  );
}
