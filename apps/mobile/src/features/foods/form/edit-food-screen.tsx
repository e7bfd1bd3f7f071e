import { correctionOf } from '@carb-diary/core/forms/food-form-targets';
import type { Food, FoodRecord } from '@carb-diary/core/records/food';
import { withHelpingsEstimated } from '@carb-diary/foods/child-portions';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { newId } from '@/platform/ids';
import { goBack } from '@/ui/screen';
import { isRecord, WithStoredFood } from '../detail/with-food';
import { FoodEditor } from './food-editor';
import { ScopeGate } from './scope-gate';
import { foodFormStrings } from './strings';

/** A food of the form's own scope is edited; any other is corrected by a copy that stands in for it. */
function EditFood({ food, scope }: { food: Food; scope: FoodRecord['scope'] }): ReactNode {
  const t = useStrings(foodFormStrings);
  const common = useStrings(commonStrings);
  const [correctionId] = useState(newId);
  // A personal food is never published by opening it with another scope.
  const own = isRecord(food) && (food.scope === scope || food.scope === 'personal');
  const target = own ? food : correctionOf(withHelpingsEstimated(food), correctionId, scope);
  const words =
    target.scope === 'shared'
      ? { title: own ? t.editSharedTitle : t.correctTitle, note: t.forEveryone }
      : { title: own ? t.editTitle : t.correctTitle, note: own ? undefined : t.correctsForYou };
  return <FoodEditor {...words} saveLabel={common.save} target={target} onSaved={goBack} />;
}

export function EditFoodScreen(): ReactNode {
  return (
    <ScopeGate>
      {(scope) => <WithStoredFood>{(food) => <EditFood food={food} scope={scope} />}</WithStoredFood>}
    </ScopeGate>
  );
}
