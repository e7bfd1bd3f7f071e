import { totalCarbs } from '@carb-diary/core/counting/carbs';
import { itemsIfEaten, uncountedDishes, type OpenPlan } from '@carb-diary/core/records/planning';
import type { Format } from '@carb-diary/core/text/format';

export const SHEET_WORDS = {
  en: {
    title: 'Planned meals',
    colon: ':',
    served: 'Served',
    carbs: 'Carbs',
    ifHalf: 'If half',
    eaten: ['All', 'Half', 'None'],
    total: 'Total',
    partTotal: 'Total of the dishes counted',
    notCounted: 'not counted',
    help: 'Tick what was eaten of each dish.',
    caveat: (convention: string) =>
      `Figures are grams of carbohydrate (${convention}) for the amounts shown. An amount with ~ is an estimate.`,
  },
  fr: {
    title: 'Repas prévus',
    colon: '\u00a0:',
    served: 'Quantité servie',
    carbs: 'Glucides',
    ifHalf: 'Si moitié',
    eaten: ['Tout', 'Moitié', 'Rien'],
    total: 'Total',
    partTotal: 'Total des plats comptés',
    notCounted: 'non compté',
    help: 'Cochez ce qui a été mangé de chaque plat.',
    caveat: (convention: string) =>
      `Les chiffres sont des grammes de glucides (${convention}) pour les quantités indiquées. Une quantité précédée de ~ est une estimation.`,
  },
};

export interface SheetRow {
  name: string;
  amount: string;
  /** Null for a dish that has no figure. */
  carbs: { whole: string; half: string } | null;
}

export interface SheetMeal {
  title: string;
  dishes: SheetRow[];
  total: SheetRow;
  note: string | null;
}

/** What the printed sheet and the message both say of a plan. Halves are counted as the app will save them. */
export function sheetMeal(plan: OpenPlan, format: Format): SheetMeal {
  const words = SHEET_WORDS[format.language];
  const figures = (items: OpenPlan['items']): SheetRow['carbs'] => ({
    whole: format.carbs(totalCarbs(items)),
    half: format.carbs(totalCarbs(itemsIfEaten({ ...plan, items }, 0.5))),
  });
  const counted = plan.items.map((item) => ({
    name: format.itemName(item),
    amount: item.kind === 'food' ? format.quantity(item) : '',
    carbs: figures([item]),
  }));
  const uncounted = uncountedDishes(plan).map((name) => ({ name, amount: '', carbs: null }));
  return {
    title: `${format.day(plan.day, 'long')} · ${format.words.mealType[plan.type]}`,
    dishes: [...counted, ...uncounted],
    total: {
      name: uncounted.length > 0 ? words.partTotal : words.total,
      amount: '',
      carbs: counted.length > 0 ? figures(plan.items) : null,
    },
    note: plan.note,
  };
}

export function sheetCaveat(fibreInCarbs: boolean, format: Format): string {
  return SHEET_WORDS[format.language].caveat(format.words.convention(fibreInCarbs).toLowerCase());
}
