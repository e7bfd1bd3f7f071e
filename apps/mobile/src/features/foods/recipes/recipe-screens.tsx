import { ingredientsOf } from '@carb-diary/core/counting/recipe';
import { numberText } from '@carb-diary/core/forms/food-form-values';
import { recipeFormValues } from '@carb-diary/core/forms/recipe-form';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { newId } from '@/platform/ids';
import { useFibreConvention } from '@/state/diary/region';
import { recipeSeed } from '@/state/navigation/to-recipe-editor';
import { goBack } from '@/ui/screen';
import { isRecord, WithStoredFood } from '../detail/with-food';
import { useAfterCreating } from '../form/use-after-creating';
import { RecipeEditor } from './recipe-editor';
import { recipeStrings } from './strings';

export function NewRecipeScreen(): ReactNode {
  const t = useStrings(recipeStrings);
  const { words, language } = useFormat();
  const convention = useFibreConvention();
  const seed = recipeSeed.useGiven();
  const { saveLabel, onSaved } = useAfterCreating();
  const [id] = useState(newId);
  const ingredients = ingredientsOf(seed?.items ?? [], convention, words.directCarbs);
  return (
    <RecipeEditor
      title={t.newTitle}
      saveLabel={saveLabel}
      target={{ id, scope: 'personal' }}
      defaultValues={{
        name: seed?.name ?? '',
        ingredients,
        weight: numberText(seed?.weight ?? null, language),
        servings: '',
      }}
      onSaved={onSaved}
    />
  );
}

export function EditRecipeScreen(): ReactNode {
  const t = useStrings(recipeStrings);
  const { save } = useStrings(commonStrings);
  const { language } = useFormat();
  return (
    <WithStoredFood>
      {(food) =>
        isRecord(food) && food.scope === 'personal' && food.recipe ? (
          <RecipeEditor
            title={t.editTitle}
            note={t.diaryUnchanged}
            saveLabel={save}
            target={food}
            defaultValues={recipeFormValues(food, language)}
            onSaved={goBack}
          />
        ) : (
          <Redirect href={`/food/${food.id}`} />
        )
      }
    </WithStoredFood>
  );
}
