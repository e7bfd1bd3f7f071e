import type { ApiTransport } from '@carb-diary/core/api/api-transport';
import type { Meal } from '@carb-diary/core/records/meal';
import type { SyncRequest } from '@carb-diary/core/sync/messages';
import { openReplica, type DeviceReplica } from '@carb-diary/replica/open-replica';
import type { SqlDriver } from '@carb-diary/replica/sql-driver';
import { startSyncLoop, type SyncLoop } from '@carb-diary/replica/sync-loop';
import { nodeDriver } from '@carb-diary/replica/test/node-driver';
import Sqlite from 'better-sqlite3';
import type { Dice } from './dice';
import type { Network } from './network';
import type { AccountId } from './server';

export interface Surroundings {
  dice: Dice;
  network: Network;
  /** The true time, in milliseconds. */
  clock: { now: number };
  wrapDriver: (driver: SqlDriver) => SqlDriver;
}

/** A phone: the real replica and sync loop, over a database that outlives the app. */
export class Device {
  replica!: DeviceReplica;
  loop!: SyncLoop;
  /** Whose session it sends: its own account's, another's by a mix-up, or an expired one. */
  session: AccountId | null;
  clockError = 0;
  /** An older app that still syncs, and whose screens drop the field that newer ones add to a meal. */
  older = false;
  /** An app so old that the server refuses it. */
  outdated = false;
  offline = false;
  /** A meal open in the editor, which may be saved long after. */
  editing: Meal | null = null;
  /** The diary was cleared under the editor, so saving may leave the opened version on offer. */
  clearedWhileEditing = false;
  /** The app is killed when it has run this many more statements. */
  statementsLeft = Infinity;
  private readonly database = new Sqlite(':memory:');
  private readonly driver = nodeDriver(this.database);
  private timers = new Set<{ at: number; callback: () => void }>();
  private life = 0;
  private ids = 0;

  constructor(
    readonly name: string,
    readonly account: AccountId,
    private readonly around: Surroundings,
  ) {
    this.session = account;
  }

  get isDead(): boolean {
    return this.statementsLeft < 0;
  }

  /** Starts the app. Whatever it was doing before never goes on, and its open transaction is lost. */
  async boot(): Promise<void> {
    const { dice, clock, network, wrapDriver } = this.around;
    const life = ++this.life;
    const timers = (this.timers = new Set());
    this.statementsLeft = Infinity;
    if (this.database.inTransaction) this.database.exec('ROLLBACK');
    const alive = <Result>(work: () => Promise<Result>): Promise<Result> =>
      life === this.life && --this.statementsLeft >= 0 ? work() : new Promise(() => undefined);
    const driver = wrapDriver({
      exec: (sql) => alive(() => this.driver.exec(sql)),
      run: (sql, values) => alive(() => this.driver.run(sql, values)),
      all: (sql, values) => alive(() => this.driver.all(sql, values)),
      close: this.driver.close,
    });
    const transport: ApiTransport = async (request) => {
      if (this.offline) throw new Error('Offline');
      const body = this.outdated ? { ...(request.body as SyncRequest), format: 0 } : request.body;
      return network.send(this.session, { ...request, body });
    };

    const now = (): Date => new Date(clock.now + this.clockError);
    this.replica = await openReplica(driver, {
      newId: () => `${this.name}${this.ids++}`,
      now,
      random: dice.next,
    });
    this.loop = await startSyncLoop({
      replica: this.replica,
      accountId: this.account,
      transport,
      random: dice.next,
      setTimer(callback, ms) {
        const timer = { at: clock.now + ms, callback };
        timers.add(timer);
        return () => void timers.delete(timer);
      },
    });
  }

  fireTimers(): void {
    for (const timer of [...this.timers]) {
      if (timer.at <= this.around.clock.now && this.timers.delete(timer)) timer.callback();
    }
  }

  close(): void {
    this.life += 1;
    this.database.close();
  }
}
