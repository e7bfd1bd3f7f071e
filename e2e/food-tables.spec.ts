import { SMALL_CIQUAL } from '@carb-diary/foods/test/small-ciqual';
import { SMALL_FNDDS } from '@carb-diary/foods/test/small-tables';
import { startPublisher } from '@carb-diary/foods/test/stand-in-tables';
import { workbook } from '@carb-diary/foods/test/workbook';
import type { Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { button, field, openTab, option, shown, startWithPerson } from './support/app';
import { expect, test } from './support/fixtures';

const CIQUAL = Buffer.from(workbook({ Table: SMALL_CIQUAL }));
const FNDDS = Object.values(SMALL_FNDDS).map((Sheet) => Buffer.from(workbook({ Sheet })));
const LIST = 'Aliment;Poids (g);Glucides\nGâteau "zorblat";50;24,5\nFlan;100;beaucoup\n';

async function chooseFile(page: Page, label: string, ...contents: (string | Buffer)[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).first().click();
  const mimeType = 'application/octet-stream';
  await (
    await chooser
  ).setFiles(
    contents.map((content, at) => ({ name: `foods-${at}`, mimeType, buffer: Buffer.from(content) })),
  );
}

async function search(page: Page, tab: string, text: string) {
  await openTab(page, tab);
  await page.getByRole('searchbox').fill(text);
  return shown(page, 'food').first();
}

const withPublisher = test.extend<{ publisher: Awaited<ReturnType<typeof startPublisher>> }>({
  publisher: async ({}, use) => {
    const publisher = await startPublisher();
    await use(publisher);
    publisher.close();
  },
  ownServer: ({ publisher: { url } }, use) => use({ CARB_DIARY_TABLES_URL: url }),
});

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' });

  withPublisher(
    'a member has the server download Ciqual, after a failure, and it stays on the device',
    async ({ memberPage: page, publisher }) => {
      const whole = publisher.reply;
      publisher.reply = (response) => response.end(CIQUAL);
      await page.goto('/persons/new');
      await field(page, 'Prénom').fill('Léa');
      await button(page, 'Enregistrer').click();
      await shown(page, 'person').getByRole('button').first().click();
      const offer = shown(page, 'ciqual-offer');
      await button(offer, 'Plus tard').click();
      await expect(offer).toHaveCount(0);

      const found = await search(page, 'Aliments', 'zorblat');
      expect(publisher.requests).toEqual([]);
      await button(offer, 'Installer').click();
      await expect(offer).toContainText('rien n’a été modifié');
      publisher.reply = whole;
      await button(offer, 'Réessayer').click();
      await expect(found).toContainText(/Crêpe zorblat.*44,4/);

      await page.route('**/api/**', (route) => route.abort());
      await page.reload();
      await expect(await search(page, 'Aliments', 'pomme')).toContainText(/^Pomme.*11,1/);
    },
  );
});

test('a list of foods is previewed, asks what it cannot know, and is imported once', async ({
  memberPage: page,
}) => {
  await startWithPerson(page);
  await page.goto('/import-foods');
  await chooseFile(page, 'Choose a file', '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('not a CSV file');

  await chooseFile(page, 'Choose a file', LIST);
  await option(page, 'Per portion').click();
  await expect(shown(page, 'preview')).toContainText(/Gâteau "zorblat"per 50.g24\.5/);
  await expect(shown(page, 'row-report')).toContainText(/Row 3 · Flan.*“beaucoup”/);
  await expect(option(page, 'Shared foods')).toHaveCount(0);
  await button(page, 'Import 1 food').click();
  await expect(await search(page, 'Foods', 'zorblat')).toContainText('49.0');

  await page.goto('/import-foods');
  await chooseFile(page, 'Choose a file', LIST);
  await option(page, 'Per portion').click();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});

test.describe('on a server of its own', () => {
  test.use({ ownServer: {} });

  test('the files that an administrator picks reach a member’s device', async ({
    adminPage: page,
    member,
    newDevice,
  }) => {
    await page.goto('/food-tables');
    await chooseFile(page, 'Choose the files', FNDDS[0]);
    await expect(shown(page, 'fndds-table')).toContainText('“Portions and Weights”');
    await chooseFile(page, 'Choose the files', ...FNDDS);
    await expect(page.getByText('3 foods, offline')).toBeVisible();
    await expect(shown(page, 'row-report')).toContainText('No carbohydrate figure.');
    await expect(page.getByText('Your server hands this table')).toBeVisible();

    const other = await newDevice(member);
    await startWithPerson(other);
    await expect(await search(other, 'Foods', 'zorblat')).toContainText('Zorblat, NFS');
  });

  test('the command imports foods and then finds them', async ({ server }, testInfo) => {
    const fileOf = (name: string, content: string | Buffer) => {
      writeFileSync(testInfo.outputPath(name), content);
      return testInfo.outputPath(name);
    };
    const json = async (...words: string[]) => JSON.parse((await server.command(...words, '--json')).stdout);
    const [list, ciqual] = [fileOf('list.csv', LIST), fileOf('ciqual.xlsx', CIQUAL)];

    for (const unclear of [list, fileOf('bare.csv', 'Food,Carbs\nZorblat toast,15\n')]) {
      await expect(server.command('import', unclear)).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining('--per portion'),
      });
    }
    expect(await json('import', list, '--per', 'portion', '--dry-run')).toMatchObject({
      foods: [{ name: 'Gâteau "zorblat"', carbs: 49, portions: [{ grams: 50 }] }],
      problems: [{ row: 3 }],
    });
    expect(await json('search', 'zorblat')).toEqual({ query: 'zorblat', foods: [] });

    for (const file of [list, list, ciqual, ciqual]) await server.command('import', file, '--per', 'portion');
    expect((await json('search', 'zorblat', '--lang', 'fr')).foods).toMatchObject([
      { name: 'Gâteau "zorblat"', carbs: 49 },
      { id: 'ciqual-99001', carbs: 44.4 },
    ]);

    const parts = FNDDS.map((content, at) => fileOf(`part-${at}.xlsx`, content));
    await expect(server.command('import', parts[0])).rejects.toMatchObject({
      stderr: expect.stringContaining('“Portions and Weights”'),
    });
    expect((await server.command('import', parts[1], list, parts[0])).stderr).toContain('list.csv');
    expect((await json('search', 'zorblat', '--region', 'US')).foods[1].id).toBe('fndds-99000002');
  });
});
