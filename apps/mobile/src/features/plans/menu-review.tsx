import { addDays } from '@carb-diary/core/records/days';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { Person } from '@carb-diary/core/records/person';
import type { OpenPlan } from '@carb-diary/core/records/planning';
import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useToday } from '@/platform/clock';
import { useOpenPlans } from '@/state/diary/plan-queries';
import { useWrite } from '@/state/diary/use-write';
import { Button } from '@/ui/button';
import { Header, Screen } from '@/ui/screen';
import { ReviewedMeal, type Reviewed } from './reviewed-meal';
import { planStrings } from './strings';

interface Props {
  person: Person;
  read: Reviewed[];
  /** What the menu held besides. */
  children: ReactNode;
  onBack: () => void;
  onSaved: () => void;
}

/** Every day of a pasted menu with its proposals, which one tap accepts. */
export function MenuReview({ person, read, children, onBack, onSaved }: Props): ReactNode {
  const t = useStrings(planStrings);
  const write = useWrite();
  const today = useToday();
  const { plans: earlier = [] } = useOpenPlans(person, today, addDays(today, LIMITS.planDaysAhead));
  const [meals, setMeals] = useState(read);
  const settled = useRef(new Map<string, OpenPlan | null>());
  const replacedBy = ({ id, day, type }: OpenPlan): OpenPlan[] =>
    earlier.filter((old) => old.id === id || (old.day === day && old.type === type && type !== 'snack'));

  const save = async (): Promise<void> => {
    const plans = meals.flatMap(({ plan }) => settled.current.get(plan.id) ?? []);
    if (plans.length < meals.length) return;
    const filled = plans.filter(({ items, line }) => items.length > 0 || line.trim() !== '');
    const removals = filled.flatMap(replacedBy).map((remove) => ({ remove }));
    if (await write([...removals, ...filled.map((put) => ({ put }))])) onSaved();
  };
  const footer = (
    <Button
      glyph={Check}
      label={t.saveAll(meals.length)}
      disabled={meals.length === 0}
      onPress={() => void save()}
    />
  );
  return (
    <Screen header={<Header title={t.menuTitle(person.name)} onBack={onBack} />} footer={footer}>
      {children}
      {meals.map((meal) => {
        const { id } = meal.plan;
        return (
          <ReviewedMeal
            key={id}
            {...meal}
            ref={(plan) => void settled.current.set(id, plan)}
            person={person}
            replaces={replacedBy(meal.plan).length > 0}
            change={(changed) =>
              setMeals((all) =>
                all.map((each) =>
                  each.plan.id === id ? { ...each, plan: { ...each.plan, ...changed(each.plan) } } : each,
                ),
              )
            }
            onLeaveOut={() => setMeals((all) => all.filter(({ plan }) => plan.id !== id))}
          />
        );
      })}
    </Screen>
  );
}
