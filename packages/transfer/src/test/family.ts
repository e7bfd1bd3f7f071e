import { directItem, foodItem, snapshotOf, withShareEaten } from '@carb-diary/core/counting/items';
import { UNIT_MEASURE } from '@carb-diary/core/counting/measures';
import { addDays, momentAt, type Day } from '@carb-diary/core/records/days';
import { MEAL_TYPES, type Meal, type MealItem, type MealType } from '@carb-diary/core/records/meal';
import { sampleFood, sampleMeal, sampleNutrition } from '@carb-diary/samples/records';

const FOODS = (
  [
    ['Baguette', 55.9, 2.7],
    ['Pâtes complètes, cuites', 25.3, 3.3],
    ['Yaourt à boire aromatisé à la fraise, sucré, enrichi en vitamine D', 11.8, 0],
    ['Banana', 19.7, 2.7],
    ['Gâteau "maison"; 1/2 <b>x</b>', 48, null],
    ['Haricots verts, cuits', 3, 4],
    [
      'Cereals ready-to-eat, granola with oats, wheat, honey, raisins and almonds, low fat, fortified with vitamins and minerals, family size',
      66.4,
      7.1,
    ],
  ] as const
).map(([name, carbs, fibre], index) =>
  snapshotOf(
    sampleFood({
      id: `ciqual-${13000 + index}`,
      name,
      nutrition: sampleNutrition({ carbs, fibre, sugars: 2.1 }),
    }),
  ),
);
const TIMES = ['07:30', '12:20', '16:30', '19:15'];
const SLICE = { kind: 'portion', label: 'tranche', size: 25 } as const;

function fourFoods(_type: MealType, index: number): MealItem[] {
  return [0, 1, 2, 3].map((place) => {
    const count = 20 + ((index * index * 7 + place * 13) % 53);
    const quantity =
      place === 0 ? { measure: SLICE, count: 1 + (index % 3) } : { measure: UNIT_MEASURE, count };
    const item = foodItem(crypto.randomUUID(), FOODS[(index * 3 + place) % FOODS.length]!, quantity, false);
    return (index + place) % 23 === 0 ? withShareEaten(item, 0.5, false) : item;
  });
}

/** Four meals a day, with some notes and hypo treatments. By default each has four foods, some left over. */
export function mealsOver(days: number, lastDay: Day, personId: string, foodsOf = fourFoods): Meal[] {
  return Array.from({ length: days * 4 }, (_, index) => {
    const day = addDays(lastDay, Math.floor(index / 4) + 1 - days);
    const hypo = index % 44 === 2;
    const type = MEAL_TYPES[index % 4]!;
    return sampleMeal({
      ...momentAt(day, TIMES[index % 4]!, 60),
      id: crypto.randomUUID(),
      personId,
      type,
      items: hypo ? [directItem(crypto.randomUUID(), 15, 'Jus de pomme')] : foodsOf(type, index),
      hypo,
      note: index % 17 === 0 ? 'Anniversaire chez Zoé, quantités estimées.\nPiscine ensuite.' : null,
    });
  });
}
