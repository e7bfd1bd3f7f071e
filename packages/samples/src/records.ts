import { totalCarbs } from '@carb-diary/core/counting/carbs';
import { directItem } from '@carb-diary/core/counting/items';
import { momentAt } from '@carb-diary/core/records/days';
import type { FoodRecord, Nutrition } from '@carb-diary/core/records/food';
import type { Meal } from '@carb-diary/core/records/meal';
import { NO_TARGETS, type Person } from '@carb-diary/core/records/person';
import type { Plan } from '@carb-diary/core/records/plan';
import { RECORD_FORMAT } from '@carb-diary/core/records/record';

// Valid records for tests, benchmarks and the simulation. Lint keeps them out of the product.

const STAMP = { format: RECORD_FORMAT, updatedAt: '2026-06-12T10:00:00.000Z' };

export function samplePerson(fields: Partial<Person> = {}): Person {
  return {
    ...STAMP,
    kind: 'person',
    id: 'lea',
    name: 'Léa',
    color: 'teal',
    targets: NO_TARGETS,
    fibreInCarbs: false,
    exchangeGrams: null,
    pinnedFoodIds: [],
    createdAt: STAMP.updatedAt,
    ...fields,
  };
}

export function sampleNutrition(fields: Partial<Nutrition> = {}): Nutrition {
  return {
    per: 100,
    unit: 'g',
    fibreInCarbs: false,
    carbs: 60,
    kcal: null,
    sugars: null,
    polyols: null,
    fibre: null,
    protein: null,
    fat: null,
    salt: null,
    ...fields,
  };
}

export function sampleFood(fields: Partial<FoodRecord> = {}): FoodRecord {
  return {
    ...STAMP,
    kind: 'food',
    id: 'granola',
    scope: 'personal',
    source: 'user',
    name: 'Granola',
    brand: null,
    barcode: null,
    category: 'starch',
    nutrition: sampleNutrition(),
    portions: [],
    overrides: null,
    hidden: false,
    recipe: null,
    ...fields,
  };
}

export function sampleMeal(fields: Partial<Meal> = {}): Meal {
  const items = fields.items ?? [directItem('item', 45)];
  return {
    ...STAMP,
    ...momentAt(fields.day ?? '2026-06-12', '12:00', 120),
    kind: 'meal',
    id: 'lunch',
    personId: 'lea',
    type: 'lunch',
    items,
    totalCarbs: totalCarbs(items),
    note: null,
    hypo: false,
    fibreInCarbs: false,
    deviceId: 'kitchen',
    deviceName: 'Kitchen tablet',
    ...fields,
  };
}

export function samplePlan(fields: Partial<Plan> = {}): Plan {
  return {
    ...STAMP,
    kind: 'plan',
    id: 'canteen',
    personId: 'lea',
    mealId: 'canteen-lunch',
    day: '2026-06-12',
    time: '12:00',
    type: 'lunch',
    items: [directItem('pasta', 40, 'Pasta'), directItem('apple', 15, 'Apple')],
    line: '',
    note: null,
    fibreInCarbs: false,
    ...fields,
  };
}
