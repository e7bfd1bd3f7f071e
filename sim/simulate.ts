import type { SqlDriver } from '@carb-diary/replica/sql-driver';
import type { RecordStore } from '@carb-diary/server/api/sync/record-store';
import { FAULTS, type Findings } from './audit';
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
  /** Plants a fault in the devices, to show that the simulation finds it. */
  breakOutbox?: boolean;
  onFault?: (seed: number, findings: Findings) => void;
}

export type Totals = Record<'runs' | keyof Findings, number>;

/** A classic mistake: a reply empties the outbox, with what was saved while it was on its way. */
function withBrokenOutbox(driver: SqlDriver): SqlDriver {
  return {
    ...driver,
    run: (sql, values) =>
      sql.startsWith('DELETE FROM outbox') ? driver.run('DELETE FROM outbox') : driver.run(sql, values),
  };
}

export async function simulate(simulation: Simulation): Promise<Totals> {
  const { seed, runs, steps = 120, openStore = memoryStore, breakOutbox, onFault } = simulation;
  const totals = { runs, lost: 0, doubled: 0, diverged: 0, leaked: 0 };
  const server = await openServer(await openStore());
  for (let index = 0; index < runs; index += 1) {
    if (index > 0) server.store = await openStore();
    const findings = await new Run(
      seed + index,
      server,
      breakOutbox ? withBrokenOutbox : (driver) => driver,
    ).play(steps);
    for (const fault of FAULTS) totals[fault] += findings[fault].size;
    if (FAULTS.some((fault) => findings[fault].size > 0)) onFault?.(seed + index, findings);
  }
  return totals;
}
