import { foodFromRecipe, recipeFormSchema, type RecipeFormValues } from '@carb-diary/core/forms/recipe-form';
import type { Food, FoodRecord } from '@carb-diary/core/records/food';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { FoodItem } from '@carb-diary/core/records/meal';
import { yupResolver } from '@hookform/resolvers/yup';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useCatalog } from '@/state/catalog/use-catalog';
import { useWrite } from '@/state/diary/use-write';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Section } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Header, Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { useDiscardGuard } from '@/ui/use-discard-guard';
import { useRevalidation } from '../form/use-revalidation';
import { IngredientLine } from './ingredient-line';
import { IngredientList } from './ingredient-list';
import { IngredientPicker } from './ingredient-picker';
import { RecipeReadout } from './recipe-readout';
import { RecipeYield } from './recipe-yield';
import { recipeStrings } from './strings';
import { useIngredientLine, type ChangeIngredients } from './use-ingredient-line';

interface Props {
  title: string;
  saveLabel: string;
  note?: string;
  target: FoodRecord | Pick<FoodRecord, 'id' | 'scope'>;
  defaultValues: RecipeFormValues;
  onSaved: (food: Food) => void;
}

export function RecipeEditor({ title, saveLabel, note, target, defaultValues, onSaved }: Props): ReactNode {
  const t = useStrings(recipeStrings);
  const language = useLanguage();
  const catalog = useCatalog();
  const write = useWrite();
  const form = useForm<RecipeFormValues>({ resolver: yupResolver(recipeFormSchema), defaultValues });
  const { control, formState } = form;
  const [ingredients, weight, servings] = useWatch({ control, name: ['ingredients', 'weight', 'servings'] });
  const [picking, setPicking] = useState(false);
  useRevalidation(form);

  const change: ChangeIngredients = (changed) => {
    const current = form.getValues('ingredients');
    const next = changed(current);
    if (next !== current) form.setValue('ingredients', next, { shouldDirty: true });
  };
  const { line, typed } = useIngredientLine(ingredients, change);
  const guard = useDiscardGuard(formState.isDirty || line.text.trim() !== '');
  const all = [...ingredients, ...typed];
  const add = (item: FoodItem): void => {
    setPicking(false);
    // By id, so that a double tap adds it once.
    change((current) => [...current.filter(({ id }) => id !== item.id), item]);
  };
  const submit = form.handleSubmit(async (values) => {
    const food = foodFromRecipe(values, target, (id) => catalog?.get(id) ?? null, language);
    if (await write([{ put: food }])) guard.leave(() => onSaved(food));
  });
  const save = (): void => {
    if (!line.settled) showToast({ message: t.unsettled });
    else if (all.length > LIMITS.itemsPerMeal) showToast({ message: t.problems.tooManyIngredients });
    else {
      line.commit();
      void submit();
    }
  };

  if (picking) {
    return (
      <>
        <IngredientPicker weighed={all} onAdd={add} onBack={() => setPicking(false)} />
        {guard.question}
      </>
    );
  }
  return (
    <>
      <Screen
        header={<Header title={title} />}
        footer={<Button label={saveLabel} busy={formState.isSubmitting} onPress={save} />}
      >
        <RecipeReadout {...{ weight, servings }} ingredients={all} approximate={!line.settled} />
        <FormField control={control} name="name" label={t.name} hint={note} autoComplete="off" />
        <Section title={t.ingredients}>
          {ingredients.length + line.entries.length > 0 && (
            <IngredientList items={ingredients} line={line} change={change} />
          )}
          <IngredientLine line={line} weighed={all} />
          {formState.errors.ingredients && all.length === 0 && (
            <Notice kind="error" message={t.problems.noIngredients} />
          )}
          {ingredients.length < LIMITS.itemsPerMeal ? (
            <Button
              compact
              kind="secondary"
              glyph={Plus}
              label={t.addIngredient}
              onPress={() => setPicking(true)}
            />
          ) : (
            <Notice message={t.problems.tooManyIngredients} />
          )}
        </Section>
        <RecipeYield control={control} />
      </Screen>
      {guard.question}
    </>
  );
}
