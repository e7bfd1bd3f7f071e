import { array, boolean, lazy, mixed, number, object, string, ValidationError, type Schema } from 'yup';
import { totalCarbs } from '../counting/carbs';
import { isDay } from './days';
import { CATEGORIES, FOOD_SOURCE_PATTERN, FOOD_UNITS } from './food';
import { LIMITS } from './limits';
import { MEAL_TYPES, MEASURE_KINDS, type MealItem } from './meal';
import { EXCHANGE_SIZES, PERSON_COLORS } from './person';
import { quickCheck } from './quick-check';
import type { RecordKind } from './record';

// These accept any real food and keep fields that they do not know. Forms add stricter rules.

/** No dish has more of anything, so no sum of stored figures can overflow or lose its tenths. */
const MAX_FIGURE = 1_000_000;
const INSTANT = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

/** Fits a UUID and a table food's id, and is a valid row id on every store. */
export const ID_PATTERN = /^[A-Za-z0-9][A-Za-z0-9._-]{0,35}$/;

const id = string().required().matches(ID_PATTERN);
const instant = string()
  .required()
  .matches(INSTANT)
  .test('instant', '${path} is not a real time', (text) => !Number.isNaN(Date.parse(text)));
const figure = number().required().min(0).max(MAX_FIGURE);
const unknownOrFigure = number().defined().nullable().min(0).max(MAX_FIGURE);
const size = figure.moreThan(0);
const flag = boolean().required();
const foodName = string().required().max(LIMITS.tableFoodName);
const category = string().required().oneOf(CATEGORIES);
const mealType = string().required().oneOf(MEAL_TYPES);

const stamp = { id, format: number().required().integer().min(1), updatedAt: instant };

const basis = object({
  per: size,
  unit: string().required().oneOf(FOOD_UNITS),
  carbs: figure,
  sugars: unknownOrFigure,
  fibre: unknownOrFigure,
  fibreInCarbs: flag,
}).required();

const amounts = { id, served: figure, eaten: figure, carbs: figure };

const foodItem = object({
  ...amounts,
  kind: string().required().oneOf(['food']),
  foodId: id,
  name: foodName,
  category,
  basis,
  measure: object({
    kind: string().required().oneOf(MEASURE_KINDS),
    size,
    label: string().max(LIMITS.portionLabel),
  }).required(),
  count: size,
}).required();

const directItem = object({ ...amounts, name: string().defined().max(LIMITS.tableFoodName) });

const item = lazy((value: Partial<MealItem> | null | undefined) =>
  value?.kind === 'direct' ? directItem : foodItem,
);

const moment = {
  eatenAt: instant,
  day: string()
    .required()
    .test('day', '${path} is not a real date', (text) => isDay(text)),
  offsetMinutes: number().required().integer().min(-1440).max(1440),
};

const mealContent = {
  ...stamp,
  personId: id,
  items: array(item).required().max(LIMITS.itemsPerMeal),
  note: string().defined().nullable().max(LIMITS.note),
  hypo: flag,
  fibreInCarbs: flag,
  deviceId: id,
  deviceName: string().defined().max(LIMITS.deviceName),
};

const target = number().defined().nullable().min(0).max(LIMITS.target);

export const RECORD_SCHEMAS: Record<RecordKind, Schema> = {
  person: object({
    ...stamp,
    name: string().required().max(LIMITS.personName),
    color: string().required().oneOf(PERSON_COLORS),
    targets: object({ breakfast: target, lunch: target, snack: target, dinner: target }).required(),
    fibreInCarbs: flag,
    exchangeGrams: number().defined().nullable().oneOf(EXCHANGE_SIZES),
    pinnedFoodIds: array(id).required().max(LIMITS.pinnedFoods),
    createdAt: instant,
  }),
  food: object({
    ...stamp,
    scope: string().required().oneOf(['shared', 'personal']),
    source: string().required().matches(FOOD_SOURCE_PATTERN),
    name: foodName,
    brand: string().defined().nullable().max(LIMITS.brand),
    barcode: string()
      .defined()
      .nullable()
      .matches(/^\d{8,14}$/),
    category,
    nutrition: basis.shape({
      kcal: unknownOrFigure,
      polyols: unknownOrFigure,
      protein: unknownOrFigure,
      fat: unknownOrFigure,
      salt: unknownOrFigure,
    }),
    portions: array(object({ id, label: string().required().max(LIMITS.portionLabel), size }).required())
      .required()
      .max(LIMITS.portionsPerFood),
    density: number().moreThan(0).max(5),
    refusePercent: number().min(0).lessThan(100),
    overrides: string().defined().nullable().matches(ID_PATTERN),
    hidden: flag,
    recipe: object({ ingredients: array(foodItem).required().min(1).max(LIMITS.itemsPerMeal) })
      .defined()
      .nullable(),
  }),
  meal: object({ ...mealContent, ...moment, type: mealType, totalCarbs: figure, importId: id.optional() }),
  draft: object({
    ...mealContent,
    mealId: id,
    editsVersion: string().defined().nullable().matches(INSTANT),
    type: mixed().defined().nullable().oneOf(MEAL_TYPES),
    moment: object(moment).defined().nullable(),
    line: string().defined().max(LIMITS.mealLine),
    startedAt: instant,
  }),
};

function isKind(kind: unknown): kind is RecordKind {
  return typeof kind === 'string' && Object.hasOwn(RECORD_SCHEMAS, kind);
}

export interface RecordProblem {
  /** The field at fault, such as `items[2].carbs`. */
  path: string;
  /** The rule that it breaks. It never quotes the value, which may be health data. */
  rule: string;
}

/** Why a value is not a valid record, or null when it is one. */
export function recordProblem(value: unknown): RecordProblem | null {
  const record = (value ?? {}) as { kind?: unknown; items: MealItem[]; totalCarbs: number };
  if (!isKind(record.kind)) return { path: 'kind', rule: 'oneOf' };
  try {
    const schema = RECORD_SCHEMAS[record.kind];
    // yup is asked only to name the fault.
    if (!quickCheck(schema)(record)) schema.validateSync(record, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { path: error.path ?? '', rule: error.type ?? 'invalid' };
  }
  const addsUp = record.kind !== 'meal' || record.totalCarbs === totalCarbs(record.items);
  return addsUp ? null : { path: 'totalCarbs', rule: 'sum' };
}
