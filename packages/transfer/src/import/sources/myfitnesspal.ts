import type { TableSource } from '../table-source';
import { loggedItem } from './logged-item';
import { namedMeal } from './meal-names';

const HEADERS = {
  date: ['Date'],
  time: ['Time'],
  meal: ['Meal'],
  carbs: ['Carbohydrates (g)', 'Carbohydrates'],
  fibre: ['Fiber', 'Fibre', 'Fiber (g)'],
  sugars: ['Sugar', 'Sugar (g)'],
  note: ['Note'],
};

/** The "Nutrition Summary" export, which has figures for each meal and no food names. */
export const MYFITNESSPAL: TableSource<keyof typeof HEADERS> = {
  source: 'myfitnesspal',
  headers: HEADERS,
  signature: ['date', 'meal'],
  figures: ['carbs', 'fibre', 'sugars'],
  meal(cells, _time, mealTypes) {
    const meal = namedMeal(cells.text('meal'), mealTypes);
    return { ...meal, notes: [...meal.notes, cells.text('note')], food: '' };
  },
  item(cells, { fibreInCarbs, sourceIncludesFibre = true }) {
    const figures = {
      carbs: cells.carbs('carbs'),
      fibre: cells.number('fibre'),
      sugars: cells.number('sugars'),
    };
    const basis = { per: 1, unit: 'serving', ...figures, fibreInCarbs: sourceIncludesFibre } as const;
    return loggedItem('MyFitnessPal', basis, fibreInCarbs);
  },
};
