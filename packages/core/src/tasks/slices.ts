const SLICE_MS = 12;

/** How much of a job is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** Visits every value, letting the screen draw and answer touches between slices of the work. */
export async function eachInSlices<Value>(
  values: readonly Value[],
  visit: (value: Value, index: number) => void | Promise<void>,
  onProgress?: OnProgress,
): Promise<void> {
  let sliceStart = Date.now();
  for (const [index, value] of values.entries()) {
    const pending = visit(value, index);
    if (pending) await pending;
    if (Date.now() - sliceStart < SLICE_MS) continue;
    onProgress?.((index + 1) / values.length);
    await new Promise((resume) => setTimeout(resume, 0));
    sliceStart = Date.now();
  }
}

/** The progress of one stage, reported as the part of the whole job from `from` to `to`. */
export function stage(onProgress: OnProgress | undefined, from: number, to: number): OnProgress {
  return (share) => onProgress?.(from + (to - from) * share);
}

export function inBatches<Value>(values: readonly Value[], size: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}
