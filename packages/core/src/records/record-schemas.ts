import * as v from 'valibot';
import { totalCarbs } from '../counting/carbs';
import { isDay } from './days';
import { CATEGORIES, FOOD_UNITS } from './food';
import { itemsProblem } from './item-rules';
import { LIMITS } from './limits';
import { MEAL_TYPES, MEASURE_KINDS } from './meal';
import { EXCHANGE_SIZES, PERSON_COLORS } from './person';
import { CLOCK_TIME } from './plan';
import type { DiaryRecord, RecordProblem } from './record';
import { sizeProblem } from './record-size';

// These accept any real food and keep fields that they do not know. Forms add stricter rules.

/** No dish has more of anything, so no sum of stored figures can overflow or lose its tenths. */
const MAX_FIGURE = 1_000_000;
const INSTANT = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

/** Fits a UUID and a table food's id, and is a valid row id on every store. */
export const ID_PATTERN = /^[A-Za-z0-9][A-Za-z0-9._-]{0,35}$/;

function text(max: number, min = 0): v.GenericSchema<string> {
  return v.pipe(v.string(), v.minLength(min), v.maxLength(max));
}

function matching(pattern: RegExp): v.GenericSchema<string> {
  return v.pipe(v.string(), v.regex(pattern));
}

function between(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function list<Item>(item: v.GenericSchema<Item>, max: number, min = 0): v.GenericSchema<Item[]> {
  return v.pipe(v.array(item), v.minLength(min), v.maxLength(max));
}

const id = matching(ID_PATTERN);
const instant = v.pipe(
  matching(INSTANT),
  v.check((value) => !Number.isNaN(Date.parse(value))),
);
const figure = between(0, MAX_FIGURE);
const unknownOrFigure = v.nullable(figure);
const size = v.pipe(figure, v.gtValue(0));
const flag = v.boolean();
const foodName = text(LIMITS.tableFoodName, 1);
const category = v.picklist(CATEGORIES);
const mealType = v.picklist(MEAL_TYPES);
const target = v.nullable(between(0, LIMITS.target));

const stamp = { id, format: v.pipe(v.number(), v.integer(), v.minValue(1)), updatedAt: instant };

const basis = {
  per: size,
  unit: v.picklist(FOOD_UNITS),
  carbs: figure,
  sugars: unknownOrFigure,
  fibre: unknownOrFigure,
  fibreInCarbs: flag,
};

const typed = v.optional(text(LIMITS.tableFoodName));
const amounts = { id, served: figure, eaten: figure, carbs: figure, typed };

const foodItem = v.object({
  kind: v.literal('food'),
  ...amounts,
  foodId: id,
  name: foodName,
  category,
  basis: v.object(basis),
  measure: v.object({ kind: v.picklist(MEASURE_KINDS), size, label: v.optional(text(LIMITS.portionLabel)) }),
  count: size,
  weighedOnto: v.optional(between(0, LIMITS.scaleReading)),
  leeway: v.optional(figure),
});

const directItem = v.object({ kind: v.literal('direct'), ...amounts, name: text(LIMITS.tableFoodName) });

const moment = {
  eatenAt: instant,
  day: v.pipe(v.string(), v.check(isDay)),
  offsetMinutes: v.pipe(between(-1440, 1440), v.integer()),
};

const mealContent = {
  ...stamp,
  personId: id,
  items: list(v.variant('kind', [foodItem, directItem]), LIMITS.itemsPerMeal),
  note: v.nullable(text(LIMITS.note)),
  hypo: flag,
  fibreInCarbs: flag,
  deviceId: id,
  deviceName: text(LIMITS.deviceName),
};

const person = v.object({
  kind: v.literal('person'),
  ...stamp,
  name: text(LIMITS.personName, 1),
  color: v.picklist(PERSON_COLORS),
  targets: v.object(v.entriesFromList(MEAL_TYPES, target)),
  fibreInCarbs: flag,
  exchangeGrams: v.nullable(v.picklist(EXCHANGE_SIZES)),
  pinnedFoodIds: list(id, LIMITS.pinnedFoods),
  createdAt: instant,
  mergedInto: v.optional(id),
  region: v.optional(id),
  birthYear: v.optional(v.pipe(v.number(), v.integer(), v.minValue(LIMITS.firstBirthYear), v.maxValue(9999))),
});

const food = v.object({
  kind: v.literal('food'),
  ...stamp,
  scope: v.picklist(['shared', 'personal']),
  source: id,
  name: foodName,
  brand: v.nullable(text(LIMITS.brand)),
  barcode: v.nullable(matching(/^\d{8,14}$/)),
  category,
  nutrition: v.object({
    ...basis,
    ...v.entriesFromList(['kcal', 'polyols', 'protein', 'fat', 'salt'], unknownOrFigure),
  }),
  portions: list(v.object({ id, label: text(LIMITS.portionLabel, 1), size }), LIMITS.portionsPerFood),
  density: v.optional(v.pipe(size, v.maxValue(5))),
  refusePercent: v.optional(v.pipe(figure, v.ltValue(100))),
  overrides: v.nullable(id),
  hidden: flag,
  listedAs: v.optional(v.string()),
  recipe: v.nullable(v.object({ ingredients: list(foodItem, LIMITS.itemsPerMeal, 1) })),
});

const meal = v.object({
  kind: v.literal('meal'),
  ...mealContent,
  ...moment,
  type: mealType,
  totalCarbs: figure,
  importId: v.optional(id),
  unsorted: v.optional(flag),
});

const draft = v.object({
  kind: v.literal('draft'),
  ...mealContent,
  mealId: id,
  editsVersion: v.nullable(matching(INSTANT)),
  type: v.nullable(mealType),
  moment: v.nullable(v.object(moment)),
  line: text(LIMITS.mealLine),
  startedAt: instant,
});

const plan = v.object({
  kind: v.literal('plan'),
  ...stamp,
  personId: id,
  mealId: id,
  day: moment.day,
  time: matching(CLOCK_TIME),
  type: mealType,
  items: mealContent.items,
  line: text(LIMITS.mealLine),
  note: mealContent.note,
  fibreInCarbs: flag,
});

/** With this type, the compiler asks for a rule for each field that a record must have. */
const recordSchema: v.GenericSchema<DiaryRecord> = v.variant('kind', [person, food, meal, draft, plan]);

function problemOf({ path, type }: v.GenericIssue): RecordProblem {
  const steps = path?.map(({ key }) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  return { path: steps?.join('').slice(1) ?? 'kind', rule: type };
}

/**
 * Why a value cannot be held as a record. It leaves out the items' arithmetic, which older servers did
 * not check, so that one such item does not cost a server its whole backup.
 */
export function storedRecordProblem(value: unknown): RecordProblem | null {
  const tooLarge = sizeProblem(value);
  if (tooLarge) return tooLarge;
  const result = v.safeParse(recordSchema, value, { abortEarly: true });
  if (!result.success) return problemOf(result.issues[0]);
  const record = result.output;
  const addsUp = record.kind !== 'meal' || record.totalCarbs === totalCarbs(record.items);
  return addsUp ? null : { path: 'totalCarbs', rule: 'sum' };
}

/** The one check of a record that is written, imported or sent: why it is refused, or null. */
export function recordProblem(value: unknown): RecordProblem | null {
  return storedRecordProblem(value) ?? itemsProblem(value as DiaryRecord);
}
