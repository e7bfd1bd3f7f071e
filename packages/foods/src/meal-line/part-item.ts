import { directItem, foodItem, snapshotOf } from '@carb-diary/core/counting/items';
import type { MealItem } from '@carb-diary/core/records/meal';
import type { LinePart } from './line-part';

/** What a part counts as, or would once its proposal is accepted. Null when it has no proposal. */
export function itemOfPart(part: LinePart, id: string, fibreInCarbs: boolean): MealItem | null {
  if (part.status === 'direct') return directItem(id, part.grams, part.name);
  if (part.status === 'food') {
    const item = foodItem(id, snapshotOf(part.food), part.quantity, fibreInCarbs);
    return part.minor ? { ...item, leeway: part.leeway } : item;
  }
  const { proposal, figure, words: typed } = part;
  if (figure) return { ...directItem(id, figure.grams, figure.name), typed };
  if (proposal) return { ...foodItem(id, snapshotOf(proposal.food), proposal.quantity, fibreInCarbs), typed };
  return null;
}
