import { carbsIn, isUnconverted, referenceAmount } from '@carb-diary/core/counting/carbs';
import { amountForCarbs } from '@carb-diary/core/counting/fit-to-target';
import {
  foodItem,
  sameBasis,
  snapshotOf,
  type FoodSnapshot,
  type Quantity,
} from '@carb-diary/core/counting/items';
import { currentQuantity } from '@carb-diary/core/counting/log-again';
import { portionMeasure, sameMeasure, UNIT_MEASURE, unitMeasures } from '@carb-diary/core/counting/measures';
import { isUnsettled } from '@carb-diary/core/counting/recipe';
import { onTheScale } from '@carb-diary/core/counting/running-weight';
import { secondLook } from '@carb-diary/core/counting/second-look';
import { countRule } from '@carb-diary/core/forms/quantity-form';
import type { CarbBasis, Food } from '@carb-diary/core/records/food';
import type { FoodItem, MealItem, Measure } from '@carb-diary/core/records/meal';
import Eye from 'lucide-react-native/icons/eye';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { UnsettledRecipe } from '@/parts/meal/unsettled-recipe';
import { newId } from '@/platform/ids';
import { useFoodPictures } from '@/state/catalog/use-food-pictures';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { AmountSheet, type AmountActions } from './amount-sheet';
import { ByEyeFields } from './by-eye/by-eye-fields';
import { byEyeStrings } from './by-eye/strings';
import { quantityStrings } from './strings';
import { useAmountForm } from './use-amount-form';

/** A new food, or an item with its food as it stands today, which may be gone. */
export type QuantitySubject =
  | { food: Food; item?: undefined; quantity?: Quantity | null }
  | { food: Food | null; item: FoodItem; quantity?: undefined };

type Props = QuantitySubject &
  AmountActions<FoodItem> & {
    fibreInCarbs: boolean;
    /** The person's earlier items of this food, newest first. Without it, no amount is questioned. */
    past?: readonly FoodItem[];
    /** The carbohydrate that this item would need for the meal to meet its target. */
    carbsToTarget?: number | null;
    /** The items of the meal or recipe, which may still be on the scale. */
    weighed?: readonly MealItem[];
  };

/** The food's own unit, its portions, then the other scales. An item keeps a measure that is gone. */
function measuresOf(basis: CarbBasis, food: Food | null, kept: Measure): Measure[] {
  const [own = UNIT_MEASURE, ...scales] = unitMeasures(food ?? { nutrition: basis });
  const measures = [own, ...(food?.portions.map(portionMeasure) ?? []), ...scales];
  return measures.some((measure) => sameMeasure(measure, kept)) ? measures : [...measures, kept];
}

