import { startSyncLoop } from '@carb-diary/replica/sync-loop';
import { testReplica } from '@carb-diary/replica/test/test-replica';
import { sampleFood, sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { openDiaryFile } from '@carb-diary/transfer/import/open-file';
import { refusalText } from '@carb-diary/transfer/import/problem-words';
import { everything, importInto } from '@carb-diary/transfer/test/importing';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { backUpHome } from '../home/home-backup';
import { entryOf, save } from '../test/diary-client';
import { startWithAdmin, temporaryFolder } from '../test/test-server';
import { readLines, writeLines } from './backup-file';
import { extractDiary } from './extract-diary';

const LEA = samplePerson({ id: 'lea', name: 'Léa' });
const TOM = samplePerson({ id: 'tom', name: 'Tom' });
const MEALS = ['lea', 'lea', 'tom'].map((personId, n) =>
  sampleMeal({ id: `m${n}`, personId, note: `meal ${n}` }),
);

async function backedUpFamily() {
  const server = await startWithAdmin();
  await save(server.admin, LEA, TOM, ...MEALS, sampleFood({ id: 'own' }), sampleFood({ scope: 'shared' }));
  await save(await server.addMember(), samplePerson({ id: 'stranger' }));
  const folder = temporaryFolder();
  const job = {
    backupFile: join(folder, 'backup'),
    email: server.admin.email,
    file: join(folder, 'diary.json'),
  };
  await backUpHome(server.dataFolder, job.backupFile);
  return { ...server, job };
}

async function phoneOf({ id, api }) {
  const replica = await testReplica();
  const loop = await startSyncLoop({ replica, accountId: id, transport: api, setTimer: () => () => {} });
  await loop.syncNow();
  return { replica, sync: loop.syncNow };
}

async function mealsOn({ replica }) {
  const records = await everything(replica);
  const nameOf = (id) => records.find((record) => record.id === id).name;
  return records
    .flatMap((each) => (each.kind === 'meal' ? `${nameOf(each.personId)}: ${each.note}` : []))
    .sort();
}

const idsIn = (file) =>
  JSON.parse(readFileSync(file, 'utf8'))
    .records.map(({ id }) => id)
    .sort();

it.each(['the phone that deleted them', 'a new phone'])(
  'brings a deleted person and their meals back for good, imported on %s',
  async (where) => {
    const { admin, job } = await backedUpFamily();
    const [first, second] = [await phoneOf(admin), await phoneOf(admin)];
    await first.replica.write([{ remove: LEA }, { remove: MEALS[2] }]);
    await first.sync();
    const importer = where === 'a new phone' ? await phoneOf(admin) : first;
    expect(await mealsOn(importer)).toEqual([]);

    expect(await extractDiary({ ...job, personName: 'lea' })).toMatchObject({ persons: 1, meals: 2 });
    await importInto(importer.replica, readFileSync(job.file));
    for (const phone of [importer, second, first, importer]) await phone.sync();
    // Doing it again on another phone doubles nothing.
    await importInto(second.replica, readFileSync(job.file));
    await second.sync();

    for (const phone of [importer, first, second, await phoneOf(admin)]) {
      await phone.sync();
      expect(await mealsOn(phone)).toEqual(['Léa: meal 0', 'Léa: meal 1']);
      expect(await phone.replica.outbox.count()).toEqual({ meals: 0, others: 0 });
    }
  },
);

it("writes an account's whole diary, and nothing of the server or of other accounts", async () => {
  const { job } = await backedUpFamily();
  await extractDiary({ ...job, email: job.email.toUpperCase() });
  expect(idsIn(job.file)).toEqual(['lea', 'm0', 'm1', 'm2', 'own', 'tom']);
  expect(readFileSync(job.file, 'utf8')).not.toContain('example.test');
});

it('takes the later of a repeated record, and leaves out the meals of a person being erased', async () => {
  const { admin, job } = await backedUpFamily();
  const deletion = { ...entryOf(TOM), seen: { phone: 2 } };
  deletion.versions = [{ writer: 'phone', counter: 2, updatedAt: TOM.updatedAt, record: null }];
  const backupFile = `${job.backupFile}.later`;
  await writeLines(
    backupFile,
    (async function* () {
      yield* readLines(job.backupFile);
      yield { owner: admin.id, entry: deletion };
    })(),
  );
  await extractDiary({ ...job, backupFile });
  expect(idsIn(job.file)).toEqual(['lea', 'm0', 'm1', 'own']);
});

it('says what the backup has when asked for something else, and replaces no file', async () => {
  const { job } = await backedUpFamily();
  await expect(extractDiary({ ...job, email: 'nobody@example.test' })).rejects.toThrow(job.email);
  await expect(extractDiary({ ...job, personName: 'Zoé' })).rejects.toThrow('"Léa", "Tom"');
  await expect(extractDiary({ ...job, file: job.backupFile })).rejects.toThrow('exists already');
  expect(existsSync(job.file)).toBe(false);
  expect((await extractDiary(job)).meals).toBe(3);
});

it("is what the app points to when given a server's backup, small or large, packed or not", async () => {
  const { admin, dataFolder, job } = await backedUpFamily();
  const small = readFileSync(job.backupFile);
  await save(admin, ...Array.from({ length: 200 }, () => sampleMeal({ id: crypto.randomUUID() })));
  await backUpHome(dataFolder, job.backupFile);
  for (const bytes of [small, gunzipSync(small), readFileSync(job.backupFile)]) {
    const error = await openDiaryFile(bytes).catch((refusal) => refusal);
    expect(refusalText(error, 'en')).toMatch(/backup of a whole server.*extract-diary/);
  }
});
