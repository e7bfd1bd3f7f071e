import { ImportError } from '../import/problems';

// Parsed JSON takes memory by the value, not by the byte: "[],[],…" takes twenty times its size.
const WEIGHTS = new Uint8Array(256);
for (const [sign, weight] of Object.entries({ '[': 4, '{': 4, ',': 1, '\n': 1 }))
  WEIGHTS[sign.charCodeAt(0)] = weight;

/** A diary weighs about 0.1 a byte. */
const WEIGHT_PER_BYTE = 0.25;
const FREE_WEIGHT = 2_000_000;

/** Takes a backup's bytes as they are unpacked, and refuses one far denser in values than a diary can be. */
export function densityGuard(): (chunk: Uint8Array) => void {
  let allowance = FREE_WEIGHT;
  return (chunk) => {
    let weight = 0;
    for (let at = 0; at < chunk.length; at++) weight += WEIGHTS[chunk[at] ?? 0] ?? 0;
    // Unused allowance is not saved up, so padding cannot pay for what follows it.
    allowance = Math.min(FREE_WEIGHT, allowance + chunk.length * WEIGHT_PER_BYTE - weight);
    if (allowance < 0) throw new ImportError('damagedBackup');
  };
}
