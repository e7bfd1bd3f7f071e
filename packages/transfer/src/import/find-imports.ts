import { inBatches } from '@carb-diary/core/tasks/slices';
import { addToGroup } from '../group-by';
import { pagesOf, type RecordStore } from '../record-store';
import { OTHER_APPS, SOURCE_NAMES } from './diary-file';
import { pastImports, savePastImport, writePiece } from './history';

interface Trace {
  id: string;
  personId: string;
  updatedAt: string;
  deviceName: string;
}

/**
 * Adds to this device's list the imports that it has no log of, from the marks on their meals, so
 * that they can be undone here. Returns how many it found. It reads the whole diary.
 */
export async function findOtherImports(store: RecordStore, pieceSize: number): Promise<number> {
  const listed = new Set((await pastImports(store)).map(({ id }) => id));
  const traces = new Map<string, Trace[]>();
  await pagesOf(store, 'meal', (meals) => {
    for (const { importId, id, personId, updatedAt, deviceName } of meals) {
      if (importId && !listed.has(importId))
        addToGroup(traces, importId, { id, personId, updatedAt, deviceName });
    }
  });
  for (const [importId, meals] of traces) {
    const first = meals.reduce((earliest, meal) => (meal.updatedAt < earliest.updatedAt ? meal : earliest));
    const pieces = inBatches(meals, pieceSize);
    for (const [piece, some] of pieces.entries()) {
      await writePiece(
        store,
        importId,
        piece,
        some.map(({ id }) => ({ kind: 'meal', id, before: null })),
      );
    }
    await savePastImport(store, {
      id: importId,
      source: OTHER_APPS.find((source) => SOURCE_NAMES[source] === first.deviceName) ?? 'csv',
      fileName: '',
      personIds: [...new Set(meals.map(({ personId }) => personId))],
      at: first.updatedAt,
      meals: meals.length,
      foods: 0,
      pieces: pieces.length,
      state: 'done',
    });
  }
  return traces.size;
}
