import { scale } from '@carb-diary/core/counting/decimal';
import { parseTypedNumber } from '@carb-diary/core/forms/typed-number';
import { LIMITS } from '@carb-diary/core/records/limits';
import { fold } from '@carb-diary/core/text/fold';
import { COOKED_WORDS, DRY_WORDS, RAW_WORDS } from '../words/states';
import { GRAM, METRIC_UNITS, unitNamed, unitPattern, type Unit } from '../words/units';

/** What a pack's size or a serving's, typed as free text, says for certain. */
export interface StatedAmount {
  unit: Unit['base'] | null;
  /** Null unless the text gives exactly one metric amount. */
  size: number | null;
  /** The size is that of one of several: "4 x 125 g". */
  oneOfSeveral: boolean;
  /** It speaks of a cooked, uncooked, drained or made-up food. */
  namesState: boolean;
}

const AMOUNT = new RegExp(
  `((?:\\b\\d (?=\\d{3}))?[\\d.,/]*\\d) ?(${unitPattern(...METRIC_UNITS)})s?(?![a-z])`,
  'g',
);
const SEVERAL = /\d ?[x×*] ?\d|[gl] ?[x×*] ?\d/;
const RANGE = /\d ?(-|–|to|a) ?\d[\d.,]* ?[a-z]/;
const US_VOLUME = /fl\.? ?oz/;
const STATE = new RegExp(`\\b(${[...RAW_WORDS, ...DRY_WORDS, ...COOKED_WORDS].join('|')})\\b`);
// Parts of words in English, French, German, Spanish, Italian and Dutch, without accents.
const PREPARATION =
  /cooked|drained|prepared|reconstitu|made up|cuisson|egoutt|prepar[ea]|gekocht|zubereitet|abtropf|cocid|escurrid|\bcott[oaie]\b|\bcrud[oaie]|sgocciol|gekookt|uitlek|bereid/;

/** `computed` is the service's own reading of the text, which must not contradict ours. */
export function statedAmount(typed: string, computed: number | null): StatedAmount {
  const text = fold(typed);
  const amounts = [...text.matchAll(AMOUNT)].map(([, digits = '', name = '']) => {
    const { base: unit, size: factor } = unitNamed(name) ?? GRAM;
    const { value } = parseTypedNumber(digits);
    return { unit, size: value === undefined ? null : scale(value, factor, 1, 3) };
  });
  const [first] = amounts;
  const oneOfSeveral = SEVERAL.test(text);
  const namesState = STATE.test(text) || PREPARATION.test(text);
  if (!first) return { unit: US_VOLUME.test(text) ? 'ml' : null, size: null, oneOfSeveral, namesState };

  const { size } = first;
  const oneUnit = amounts.every(({ unit }) => unit === first.unit);
  const certain =
    size !== null &&
    size >= LIMITS.minAmount &&
    size <= LIMITS.maxAmount &&
    oneUnit &&
    !RANGE.test(text) &&
    amounts.every((amount) => amount.size === size) &&
    (oneOfSeveral || !computed || Math.abs(computed - size) <= size * 0.02);
  return {
    unit: oneUnit ? first.unit : null,
    size: certain && !namesState ? size : null,
    oneOfSeveral,
    namesState,
  };
}
