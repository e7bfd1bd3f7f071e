import { isArticle } from './amount';
import type { ItemReader, ReadContext } from './guess';
import { queryOf } from './likely/query';
import { namedFood } from './read-item';
import { textOf } from './read-name';
import { sentenceWords } from './sentence-words';
import type { TypedItem } from './split-line';
import { asWords } from './tokens';

/** Words that say what the food before them is like: "frosted", "reduced fat", "a fruit flavor". */
const ONLY_DESCRIBES =
  /^(\w{3,}[^e]ed|(low|reduced) (fat|sodium)|skin|caffeine)$|\b(flavou?r|variety|coating|crust|filling|vitamin \w)$/;

function isRemark(item: TypedItem, context: ReadContext): boolean {
  const { amount, name, rate } = item;
  if (rate || (amount && !isArticle(amount) && !amount.vague) || name.some(({ type }) => type === 'denied'))
    return false;
  if (name.length === 0) return item.aside.length > 0 || item.peel !== undefined || amount !== undefined;
  if (item.link !== 'apart' && ONLY_DESCRIBES.test(name.map(({ word }) => word).join(' '))) return true;
  const { terms } = queryOf([textOf(name)], '', context.catalog, context.lineLanguage);
  // "A dessert" and "a drink" name no food, and yet something was eaten.
  const something = terms.some(
    ({ strong, word }) => strong || /^(dessert|drink|snack|meal|side|boisson|plat|entree|starter)/.test(word),
  );
  const occasion = amount && sentenceWords(context.lineLanguage).occasions(asWords(name), name.length - 1);
  return !something && !occasion && !namedFood(item, context).choice;
}

/**
 * The items with each one that names no food made a remark on its neighbour, which is then only proposed.
 * A remark with no neighbour stays, and is asked about.
 */
export function withRemarksAttached(items: readonly TypedItem[], reader: ItemReader): TypedItem[] {
  const attached: TypedItem[] = [];
  let waiting: TypedItem | undefined;
  const remarked = (item: TypedItem, remark: TypedItem): TypedItem => ({
    ...item,
    start: Math.min(item.start, remark.start),
    end: Math.max(item.end, remark.end),
    aside: [...item.aside, ...remark.name, ...remark.aside],
    peel: item.peel ?? remark.peel,
  });
  for (const item of items) {
    const last = attached[attached.length - 1];
    if (!reader.recall('remark', [item], () => isRemark(item, reader))) {
      attached.push(waiting ? remarked(item, waiting) : item);
      waiting = undefined;
    } else if (last) attached[attached.length - 1] = remarked(last, item);
    else waiting = waiting ? remarked(waiting, item) : item;
  }
  return waiting ? [waiting] : attached;
}
