import { scale } from '@carb-diary/core/counting/decimal';
import { excessOverCarbs, excessOverWeight, nutrientCeiling } from '@carb-diary/core/forms/food-form-schema';
import { numberText, parseNutrient } from '@carb-diary/core/forms/food-form-values';
import { NUTRIENTS, type Nutrient, type Nutrition } from '@carb-diary/core/records/food';
import { fold } from '@carb-diary/core/text/fold';
import { readFigures, type Figure } from '../tables/pack';
import type { FigureColumn } from './columns';
import { RowError } from './problems';

export type FigureColumns = Partial<Record<Nutrient, FigureColumn>>;

const UNKNOWN = /^([-–—?]*|n[./]?[acd]\.?|#n\/a|null|unknown|inconnue?)$/;
const TRACES = /^(traces?|tr\.?)$/;

/** Writes out "1.75E+01", as programs export numbers. Other text is left for the number's own rules. */
export function withoutExponent(text: string): string {
  return /^\d([.,]\d+)?e[+-]\d\d$/i.test(text) ? numberText(Number(text.replace(',', '.')), 'en') : text;
}

function readFigure(cell: string, nutrient: Nutrient, column: FigureColumn): Figure {
  const text = fold(cell).replace(/\s+/g, ' ');
  if (UNKNOWN.test(text)) return null;
  if (TRACES.test(text)) return 'traces';
  const below = text.startsWith('<');
  // A cell may repeat its column's unit. In any other it is not a number of this column.
  const ownUnit =
    nutrient === 'kcal' ? (column.over === 1 ? 'kcal' : 'kj') : column.over === 1 ? 'gr?|%' : 'mg';
  const digits = withoutExponent(text.replace(new RegExp(`^[<'] ?| ?(${ownUnit})$`, 'g'), ''));
  const { value, problem } = parseNutrient(column.over === 1 ? nutrient : 'kcal', digits);
  if (problem) {
    const code = problem === 'ambiguous' ? problem : 'notANumber';
    throw new RowError({ code, column: column.header, value: cell });
  }
  if (column.by === column.over) return below ? `< ${digits}` : value;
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
): Record<Nutrient, Figure> {
  const figures = {} as Record<Nutrient, Figure>;
  for (const nutrient of NUTRIENTS) {
    const column = columns[nutrient];
    figures[nutrient] = column ? readFigure(cells[column.at] ?? '', nutrient, column) : null;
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
