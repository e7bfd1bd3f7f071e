import { derivedId } from '@carb-diary/core/records/derived-id';
import { totalCarbs } from '@carb-diary/core/counting/carbs';
import { recounted } from '@carb-diary/core/counting/items';
import { isUnsorted } from '@carb-diary/core/counting/meal-type';
import { wallTime } from '@carb-diary/core/records/days';
import { LIMITS } from '@carb-diary/core/records/limits';
import type { Meal } from '@carb-diary/core/records/meal';
import type { Person } from '@carb-diary/core/records/person';
import type { DiaryRecord } from '@carb-diary/core/records/record';
import { eachInSlices, inBatches, stage, type OnProgress } from '@carb-diary/core/tasks/slices';
import type { RowProblem } from '@carb-diary/foods/import/problems';
import isEqual from 'fast-deep-equal';
import { groupBy } from '../group-by';
import { isLive, lookUp, type Held, type RecordKey, type RecordStore } from '../record-store';
import { OTHER_APPS, type DiaryFile, type FileRecord, type ReadOptions, type Source } from './diary-file';
import { ImportError } from './problems';
import { placesOf, realigned } from './realign';
import { regroupedMeals } from './regrouped';

const BATCH = 80;

export interface Change {
  record: DiaryRecord;
  /** The diary's own version, which this would replace. */
  before: DiaryRecord | null;
  /** Meals of an earlier import that hold the same foods, and go when this is written. */
  displaces?: Meal[];
}

/** What an import would do. Making it changes nothing. */
export interface ImportPlan {
  /** The same for the same file and persons, so that a second run completes the first. */
  importId: string;
  source: Source;
  /** Those whose diaries it goes into. */
  persons: Person[];
  /** Persons come first. */
  additions: Change[];
  /** In the diary already, with other content. They stay as they are unless the user says otherwise. */
  differing: Change[];
  /** How many are in the diary already, just as in the file. */
  known: number;
  /** How many of the additions were once in the diary, and were deleted. */
  returning: number;
  untimed: number;
  /** In order of row. */
  problems: RowProblem[];
}

export interface Answers extends Omit<ReadOptions, 'fibreInCarbs'> {
  /** For each owner's key, the person in the account or to be added to it. */
  persons: ReadonlyMap<string, Person>;
}

export function sameRecord(a: DiaryRecord, b: DiaryRecord): boolean {
  return isEqual(a, { ...b, updatedAt: a.updatedAt });
}

/** A table holds less than a record does, so only what is counted is compared. */
function countsTheSame(held: Meal, read: Meal): boolean {
  const sameConvention = held.fibreInCarbs === read.fibreInCarbs;
  const items = sameConvention ? read.items : read.items.map((item) => recounted(item, held.fibreInCarbs));
  return (
    held.day === read.day &&
    held.type === read.type &&
    isUnsorted(held) === isUnsorted(read) &&
    held.hypo === read.hypo &&
    held.totalCarbs === totalCarbs(items)
  );
}

function titleOf(record: DiaryRecord): string {
  if (record.kind === 'meal') return `${record.day} ${wallTime(record)}`;
  if (record.kind === 'plan') return `${record.day} ${record.time}`;
  return record.kind === 'draft' ? record.startedAt.slice(0, 10) : record.name;
}

class Planner {
  /** Meals that had to take another id, for the drafts and plans that name them. */
  private readonly mealIds = new Map<string, string>();
  /** Another app's meals, under the ids that they take here. */
  private readonly otherAppMeals = new Map<string, { meal: Meal; row: number; isReturning: boolean }>();

  constructor(
    private readonly plan: ImportPlan,
    private readonly persons: Answers['persons'],
    private readonly store: RecordStore,
  ) {}

  async addGroups(groups: readonly FileRecord[][]): Promise<void> {
    const placed = groups.map((reads) => ({ reads, places: this.placeKeysOf(reads) }));
    const keys = placed.flatMap(({ reads, places }) =>
      places.length > 0 ? places.map(([, key]) => key) : reads.flatMap((read) => this.keysOf(read)),
    );
    const heldAt = await lookUp(this.store, keys);
    for (const { reads, places } of placed) {
      const held = new Map(places.map(([id, key]) => [id, heldAt(key)]));
      for (const read of realigned(reads, held)) this.add(read, heldAt);
    }
  }

  /** A meal that would count some foods a second time is no addition: it differs from the diary. */
  async holdBackRegrouped(): Promise<void> {
    const { plan, otherAppMeals } = this;
    const meals = [...otherAppMeals.values()].map(({ meal }) => meal);
    const regrouped = await regroupedMeals(meals, plan.source, this.store);
    for (const change of plan.differing) change.displaces = regrouped.get(change.record.id);
    plan.additions = plan.additions.filter(({ record }) => {
      const [displaces, read] = [regrouped.get(record.id), otherAppMeals.get(record.id)];
      if (!displaces || !read) return true;
      plan.differing.push({ record, before: null, displaces });
      plan.problems.push({ row: read.row, fault: { code: 'regrouped', value: titleOf(record) } });
      if (read.isReturning) plan.returning -= 1;
      return false;
    });
  }

