import type { FoodItem } from '@carb-diary/core/records/meal';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { LineField } from '@/parts/meal/line/line-field';
import { PartEditor } from '@/parts/meal/line/part-editor';
import { lineStrings } from '@/parts/meal/line/strings';
import type { Line } from '@/parts/meal/line/use-line';
import { QuantitySheet } from '@/parts/quantity/quantity-sheet';
import { usePickedIngredient } from '@/state/navigation/to-recipe-editor';
import { Button } from '@/ui/button';
import { recipeStrings } from './strings';

const FIELD_HEIGHT = 180;

/** The field for a typed or pasted list of ingredients, with what settles its parts. */
export function IngredientLine({ line, weighed }: { line: Line; weighed: readonly FoodItem[] }): ReactNode {
  const t = useStrings(recipeStrings);
  const { looksRight } = useStrings(lineStrings);
  const { food } = usePickedIngredient();
  return (
    <>
      {line.proposals.length > 0 && <Button glyph={Check} label={looksRight} onPress={line.accept} />}
      <LineField line={line} label={t.line} maxHeight={FIELD_HEIGHT} />
      {line.opened && (
        <PartEditor
          line={line}
          entry={line.opened}
          arrived={food}
          forgetArrived={() => usePickedIngredient.setState({ food: null })}
          amountSheet={(props) => (
            <QuantitySheet {...props} weighed={weighed} fibreInCarbs={line.counting.fibreInCarbs} />
          )}
        />
      )}
    </>
  );
}
