import {
  dishFormSchema,
  dishOf,
  weightInDish,
  type DishForm,
  type WeighingDish,
} from '@carb-diary/core/forms/dish-form';
import { yupResolver } from '@hookform/resolvers/yup';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { forgetDish, rememberDish, usePreferences } from '@/platform/preferences';
import { Button, IconButton } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { FormField } from '@/ui/form-field';
import { Sheet } from '@/ui/sheet';
import { dishStrings } from './dish-strings';

interface Props {
  onWeighed: (grams: number) => void;
  onClose: () => void;
}

/** A hot dish cannot be emptied to weigh its food, so its own weight is remembered and taken off. */
export function DishSheet({ onWeighed, onClose }: Props): ReactNode {
  const t = useStrings(dishStrings);
  const format = useFormat();
  const dishes = usePreferences((preferences) => preferences.dishes);
  const fieldsOf = (dish: WeighingDish | null): Omit<DishForm, 'full'> => ({
    name: dish?.name ?? '',
    empty: dish ? format.number(dish.grams, 2) : '',
  });
  const [chosen, setChosen] = useState(dishes[0] ?? null);
  const { control, getValues, handleSubmit, reset, setFocus } = useForm<DishForm>({
    resolver: yupResolver(dishFormSchema),
    defaultValues: { ...fieldsOf(chosen), full: '' },
  });
  const [empty, full] = useWatch({ control, name: ['empty', 'full'] });
  const grams = weightInDish({ empty, full });

  const choose = (dish: WeighingDish | null): void => {
    setChosen(dish);
    reset({ ...fieldsOf(dish), full: getValues('full') });
  };
  // Its name and weight stay in the form, so that a slip is undone by using it.
  const forget = (dish: WeighingDish): void => {
    forgetDish(dish.name);
    setChosen(null);
  };
  const submit = handleSubmit((form) => {
    const dish = dishOf(form);
    if (dish) rememberDish(dish);
    if (grams !== null) onWeighed(grams);
  });
  const options = [
    ...dishes.map((dish) => ({ value: dish, label: `${dish.name} · ${format.grams(dish.grams)}` })),
    { value: null, label: t.another },
  ];
  const weight = {
    control,
    unit: 'g',
    inputMode: 'decimal',
    autoComplete: 'off',
    problems: t.problems,
  } as const;
  return (
    <Sheet
      title={t.open}
      actions={
        chosen && <IconButton label={t.forget(chosen.name)} glyph={Trash} onPress={() => forget(chosen)} />
      }
      footer={
        <Button
          label={t.use(grams && grams > 0 ? format.grams(grams) : null)}
          onPress={() => void submit()}
        />
      }
      onShow={() => setFocus('full')}
      onClose={onClose}
    >
      <FormField {...weight} large name="full" label={t.full} />
      {dishes.length > 0 && <Choice label={t.dish} options={options} value={chosen} onChange={choose} />}
      {!chosen && (
        <>
          <FormField {...weight} name="empty" label={t.empty} />
          <FormField control={control} name="name" label={t.name} hint={t.nameHelp} autoComplete="off" />
        </>
      )}
    </Sheet>
  );
}
