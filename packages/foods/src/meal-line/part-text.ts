import type { Quantity } from '@carb-diary/core/counting/items';
import type { Food } from '@carb-diary/core/records/food';
import type { Catalog } from '../catalog';
import { OF } from './line-words';
import { quantityOf } from './quantity';
import { splitLine, type TypedItem } from './split-line';
import { tokenize } from './tokens';

// What a part's text still says once the user looks for its food by other means.

/** Undefined when the text holds several items, as a dish with its parts does. */
function onlyItem(text: string): TypedItem | undefined {
  const items = splitLine(tokenize(text));
  return items.length === 1 ? items[0] : undefined;
}

/** The food's words as they were typed, without the amount. */
export function typedName(text: string): string {
  const name = onlyItem(text)?.name;
  if (!name) return text;
  const first = name[OF(name, 0)?.next ?? 0];
  return first ? text.slice(first.start, name.at(-1)?.end) : '';
}

/** The typed amount as it applies to a food. Null when there is none, or the food cannot be measured so. */
export function typedQuantity(text: string, food: Food, catalog: Catalog): Quantity | null {
  const item = onlyItem(text);
  if (!item || item.amount?.carbs) return null;
  const quantity = quantityOf(food, item, catalog);
  return typeof quantity === 'string' ? null : quantity;
}
