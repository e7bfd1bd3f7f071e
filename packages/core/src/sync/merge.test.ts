import { sampleMeal } from '@carb-diary/samples/records';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { emptyEntry, nameOf } from './entry';
import { mergeEntries } from './merge';
import { versionsShown, written } from './write';

const device = fc.integer({ min: 0, max: 2 });
const step = fc.oneof(
  fc.record({ at: device, from: device }),
  fc.record({ at: device, clock: fc.integer({ min: 0, max: 1e12 }), deletes: fc.boolean() }),
);

/** Three copies of one meal after edits, deletions and partial syncs, by clocks that jump about. */
const copies = fc.array(step, { maxLength: 20 }).map((steps) => {
  const entries = [0, 1, 2].map(() => emptyEntry(nameOf(sampleMeal())));
  steps.forEach(({ at, from, clock, deletes }, index) => {
    const pen = { writer: `device${at}`, counter: index + 1, now: clock, random: () => 0 };
    const content = deletes ? null : sampleMeal({ note: `edit ${index}` });
    entries[at] =
      from === undefined
        ? written(entries[at], content, versionsShown(entries[at]), pen).entry
        : mergeEntries(entries[at], entries[from]);
  });
  return entries;
});

it('merges to the same entry in any order, and however often', () => {
  fc.assert(
    fc.property(copies, ([a, b, c]) => {
      const all = mergeEntries(mergeEntries(a, b), c);
      expect(mergeEntries(a, mergeEntries(b, c))).toEqual(all);
      expect(mergeEntries(mergeEntries(c, b), a)).toEqual(all);
      expect(mergeEntries(all, b)).toEqual(all);
    }),
  );
});

it('lets an edit win over all that it knew of, even with a clock stopped in 1970', () => {
  fc.assert(
    fc.property(copies, ([a, b]) => {
      const before = mergeEntries(a, b);
      const pen = { writer: 'constructor', counter: 1, now: 0, random: () => 0 };
      const { entry, version } = written(before, sampleMeal(), versionsShown(before), pen);
      expect(mergeEntries(before, entry).versions[0]).toBe(version);
    }),
  );
});
