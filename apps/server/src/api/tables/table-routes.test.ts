import { readFoods } from '@carb-diary/foods/import/read-foods';
import { TABLE_PATHS } from '@carb-diary/foods/tables/shared-table';
import { RELEASED } from '@carb-diary/foods/test/released-pack';
import { SMALL_CIQUAL } from '@carb-diary/foods/test/small-ciqual';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { fileTableStore } from '../../home/file-table-store';
import { startWithAdmin } from '../../test/test-server';

const { pack } = await readFoods([
  { name: '', rows: SMALL_CIQUAL.map((cells, at) => ({ number: at + 1, cells })) },
]);
const get = async (device, path) => (await device.api({ method: 'GET', path })).body;
const put = (device, body) => device.api({ method: 'PUT', path: TABLE_PATHS.pack('ciqual'), body });

it('hands an administrator’s table to members, and takes it only once', async () => {
  const { admin, addMember, dataFolder } = await startWithAdmin();
  const member = await addMember();
  expect(await get(member, TABLE_PATHS.status)).toMatchObject({ ciqual: null });
  const { body: status } = await put(admin, pack);
  expect(await get(member, TABLE_PATHS.status)).toMatchObject(status);
  expect(await get(member, TABLE_PATHS.pack('ciqual'))).toEqual(pack);
  expect(await fileTableStore(dataFolder).write(pack)).toBe(false);
});

it('refuses a table with a food that has no carbohydrate, or with a short column', async () => {
  const { admin } = await startWithAdmin();
  for (const change of [{ figures: pack.figures.map(() => '1|||||||') }, { names: ['One'] }]) {
    expect((await put(admin, { ...pack, ...change })).status).toBe(400);
  }
  expect(await get(admin, TABLE_PATHS.status)).toMatchObject({ ciqual: null });
});

it('sees a table that the command installs while it runs, and ignores a damaged one', async () => {
  const { admin, dataFolder } = await startWithAdmin();
  writeFileSync(join(dataFolder, 'ciqual.json'), '{"format"');
  expect(await get(admin, TABLE_PATHS.status)).toMatchObject({ ciqual: null });
  await fileTableStore(dataFolder).write(pack);
  expect(await get(admin, TABLE_PATHS.pack('ciqual'))).toEqual(pack);
});

it('hands out the file that the first release wrote, under the same version', async () => {
  const { admin, dataFolder } = await startWithAdmin();
  writeFileSync(join(dataFolder, 'ciqual.json'), JSON.stringify(RELEASED.pack));
  expect(await get(admin, TABLE_PATHS.status)).toMatchObject({ ciqual: RELEASED.version });
  expect(await get(admin, '/api/tables/ciqual')).toEqual(RELEASED.pack);
});
