import type { Person } from '@carb-diary/core/records/person';
import { uncountedDishes, type OpenPlan } from '@carb-diary/core/records/planning';
import type { MenuMeal } from '@carb-diary/foods/menu/read-menu';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { IconButton } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Notice } from '@/ui/notice';
import { PlanDishes, type ChangePlan } from './plan-dishes';
import { planStrings } from './strings';

/** A meal of a pasted menu, and the plan that is being made of it. Its `dishes` are as the plan's line has them. */
export interface Reviewed extends Pick<MenuMeal, 'dishes' | 'guessed'> {
  plan: OpenPlan;
}

interface Props extends Reviewed {
  person: Person;
  replaces: boolean;
  change: ChangePlan;
  onLeaveOut: () => void;
  ref: Ref<OpenPlan | null>;
}

const asWholeLines = (text: string): string => `\n${text}\n`;

const labelOf = (dish: string): string =>
  dish.replaceAll('\n', ', ').replace(/^./, (first) => first.toUpperCase());

export function ReviewedMeal({ dishes, guessed, replaces, onLeaveOut, ...editor }: Props): ReactNode {
  const { plan, change } = editor;
  const t = useStrings(planStrings);
  const format = useFormat();
  const day = format.day(plan.day, 'long');
  const lines = asWholeLines(uncountedDishes(plan).join('\n'));
  const heading = {
    title: day,
    subtitle: [format.words.mealType[plan.type], replaces && t.replaces].filter(Boolean).join(' · '),
    leading: <IconButton label={t.leaveOut(day)} glyph={X} kind="plain" onPress={onLeaveOut} />,
  };
  return (
    <PlanDishes {...editor} heading={heading}>
      {guessed === 'badDate' && <Notice dense kind="caution" message={t.badDate} />}
      {dishes.map((choices, place) => {
        // Once the dish has been settled or retyped, there is nothing left to swap.
        const chosen = choices.find((choice) => lines.includes(asWholeLines(choice)));
        if (choices.length < 2 || chosen === undefined) return null;
        const swap = (next: string): void =>
          change(() => ({ line: lines.replace(asWholeLines(chosen), () => asWholeLines(next)).trim() }));
        const options = choices.map((value) => ({ value, label: labelOf(value) }));
        return <Choice key={place} label={t.served} options={options} value={chosen} onChange={swap} />;
      })}
    </PlanDishes>
  );
}
