import { PORTION_KINDS } from '@carb-diary/core/records/food';
import { LIMITS } from '@carb-diary/core/records/limits';
import { LANGUAGES } from '@carb-diary/core/text/language';
import { array, mixed, number, object, string, type Schema } from 'yup';
import { buildIndex, phraseOf } from '../search/word-index';
import type { TableDefinition } from './definition';
import { PACK_FORMAT, type Pack } from './pack';

type Measures = Pick<Pack, 'labels' | 'portions' | 'densities'>;
/** What a device sends of a pack. A table with no portions may leave out its measures. */
export type SentPack = Omit<Pack, 'source' | 'fibreInCarbs' | 'index' | keyof Measures> & Partial<Measures>;

const FIGURE = String.raw`(\d{1,3}(\.\d+)?|traces|< (\d{1,3}([.,]\d*)?|[.,]\d+))`;
const MAX_DENSITY = 3;
const amounts = array(number().required().min(0).max(1000)).required();
const name = string().required().max(LIMITS.tableFoodName);

function isDensities(value: unknown): value is Pack['densities'] {
  if (typeof value !== 'object' || value === null) return false;
  return Object.values(value).every((one) => typeof one === 'number' && one > 0 && one <= MAX_DENSITY);
}

function isPortions(value: unknown): value is Pack['portions'] {
  const isSize = (one: unknown, at: number): boolean =>
    typeof one === 'number' && (at % 2 === 0 ? Number.isInteger(one) : one > 0 && one <= LIMITS.maxAmount);
  const isPairs = (row: unknown): boolean => Array.isArray(row) && row.length % 2 === 0 && row.every(isSize);
  return Array.isArray(value) && value.every(isPairs);
}

export function sentPackSchema(table: TableDefinition): Schema<SentPack> {
  const prefix = `${table.id}-`;
  const isOwnId = (id = ''): boolean => id.startsWith(prefix) && table.code.test(id.slice(prefix.length));
  return object({
    format: number().required().oneOf([PACK_FORMAT]),
    edition: string().defined().max(10),
    language: string().required().oneOf(LANGUAGES),
    ids: array(string().required().test('id', isOwnId)).required().min(1),
    names: array(name).required(),
    categories: string().required().matches(/^\d+$/),
    figures: array(
      string()
        .required()
        .matches(new RegExp(`^${FIGURE}?\\|${FIGURE}(\\|${FIGURE}?){6}$`)),
    ).required(),
    otherCarbs: amounts,
    costs: amounts,
    labels: array(object({ en: name, fr: name, kind: string().oneOf(PORTION_KINDS) }).required()),
    portions: mixed(isPortions),
    densities: mixed(isDensities),
  }).test('columns', ({ ids, names, categories, figures, otherCarbs, costs, portions = ids }) =>
    [names, categories, figures, otherCarbs, costs, portions].every(
      (column) => column?.length === ids?.length,
    ),
  );
}

/** A whole pack from the columns that were checked, so that nothing unchecked reaches other devices. */
export function receivedPack(table: TableDefinition, sent: SentPack): Pack {
  return {
    ...sent,
    source: table.id,
    fibreInCarbs: table.fibreInCarbs,
    labels: sent.labels ?? [],
    portions: sent.portions ?? sent.ids.map(() => []),
    densities: sent.densities ?? {},
    index: buildIndex(sent.names.map(phraseOf)),
  };
}
