import { mealTypeAt } from '@carb-diary/core/counting/meal-type';
import { momentOf } from '@carb-diary/core/records/days';
import type { Person } from '@carb-diary/core/records/person';
import { isLoggedOtherwise } from '@carb-diary/core/records/planning';
import type { ReactNode } from 'react';
import { useNow } from '@/platform/clock';
import { useMeals } from '@/state/diary/meal-queries';
import { useOpenPlans } from '@/state/diary/plan-queries';
import { PlanOffer } from './plan-offer';

/** For the Meal tab: the plan for this time of day, or else the day's first that is still open. */
export function TodaysPlan({ person }: { person: Person }): ReactNode {
  const now = momentOf(useNow());
  const { plans = [] } = useOpenPlans(person, now.day, now.day);
  const { data: meals } = useMeals(person.id, now.day, now.day);
  const open = meals ? plans.filter((plan) => !isLoggedOtherwise(plan, meals)) : [];
  const plan = open.find(({ type }) => type === mealTypeAt(now)) ?? open[0];
  return plan && <PlanOffer key={plan.id} plan={plan} person={person} />;
}
