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
import { useRoom } from '@/ui/room';
import { DishSheet } from './dish-sheet';
import { dishStrings } from './dish-strings';
import { recipeStrings } from './strings';

/** With large text the two no longer fit side by side, and wrap. */
const WIDTHS = { weight: 176, servings: 92 };

const styles = StyleSheet.create({
  made: { alignItems: 'flex-start' },
  weight: { flexGrow: 3, flexShrink: 1 },
  servings: { flexGrow: 1 },
});

/** What the recipe makes: its cooked weight, its servings or both. */
export function RecipeYield({ control }: { control: Control<RecipeFormValues> }): ReactNode {
  const t = useStrings(recipeStrings);
  const { open } = useStrings(dishStrings);
  const { scale } = useRoom();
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
          style={[styles.weight, { flexBasis: WIDTHS.weight * scale }]}
          onChangeText={onChange}
        />
        <FormField
          control={control}
          name="servings"
          label={t.servings}
          inputMode="decimal"
          problems={t.problems}
          style={[styles.servings, { flexBasis: WIDTHS.servings * scale }]}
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
