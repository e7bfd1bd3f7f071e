import { carbsIn, totalCarbs } from '@carb-diary/core/counting/carbs';
import type { Food } from '@carb-diary/core/records/food';
import { foodFor } from '@carb-diary/foods/child-portions';
import { dishItems } from '@carb-diary/foods/dish-parts';
import { dish } from '@carb-diary/foods/tables/definitions/dish';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { ItemRow } from '@/parts/meal/item-row';
import { newId } from '@/platform/ids';
import { useCatalog } from '@/state/catalog/use-catalog';
import { useAgeGroup } from '@/state/catalog/use-eater-catalog';
import { useSelectedPerson } from '@/state/diary/persons';
import { useFibreConvention } from '@/state/diary/region';
import { startRecipeFrom } from '@/state/navigation/to-recipe-editor';
import { Button } from '@/ui/button';
import { Group, Section } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { foodDetailStrings } from './strings';

/** A smaller gap between a dish and its parts is only rounding. */
const NOTABLE_GAP = 2;

/** What the usual portion of one of our dishes is made of, or that its figure is only a typical label's. */
export function DishRecipe({ food }: { food: Food }): ReactNode {
  const t = useStrings(foodDetailStrings);
  const format = useFormat();
  const convention = useFibreConvention();
  const catalog = useCatalog();
  const [portion] = foodFor(useAgeGroup(useSelectedPerson()), food).portions;
  if (!catalog || !portion || food.scope !== 'table') return null;
  if (food.source === dish.id && catalog.traits(food.id).typicalLabel)
    return <Notice message={t.typicalLabel} />;

  const items = dishItems(catalog, food.id, portion.size, convention, newId);
  if (!items) return null;
  const total = totalCarbs(items);
  const differs = Math.abs(total - carbsIn(food.nutrition, portion.size, convention)) > NOTABLE_GAP;
  const recipe = t.typicalRecipe(format.amount(portion.size, 'g'));
  return (
    <Section title={t.madeOf} hint={differs ? `${recipe} ${t.partsDiffer(format.carbs(total))}` : recipe}>
      <Group testID="dish-parts">
        {items.map((item) => (
          <ItemRow
            key={item.foodId}
            item={item}
            fibreInCarbs={convention}
            onPress={() => router.push(`/food/${item.foodId}`)}
          />
        ))}
      </Group>
      <Button
        kind="secondary"
        glyph={Copy}
        label={t.copyAsRecipe}
        onPress={() => startRecipeFrom(items, { name: food.name, weight: portion.size })}
      />
    </Section>
  );
}
