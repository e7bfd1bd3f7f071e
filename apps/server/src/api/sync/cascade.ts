import { withoutPersons } from '@carb-diary/core/sync/merge';
import { commitPlan } from './commit';
import { bytesAfter } from './quota';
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
    let { bytes = 0 } = head;
    const entries = rows.flatMap(({ entry }) => {
      const erased = withoutPersons(entry, gone);
      if (erased === entry) return [];
      bytes = bytesAfter(bytes, entry, erased);
      return erased;
    });
    const last = rows[ROWS_PER_COMMIT - 1];
    const erasing = last ? { persons, before: last.seq } : null;
    return { change: { head: { ...head, erasing, bytes }, entries }, result: erasing !== null };
  });
}
