import { carbsIn } from '@carb-diary/core/counting/carbs';
import { recounted } from '@carb-diary/core/counting/items';
import { recipeCarbs, unsettledIngredients } from '@carb-diary/core/counting/recipe';
import type { Food } from '@carb-diary/core/records/food';
import { foodFor } from '@carb-diary/foods/child-portions';
import { dish } from '@carb-diary/foods/tables/definitions/dish';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { ItemRow } from '@/parts/meal/item-row';
import { UnsettledRecipe } from '@/parts/meal/unsettled-recipe';
import { SyncMark } from '@/parts/sync/sync-mark';
import { useAgeGroup } from '@/state/catalog/use-eater-catalog';
import { useSelectedPerson } from '@/state/diary/persons';
import { useFibreConvention } from '@/state/diary/region';
import { addToMeal } from '@/state/navigation/to-builder';
import { Button } from '@/ui/button';
import { CarbFigure } from '@/ui/carb-figure';
import { CATEGORY_GLYPHS } from '@/ui/food-glyphs';
import { Column, Row } from '@/ui/layout';
import { Group, ListRow, Section } from '@/ui/list';
import { Header, Screen } from '@/ui/screen';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { CarbReadout } from './carb-readout';
import { DishRecipe } from './dish-recipe';
import { EveryoneActions, OwnActions } from './food-actions';
import { NutrientTable } from './nutrient-table';
import { SourceCredit } from './source-credit';
import { foodDetailStrings } from './strings';
import { isRecord, WithFood } from './with-food';

/** A table's name can run to 200 characters. */
const LONG_NAME = 40;

function FoodTitle({ food }: { food: Food }): ReactNode {
  const t = useStrings(foodDetailStrings);
  const { words } = useFormat();
  const corrections = { personal: t.yourCorrection, shared: t.sharedCorrection };
  return (
    <Column gap="sm">
      <Column>
        <Text variant={food.name.length > LONG_NAME ? 'heading' : 'title'} role="heading" aria-level={2}>
          {food.name}
        </Text>
        {food.brand ? <Text tone="muted">{food.brand}</Text> : null}
      </Column>
      <Row wrap>
        <Tag glyph={CATEGORY_GLYPHS[food.category]} label={words.category[food.category]} />
        {isRecord(food) && (
          <Tag tone="accent" label={food.overrides ? corrections[food.scope] : t[food.scope]} />
        )}
        {!isRecord(food) && food.source === dish.id && <Tag tone="caution" label={t.estimate} />}
        <SyncMark id={food.id} kind="food" />
      </Row>
    </Column>
  );
}

function Portions({ food }: { food: Food }): ReactNode {
  const t = useStrings(foodDetailStrings);
  const format = useFormat();
  const convention = useFibreConvention();
  const person = useSelectedPerson();
  const sized = foodFor(useAgeGroup(person), food);
  const { portions, nutrition } = sized;
  if (portions.length === 0) return null;
  return (
    <Section
      title={person && sized !== food ? t.portionsFor(person.name) : t.portions}
      hint={portions.some(({ estimate }) => estimate) ? t.estimatesHelp : undefined}
    >
      <Group testID="portions">
        {portions.map(({ id, label, size, estimate }) => (
          <ListRow
            key={id}
            title={format.portion(1, label)}
            subtitle={`${estimate ? '~' : ''}${format.amount(size, nutrition.unit)}`}
            trailing={<CarbFigure grams={carbsIn(nutrition, size, convention)} />}
          />
        ))}
      </Group>
    </Section>
  );
}

function FoodDetail({ food }: { food: Food }): ReactNode {
  const t = useStrings(foodDetailStrings);
  const format = useFormat();
  const convention = useFibreConvention();
  const person = useSelectedPerson();
  const ingredients = isRecord(food) ? food.recipe?.ingredients : undefined;
  const unsettled = unsettledIngredients(food);
  // The figures of a recipe that waits for an amount are outdated, so none is shown.
  const counts = unsettled.length === 0;
  const made = format.amount(food.nutrition.per, food.nutrition.unit);
  const facts = [food.barcode && t.barcode(food.barcode), food.tableName && t.tableName(food.tableName)];
  return (
    <Screen
      header={
        <Header title={ingredients ? t.recipeTitle : t.title}>
          <OwnActions food={food} />
        </Header>
      }
      footer={person && counts && <Button glyph={Plus} label={t.addToMeal} onPress={() => addToMeal(food)} />}
    >
      <FoodTitle food={food} />
      <UnsettledRecipe food={food} />
      {counts && <CarbReadout food={food} />}
      {counts && <Portions food={food} />}
      {ingredients && (
        <Section
          title={t.ingredients}
          hint={counts ? t.makes(made, format.carbs(recipeCarbs(ingredients, convention))) : undefined}
        >
          <Group>
            {ingredients.map((item) => (
              <ItemRow
                key={item.id}
                item={recounted(item, convention)}
                fibreInCarbs={convention}
                unsettled={unsettled.includes(item)}
                onPress={() => router.navigate(`/recipe/${food.id}`)}
              />
            ))}
          </Group>
        </Section>
      )}
      <DishRecipe food={food} />
      {counts && <NutrientTable food={food} />}
      <Column gap="xs">
        {facts.filter(Boolean).map((fact) => (
          <Text key={fact} variant="caption" tone="muted">
            {fact}
          </Text>
        ))}
        <SourceCredit source={food.source} barcode={food.barcode} />
      </Column>
      <EveryoneActions food={food} />
    </Screen>
  );
}

export function FoodDetailScreen(): ReactNode {
  return <WithFood>{(food) => <FoodDetail food={food} />}</WithFood>;
}
