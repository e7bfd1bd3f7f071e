import { totalCarbs } from '@carb-diary/core/counting/carbs';
import { directItem } from '@carb-diary/core/counting/items';
import { newDraft } from '@carb-diary/core/records/drafts';
import type { Meal } from '@carb-diary/core/records/meal';
import type { DiaryRecord, RecordKind, RecordOf } from '@carb-diary/core/records/record';
import { sampleFood, sampleMeal, samplePerson, samplePlan } from '@carb-diary/samples/records';
import type { Device } from './device';
import type { Dice } from './dice';
import { photoOf, type Model } from './model';

/** What a person does with the app. The model hears of a write only once the app has said "saved". */
export class User {
  constructor(
    private readonly device: Device,
    private readonly model: Model,
    private readonly dice: Dice,
  ) {}

  private async any<Kind extends RecordKind>(kind: Kind): Promise<RecordOf<Kind> | undefined> {
    return this.dice.pick(await this.device.replica.page(kind, null, 1000));
  }

  private newId(prefix: string): string {
    return this.model.newId(this.device.account, prefix);
  }

  private create({ updatedAt, ...put }: DiaryRecord): Promise<void> {
    return this.device.replica.write([{ put }]);
  }

  private newMeal(personId: string, id = this.newId('meal')): Meal {
    const { name } = this.device;
    const items = [directItem(name, this.dice.below(90))];
    const meal = sampleMeal({ id, personId, items, deviceId: name, note: this.model.newMark(this.device) });
    return this.device.older ? meal : Object.assign(meal, { photo: `of ${id}` });
  }

  async addPerson(): Promise<void> {
    await this.create(samplePerson({ id: this.newId('person'), name: this.model.newMark(this.device) }));
  }

  async editPerson(): Promise<void> {
    const person = await this.any('person');
    if (!person) return;
    const change = this.dice.pick([
      { name: this.model.newMark(this.device) },
      { targets: { ...person.targets, lunch: this.dice.below(90) } },
      { pinnedFoodIds: ['bread', 'cake'].filter(() => this.dice.chance(0.5)) },
    ]);
    await this.device.replica.write([{ put: { ...person, ...change } }]);
  }

  async deletePerson(): Promise<void> {
    const person = await this.any('person');
    if (!person) return;
    await this.device.replica.write([{ remove: person }]);
    this.model.deletedPerson(this.device, person.id);
  }

  async logMeals(count: number): Promise<void> {
    const person = await this.any('person');
    if (!person) return this.addPerson();
    const meals = Array.from({ length: count }, () => this.newMeal(person.id));
    await this.device.replica.write(meals.map(({ updatedAt, ...put }) => ({ put })));
    for (const meal of meals) this.model.saved(this.device, meal);
  }

  /** Saves a draft that another device has continued and saved too, as the same meal or as another. */
  async logUnderTakenId(): Promise<void> {
    const person = await this.any('person');
    if (!person) return;
    const type = this.dice.chance(0.5) ? 'lunch' : 'dinner';
    const meal = { ...this.newMeal(person.id, `continued${this.dice.below(2)}`), type } as const;
    await this.create(meal);
    this.model.overwroteOwn(this.device, meal);
    this.model.saved(this.device, meal);
  }

  async openMeal(): Promise<void> {
    // Mostly the same few, so that devices collide.
    const meals = await this.device.replica.page('meal', null, this.dice.chance(0.7) ? 2 : 1000);
    this.device.clearedWhileEditing = false;
    this.device.editing = this.dice.pick(meals) ?? null;
  }

  /** Saves the open meal, however stale it has become, and at times gives it to another person. */
  async saveMeal(): Promise<void> {
    if (!this.device.editing) await this.openMeal();
    const { editing } = this.device;
    this.device.editing = null;
    if (!editing) return;
    const opened = { ...editing, id: await this.device.replica.editedMealId(editing.id, editing.updatedAt) };
    const personId = (this.dice.chance(0.2) && (await this.any('person'))?.id) || opened.personId;
    const meal = { ...opened, personId, note: this.model.newMark(this.device) };
    const { older, replica } = this.device;
    const { photo, ...known } = meal as Meal & { photo?: string };
    // An older app can keep only what its database still holds: a deletion may have come meanwhile.
    const owed = older ? photoOf(await replica.get('meal', meal.id)) : photo;
    await replica.write([{ put: older ? known : meal }]);
    this.model.overwroteOwn(this.device, opened);
    if (this.device.clearedWhileEditing) this.model.mayRemain(opened);
    else this.model.replaced(opened);
    this.model.saved(this.device, known, owed);
  }

