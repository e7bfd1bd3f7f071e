import { withoutPersons } from '@carb-diary/core/sync/merge';
import { commitPlan } from './commit';
import { ROWS_PER_COMMIT, type RecordStore } from './record-store';

/**
 * Erases deleted persons' content from the next few rows, and notes in the head where it stopped,
 * so that any later request carries on. Resolves to whether more is left.
 */
export function eraseStep(store: RecordStore, owner: string): Promise<boolean> {
  return commitPlan(store, owner, async (head) => {
    if (!head.erasing) return { change: null, result: false };
    const { persons, before } = head.erasing;
    const gone = new Set(persons);
    const rows = await store.range(owner, { after: 0, before, order: 'newest', limit: ROWS_PER_COMMIT });
    const entries = rows.flatMap(({ entry }) => {
      const erased = withoutPersons(entry, gone);
      return erased === entry ? [] : erased;
    });
    const last = rows[ROWS_PER_COMMIT - 1];
    const erasing = last ? { persons, before: last.seq } : null;
    return { change: { head: { ...head, erasing }, entries }, result: erasing !== null };
  });
}
