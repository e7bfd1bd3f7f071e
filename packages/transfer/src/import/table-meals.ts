import { totalCarbs } from '@carb-diary/core/counting/carbs';
import { mealTypeAt } from '@carb-diary/core/counting/meal-type';
import { momentAt, wallTime, type Moment } from '@carb-diary/core/records/days';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { Meal, MealType } from '@carb-diary/core/records/meal';
import { RECORD_FORMAT } from '@carb-diary/core/records/record';
import { recordProblem } from '@carb-diary/core/records/record-schemas';
import { inBatches } from '@carb-diary/core/tasks/slices';
import { SOURCE_NAMES, type FileContent, type ReadOptions, type Source } from './diary-file';
import { notCountedNote } from './problem-words';
import type { Entry } from './table-entries';

/** Foods of one group logged within this many minutes of each other were one meal. */
const SITTING_MINUTES = 30;

export const USUAL_TIMES: Record<MealType, string> = {
  breakfast: '08:00',
  lunch: '12:30',
  snack: '16:00',
  dinner: '19:30',
};

function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function isSameSitting(a: Moment, b: Moment): boolean {
  return Math.abs(minutesOf(wallTime(a)) - minutesOf(wallTime(b))) <= SITTING_MINUTES;
}

/** Splits a group where its times are far apart, as a day's snacks are. Rows with no time join the first. */
function sittingsOf(entries: readonly Entry[]): Entry[][] {
  const sittings: Entry[][] = [[]];
  let last: number | null = null;
  const inOrder = [...entries].sort((a, b) => minutesOf(a.time ?? '00:00') - minutesOf(b.time ?? '00:00'));
  for (const entry of inOrder) {
    const minutes: number | null = entry.time === null ? last : minutesOf(entry.time);
    if (last !== null && minutes !== null && minutes - last > SITTING_MINUTES) sittings.push([]);
    sittings[entry.time === null ? 0 : sittings.length - 1]?.push(entry);
    last = minutes;
  }
  return sittings;
}

/** The file's exact instant is kept only while it agrees with the date and time, which a user may have edited. */
function momentOfEntry({ day, offsetMinutes, eatenAt = '' }: Entry, time: string): Moment {
  const moment = momentAt(day, time, offsetMinutes);
  const later = Date.parse(eatenAt) - Date.parse(moment.eatenAt);
  return later > 0 && later < 60_000 ? { ...moment, eatenAt: new Date(eatenAt).toISOString() } : moment;
}

/** What a meal with no id of its own goes by: its group, and its place there from 0. */
export function placeId(group: string, place: number): string {
  return `${group} ${place}`;
}

/** Makes meals of a table's entries, a group at a time. */
export class MealAssembler {
  private readonly usedIds = new Set<string>();

  constructor(
    private readonly source: Source,
    private readonly options: ReadOptions,
    private readonly content: FileContent,
  ) {}

  /** `key` holds no row number and no figure, so a later or re-saved export gives the same one. */
  addGroup(key: string, entries: readonly Entry[]): void {
    const parts = sittingsOf(entries).flatMap((sitting) => inBatches(sitting, LIMITS.itemsPerMeal));
    parts.forEach((part, index) => this.addMeal(`${this.source} ${key}`, index, part));
  }

  private addMeal(group: string, place: number, entries: readonly Entry[]): void {
    const items = entries.flatMap(({ item }, index) => (item ? [{ ...item, id: `item-${index + 1}` }] : []));
    const first = entries.find((entry) => entry.time !== null) ?? entries[0];
    if (!first || items.length === 0) return;
    const { row, id, time, type } = first;
    const unsorted = first.unsorted ?? (type === null && time === null);
    const moment = momentOfEntry(first, time ?? USUAL_TIMES[type ?? 'snack']);
    const meal: Meal = {
      kind: 'meal',
      id: 'unplaced',
      personId: 'unplaced',
      format: RECORD_FORMAT,
      updatedAt: this.options.now.toISOString(),
      ...moment,
      ...(unsorted ? { type: 'snack', unsorted } : { type: type ?? mealTypeAt(moment) }),
      items,
      totalCarbs: totalCarbs(items),
      note: this.noteOf(row, entries),
      hypo: first.hypo ?? false,
      fibreInCarbs: first.fibreInCarbs,
      deviceId: 'import',
      deviceName: first.deviceName ?? SOURCE_NAMES[this.source],
    };
    const fault = recordProblem(meal);
    if (fault)
      return void this.content.problems.push({ row, fault: { code: 'badRecord', value: fault.path } });
    const ownId = id !== undefined && !this.usedIds.has(id);
    if (ownId) this.usedIds.add(id);
    if (time === null) this.content.untimed += 1;
    this.content.records.push({
      row,
      ownId,
      group: ownId ? undefined : group,
      record: { ...meal, id: ownId ? id : placeId(group, place), personId: first.owner },
    });
  }

  private noteOf(row: number, entries: readonly Entry[]): string | null {
    const missing = entries.filter((entry) => entry.item === null).map((entry) => entry.food);
    const warning = missing.length > 0 ? [notCountedNote(missing, this.options.language)] : [];
    const notes = new Set([...warning, ...entries.flatMap((entry) => entry.notes)].filter(Boolean));
    const note = [...notes].join('\n');
    if (note.length > LIMITS.note)
      this.content.problems.push({ row, fault: { code: 'shortened', value: note } });
    return note.slice(0, LIMITS.note) || null;
  }
}
