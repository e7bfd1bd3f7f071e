import type { MealType } from '@carb-diary/core/records/meal';
import { isPlannable } from '@carb-diary/core/records/plan';
import { dayHeading, foldInPlace, weekTitle } from './day-heading';
import { MenuCalendar, type Dated, type MenuDates } from './menu-calendar';
import { COURSE_HEADING, FOOD_HEADING, INSTEAD_HEADING, MEAL_HEADINGS, NOT_A_DISH } from './menu-words';
import { dishChoices, withoutMarks } from './printed-dish';

/** Two months of menus fit several times over. */
export const MENU_CHARACTERS = 20_000;

export interface MenuMeal extends Dated {
  type: MealType;
  /** Each dish, followed by those that are offered instead of it. */
  dishes: string[][];
}

export interface Menu {
  meals: MenuMeal[];
  /** Those that are past, or further ahead than a plan may be. */
  outOfReach: MenuMeal[];
  /** The lines that were not taken for dishes, so that none goes missing unseen. */
  ignored: string[];
  /** A table lost its columns when it was copied, so nothing says which day a dish is for. */
  jumbled: boolean;
}

const CELL_BREAK = /\t|\|/;
const isBareDay = (cell: string): boolean => dayHeading(withoutMarks(cell))?.rest === '';

/** A table with a day to each column is read down each column in turn. Any other cell is a line. */
function inReadingOrder(text: string): string[] {
  const lines: string[] = [];
  let columns: (string[] | null)[] = [];
  const below: string[] = [];
  const endTable = (): void =>
    void lines.push(...columns.flatMap((column) => column ?? []), ...below.splice(0));
  for (const cells of text.split(/\r\n?|\n/).map((line) => line.split(CELL_BREAK))) {
    if (cells.filter(isBareDay).length > 1) {
      endTable();
      columns = cells.map((cell) => (isBareDay(cell) ? [cell] : null));
    } else if (columns.length === 0 || cells.length === 1) below.push(...cells);
    else {
      // Rows may start with their course's name, over which the days' row has no cell.
      const extra = Math.max(0, cells.length - columns.length);
      cells.slice(extra).forEach((cell, at) => columns[at]?.push(cell));
    }
  }
  endTable();
  return lines.map(withoutMarks).filter((line) => /[^\s_=.-]/.test(line));
}

function isJumbled(lines: readonly string[]): boolean {
  const days = lines.map(dayHeading);
  const inOneLine = days.some(
    (day) => day && (dayHeading(day.rest.replace(/^\d+\s+/, ''))?.weekday ?? null) !== null,
  );
  const weekdays = days.flatMap((day, at) => (day && day.weekday !== null ? at : []));
  const inARow = weekdays.length > 2 && weekdays.every((at, place) => at === (weekdays[0] ?? 0) + place);
  return inOneLine || (inARow && weekdays.every((at) => days[at]?.rest === ''));
}

/** The line after a heading, or null when it does not start with that heading. */
function after(line: string, heading: RegExp): string | null {
  const found = heading.exec(foldInPlace(line));
  return found && line.slice(found[0].length);
}

class MenuReader {
  readonly meals: MenuMeal[] = [];
  readonly ignored: string[] = [];
  private readonly calendar: MenuCalendar;
  /** Null in the title that comes before the first day. */
  private dated: Dated | null;
  private type: MealType;
  private isInstead = false;

  constructor(
    dates: MenuDates,
    private readonly usualType: MealType,
    hasDays: boolean,
  ) {
    this.calendar = new MenuCalendar(dates);
    this.dated = hasDays ? null : { day: dates.start, guessed: 'noDate' };
    this.type = usualType;
  }

  read(line: string): void {
    const week = weekTitle(line);
    if (week) return this.calendar.startWeek(week);
    const day = dayHeading(line);
    if (day) {
      this.dated = this.calendar.dayOf(day);
      this.type = this.usualType;
      this.isInstead = false;
    }
    // A day's dishes may share its line, between dashes.
    for (const piece of (day?.rest ?? line).split(/\s[-–•]\s|;/)) this.readDish(piece.trim());
  }

  private readDish(printed: string): void {
    let text = printed;
    for (const [type, heading] of MEAL_HEADINGS) {
      const rest = after(text, heading);
      if (rest !== null) [this.type, text] = [type, rest];
    }
    text = after(text, COURSE_HEADING) ?? after(text, FOOD_HEADING) ?? text;
    const instead = after(text, INSTEAD_HEADING);
    this.isInstead ||= instead !== null;
    text = instead ?? text;
    if (text === '') return;
    const choices = NOT_A_DISH.test(foldInPlace(text)) ? [] : dishChoices(text);
    if (!this.dated || choices.length === 0) return void this.ignored.push(printed);
    const { dishes } = this.mealOf(this.dated);
    const previous = this.isInstead ? dishes.at(-1) : undefined;
    if (previous) previous.push(...choices);
    else dishes.push(choices);
    this.isInstead = false;
  }

  private mealOf(dated: Dated): MenuMeal {
    const known = this.meals.find(({ day, type }) => day === dated.day && type === this.type);
    const meal = known ?? { ...dated, type: this.type, dishes: [] };
    if (!known) this.meals.push(meal);
    return meal;
  }
}

/** A menu as a school prints it, in French or English. Meals that it does not name are of `type`. */
export function readMenu(text: string, dates: MenuDates, type: MealType = 'lunch'): Menu {
  const lines = inReadingOrder(text.normalize('NFC'));
  if (isJumbled(lines)) return { meals: [], outOfReach: [], ignored: [], jumbled: true };
  const reader = new MenuReader(dates, type, lines.some(dayHeading));
  for (const line of lines) reader.read(line);
  const { meals, ignored } = reader;
  return {
    meals: meals.filter(({ day }) => isPlannable(day, dates.today)),
    outOfReach: meals.filter(({ day }) => !isPlannable(day, dates.today)),
    ignored: [...new Set(ignored)],
    jumbled: false,
  };
}
