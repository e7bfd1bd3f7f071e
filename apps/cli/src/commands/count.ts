import { totalCarbs } from '@carb-diary/core/counting/carbs';
import { directItem, foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { MealItem } from '@carb-diary/core/records/meal';
import { Format } from '@carb-diary/core/text/format';
import type { LinePart, UnsettledReason } from '@carb-diary/foods/meal-line/line-part';
import type { Command } from 'commander';
import { fibreInCarbsOf, withCatalogOptions, type CatalogOptions } from '../food-options';
import { inputLines } from '../input-lines';
import { printable } from '../printable';

const REASONS: Record<UnsettledReason, string> = {
  noAmount: 'how much?',
  badAmount: 'the amount is impossible or unclear',
  unknownMeasure: 'this food has no such measure',
  unsureFood: 'which food?',
  noFood: 'no food found',
  tooLong: `a line holds ${LIMITS.mealLine} characters and ${LIMITS.itemsPerMeal} items at most`,
};

interface Counted {
  text: string;
  item: MealItem;
}

function countedParts(parts: readonly LinePart[], fibreInCarbs: boolean): Counted[] {
  return parts.flatMap((part): Counted[] => {
    const { text } = part;
    if (part.status === 'unsettled') return [];
    if (part.status === 'direct') return [{ text, item: directItem('', part.grams, part.name) }];
    return [{ text, item: foodItem('', snapshotOf(part.food), part.quantity, fibreInCarbs) }];
  });
}

function flatItem({ text, item }: Counted): object {
  if (item.kind === 'direct') return { text, foodId: null, grams: null, carbs: item.carbs };
  const { unit } = item.basis;
  return {
    text,
    foodId: item.foodId,
    grams: item.served,
    carbs: item.carbs,
    ...(unit === 'g' ? {} : { unit }),
  };
}

async function count(words: string[], options: CatalogOptions): Promise<void> {
  const { openCatalog } = await import('../open-catalog');
  const { readMealLine } = await import('@carb-diary/foods/meal-line/read-line');
  const fibreInCarbs = fibreInCarbsOf(options);
  const context = { catalog: await openCatalog(options), language: options.lang, american: fibreInCarbs };
  const format = new Format(options.lang);
  const print = (figure: string, text: string): void =>
    console.log(`${figure.padStart(8)}  ${printable(text)}`);

  for await (const line of inputLines(words)) {
    const parts = readMealLine(line, context);
    const counted = countedParts(parts, fibreInCarbs);
    const unsettled = parts.filter((part) => part.status === 'unsettled');
    const total = totalCarbs(counted.map(({ item }) => item));
    if (options.json) {
      const unresolved = unsettled.map(({ text }) => text);
      console.log(JSON.stringify({ items: counted.map(flatItem), unresolved, total }));
      continue;
    }
    if (words.length === 0) console.log(`# ${printable(line)}`);
    for (const { item } of counted) {
      const what = item.kind === 'food' ? `${item.name} · ${format.quantity(item)}` : item.name;
      print(format.carbs(item.carbs), what || format.words.directCarbs);
    }
    for (const { text, reason, others } of unsettled) {
      const choices = reason === 'unsureFood' ? others.slice(0, 3).map(({ food }) => food.name) : [];
      print('?', `${text}: ${REASONS[reason]} ${choices.join(' / ')}`.trimEnd());
    }
    print(format.carbs(total), unsettled.length > 0 ? 'Total so far, without the parts marked ?' : 'Total');
  }
}

export function registerCount(program: Command): void {
  withCatalogOptions(program.command('count'))
    .description("count a meal's carbohydrate, as the app's meal line does")
    .argument('[line...]', 'without one, each line of standard input is a meal')
    .action(count);
}