  /** Empty for a record that has an id of its own. */
  private placeKeysOf(reads: readonly FileRecord[]): [place: string, key: RecordKey][] {
    const [first] = reads;
    if (!first?.group) return [];
    const personId = this.personIdOf(first.record);
    return placesOf(first.group, reads).map((id) => [id, { kind: 'meal', id: derivedId(personId, id) }]);
  }

  /** The ids that the diary may hold a record under: the file's own, and one made for its new person. */
  private keysOf({ record, ownId }: FileRecord): RecordKey[] {
    const { kind, id } = record;
    if (kind === 'food' || kind === 'person') return [{ kind, id }];
    const personId = this.personIdOf(record);
    if (ownId && personId === record.personId) return [{ kind, id }];
    const derived = { kind, id: derivedId(personId, id) };
    return ownId ? [{ kind, id }, derived] : [derived];
  }

  private add(fileRecord: FileRecord, heldAt: (key: RecordKey) => Held): void {
    const { row, record: read } = fileRecord;
    const key = this.chosenKey(read, this.keysOf(fileRecord), heldAt);
    const record = this.placed(read, key.id);
    const held = heldAt(key);
    if (record.kind === 'meal' && OTHER_APPS.includes(this.plan.source))
      this.otherAppMeals.set(record.id, { meal: record, row, isReturning: held === 'removed' });
    // A draft that is gone was saved or discarded since.
    if (isLive(held) ? this.isSame(held, record) : held === 'removed' && record.kind === 'draft') {
      this.plan.known += 1;
    } else if (isLive(held)) {
      this.plan.differing.push({ record, before: held });
      this.plan.problems.push({ row, fault: { code: 'differs', value: titleOf(record) } });
    } else {
      this.plan.additions.push({ record, before: null });
      if (held === 'removed') this.plan.returning += 1;
    }
  }

  /** The file's own id is kept, unless another person's record has it or had it. */
  private chosenKey(
    record: DiaryRecord,
    [own = record, derived]: readonly RecordKey[],
    heldAt: (key: RecordKey) => Held,
  ): RecordKey {
    if (!derived) return own;
    const held = heldAt(own);
    const isTheirs = isLive(held) && 'personId' in held && held.personId === this.personIdOf(record);
    return isTheirs || (held === undefined && heldAt(derived) === undefined) ? own : derived;
  }

  private placed(record: DiaryRecord, id: string): DiaryRecord {
    if (record.kind === 'food' || record.kind === 'person') return record;
    const personId = this.personIdOf(record);
    if (record.kind === 'draft' || record.kind === 'plan') {
      const moved = this.mealIds.get(record.mealId) ?? derivedId(personId, record.mealId);
      return { ...record, id, personId, mealId: personId === record.personId ? record.mealId : moved };
    }
    if (this.plan.source !== 'backup') return { ...record, id, personId, importId: this.plan.importId };
    this.mealIds.set(record.id, id);
    return { ...record, id, personId };
  }

  private isSame(held: DiaryRecord, record: DiaryRecord): boolean {
    // A food that is shared here stays as its administrator has it.
    if (held.kind === 'food' && held.scope === 'shared') return true;
    const isFromTable = this.plan.source !== 'backup' && held.kind === 'meal' && record.kind === 'meal';
    return isFromTable ? countsTheSame(held, record) : sameRecord(held, record);
  }

  private personIdOf(record: DiaryRecord): string {
    const person = 'personId' in record ? this.persons.get(record.personId) : undefined;
    if (!person) throw new Error('Every owner of a file needs a person before it is planned');
    return person.id;
  }
}

export async function planImport(
  file: DiaryFile,
  answers: Answers,
  store: RecordStore,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const persons = [...new Map([...answers.persons.values()].map((person) => [person.id, person])).values()];
  const existing = await store.persons();
  const newPersons = persons.filter(({ id }) => !existing.some((person) => person.id === id));
  if (existing.length + newPersons.length > LIMITS.personsPerAccount) throw new ImportError('tooManyPersons');

  const fibreInCarbs = (key: string): boolean => answers.persons.get(key)?.fibreInCarbs ?? false;
  const { records, problems, untimed } = await file.read(
    { ...answers, fibreInCarbs },
    stage(onProgress, 0, 0.7),
  );
  const ends = [records[0], records.at(-1)].map((end) => end?.record.id ?? '');
  const plan: ImportPlan = {
    importId: derivedId(file.source, records.length, ...ends, ...persons.map(({ id }) => id)),
    source: file.source,
    persons,
    additions: newPersons.map((record) => ({ record, before: null })),
    differing: [],
    known: 0,
    returning: 0,
    untimed,
    problems: [...problems],
  };
  const planner = new Planner(plan, answers.persons, store);
  const groups = [...groupBy(records, (read) => read.group ?? read).values()];
  const planBatch = (batch: FileRecord[][]): Promise<void> => planner.addGroups(batch);
  await eachInSlices(inBatches(groups, BATCH), planBatch, stage(onProgress, 0.7, 1));
  await planner.holdBackRegrouped();
  plan.problems.sort((a, b) => a.row - b.row);
  return plan;
}
