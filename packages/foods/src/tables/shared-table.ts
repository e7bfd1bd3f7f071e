import { LIMITS } from '@carb-diary/core/records/limits';
import { LANGUAGES } from '@carb-diary/core/text/language';
import { array, number, object, string } from 'yup';
import { buildIndex, phraseOf } from '../search/word-index';
import { PACK_FORMAT, type Pack } from './pack';

/** How a server hands Ciqual to its devices. */
export const TABLE_PATHS = { status: '/api/tables', ciqual: '/api/tables/ciqual' } as const;

export interface TablesStatus {
  /** Changes whenever the server's table does. Null when it has none. */
  ciqual: string | null;
}

const FIGURE = String.raw`(\d{1,3}(\.\d+)?|traces|< (\d{1,3}([.,]\d*)?|[.,]\d+))`;
const amounts = array(number().required().min(0).max(1000)).required();

export const sentPackSchema = object({
  format: number().required().oneOf([PACK_FORMAT]),
  edition: string().defined().max(10),
  language: string().required().oneOf(LANGUAGES),
  ids: array(
    string()
      .required()
      .matches(/^ciqual-\d{1,9}$/),
  )
    .required()
    .min(1),
  names: array(string().required().max(LIMITS.tableFoodName)).required(),
  categories: string().required().matches(/^\d+$/),
  figures: array(
    string()
      .required()
      .matches(new RegExp(`^${FIGURE}?\\|${FIGURE}(\\|${FIGURE}?){6}$`)),
  ).required(),
  otherCarbs: amounts,
  costs: amounts,
}).test('columns', ({ ids, names, categories, figures, otherCarbs, costs }) =>
  [names, categories, figures, otherCarbs, costs].every((column) => column?.length === ids?.length),
);

/** A whole pack from the columns that were checked, so that nothing unchecked reaches other devices. */
export function receivedPack(columns: ReturnType<typeof sentPackSchema.validateSync>): Pack {
  return {
    ...columns,
    source: 'ciqual',
    fibreInCarbs: false,
    labels: [],
    portions: columns.ids.map(() => []),
    densities: {},
    index: buildIndex(columns.names.map(phraseOf)),
  };
}
