import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { HISTORY_START, ROWS_PER_COMMIT, type Head, type RecordStore, type Row } from '../record-store';

const head = (seq: number): Head => ({ seq, persons: [], erasing: null });

function row(id: string, seq: number, extra: object = {}): Row {
  const entry = { kind: 'meal' as const, id, shared: false, seen: { phone: seq }, versions: [], ...extra };
  return { key: `meal:${id}`, seq, entry };
}

const ALL = { after: 0, before: Number.MAX_SAFE_INTEGER, order: 'oldest', limit: 500 } as const;
const numbers = (rows: Row[]) => rows.map(({ seq }) => seq);
const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

/** What the sync rules rely on, for every store. It touches only owners of its own making. */
export function describeRecordStore(name: string, openStore: () => Promise<RecordStore>) {
  describe(`the record store on ${name}`, () => {
    let store: RecordStore;
    let ann: string;
    let bob: string;
    beforeEach(async () => {
      store = await openStore();
      [ann, bob] = [randomUUID(), randomUUID()];
    });
    afterEach(async () => {
      for (const owner of [ann, bob]) await store.erase(owner);
    });

    async function fill(owner: string, count: number) {
      const rows = upTo(count).map((seq) => row(`m${seq}`, seq));
      for (let from = 0; from < count; from += ROWS_PER_COMMIT) {
        const some = rows.slice(from, from + ROWS_PER_COMMIT);
        expect(await store.commit(owner, from, head(from + some.length), some)).toBe(true);
      }
      return rows;
    }

    it('starts empty', async () => {
      expect(await store.head(ann)).toBeNull();
      expect(await store.get(ann, ['meal:a'])).toEqual([]);
      expect(await store.get(ann, [])).toEqual([]);
      expect(await store.range(ann, ALL)).toEqual([]);
      expect(await store.owners()).not.toContain(ann);
    });

    it('gives back exactly what was committed, up to the largest entry and the longest id', async () => {
      const full = { seq: 2, persons: ['lea'], erasing: { persons: ['tom'], before: 2 }, epoch: 'second' };
      const rows = [
        row('x'.repeat(36), 1, { note: `Gâteau "🍰"; \\ '\u0000` }),
        row('b', 2, { note: 'é'.repeat(490_000) }),
      ];
      expect(await store.commit(ann, 0, full, rows)).toBe(true);
      expect(await store.head(ann)).toEqual(full);
      expect(await store.range(ann, ALL)).toEqual(rows);
      expect(await store.get(ann, [rows[0].key, 'meal:none'])).toEqual([rows[0]]);
    });

    it('moves a replaced row to its new number, and tells ids apart by case', async () => {
      await store.commit(ann, 0, head(2), [row('a', 1), row('A', 2)]);
      await store.commit(ann, 2, head(3), [row('a', 3)]);
      expect(await store.range(ann, ALL)).toEqual([row('A', 2), row('a', 3)]);
    });

    it("takes a row of the history, with its high number, beside a full commit's rows", async () => {
      const history = row('history', HISTORY_START + 1);
      const rows = [...upTo(ROWS_PER_COMMIT).map((seq) => row(`m${seq}`, seq)), history];
      expect(await store.commit(ann, 0, head(ROWS_PER_COMMIT), rows)).toBe(true);
      expect(await store.range(ann, { ...ALL, after: HISTORY_START })).toEqual([history]);
    });

    it('commits a head alone', async () => {
      expect(await store.commit(ann, 0, head(1), [])).toBe(true);
      expect(await store.commit(ann, 1, head(2), [])).toBe(true);
      expect(await store.head(ann)).toEqual(head(2));
    });

    it('writes nothing from a head that has been replaced', async () => {
      await store.commit(ann, 0, head(1), [row('a', 1)]);
      await store.commit(ann, 1, head(2), [row('b', 2)]);
      for (const stale of [0, 1]) {
        expect(await store.commit(ann, stale, head(stale + 1), [row('c', stale + 1)])).toBe(false);
      }
      expect(await store.range(ann, ALL)).toEqual([row('a', 1), row('b', 2)]);
      expect(await store.head(ann)).toEqual(head(2));
    });

    it.each([0, 1])('lets exactly one of several commits from number %i through', async (from) => {
      await fill(ann, from);
      const rivals = upTo(6).map((n) => row(`rival${n}`, from + 1));
      const done = await Promise.all(rivals.map((each) => store.commit(ann, from, head(from + 1), [each])));
      expect(done.filter(Boolean)).toHaveLength(1);
      expect(await store.range(ann, { ...ALL, after: from })).toEqual([rivals[done.indexOf(true)]]);
    });

    it('reads full pages either way, without their bounds, and many keys at once', async () => {
      const rows = await fill(ann, 520);
      expect(numbers(await store.range(ann, ALL))).toEqual(upTo(500));
      const between = { after: 3, before: 8, limit: 3 };
      expect(numbers(await store.range(ann, { ...between, order: 'newest' }))).toEqual([7, 6, 5]);
      expect(numbers(await store.range(ann, { ...between, order: 'oldest', limit: 9 }))).toEqual([
        4, 5, 6, 7,
      ]);
      const found = await store.get(
        ann,
        rows.slice(0, 200).map(({ key }) => key),
      );
      expect(numbers(found).sort((a, b) => a - b)).toEqual(upTo(200));
    });

    it('keeps owners apart, and erases one so that it can start again', async () => {
      await fill(ann, 130);
      const kept = await fill(bob, 1);
      expect(await store.owners()).toEqual(expect.arrayContaining([ann, bob]));
      expect(await store.get(bob, ['meal:m2'])).toEqual([]);

      await store.erase(ann);
      await store.erase(ann);
      expect([await store.head(ann), await store.range(ann, ALL)]).toEqual([null, []]);
      expect(await store.owners()).not.toContain(ann);
      expect(await store.range(bob, ALL)).toEqual(kept);
      await fill(ann, 130);
    });
  });
}