  async deleteMeal(): Promise<void> {
    const meal = await this.any('meal');
    if (!meal) return;
    await this.device.replica.write([{ remove: meal }]);
    this.model.replaced(meal);
  }

  async touchDraft(): Promise<void> {
    const person = await this.any('person');
    if (!person) return;
    const { name, replica } = this.device;
    const draft = newDraft(person, { id: name, name }, () => 'draft', new Date(0));
    const line = this.model.newMark(this.device);
    await replica.write([this.dice.chance(0.3) ? { remove: draft } : { put: { ...draft, line } }]);
  }

  /** Plans, changes or deletes one of a few meals, so that devices collide. */
  async touchPlan(): Promise<void> {
    const person = await this.any('person');
    if (!person) return;
    const [id, mealId] = ['plan', 'planned'].map((prefix) => `${prefix}-${person.id}`);
    const plan = samplePlan({ id, mealId, personId: person.id, note: this.model.newMark(this.device) });
    if (this.dice.chance(0.2)) await this.device.replica.write([{ remove: plan }]);
    else await this.create(plan);
  }

  /** Another device may have confirmed the same plan, unknown to this one. */
  async confirmPlan(): Promise<void> {
    const plan = await this.any('plan');
    if (!plan || (await this.device.replica.get('meal', plan.mealId))) return;
    const meal = {
      ...this.newMeal(plan.personId, plan.mealId),
      items: plan.items,
      totalCarbs: totalCarbs(plan.items),
    };
    await this.create(meal);
    this.model.overwroteOwn(this.device, meal);
    this.model.saved(this.device, meal);
  }

  /** A member's shared food is refused. */
  async touchFood(): Promise<void> {
    const shared = this.dice.chance(0.5);
    const food = sampleFood({
      id: shared ? 'bread' : 'cake',
      scope: shared ? 'shared' : 'personal',
      name: shared
        ? `shared by ${this.device.account} ${this.newId('food')}`
        : this.model.newMark(this.device),
    });
    const stored = await this.device.replica.get('food', food.id);
    if (!stored) return this.create(food);
    await this.device.replica.write([
      this.dice.chance(0.2) ? { remove: food } : { put: { ...stored, name: food.name } },
    ]);
  }

  async settleConflict(): Promise<void> {
    const conflict = this.dice.pick(await this.device.replica.conflicts.list());
    const choice = conflict && this.dice.pick(conflict.choices);
    if (!choice) return;
    // Marked afresh, so that the model can tell this write from the version that it copies.
    const { record } = choice;
    const kept = record?.kind === 'meal' ? { ...record, note: this.model.newMark(this.device) } : record;
    await this.device.replica.conflicts.settle(conflict, { ...choice, record: kept });
    for (const each of conflict.choices) this.model.replaced(each.record);
    this.model.saved(this.device, kept);
  }

  async keepBoth(): Promise<void> {
    const conflict = this.dice.pick(await this.device.replica.conflicts.list());
    if (conflict) await this.device.replica.conflicts.keepAll(conflict);
  }

  /** Moves or discards stranded meals, and discards refused changes. */
  async answerQuestions(): Promise<void> {
    const { stranded, outbox } = this.device.replica;
    for (const group of await stranded.list()) {
      for (const meal of group.meals) this.model.offered(this.device, meal);
      const person = this.dice.chance(0.8) ? await this.any('person') : undefined;
      if (!person) {
        await stranded.discard(group);
        continue;
      }
      const meals = group.meals.map((meal) => ({ ...meal, note: this.model.newMark(this.device) }));
      await stranded.move({ ...group, meals }, person.id);
      for (const meal of group.meals) this.model.overwroteOwn(this.device, meal);
      for (const meal of meals) this.model.saved(this.device, { ...meal, personId: person.id });
    }
    for (const change of await outbox.refused()) if (change.shared) await outbox.discard(change);
  }
}
