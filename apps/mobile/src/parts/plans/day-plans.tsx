import type { CurrentPlan } from '@carb-diary/core/counting/current-plan';
import type { Meal } from '@carb-diary/core/records/meal';
import type { Person } from '@carb-diary/core/records/person';
import { isLoggedOtherwise } from '@carb-diary/core/records/planning';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useToday } from '@/platform/clock';
import { Section } from '@/ui/list';
import { Text } from '@/ui/text';
import { PlanCard } from './plan-card';
import { PlanOffer } from './plan-offer';
import { planPartStrings } from './strings';

interface Props {
  person: Person;
  plans: readonly CurrentPlan[];
  meals: readonly Meal[];
}

/** A day's plans in the diary, apart from its meals. One that was forgotten can still be confirmed. */
export function DayPlans({ person, plans, meals }: Props): ReactNode {
  const t = useStrings(planPartStrings);
  const today = useToday();
  if (plans.length === 0) return null;
  return (
    <Section title={t.notInTotal}>
      {plans.map((plan) => {
        const isLogged = isLoggedOtherwise(plan, meals);
        if (plan.day <= today && !isLogged) return <PlanOffer key={plan.id} plan={plan} person={person} />;
        return (
          <PlanCard key={plan.id} plan={plan}>
            {isLogged && <Text variant="label">{t.loggedOtherwise}</Text>}
          </PlanCard>
        );
      })}
    </Section>
  );
}
