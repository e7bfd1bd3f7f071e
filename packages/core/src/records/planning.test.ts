import { sampleMeal, samplePerson, samplePlan } from '@carb-diary/samples/records';
import { expect, it } from 'vitest';
import { momentAt, wallTime } from './days';
import { newDraft } from './drafts';
import { blankPlan, isLoggedOtherwise, momentEaten, planOfDraft, rescheduled } from './planning';

const DAY = '2026-06-12';
const at = (time) => new Date(`${DAY}T${time}:00`);

it('dates a confirmed plan at its own time, and never in the future', () => {
  expect(['11:40', '18:00'].map((time) => wallTime(momentEaten(samplePlan(), at(time))))).toEqual([
    '11:40',
    '12:00',
  ]);
});

it('offers a plan only for a new meal that is hours ahead', () => {
  const draft = {
    ...newDraft(samplePerson(), { id: 'a', name: 'A' }, () => 'id', at('08:00')),
    moment: momentAt(DAY, '12:30'),
  };
  expect(planOfDraft(draft, at('08:00'))).toMatchObject({ day: DAY, time: '12:30', type: 'lunch' });
  expect(planOfDraft(draft, at('11:00'))).toBeNull();
  expect(planOfDraft({ ...draft, hypo: true }, at('08:00'))).toBeNull();
  expect(planOfDraft({ ...draft, editsVersion: 'saved' }, at('08:00'))).toBeNull();
});

it('gives a menu’s meal the same ids on every device, until it is moved', () => {
  const plan = blankPlan(samplePerson(), DAY, 'lunch');
  expect(blankPlan(samplePerson(), DAY, 'lunch')).toEqual(plan);
  expect(blankPlan(samplePerson({ id: 'tom' }), DAY, 'lunch').mealId).not.toBe(plan.mealId);
  expect(rescheduled({ ...plan, time: '13:00' }, plan, () => 'new').mealId).toBe(plan.mealId);
  expect(rescheduled({ ...plan, day: '2026-06-13' }, plan, () => 'new').mealId).not.toBe(plan.mealId);
});

it('takes a main meal of the same day for the planned one, but no snack or hypo treatment', () => {
  expect(isLoggedOtherwise(samplePlan(), [sampleMeal()])).toBe(true);
  expect(isLoggedOtherwise(samplePlan(), [sampleMeal({ hypo: true })])).toBe(false);
  expect(isLoggedOtherwise(samplePlan({ type: 'snack' }), [sampleMeal({ type: 'snack' })])).toBe(false);
});
