import { totalCarbs } from '../counting/carbs';
import { withShareEaten } from '../counting/items';
import { countedType } from '../counting/meal-type';
import { momentAt, momentOf, wallTime, type Day, type Moment } from './days';
import { derivedId } from './derived-id';
import { draftType, type Device, type OpenDraft } from './drafts';
import type { Meal, MealItem, MealType } from './meal';
import type { Person } from './person';
import type { Plan } from './plan';
import type { NewId, Unstamped } from './record';

export type OpenPlan = Unstamped<Plan>;

const USUAL_TIMES: Record<MealType, string> = {
  breakfast: '07:30',
  lunch: '12:00',
  snack: '16:30',
  dinner: '19:00',
};

/** Less than this ahead, a meal is being served and dosed for. */
const HOURS_AHEAD_MS = 2 * 3_600_000;

/** Its ids follow from the person, day and meal, so a menu that is pasted twice or by both parents makes one plan. */
export function blankPlan(person: Pick<Person, 'id' | 'fibreInCarbs'>, day: Day, type: MealType): OpenPlan {
  const { id: personId, fibreInCarbs } = person;
  const id = derivedId('plan', personId, day, type);
  const content = { items: [], line: '', note: null, fibreInCarbs };
  return {
    kind: 'plan',
    id,
    personId,
    mealId: derivedId(id),
    day,
    time: USUAL_TIMES[type],
    type,
    ...content,
  };
}

/** The plan that a new meal would be, if it is dated hours ahead. Null for any other draft. */
export function planOfDraft(draft: OpenDraft, now: Date): OpenPlan | null {
  const { moment, personId, mealId, items, line, note, fibreInCarbs } = draft;
  if (!moment || draft.hypo || draft.editsVersion !== null) return null;
  if (Date.parse(moment.eatenAt) - now.getTime() < HOURS_AHEAD_MS) return null;
  const id = derivedId('plan', mealId);
  const when = { day: moment.day, time: wallTime(moment), type: draftType(draft, now) };
  return { kind: 'plan', id, personId, mealId: derivedId(id), ...when, items, line, note, fibreInCarbs };
}

/** While there is any, the plan's total is too low and it cannot be confirmed as it stands. */
export function uncountedDishes({ line }: Pick<Plan, 'line'>): string[] {
  return line.split(/[\n;]/).flatMap((dish) => dish.trim() || []);
}

export function itemsIfEaten({ items, fibreInCarbs }: OpenPlan, share: number): MealItem[] {
  return items.map((item) => withShareEaten(item, share, fibreInCarbs));
}

/** The planned time, since a school lunch is often confirmed in the evening, but never a time to come. */
export function momentEaten({ day, time }: OpenPlan, now: Date): Moment {
  const planned = momentAt(day, time);
  return Date.parse(planned.eatenAt) > now.getTime() ? momentOf(now) : planned;
}

/** `items` are the plan's, with what was eaten of each. */
export function mealOfPlan(plan: OpenPlan, items: MealItem[], device: Device, now: Date): Unstamped<Meal> {
  const { mealId: id, personId, type, note, fibreInCarbs } = plan;
  const content = { items, totalCarbs: totalCarbs(items), note, hypo: false, fibreInCarbs };
  const loggedBy = { deviceId: device.id, deviceName: device.name };
  return { kind: 'meal', id, personId, type, ...momentEaten(plan, now), ...content, ...loggedBy };
}

/** The same main meal was logged another way, so confirming the plan would count it twice. */
export function isLoggedOtherwise({ day, type }: OpenPlan, meals: readonly Meal[]): boolean {
  return type !== 'snack' && meals.some((meal) => meal.day === day && countedType(meal) === type);
}

/** A plan that moves to another day or meal gives up its ids, which a menu for its old place would take. */
export function rescheduled(plan: OpenPlan, before: OpenPlan, newId: NewId): OpenPlan {
  if (plan.day === before.day && plan.type === before.type) return plan;
  const id = newId();
  return { ...plan, id, mealId: derivedId(id) };
}
