import type { RecordStore } from '@carb-diary/server/api/sync/record-store';
import { FAULTS, type Findings } from './audit';
import type { PlantedFault } from './planted-faults';
import { Run } from './run';
import { memoryStore, openServer } from './server';

export interface Simulation {
  /** The first run's. Each later run takes the next, so any one can be played alone. */
  seed: number;
  runs: number;
  /** Of each run. */
  steps?: number;
  /** An empty store for each run. */
  openStore?: () => Promise<RecordStore>;
  planted?: PlantedFault;
  onFault?: (seed: number, findings: Findings) => void;
}

export type Totals = Record<'runs' | keyof Findings, number>;

const unchanged = <Part>(part: Part): Part => part;

export async function simulate(simulation: Simulation): Promise<Totals> {
  const { seed, runs, steps = 120, openStore = memoryStore, planted = {}, onFault } = simulation;
  const { driver = unchanged, store = unchanged, handle = unchanged } = planted;
  const totals = { runs, lost: 0, doubled: 0, diverged: 0, leaked: 0 };
  const server = await openServer(store(await openStore()));
  server.handle = handle(server.handle);
  for (let index = 0; index < runs; index += 1) {
    if (index > 0) server.store = store(await openStore());
    const findings = await new Run(seed + index, server, driver).play(steps);
    for (const fault of FAULTS) totals[fault] += findings[fault].size;
    if (FAULTS.some((fault) => findings[fault].size > 0)) onFault?.(seed + index, findings);
  }
  return totals;
}
