import type { RecipeFormValues } from '@carb-diary/core/forms/recipe-form';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useProblemText } from '@/i18n/use-problem-text';
import { SumField } from '@/parts/quantity/sum-field';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/list';
import { DishSheet } from './dish-sheet';
import { dishStrings } from './dish-strings';
import { recipeStrings } from './strings';

const styles = StyleSheet.create({
  made: { alignItems: 'flex-start' },
  weight: { flexGrow: 3, flexBasis: 176 },
  servings: { flexGrow: 1, flexBasis: 92 },
});

/** What the recipe makes: its cooked weight, its servings or both. */
export function RecipeYield({ control }: { control: Control<RecipeFormValues> }): ReactNode {
  const t = useStrings(recipeStrings);
  const { open } = useStrings(dishStrings);
  const format = useFormat();
  const problemText = useProblemText(t.problems);
  const [weighing, setWeighing] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'weight' });
  return (
    <Section title={t.makes} hint={t.makesHelp}>
      <Row gap="md" wrap style={styles.made}>
        <SumField
          {...{ ref, value, onBlur }}
          label={t.weight}
          unit="g"
          error={error?.message && problemText(error.message)}
          style={styles.weight}
          onChangeText={onChange}
        />
        <FormField
          control={control}
          name="servings"
          label={t.servings}
          inputMode="decimal"
          problems={t.problems}
          style={styles.servings}
        />
      </Row>
      <Button compact kind="neutral" glyph={CookingPot} label={open} onPress={() => setWeighing(true)} />
      {weighing && (
        <DishSheet
          onWeighed={(grams) => {
            setWeighing(false);
            onChange(format.number(grams, 2));
          }}
          onClose={() => setWeighing(false)}
        />
      )}
    </Section>
  );
}
