import type { DiaryRecord } from '@carb-diary/core/records/record';
import type { Device } from './device';
import type { AccountId } from './server';

/** One "saved" that a user was shown. The meal's note holds its mark, which no other write has. */
interface Saved {
  mark: string;
  device: Device;
  mealId: string;
  personId: string;
  /** What a newer app added to the meal, and must still be there. */
  photo: string | undefined;
  /** `replaced` by a user who had it before their eyes; `either` when its own device wrote over it. */
  fate: 'kept' | 'replaced' | 'either';
  /** The ids under which it was replaced. One device may edit it while another keeps it as a meal of its own. */
  replacedAs: string[];
}

export function markOf(record: DiaryRecord | null): string {
  return (record?.kind === 'meal' && record.note) || '';
}

/** A field that the schemas do not know, as a later release would add. */
export function photoOf(record: object | null): string | undefined {
  return (record as { photo?: string } | null)?.photo;
}

/** What the users did and are owed. It knows nothing of versions, clocks or cursors. */
export class Model {
  private readonly reachedServer = new Set<string>();
  /** The marks seen under each meal id and stamp. */
  private readonly stamps = new Map<string, Set<string>>();
  private readonly saves = new Map<string, Saved>();
  private readonly deletions: { device: Device; personId: string }[] = [];
  private readonly offers = new Set<string>();
  private readonly counts = new Map<string, number>();

  /** Each account counts alone, so both use the same ids and any mixing of them shows. */
  newId(account: AccountId, prefix: string): string {
    const count = (this.counts.get(account + prefix) ?? 0) + 1;
    this.counts.set(account + prefix, count);
    return `${prefix}${count}`;
  }

  newMark({ account }: Device): string {
    return `${account}/${this.newId(account, 'write')}`;
  }

  private noteStamp(mealId: string, updatedAt: string, mark: string): void {
    const key = `${mealId}/${updatedAt}`;
    this.stamps.set(key, (this.stamps.get(key) ?? new Set<string>()).add(mark));
  }

  /** Two devices wrote the meal in one millisecond. An edit of either then keeps both on offer. */
  private isNamesake(mark: string): boolean {
    const isOwn = (other: string): boolean => other === '' || other.split('/')[0] === mark.split('/')[0];
    return [...this.stamps.values()].some((marks) => marks.has(mark) && [...marks].filter(isOwn).length > 1);
  }

  stored(id: string, updatedAt: string, record: DiaryRecord | null): void {
    this.reachedServer.add(markOf(record));
    this.noteStamp(id, updatedAt, markOf(record));
  }

  saved(device: Device, meal: DiaryRecord | null, photo = photoOf(meal)): void {
    if (meal?.kind !== 'meal') return;
    const mark = markOf(meal);
    this.saves.set(mark, {
      mark,
      device,
      mealId: meal.id,
      personId: meal.personId,
      photo,
      fate: 'kept',
      replacedAs: [],
    });
  }

  replaced(record: DiaryRecord | null): void {
    const saved = this.saves.get(markOf(record));
    if (saved) saved.fate = 'replaced';
    if (record) saved?.replacedAs.push(record.id);
    if (record) this.noteStamp(record.id, record.updatedAt, markOf(record));
  }

  mayRemain(record: DiaryRecord): void {
    const saved = this.saves.get(markOf(record));
    if (saved?.fate === 'kept') saved.fate = 'either';
  }

  /** Saving from an editor opened on `stale` also overwrites what this same device saved since. */
  overwroteOwn(device: Device, stale: DiaryRecord): void {
    this.noteStamp(stale.id, stale.updatedAt, markOf(stale));
    const saves = [...this.saves.values()];
    for (const saved of saves.slice(saves.findIndex(({ mark }) => mark === markOf(stale)) + 1)) {
      if (saved.device === device && saved.mealId === stale.id && saved.fate === 'kept')
        saved.fate = 'either';
    }
  }

  deletedPerson(device: Device, personId: string): void {
    this.deletions.push({ device, personId });
  }

  wasDeleted(account: AccountId, personId: string): boolean {
    return this.deletions.some((each) => each.personId === personId && each.device.account === account);
  }

  /** The device asked what to do with an unsent meal of a deleted person. */
  offered(device: Device, meal: DiaryRecord): void {
    this.offers.add(`${device.name}/${meal.id}`).add(markOf(meal));
  }

  /** Compares the records that a device shows, in its diary or as a conflict's choice, with what is owed. */
  judge(account: AccountId, records: readonly DiaryRecord[]): { lost: string[]; doubled: string[] } {
    const shown = records.map(markOf);
    const lost: string[] = [];
    const doubled: string[] = [];
    for (const { mark, device, mealId, personId, photo, fate, replacedAs } of this.saves.values()) {
      if (device.account !== account) continue;
      const times = shown.filter((each) => each === mark).length;
      const deleters = this.deletions.flatMap((deletion) =>
        deletion.personId === personId && deletion.device.account === account ? deletion.device : [],
      );
      const shownAs = records[shown.indexOf(mark)]?.id ?? '';
      const wasReplaced = fate === 'replaced' && (shownAs === mealId || replacedAs.includes(shownAs));
      const cameBack = times > 0 && (deleters.length > 0 || (wasReplaced && !this.isNamesake(mark)));
      if (times > 1 || cameBack) doubled.push(mark);
      const erasedFairly =
        deleters.length > 0 &&
        (deleters.includes(device) ||
          this.reachedServer.has(mark) ||
          this.offers.has(mark) ||
          this.offers.has(`${device.name}/${mealId}`));
      if (fate === 'kept' && times === 0 && !erasedFairly) lost.push(mark);
      if (times > 0 && photo && photoOf(records[shown.indexOf(mark)] ?? null) !== photo)
        lost.push(`${mark} photo`);
    }
    return { lost, doubled };
  }
}
