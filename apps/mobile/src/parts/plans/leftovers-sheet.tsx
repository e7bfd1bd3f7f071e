import { totalCarbs } from '@carb-diary/core/counting/carbs';
import { withShareEaten } from '@carb-diary/core/counting/items';
import type { MealItem } from '@carb-diary/core/records/meal';
import type { Plan } from '@carb-diary/core/records/plan';
import { itemsIfEaten } from '@carb-diary/core/records/planning';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { CarbFigure } from '@/ui/carb-figure';
import { Group, ListRow, Section } from '@/ui/list';
import { Sheet } from '@/ui/sheet';
import { planPartStrings } from './strings';

interface Props {
  plan: Plan;
  personName: string;
  onConfirm: (items: MealItem[]) => void;
  onChange: () => void;
  onClose: () => void;
}

const SHARES = [
  ['threeQuarters', 0.75],
  ['half', 0.5],
  ['quarter', 0.25],
] as const;

/** Each row shows the figure that a tap on it saves. */
export function LeftoversSheet({ plan, personName, onConfirm, onChange, onClose }: Props): ReactNode {
  const t = useStrings(planPartStrings);
  const format = useFormat();
  const row = (key: string, title: string, items: MealItem[]): ReactNode => (
    <ListRow
      key={key}
      title={title}
      trailing={<CarbFigure grams={totalCarbs(items)} />}
      onPress={() => onConfirm(items)}
    />
  );
  const without = (left: MealItem): MealItem[] =>
    plan.items.map((item) => (item === left ? withShareEaten(item, 0, plan.fibreInCarbs) : item));
  const footer = <Button kind="neutral" label={t.somethingElse} onPress={onChange} />;
  return (
    <Sheet title={t.howMuch} overline={personName} footer={footer} onClose={onClose}>
      <Group>{SHARES.map(([name, share]) => row(name, t.shares[name], itemsIfEaten(plan, share)))}</Group>
      {plan.items.length > 1 && (
        <Section title={t.allBut}>
          <Group>{plan.items.map((item) => row(item.id, format.itemName(item), without(item)))}</Group>
        </Section>
      )}
    </Sheet>
  );
}
