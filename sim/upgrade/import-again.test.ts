import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { openReplica } from '@carb-diary/replica/open-replica';
import { nodeDriver } from '@carb-diary/replica/test/node-driver';
import { diaryWith, everything, importInto, planOf, sampleFile } from '@carb-diary/transfer/test/importing';
import Sqlite from 'better-sqlite3';
import { expect, it } from 'vitest';

const textOf = (name) => readFileSync(new URL(`fixtures/d120cb8/${name}`, import.meta.url), 'utf8');
const openDevice = () =>
  openReplica(nodeDriver(new Sqlite(':memory:').exec(textOf('device.sql'))), { newId: randomUUID });
const NOTHING_NEW = { additions: [], differing: [] };

it.each(['diary-en.csv', 'diary-fr.csv', 'app-backup.json'])(
  'the released version’s %s adds nothing to its device, even after a person is renamed',
  async (name) => {
    const device = await openDevice();
    expect(await planOf(textOf(name), device)).toMatchObject(NOTHING_NEW);
    await device.write([{ put: { ...(await device.get('person', 'lea')), name: 'Léa-Rose' } }]);
    expect(await planOf(textOf(name), device)).toMatchObject(NOTHING_NEW);
  },
);

it('the Cronometer file that the released version imported adds nothing', async () => {
  expect(await planOf(sampleFile('cronometer'), await openDevice(), 'tom')).toMatchObject(NOTHING_NEW);
});

it.each(JSON.parse(textOf('other-apps.json')))(
  'a $source file that the released version imported is counted once, whichever version is kept',
  async ({ file, records }) => {
    const figures = (all) => all.map(({ id, day, totalCarbs }) => ({ id, day, totalCarbs }));
    const diary = await diaryWith(...records);
    expect((await planOf(file, diary)).additions).toEqual([]);
    await importInto(diary, file, { replace: true });
    expect(figures(await everything(diary))).toEqual(figures(records));
    expect(await planOf(file, diary)).toMatchObject(NOTHING_NEW);
  },
);
