import { foodFormSchema } from '@carb-diary/core/forms/food-form-schema';
import {
  foodFormValues,
  foodFromForm,
  type FoodFormTarget,
  type FoodFormValues,
} from '@carb-diary/core/forms/food-form-values';
import type { Food } from '@carb-diary/core/records/food';
import { prefilled } from '@carb-diary/foods/lookup/prefill';
import type { LookupResult } from '@carb-diary/foods/lookup/product';
import { yupResolver } from '@hookform/resolvers/yup';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { NeedsConnection } from '@/parts/account/needs-connection';
import { newId } from '@/platform/ids';
import { useOnline } from '@/platform/use-online';
import { useWrite } from '@/state/diary/use-write';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { FormField } from '@/ui/form-field';
import { Notice } from '@/ui/notice';
import { Header, Screen } from '@/ui/screen';
import { space } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { useDiscardGuard } from '@/ui/use-discard-guard';
import { SourceCredit } from '../detail/source-credit';
import { DetailFields } from './detail-fields';
import { BasisFields, CarbFields, OtherNutrientFields, StateField } from './label-fields';
import { LookupNotice } from './lookup-notice';
import { PortionFields } from './portion-fields';
import { foodFormStrings } from './strings';
import { isOtherBarcode, useFormLookup } from './use-form-lookup';
import { useRevalidation } from './use-revalidation';

interface Props {
  title: string;
  saveLabel: string;
  /** Who the change reaches, where that is not plain. */
  note?: string;
  target: FoodFormTarget;
  firstLookup?: LookupResult;
  onSaved: (food: Food) => void;
  onMakeRecipe?: (name: string) => void;
}

const styles = StyleSheet.create({
  recipe: { alignSelf: 'flex-start', marginVertical: -space.md, marginLeft: -space.md },
});

export function FoodEditor({
  title,
  saveLabel,
  note,
  target,
  firstLookup,
  onSaved,
  onMakeRecipe,
}: Props): ReactNode {
  const t = useStrings(foodFormStrings);
  const language = useLanguage();
  const write = useWrite();
  const blocked = !useOnline() && target.scope === 'shared';
  const [options] = useState(() => {
    const values = foodFormValues(target, language);
    return {
      resolver: yupResolver(foodFormSchema(target)),
      defaultValues: firstLookup?.product ? prefilled(values, firstLookup.product, language) : values,
    };
  });
  const form = useForm<FoodFormValues>(options);
  const { isDirty, dirtyFields, isSubmitting } = form.formState;
  const guard = useDiscardGuard(isDirty);
  const lookup = useFormLookup(form, firstLookup, foodFormValues(target, language));
  const [askingBarcode, setAskingBarcode] = useState(false);
  const product = lookup.figuresKept ? undefined : lookup.result?.product;

  useRevalidation(form);

  const submit = form.handleSubmit(
    async (values) => {
      const found = product && { source: product.source, portions: product.food.portions };
      const food = foodFromForm(values, { ...target, ...found }, language, newId);
      if (await write([{ put: food }])) guard.leave(() => onSaved(food));
    },
    // Chips take no focus, so their error may be out of sight.
    ({ state }) => state && showToast({ message: t.state }),
  );
  const save = (): void => {
    if (lookup.dropOtherProduct()) return;
    const hadLabel = target.barcode !== null && target.nutrition.carbs !== null;
    if (hadLabel && isOtherBarcode(form.getValues('barcode'), target.barcode ?? '')) setAskingBarcode(true);
    else void submit();
  };
  const makeRecipe = (): void => {
    const open = (): void => onMakeRecipe?.(form.getValues('name'));
    // The name goes along. Anything else that was typed would be lost, so the guard asks.
    if (Object.keys(dirtyFields).every((field) => field === 'name')) guard.leave(open);
    else open();
  };
  return (
    <FormProvider {...form}>
      <Screen
        header={<Header title={title} />}
        footer={
          <>
            {blocked && <NeedsConnection />}
            <Button label={saveLabel} busy={isSubmitting} disabled={blocked} onPress={save} />
          </>
        }
      >
        {note ? <Notice message={note} /> : null}
        <LookupNotice lookup={lookup} />
        <FormField
          control={form.control}
          name="name"
          label={t.name}
          autoComplete="off"
          autoFocus={options.defaultValues.name === '' && target.barcode === null}
        />
        {onMakeRecipe && (
          <Button
            compact
            kind="plain"
            glyph={CookingPot}
            label={t.makeRecipe}
            onPress={makeRecipe}
            style={styles.recipe}
          />
        )}
        <StateField />
        <BasisFields />
        <CarbFields />
        <OtherNutrientFields />
        <PortionFields />
        <DetailFields target={target} lookingUp={lookup.busy} onScan={lookup.fillFrom} />
        {product && <SourceCredit source={product.source} barcode={product.food.barcode} />}
      </Screen>
      {askingBarcode && (
        <ConfirmSheet
          title={t.sameProduct}
          message={t.sameProductHelp(form.getValues('name'))}
          confirmLabel={t.yesSameProduct}
          onConfirm={() => {
            setAskingBarcode(false);
            void submit();
          }}
          onCancel={() => setAskingBarcode(false)}
        />
      )}
      {guard.question}
    </FormProvider>
  );
}
