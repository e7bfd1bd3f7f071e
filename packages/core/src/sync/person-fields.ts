import { LIMITS } from '../records/limits';
import { MEAL_TYPES } from '../records/meal';
import type { Person } from '../records/person';
import { versionId, type Lineage, type Version } from './entry';

// Two parents often change different things of one person. Each version says which edits each of its
// fields has been through, so a field that only one side has changed needs no question.

const SETTINGS = ['name', 'color', 'fibreInCarbs', 'exchangeGrams', 'birthYear', 'region'] as const;
const PIN = 'pin:';

/** Each setting, each target and each pin is a field. A food that is not pinned has no value. */
function fieldsOf(person: Person): Map<string, unknown> {
  return new Map<string, unknown>([
    ...SETTINGS.map((setting) => [setting, person[setting]] as const),
    ...MEAL_TYPES.map((type) => [type, person.targets[type]] as const),
    ...person.pinnedFoodIds.map((id) => [PIN + id, true] as const),
  ]);
}

function withFields(person: Person, fields: ReadonlyMap<string, unknown>): Person {
  const pick = (names: readonly string[]): object =>
    Object.fromEntries(names.map((name) => [name, fields.get(name)]));
  const pins = [...fields].flatMap(([name, value]) =>
    name.startsWith(PIN) && value ? name.slice(PIN.length) : [],
  );
  return {
    ...person,
    ...pick(SETTINGS),
    targets: { ...person.targets, ...pick(MEAL_TYPES) },
    pinnedFoodIds: pins.slice(0, LIMITS.pinnedFoods),
  };
}

interface Side extends Lineage {
  person: Person;
  fields: Map<string, unknown>;
}

function sidesOf(versions: readonly Version[]): Side[] {
  return versions.flatMap((version) => {
    const { record, lineage = { origins: [versionId(version)], edits: {} } } = version;
    return record?.kind === 'person' ? { ...lineage, person: record, fields: fieldsOf(record) } : [];
  });
}

function editsOf({ edits }: Lineage, field: string): Map<string, number> {
  return new Map(Object.entries(edits[field] ?? {}));
}

/** Whether `a` has been through every edit of the field that `b` has. */
function follows(a: Lineage, b: Lineage, field: string): boolean {
  const known = editsOf(a, field);
  return (
    b.origins.every((origin) => a.origins.includes(origin)) &&
    [...editsOf(b, field)].every(([writer, counter]) => (known.get(writer) ?? 0) >= counter)
  );
}

/** The field's values that no side has knowingly changed. More than one is a clash. */
function standingValues(sides: readonly Side[], field: string): unknown[] {
  const isBehind = (side: Side): boolean =>
    sides.some((other) => follows(other, side, field) && !follows(side, other, field));
  return [...new Set(sides.filter((side) => !isBehind(side)).map(({ fields }) => fields.get(field)))];
}

function fieldNames(sides: readonly Side[]): string[] {
  return [...new Set(sides.flatMap(({ fields }) => [...fields.keys()]))];
}

/** The version with the lineage that it has when made on `parents`. Only an edit of a person has one. */
export function withLineage(version: Version, parents: readonly Version[]): Version {
  const [own] = sidesOf([version]);
  const sides = sidesOf(parents);
  if (!own || sides.length === 0) return version;
  const edits: Lineage['edits'] = {};
  const edited = sides.flatMap((side) => Object.keys(side.edits));
  for (const field of new Set([...fieldNames([own, ...sides]), ...edited])) {
    const counters = new Map<string, number>();
    for (const [writer, counter] of sides.flatMap((side) => [...editsOf(side, field)])) {
      counters.set(writer, Math.max(counter, counters.get(writer) ?? 0));
    }
    const isChanged = standingValues(sides, field).some((value) => value !== own.fields.get(field));
    if (isChanged) counters.set(version.writer, version.counter);
    if (counters.size > 0) edits[field] = Object.fromEntries(counters);
  }
  return { ...version, lineage: { origins: [...new Set(sides.flatMap(({ origins }) => origins))], edits } };
}

/** All else that a person holds. It may be a newer app's, whose rules for combining are not known here. */
function restOf({ person }: Side): string {
  return JSON.stringify({ ...withFields(person, new Map()), updatedAt: undefined });
}

/** The person with every version's changes. Null when two of them gave one field different values. */
export function withAllChanges(versions: readonly Version[]): Person | null {
  const sides = sidesOf(versions);
  const [winner] = sides;
  if (!winner || sides.some((side) => restOf(side) !== restOf(winner))) return null;
  const fields = new Map<string, unknown>();
  for (const field of fieldNames(sides)) {
    const values = standingValues(sides, field);
    // Neither a pin nor the region is worth a question: in doubt a pin stays, and the later region does.
    if (values.length > 1 && field !== 'region' && !field.startsWith(PIN)) return null;
    fields.set(field, values.find(Boolean) ?? values[0]);
  }
  return withFields(winner.person, fields);
}