/** The quantity editor for a food. An item is counted by its snapshot unless the user takes the new value. */
export function QuantitySheet(props: Props): ReactNode {
  const { item, fibreInCarbs, past, carbsToTarget } = props;
  const t = useStrings(quantityStrings);
  const format = useFormat();
  const [id] = useState(() => item?.id ?? newId());
  const [snapshot, setSnapshot] = useState<FoodSnapshot>(() =>
    props.item === undefined ? snapshotOf(props.food) : props.item,
  );
  const { basis } = snapshot;
  const { unit } = basis;
  // Portions in ml mean nothing to an item that was counted in grams.
  const food = props.food?.nutrition.unit === unit ? props.food : null;

  const given = item ?? props.quantity;
  const lastTime = food && past?.[0] && currentQuantity(past[0], food);
  // The 100 g that a label quotes is nobody's helping, so a first weight starts blank.
  const initial = given ?? lastTime ?? { measure: UNIT_MEASURE, count: unit === 'serving' ? 1 : null };
  const form = useAmountForm({
    unit,
    fibreInCarbs,
    initial,
    proposed: !given,
    edited: item,
    ruleOf: (measure) => countRule(measure, unit),
    build: (quantity) => foodItem(id, snapshot, quantity, fibreInCarbs),
  });

  const eye = useStrings(byEyeStrings);
  const pictures = useFoodPictures();
  const appearance = food && pictures?.appearance(food);
  // A look at the drawing must not round off an amount that was weighed, so leaving it brings that back.
  const [beforeEye, setBeforeEye] = useState<{ measure: Measure; count: number | null } | null>(null);
  const typeAgain = (): void => {
    if (!beforeEye) return;
    const { measure, count } = beforeEye;
    if (count === null) form.type('', measure);
    else form.setQuantity({ measure, count });
    setBeforeEye(null);
  };
  const picker = beforeEye && appearance && (
    <ByEyeFields food={food} appearance={appearance} form={form} onLeave={typeAgain} />
  );

  const offered = measuresOf(basis, food, initial.measure);
  // With more below them they take one line, which must start with the one in use.
  const oneLine = Boolean(props.leftovers || props.extra);
  const measures = oneLine
    ? [initial.measure, ...offered.filter((measure) => !sameMeasure(measure, initial.measure))]
    : offered;
  const nameOf = ({ kind, label, size, estimate }: Measure): string => {
    if (kind === 'portion') return `${label} · ${estimate ? '~' : ''}${format.amount(size, unit)}`;
    const own = unit === 'serving' ? format.words.servings(1) : unit;
    return { unit: own, oz: 'oz', floz: 'fl oz', ml: 'ml', whole: t.whole }[kind];
  };
  const carbsPer = (of: CarbBasis): string =>
    t.per(
      format.carbs(carbsIn(of, referenceAmount(of), fibreInCarbs)),
      format.amount(referenceAmount(of), of.unit),
    );
  const fitted =
    typeof carbsToTarget === 'number' ? amountForCarbs(basis, carbsToTarget, fibreInCarbs) : null;

  if (!item && props.food && isUnsettled(props.food)) {
    return (
      <Sheet title={props.food.name} onClose={props.onClose}>
        <UnsettledRecipe food={props.food} onLeave={props.onClose} />
      </Sheet>
    );
  }
  return (
    <AmountSheet
      {...props}
      form={form}
      unit={unit}
      title={snapshot.name}
      subtitle={`${carbsPer(basis)} · ${format.words.convention(fibreInCarbs).toLowerCase()}`}
      amountLabel={t.amount}
      measureName={form.measure.kind === 'portion' || unit === 'serving' ? undefined : nameOf(form.measure)}
      isNew={!item}
      fractions
      picker={picker}
      plate={unit === 'g' && !picker ? onTheScale(props.weighed ?? [], id) : undefined}
      secondLook={(next) =>
        past && next.served !== item?.served ? secondLook(next, food?.portions ?? [], past) : null
      }
    >
      {food && !sameBasis(basis, food.nutrition) && !isUnsettled(food) && (
        <Notice message={t.changed(carbsPer(food.nutrition))}>
          <Button
            compact
            label={t.useNew}
            onPress={() => setSnapshot({ ...snapshot, ...snapshotOf(food) })}
          />
        </Notice>
      )}
      {!picker && (
        <Choice
          hideLabel
          fill={!oneLine}
          scroll={oneLine}
          label={t.measure}
          hint={isUnconverted(basis, fibreInCarbs) ? t.unconverted : undefined}
          options={measures.map((measure) => ({ value: measure, label: nameOf(measure) }))}
          value={measures.find((measure) => sameMeasure(measure, form.measure))}
          onChange={form.chooseMeasure}
        />
      )}
      {appearance && !picker && (
        <Button
          compact
          kind="secondary"
          glyph={Eye}
          label={eye.start}
          onPress={() => setBeforeEye({ measure: form.measure, count: form.count })}
        />
      )}
      {fitted !== null && !picker && (
        <Button
          compact
          kind="secondary"
          glyph={Target}
          label={t.fit(format.amount(fitted, unit))}
          onPress={() => form.setQuantity({ measure: UNIT_MEASURE, count: fitted })}
        />
      )}
    </AmountSheet>
  );
}
