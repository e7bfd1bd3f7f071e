import { carbsIn } from '@carb-diary/core/counting/carbs';
import { isUnsettledIngredient, recipeCarbs, recipeNutrition } from '@carb-diary/core/counting/recipe';
import { cookedWeight, type RecipeFormValues } from '@carb-diary/core/forms/recipe-form';
import { parseTypedNumber } from '@carb-diary/core/forms/typed-number';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useCatalog } from '@/state/catalog/use-catalog';
import { useFibreConvention } from '@/state/diary/region';
import { Row } from '@/ui/layout';
import { Readout } from '@/ui/readout';
import { Tag } from '@/ui/tag';
import { recipeStrings } from './strings';

interface Props extends Omit<RecipeFormValues, 'name'> {
  /** What is typed is not all counted. */
  approximate: boolean;
}

/** The whole dish, and what a serving or 100 g of it will count. */
export function RecipeReadout({ ingredients, weight, servings, approximate }: Props): ReactNode {
  const t = useStrings(recipeStrings);
  const format = useFormat();
  const convention = useFibreConvention();
  const catalog = useCatalog();
  const counts =
    ingredients.length > 0 &&
    !ingredients.some((item) => isUnsettledIngredient(item, catalog?.get(item.foodId)));
  const share = (per: number | undefined, amount: number, word: (carbs: string) => string): string | null => {
    if (!per || !counts) return null;
    const dish = recipeNutrition(ingredients, { per, unit: 'g' }, () => null);
    return word(`${approximate ? '~' : ''}${format.carbs(carbsIn(dish, amount, convention))}`);
  };
  const shares = [
    share(parseTypedNumber(servings).value, 1, t.perServing),
    share(cookedWeight(weight), 100, t.per100),
  ].filter((text) => text !== null);
  return (
    <Readout
      testID="recipe-carbs"
      grams={counts ? recipeCarbs(ingredients, convention) : null}
      approximate={approximate}
      captions={t.wholeDish}
    >
      <Row wrap>
        {shares.map((text) => (
          <Tag key={text} label={text} />
        ))}
        <Tag label={format.words.convention(convention)} />
      </Row>
    </Readout>
  );
}
