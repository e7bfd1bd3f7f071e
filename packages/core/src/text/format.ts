import { round } from '../counting/decimal';
import { isUnsorted } from '../counting/meal-type';
import { dayAsUtcDate, wallClock, type Day, type Moment } from '../records/days';
import type { FoodUnit } from '../records/food';
import type { FoodItem, Meal, MealItem } from '../records/meal';
import type { Language } from './language';
import { WORDS, type Words } from './words';

const NO_BREAK = '\u00a0';

const DAY_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  month: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// Spelt out, since Hermes does not honour `timeStyle` on every phone.
const CLOCK_24 = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
const CLOCK_12 = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' } as const;

export type DayStyle = keyof typeof DAY_STYLES;

/** Writes numbers, amounts and dates the local way. Nothing else turns a figure into text. */
export class Format {
  readonly words: Words;
  private readonly separator: string;
  // Building an Intl formatter is slow on phones, so each is built once, when first needed.
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();

  /** `clock24` is the device's own setting, where it has one. */
  constructor(
    readonly language: Language,
    readonly locale: string = language === 'fr' ? 'fr-FR' : 'en-GB',
    private clock24: boolean | null = null,
  ) {
    this.words = WORDS[language];
    this.separator = (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
  }

  /** With no trailing zeros and no thousands mark, so that it can be typed back as it reads. */
  number(value: number, maxDecimals = 1): string {
    return String(round(value, maxDecimals)).replace('.', this.separator);
  }

  /** A count of carbohydrate without its unit: "90.0", and a plain "0" for none. */
  carbFigure(grams: number): string {
    const rounded = round(grams, 1);
    return rounded === 0 ? '0' : rounded.toFixed(1).replace('.', this.separator);
  }

  /** "90.0 g" */
  carbs(grams: number): string {
    return `${this.carbFigure(grams)}${NO_BREAK}g`;
  }

  /** "60 g": a target, a difference or a nutrient. */
  grams(value: number, maxDecimals = 1): string {
    return `${this.number(value, maxDecimals)}${NO_BREAK}g`;
  }

  /** "150 g", "330 ml" or "2 servings" */
  amount(value: number, unit: FoodUnit): string {
    if (unit !== 'serving') return `${this.number(value)}${NO_BREAK}${unit}`;
    return `${this.number(value, 2)}${NO_BREAK}${this.words.servings(value)}`;
  }

  /** "1 slice" or "2 × slice": a label is free text, so it has no plural. */
  portion(count: number, label: string): string {
    return count === 1 ? `1${NO_BREAK}${label}` : `${this.number(count, 2)}${NO_BREAK}×${NO_BREAK}${label}`;
  }

  /** What was served, as typed and always with the weight: "2 × slice · 60 g". */
  quantity({
    measure,
    count,
    served,
    basis,
  }: Pick<FoodItem, 'measure' | 'count' | 'served' | 'basis'>): string {
    const amount = this.amount(served, basis.unit);
    const typed = `${this.number(count, 2)}${NO_BREAK}`;
    switch (measure.kind) {
      case 'unit':
        return amount;
      case 'portion':
        return `${this.portion(count, measure.label ?? '')} · ${measure.estimate ? '~' : ''}${amount}`;
      case 'whole':
        return `${typed}g ${this.words.weighedWhole} · ${amount}`;
      case 'floz':
        return `${typed}fl${NO_BREAK}oz · ${amount}`;
      case 'oz':
      case 'ml':
        return `${typed}${measure.kind} · ${amount}`;
    }
  }

  itemName(item: MealItem): string {
    return item.name === '' ? this.words.directCarbs : item.name;
  }

  mealTitle(meal: Pick<Meal, 'type' | 'hypo' | 'unsorted'>): string {
    if (meal.hypo) return this.words.hypo;
    return isUnsorted(meal) ? this.words.unsorted : this.words.mealType[meal.type];
  }

  day(day: Day, style: DayStyle): string {
    return this.inUtc(style, DAY_STYLES[style]).format(dayAsUtcDate(day));
  }

  /** As the clock read where the meal was logged. */
  time(moment: Moment): string {
    this.clock24 ??= !new Intl.DateTimeFormat(this.locale, { hour: 'numeric' }).resolvedOptions().hour12;
    const clock = this.language === 'fr' || this.clock24 ? CLOCK_24 : CLOCK_12;
    return this.inUtc('time', clock).format(wallClock(moment));
  }

  private inUtc(key: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const format =
      this.dateFormats.get(key) ?? new Intl.DateTimeFormat(this.locale, { ...options, timeZone: 'UTC' });
    this.dateFormats.set(key, format);
    return format;
  }
}
