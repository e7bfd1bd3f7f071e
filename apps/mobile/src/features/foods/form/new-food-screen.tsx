import { newFood } from '@carb-diary/core/forms/food-form-targets';
import { blankLabel } from '@carb-diary/core/forms/food-label';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { newId } from '@/platform/ids';
import { useRegionFibre } from '@/state/diary/region';
import { foodSeed } from '@/state/navigation/to-food-form';
import { recipeSeed } from '@/state/navigation/to-recipe-editor';
import { goBack } from '@/ui/screen';
import { FoodEditor } from './food-editor';
import { ScopeGate } from './scope-gate';
import { foodFormStrings } from './strings';
import { useAfterCreating } from './use-after-creating';

function NewFood({ scope }: { scope: 'personal' | 'shared' }): ReactNode {
  const t = useStrings(foodFormStrings);
  const regionFibre = useRegionFibre();
  const seed = foodSeed.useGiven();
  const { pick, saveLabel, onSaved } = useAfterCreating();
  const [target] = useState(() =>
    newFood(newId(), scope, {
      name: seed?.name?.trim() ?? '',
      barcode: seed?.barcode ?? null,
      nutrition: blankLabel(regionFibre),
    }),
  );
  if (scope === 'shared') {
    return (
      <FoodEditor title={t.newSharedTitle} note={t.forEveryone} {...{ target, saveLabel }} onSaved={goBack} />
    );
  }
  const makeRecipe = (name: string): void => {
    recipeSeed.give({ name });
    router.replace(pick ? `/recipe/new?pick=${pick}` : '/recipe/new');
  };
  return (
    <FoodEditor
      title={t.newTitle}
      {...{ target, saveLabel, onSaved }}
      firstLookup={seed?.lookup}
      onMakeRecipe={seed?.barcode ? undefined : makeRecipe}
    />
  );
}

export function NewFoodScreen(): ReactNode {
  return <ScopeGate>{(scope) => <NewFood scope={scope} />}</ScopeGate>;
}
