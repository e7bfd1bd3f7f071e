import { UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import type { FoodUnit } from '@carb-diary/core/records/food';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { Measure } from '@carb-diary/core/records/meal';
import { unitNamed } from '@carb-diary/foods/words/units';
import type { TableSource } from '../table-source';
import { loggedItem } from './logged-item';
import { namedMeal } from './meal-names';

const HEADERS = {
  date: ['Day'],
  time: ['Time'],
  meal: ['Group'],
  food: ['Food Name'],
  amount: ['Amount'],
  carbs: ['Carbs (g)'],
  fibre: ['Fiber (g)', 'Fibre (g)'],
  sugars: ['Sugars (g)'],
};

// Cronometer writes two decimals, so three digits after a mark are thousands.
const AMOUNT = /^(\d{1,3}(?:[., ]\d{3})?|\d{4,5})(?:[.,](\d{1,2}))?(?![\d.,/])\s*(.+)$/;

interface Amount {
  per: number;
  unit: FoodUnit;
  measure: Measure;
}

/** "150.00 g" is a weight, and "1.00 full recipe" a count of portions with none. */
function readAmount(text: string): Amount {
  const [, whole = '', decimals = '', rest = ''] = AMOUNT.exec(text) ?? [];
  const count = Number(`${whole.replace(/\D/g, '')}.${decimals}`);
  const isCounted = count > 0 && !/^0\D/.test(whole);
  const unit = unitNamed(rest.toLowerCase());
  if (isCounted && unit?.size === 1) return { per: count, unit: unit.base, measure: UNIT_MEASURE };
  const label = (isCounted ? rest : text).slice(0, LIMITS.portionLabel);
  const measure: Measure = label === '' ? UNIT_MEASURE : { kind: 'portion', size: 1, label };
  return { per: isCounted ? count : 1, unit: 'serving', measure };
}

/** The "Food & Recipe Entries" export. `Net Carbs` is not read: it also takes polyols off. */
export const CRONOMETER: TableSource<keyof typeof HEADERS> = {
  source: 'cronometer',
  headers: HEADERS,
  signature: ['date', 'food'],
  figures: ['carbs', 'fibre', 'sugars'],
  meal: (cells, _time, mealTypes) => ({
    ...namedMeal(cells.text('meal'), mealTypes),
    food: cells.text('food'),
  }),
  item(cells, { name, fibreInCarbs }) {
    const { per, unit, measure } = readAmount(cells.text('amount'));
    const figures = {
      carbs: cells.carbs('carbs'),
      fibre: cells.number('fibre'),
      sugars: cells.number('sugars'),
    };
    return loggedItem(
      name || 'Cronometer',
      { per, unit, ...figures, fibreInCarbs: true },
      fibreInCarbs,
      measure,
    );
  },
};
