import type { Cursor } from '@carb-diary/core/sync/messages';
import { randomBytes } from 'node:crypto';
import { HISTORY_START, type CommitMark, type Head, type RecordStore, type Row } from './record-store';

// A store that is put back to an older copy gives the same numbers out again, to other changes. So each
// commit also gets a random mark, and a device shows the mark of the last commit that it dealt with.

/** Every poll reads the head, so older marks move out of it, this many to a row. */
export const MARKS_IN_HEAD = 32;

/** The head's marks after one more commit, and the row that takes the older ones when it is full. */
export function markCommit({ seq, marks = [] }: Head): {
  marks: CommitMark[];
  archived: Row<CommitMark[]>[];
} {
  const added: CommitMark = [seq + 1, randomBytes(9).toString('base64url')];
  const [oldest] = marks;
  if (!oldest || marks.length < MARKS_IN_HEAD) return { marks: [...marks, added], archived: [] };
  const [first] = oldest;
  return {
    marks: [added],
    archived: [{ key: `history:${first}`, seq: HISTORY_START + first, entry: marks }],
  };
}

/** Empty for a number that was given out before commits were marked. */
function markOf(seq: number, marks: readonly CommitMark[] = []): string {
  return marks.filter(([first]) => first <= seq).at(-1)?.[1] ?? '';
}

/** A cursor that also names the head, which covers all that the device has just sent or received. */
export function witnessed(cursor: Cursor, { seq, marks }: Head): Cursor {
  return { ...cursor, witness: { seq, mark: markOf(seq, marks) } };
}

/** Whether the store still holds every commit that a device has dealt with. */
export async function sharesHistory(
  store: RecordStore,
  owner: string,
  head: Head,
  { done, pass, witness }: Cursor,
): Promise<boolean> {
  const reached = pass?.top ?? done;
  const { seq, mark } = witness ?? { seq: reached, mark: '' };
  if (Math.max(seq, reached) > head.seq) return false;
  const recent = markOf(seq, head.marks);
  if (recent !== '' || seq === 0 || !head.marks) return mark === recent;
  // Archived rows are numbered by their first commit, so the highest in this range covers `seq`.
  const range = { after: HISTORY_START, before: HISTORY_START + seq + 1, order: 'newest', limit: 1 } as const;
  const [row] = await store.range<CommitMark[]>(owner, range);
  return mark === markOf(seq, row?.entry);
}
