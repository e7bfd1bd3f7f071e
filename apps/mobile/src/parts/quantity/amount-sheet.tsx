import type { OnTheScale } from '@carb-diary/core/counting/running-weight';
import type { SecondLook } from '@carb-diary/core/counting/second-look';
import { isCounted, stepCount } from '@carb-diary/core/forms/quantity-form';
import type { FoodUnit } from '@carb-diary/core/records/food';
import type { MealItem } from '@carb-diary/core/records/meal';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import ScaleGlyph from 'lucide-react-native/icons/weight';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useProblemText } from '@/i18n/use-problem-text';
import { focusAndSelect } from '@/platform/select-text';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';
import { AmountReadout } from './amount-readout';
import { LeftoverFields } from './leftover-fields';
import { ScaleFields } from './scale-fields';
import { scaleStrings } from './scale-strings';
import { SecondLookQuestion } from './second-look-question';
import { quantityStrings } from './strings';
import { SumField } from './sum-field';
import type { AmountForm } from './use-amount-form';
import { useScale } from './use-scale';

export interface AmountActions<Item> {
  onConfirm: (item: Item) => void;
  /** Where confirming does more than add the item. */
  confirmLabel?: string;
  /** A second way to confirm, such as adding and staying to pick another food, with what to know first. */
  alternative?: { label: string; caution?: string; onConfirm: (item: Item) => void };
  /** Whose meal the item is for. A recipe's ingredient is nobody's. */
  personName?: string;
  onRemove?: () => void;
  onClose: () => void;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** What else can be done with the item, under its amount. */
  extra?: ReactNode;
  /** The item is already in a meal, so some of it may have been left. */
  leftovers?: boolean;
}

interface Props<Item extends MealItem> extends AmountActions<Item> {
  form: AmountForm<Item>;
  unit: FoodUnit;
  title: string;
  subtitle: string;
  amountLabel: string;
  /** Shown in the field, after the number. */
  measureName?: string;
  isNew: boolean;
  /** Sets the amount in another way, in the place of its field. */
  picker?: ReactNode;
  /** The amount may be a fraction. */
  fractions?: boolean;
  /** What the food would go onto, where it can be weighed. */
  plate?: OnTheScale;
  secondLook: (item: Item) => SecondLook | null;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  stepper: { width: 52 },
  grow: { flex: 1 },
  alternative: { flex: 1, borderRadius: radius.group, paddingVertical: 0 },
});

