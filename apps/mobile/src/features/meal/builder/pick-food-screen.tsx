import { totalCarbs } from '@carb-diary/core/counting/carbs';
import { draftType } from '@carb-diary/core/records/drafts';
import type { Food } from '@carb-diary/core/records/food';
import type { MealItem } from '@carb-diary/core/records/meal';
import { router, useLocalSearchParams } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { FoodPicker } from '@/parts/food-picker/food-picker';
import { SearchFooter } from '@/parts/food-picker/search-footer';
import { RequirePerson } from '@/parts/persons/require-person';
import { DirectSheet } from '@/parts/quantity/direct-sheet';
import { quantityStrings } from '@/parts/quantity/strings';
import { useNow } from '@/platform/clock';
import { usePerson } from '@/state/diary/persons';
import { useHabits } from '@/state/diary/use-habits';
import { useDraft, type DraftHandle } from '@/state/drafts/use-draft';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { goBack, Header, Screen } from '@/ui/screen';
import { WhenLoaded } from '@/ui/when-loaded';
import { MealQuantitySheet } from './meal-quantity-sheet';
import { builderStrings } from './strings';

function PickFood({ handle }: { handle: DraftHandle }): ReactNode {
  const { draft, person, addItems } = handle;
  const t = useStrings(builderStrings);
  const { done } = useStrings(commonStrings);
  const { directTitle } = useStrings(quantityStrings);
  const format = useFormat();
  const now = useNow();
  const habits = useHabits(person.id);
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
    <Screen scroll={false} header={header} footer={<SearchFooter pick="meal" />}>
      {/* Each food added starts a fresh search. */}
      <FoodPicker
        key={added}
        fibreInCarbs={draft.fibreInCarbs}
        habits={habits}
        onPick={setPicked}
        pick="meal"
      >
        <Chip label={directTitle} glyph={Hash} onPress={() => setPicked('direct')} />
      </FoodPicker>
      {picked === 'direct' ? (
        <DirectSheet personName={person.name} hypo={draft.hypo} {...actions} />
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
