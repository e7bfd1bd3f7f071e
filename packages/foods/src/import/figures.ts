import { scale } from '@carb-diary/core/counting/decimal';
import { excessOverCarbs, excessOverWeight, nutrientCeiling } from '@carb-diary/core/forms/food-form-schema';
import { NUTRIENTS, type Nutrient, type Nutrition } from '@carb-diary/core/records/food';
import { fold } from '@carb-diary/core/text/fold';
import { cellNumber, type DecimalMark } from '../sheets/cell-number';
import { readFigures, type Figure } from '../tables/pack';
import type { FigureColumn } from './columns';
import { RowError } from './problems';

export type FigureColumns = Partial<Record<Nutrient, FigureColumn>>;

const TRACES = /^(traces?|tr\.?)$/;

/** A cell may repeat its column's unit. In any other unit it is not a number of this column. */
function ownUnit(nutrient: Nutrient, { over }: FigureColumn): RegExp {
  if (nutrient === 'kcal') return over === 1 ? / ?kcal$/ : / ?kj$/;
  return over === 1 ? / ?(gr?|%)$/ : / ?mg$/;
}

function readFigure(
  cell: string,
  nutrient: Nutrient,
  column: FigureColumn,
  mark: DecimalMark | null,
): Figure {
  const text = fold(cell).replace(/\s+/g, ' ');
  if (TRACES.test(text)) return 'traces';
  const below = text.startsWith('<');
  const digits = text.replace(/^< ?/, '');
  const unit = ownUnit(nutrient, column);
  const belowThousand = nutrient !== 'kcal' && column.over === 1;
  const { value, problem } = cellNumber(digits, { mark, unit, belowThousand });
  if (problem) throw new RowError({ code: problem, column: column.header, value: cell });
  if (value === null) return null;
  // A bound is shown as the table wrote it, provided that it is a plain decimal.
  const bound = /^\d+([.,]\d+)?$/.test(digits) && value < 1000 ? digits : value;
  if (column.by === column.over) return below ? `< ${bound}` : value;
  const converted = scale(value, column.by, column.over, nutrient === 'kcal' ? 0 : 4);
  return below ? `< ${converted}` : converted;
}

/** Tables round each figure apart, and measure some by different methods. Per 100 g. */
const PUBLISHED_SLACK = 5;

/** A row's figures. Throws a `RowError` unless they can be those of a real food. */
export function rowFigures(
  cells: readonly string[],
  columns: FigureColumns,
  basis: Pick<Nutrition, 'per' | 'unit' | 'fibreInCarbs'>,
  mark: DecimalMark | null = null,
): Record<Nutrient, Figure> {
  const figures = {} as Record<Nutrient, Figure>;
  for (const nutrient of NUTRIENTS) {
    const column = columns[nutrient];
    figures[nutrient] = column ? readFigure(cells[column.at] ?? '', nutrient, column, mark) : null;
  }
  if (figures.carbs === null) throw new RowError({ code: 'noCarbs' });

  const { nutrition } = readFigures(figures, basis);
  for (const nutrient of NUTRIENTS) {
    const column = columns[nutrient];
    if (column && (nutrition[nutrient] ?? 0) > nutrientCeiling(basis, nutrient)) {
      throw new RowError({ code: 'tooLarge', column: column.header, value: cells[column.at] ?? '' });
    }
  }
  const slack = basis.unit === 'serving' ? 1 : (PUBLISHED_SLACK * basis.per) / 100;
  if (excessOverCarbs(nutrition, 'sugars') > slack) throw new RowError({ code: 'sugarsOverCarbs' });
  if (excessOverCarbs(nutrition, 'fibre') > slack / PUBLISHED_SLACK)
    throw new RowError({ code: 'fibreOverCarbs' });
  if (excessOverWeight(nutrition) > slack) throw new RowError({ code: 'sumOverWeight' });
  return figures;
}
