import { LIMITS } from '@carb-diary/core/records/limits';
import { samplePerson } from '@carb-diary/samples/records';
import { zipSync } from 'fflate';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { openDiaryFile } from '../import/open-file';
import { refusalText } from '../import/problem-words';
import { mealsOver } from '../test/family';
import { bytesOf, diaryWith, importInto, NOW } from '../test/importing';
import { backupOfRecords } from './write-backup';

const OPENING = '{"app":"carb-diary","version":1,"records":[';
const refusal = (bytes) => openDiaryFile(bytes).catch((error) => refusalText(error, 'en'));

test.each(['[', '[],', '0,', '\n', `\n{"a":[${'[],'.repeat(999)}0]},`])(
  'a backup of endless filler %# is refused before it is parsed',
  async (filler) => {
    const file = gzipSync(Buffer.concat([Buffer.from(OPENING), Buffer.alloc(12e6, filler)]), { level: 1 });
    expect(await refusal(file)).toMatch(/damaged/);
  },
);

test('a zip that unpacks beyond reason is refused, whatever size it declares', async () => {
  const file = Buffer.from(zipSync({ 'a.csv': Buffer.alloc(11e6, '[],') }, { level: 1 }));
  expect(await refusal(file)).toMatch(/unpacks to far more/);
  file.writeUInt32LE(10, file.indexOf('PK\x01\x02') + 24);
  expect(await refusal(file)).toMatch(/unpacks to far more/);
});

test.each([{ importRows: 150 }, { importUnpackedBytes: 300_000 }, { importBytes: 300_000 }])(
  'a backup past %j is split into files that restore in any order',
  async (limit) => {
    const limits = { ...LIMITS, ...limit };
    const files = await backupOfRecords([...mealsOver(60, '2026-06-12', 'lea'), samplePerson()], NOW, limits);
    expect(files.length).toBeGreaterThan(1);
    const diary = await diaryWith();
    for (const [index, file] of [...files.entries()].reverse()) {
      expect(bytesOf(file).length).toBeLessThan(Math.min(limits.importBytes, limits.importUnpackedBytes));
      expect(file.meals).toBeLessThan(limits.importRows);
      expect((await openDiaryFile(bytesOf(file))).part).toBe(index + 1);
      await importInto(diary, file);
    }
    expect(await diary.countMeals('lea')).toBe(240);
  },
);