/** The quantity editor: a number, its carbohydrate live, and a second look at an odd amount. */
export function AmountSheet<Item extends MealItem>(props: Props<Item>): ReactNode {
  const { form, unit, plate, alternative, onRemove } = props;
  const { item, measure, count, problems } = form;
  const t = useStrings(quantityStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const problemText = useProblemText();
  const weighing = useStrings(scaleStrings);
  const scale = useScale(form, plate);
  const input = useRef<TextInput>(null);
  const confirmed = useRef(false);
  const [submitted, setSubmitted] = useState(false);
  const [doubt, setDoubt] = useState<{ served: number; look: SecondLook; then: (item: Item) => void } | null>(
    null,
  );

  const finish = (then: (item: Item) => void): void => {
    if (!item || confirmed.current) return;
    confirmed.current = true;
    then(scale.placed(item));
  };
  const submit = (then = props.onConfirm): void => {
    setSubmitted(true);
    const look = item && props.secondLook(item);
    if (!item || !look) return finish(then);
    setDoubt({ served: item.served, look, then });
  };
  // Half-typed text such as "0" or "1/" is not a mistake until it is submitted.
  const errorOf = (problem?: string): string | undefined =>
    problem && (submitted || problem.startsWith('tooLarge')) ? problemText(problem) : undefined;
  const focusAmount = (): void => {
    if (input.current) focusAndSelect(input.current, form.text.length);
  };
  // Another measure brings another number, selected for typing over.
  const onMeasureChange = useEffectEvent(focusAmount);
  const atScale = scale.readings !== null;
  useEffect(() => onMeasureChange(), [measure, atScale]);
  const stepper = (direction: 1 | -1): ReactNode =>
    isCounted(measure, unit) && (
      <IconButton
        kind="neutral"
        label={direction === 1 ? t.more : t.fewer}
        glyph={direction === 1 ? Plus : Minus}
        repeatable
        style={styles.stepper}
        onPress={() => form.setQuantity({ measure, count: stepCount(count ?? 0.5, direction) })}
      />
    );

  const servings = unit === 'serving' ? format.words.servings(2) : undefined;
  const leftUnit = measure.kind === 'whole' ? unit : (measure.label ?? servings ?? props.measureName);

  // The question goes by itself once the amount is changed.
  const asking = doubt !== null && doubt.served === item?.served;
  const footer = asking ? (
    <SecondLookQuestion
      served={doubt.served}
      look={doubt.look}
      unit={unit}
      onYes={() => finish(doubt.then)}
      onEdit={() => {
        setDoubt(null);
        focusAmount();
      }}
    />
  ) : (
    <Row style={{ alignItems: 'stretch' }}>
      {onRemove && (
        <IconButton kind="danger" label={t.remove} glyph={Trash} style={{ width: 52 }} onPress={onRemove} />
      )}
      {alternative && (
        <Button
          compact
          kind="secondary"
          label={alternative.label}
          style={styles.alternative}
          onPress={() => submit(alternative.onConfirm)}
        />
      )}
      <Button
        label={props.confirmLabel ?? (props.isNew ? t.add : common.done)}
        style={styles.grow}
        onPress={() => submit()}
      />
    </Row>
  );

  return (
    <Sheet
      title={props.title}
      subtitle={props.subtitle}
      overline={props.personName}
      pinned={<AmountReadout item={item} unit={unit} />}
      actions={props.actions}
      footer={
        <>
          {alternative?.caution && !asking && (
            <Text variant="caption" tone="caution" role="alert">
              {alternative.caution}
            </Text>
          )}
          {footer}
        </>
      }
      onClose={props.onClose}
      // Selecting once typing has begun would make the next digit replace those before it.
      onShow={() => !form.typed && focusAmount()}
    >
      {props.picker ? (
        props.picker
      ) : plate && scale.readings ? (
        <ScaleFields
          readings={scale.readings}
          plate={plate}
          submitted={submitted}
          amountError={errorOf(problems.count)}
          onChange={scale.read}
          onSubmit={() => submit()}
        />
      ) : (
        <SumField
          ref={input}
          large
          hideLabel
          selectTextOnFocus
          label={props.amountLabel}
          enterKeyHint="done"
          submitBehavior="submit"
          unit={props.measureName}
          value={form.text}
          error={errorOf(problems.count)}
          fractions={props.fractions}
          counted={isCounted(measure, unit)}
          moreKeys={
            plate && (
              <IconButton
                kind="neutral"
                label={weighing.start}
                glyph={ScaleGlyph}
                style={styles.grow}
                onPress={scale.start}
              />
            )
          }
          beside={[stepper(-1), stepper(1)]}
          onChangeText={form.type}
          onSubmitEditing={() => submit()}
        />
      )}

      {props.children}
      {scale.readings ? (
        <Button compact kind="plain" label={weighing.stop} onPress={scale.stop} />
      ) : (
        plate &&
        plate.grams > 0 &&
        props.isNew && (
          <Button compact kind="secondary" glyph={ScaleGlyph} label={weighing.start} onPress={scale.start} />
        )
      )}
      {props.extra}
      {props.leftovers && (
        <LeftoverFields
          leftover={form.leftover}
          unit={leftUnit}
          hint={measure.kind === 'whole' ? t.leftOfWhole : undefined}
          error={errorOf(problems.left)}
          onChange={form.setLeftover}
          onSubmitEditing={() => submit()}
        />
      )}
    </Sheet>
  );
}
