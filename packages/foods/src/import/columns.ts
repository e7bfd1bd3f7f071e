import type { Nutrient } from '@carb-diary/core/records/food';
import { fold } from '@carb-diary/core/text/fold';
import { GRAM, MILLILITRE, unitNamed, unitPattern } from '../words/units';

/** What a column's figures are given for. */
export type Basis = { amount: number; unit: 'g' | 'ml' } | 'portion';

export interface FigureColumn {
  at: number;
  header: string;
  /** The header folded, with its punctuation as spaces. */
  words: string;
  /** Null when the header does not say. */
  basis: Basis | null;
  /** The figure is `cell × by ÷ over`: from kJ, milligrams or sodium. */
  by: number;
  over: number;
}

export function headerWords(header: string): string {
  return fold(header.replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
    .replace(/\//g, ' per ')
    .replace(/(\d)[.,](\d)/g, '$1·$2')
    .replace(/([a-z])(\d)|(\d)([a-z])/g, '$1$3 $2$4')
    .replace(/[^a-z\d%·]+/g, ' ')
    .trim();
}

const WEIGHT_OR_VOLUME = new RegExp(`\\b(\\d+(?:·\\d+)?) (${unitPattern(GRAM, MILLILITRE)})\\b`);

export function basisIn(words: string): Basis | null {
  const [, amount, unit = ''] = WEIGHT_OR_VOLUME.exec(words) ?? [];
  const size = Number(amount?.replace('·', '.'));
  if (size > 0) return { amount: size, unit: (unitNamed(unit) ?? GRAM).base };
  if (/\b100\b|%/.test(words)) return { amount: 100, unit: 'g' };
  return /\b(portion|serving)s?\b|\b(per|par|pour) (?!(g|kcal|kj|difference)\b)/.test(words)
    ? 'portion'
    : null;
}

const LEAD = `^(?:(?:dont|of which|total|teneur en|dietary|net|available|${unitPattern(GRAM)}|de|of) )*`;
const starts = (names: string): RegExp => new RegExp(`${LEAD}(?:${names})\\b`);

const NUTRIENT_HEADERS: Record<Nutrient, RegExp> = {
  carbs: starts('glucides?|gluc|carbs?|carbohydrates?|cho|hdc|hydrates? de carbone'),
  sugars: starts('sucres?|sugars?'),
  polyols: starts('polyols?|sugar alcohols?'),
  fibre: starts('fibres?|fibers?'),
  protein: starts('proteines?|proteins?|protides?'),
  fat: starts('lipides?|lipids?|fats?|matieres? grasses?|graisses?'),
  salt: starts('sel|salt|sodium'),
  kcal: starts('energie|energy|calories?|kcal|kj|valeur energetique'),
};

/** Headers that begin like a nutrient's and hold something else. */
const OTHER_FIGURE =
  /\b(added|ajoutes?|satur\w+|\w*unsatur\w+|\w*insatur\w+|trans|(in)?solubles?|from fat|dv|daily value|ajr|vq|ri|exchanges?|echanges?|choices?|equivalents?|ratio|index|level|niveau|source|complexes?|simples?)\b/;

const KJ_PER_KCAL = 4.184;
const SALT_PER_SODIUM = 2.5;

/** The columns that may hold a nutrient, those that need no conversion first. */
export function figureColumns(headers: readonly string[], nutrient: Nutrient): FigureColumn[] {
  return headers
    .flatMap((header, at): FigureColumn[] => {
      const words = headerWords(header);
      if (!NUTRIENT_HEADERS[nutrient].test(words) || OTHER_FIGURE.test(words)) return [];
      if (nutrient === 'sugars' && NUTRIENT_HEADERS.polyols.test(words)) return [];
      const sodium = starts('sodium').test(words);
      // Sodium is in milligrams unless its header says grams.
      const milligrams = /\bmg\b/.test(words) || (sodium && !/(?<!\d )\bg\b/.test(words));
      const kilojoules = /\bkj\b/.test(words) && !/\bkcal\b/.test(words);
      const over = kilojoules ? KJ_PER_KCAL : milligrams ? 1000 : 1;
      return [{ at, header, words, basis: basisIn(words), by: sodium ? SALT_PER_SODIUM : 1, over }];
    })
    .sort((a, b) => Number(a.by !== a.over) - Number(b.by !== b.over));
}

/** The first column that the earliest pattern fits, or -1. */
export function findColumn(headers: readonly string[], ...patterns: RegExp[]): number {
  const words = headers.map(headerWords);
  return patterns.map((pattern) => words.findIndex((one) => pattern.test(one))).find((at) => at >= 0) ?? -1;
}
