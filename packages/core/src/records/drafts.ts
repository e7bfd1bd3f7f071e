import { totalCarbs } from '../counting/carbs';
import { recounted } from '../counting/items';
import { mealTypeAt } from '../counting/meal-type';
import { momentOf, type Moment } from './days';
import type { Draft, EditableFields, Meal, MealType } from './meal';
import type { Person } from './person';
import type { NewId, Unstamped } from './record';

export interface Device {
  id: string;
  name: string;
}

export type OpenDraft = Unstamped<Draft>;

/** Every function below takes the editable fields from here, so none can forget a new one. */
const BLANK_MEAL: EditableFields = { items: [], note: null, hypo: false };

const BLANK_DRAFT = { ...BLANK_MEAL, type: null, moment: null, line: '' };

function fieldsOf<From, Key extends keyof From>(from: From, blank: Record<Key, unknown>): Pick<From, Key> {
  return Object.fromEntries(Object.keys(blank).map((key) => [key, from[key as Key]])) as Pick<From, Key>;
}

/** All that was entered in a draft, to carry on with in another. */
export function draftContent(draft: OpenDraft): Pick<OpenDraft, keyof typeof BLANK_DRAFT> {
  return fieldsOf(draft, BLANK_DRAFT);
}

export function newDraft(
  person: Pick<Person, 'id' | 'fibreInCarbs'>,
  device: Device,
  newId: NewId,
  now: Date,
): OpenDraft {
  return {
    kind: 'draft',
    id: newId(),
    mealId: newId(),
    editsVersion: null,
    personId: person.id,
    ...BLANK_DRAFT,
    fibreInCarbs: person.fibreInCarbs,
    deviceId: device.id,
    deviceName: device.name,
    startedAt: now.toISOString(),
  };
}

/** A draft that edits a saved meal, with that meal's snapshots and convention. */
export function draftEditing(meal: Meal, device: Device, newId: NewId, now: Date): OpenDraft {
  const { personId, fibreInCarbs, type, eatenAt, day, offsetMinutes } = meal;
  return {
    ...newDraft({ id: personId, fibreInCarbs }, device, newId, now),
    mealId: meal.id,
    editsVersion: meal.updatedAt,
    moment: { eatenAt, day, offsetMinutes },
    type,
    ...fieldsOf(meal, BLANK_MEAL),
  };
}

export function draftMoment(draft: OpenDraft, now: Date): Moment {
  return draft.moment ?? momentOf(now);
}

export function draftType(draft: OpenDraft, now: Date): MealType {
  return draft.type ?? mealTypeAt(draftMoment(draft, now));
}

/** `edited` is the meal as now stored: it keeps the device that logged it and any newer app's fields. */
export function mealFromDraft(draft: OpenDraft, now: Date, edited: Meal | null = null): Unstamped<Meal> {
  const note = draft.note?.trim() ?? '';
  return {
    deviceId: draft.deviceId,
    deviceName: draft.deviceName,
    ...edited,
    ...(draft.editsVersion === null ? {} : { updatedAt: draft.editsVersion }),
    ...draftMoment(draft, now),
    kind: 'meal',
    id: draft.mealId,
    personId: draft.personId,
    type: draftType(draft, now),
    ...fieldsOf(draft, BLANK_MEAL),
    totalCarbs: totalCarbs(draft.items),
    note: note === '' ? null : note,
    fibreInCarbs: draft.fibreInCarbs,
  };
}

export function isEmptyDraft({ items, line, note }: OpenDraft): boolean {
  return items.length === 0 && line.trim() === '' && !note;
}

/** Ready for the next meal. A device reuses its draft, so that saving leaves no tombstone behind. */
export function emptied(draft: OpenDraft, newId: NewId): OpenDraft {
  return { ...draft, ...BLANK_DRAFT, mealId: newId() };
}

const CHOICES_KEPT_MS = 2 * 3_600_000;

export const NO_CHOICES = { type: null, moment: null, hypo: false } as const;

const isOld = ({ startedAt }: OpenDraft, now: Date): boolean =>
  now.getTime() - Date.parse(startedAt) > CHOICES_KEPT_MS;

/** A type, time or hypo mark chosen for a meal that was never begun must not pass to a later one. */
export function hasStaleChoices(draft: OpenDraft, now: Date): boolean {
  const chosen = draft.type !== null || draft.moment !== null || draft.hypo;
  return chosen && isEmptyDraft(draft) && isOld(draft, now);
}

/** The draft holding another meal. What that meal leaves open stays as chosen, unless the draft was abandoned. */
export function replacedBy(
  draft: OpenDraft,
  meal: Pick<OpenDraft, 'items' | 'type' | 'moment' | 'hypo'>,
  now: Date,
): OpenDraft {
  const empty = isEmptyDraft(draft);
  const chosen = !empty && isOld(draft, now) ? NO_CHOICES : draft;
  return {
    ...draft,
    ...BLANK_DRAFT,
    items: meal.items,
    type: meal.type ?? (meal.moment ? null : chosen.type),
    moment: meal.moment ?? chosen.moment,
    hypo: meal.hypo || (empty && draft.hypo),
    startedAt: now.toISOString(),
  };
}

/** A new meal follows the person's convention until it is saved; an edit keeps its meal's. */
export function inConvention(draft: OpenDraft, fibreInCarbs: boolean): OpenDraft {
  if (draft.editsVersion !== null || draft.fibreInCarbs === fibreInCarbs) return draft;
  return { ...draft, fibreInCarbs, items: draft.items.map((item) => recounted(item, fibreInCarbs)) };
}

/** The person's target for this meal. A hypo treatment has none. */
export function draftTarget(draft: OpenDraft, { targets }: Person, now: Date): number | null {
  return draft.hypo ? null : targets[draftType(draft, now)];
}
