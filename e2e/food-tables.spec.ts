import { SMALL_CIQUAL } from '@carb-diary/foods/test/small-ciqual';
import { workbook } from '@carb-diary/foods/test/workbook';
import type { Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { button, field, openTab, option, shown, startWithPerson } from './support/app';
import { expect, test } from './support/fixtures';

const CIQUAL = Buffer.from(workbook({ Table: SMALL_CIQUAL }));
const LIST = 'Aliment;Poids (g);Glucides\nGâteau "zorblat";50;24,5\nFlan;100;beaucoup\n';

async function chooseFile(page: Page, label: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles({ name: 'foods', mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function search(page: Page, tab: string, text: string) {
  await openTab(page, tab);
  await page.getByRole('searchbox').fill(text);
  return shown(page, 'food').first();
}

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' });

  test('Ciqual is offered, downloads in one tap after a failure, and stays on the device', async ({
    memberPage: page,
  }) => {
    // The download is turned to the test's own server before it leaves the page.
    await page.addInitScript(() => {
      const send = window.fetch;
      window.fetch = (url, init) => send(String(url).startsWith('https:') ? '/ciqual-download' : url, init);
    });
    const replies = [{ status: 503 }, { body: CIQUAL }];
    await page.route('**/ciqual-download', (route) => route.fulfill(replies.shift()));
    await page.goto('/persons/new');
    await field(page, 'Prénom').fill('Léa');
    await button(page, 'Enregistrer').click();
    await shown(page, 'person').getByRole('button').first().click();

    const found = await search(page, 'Aliments', 'zorblat');
    const offer = shown(page, 'ciqual-offer');
    await button(offer, 'Installer').click();
    await expect(offer).toContainText('Le téléchargement a échoué');
    await button(offer, 'Réessayer').click();
    await expect(found).toContainText(/Crêpe zorblat.*44,4/);

    await page.route('**/api/**', (route) => route.abort());
    await page.reload();
    await expect(await search(page, 'Aliments', 'pomme')).toContainText(/^Pomme.*11,1/);
  });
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

  test('the file that an administrator picks reaches a member’s device', async ({
    adminPage: page,
    member,
    newDevice,
  }) => {
    await page.goto('/food-tables');
    await chooseFile(page, 'Choose the file', CIQUAL);
    await expect(page.getByText('3 foods, offline')).toBeVisible();
    await expect(shown(page, 'row-report')).toContainText('No carbohydrate figure.');
    await expect(page.getByText('Your server hands this table')).toBeVisible();

    const other = await newDevice(member);
    await startWithPerson(other);
    await expect(await search(other, 'Foods', 'zorblat')).toContainText('Crêpe zorblat');
  });

  test('the command imports foods and then finds them', async ({ server }, testInfo) => {
    const fileOf = (name: string, content: string | Buffer) => {
      writeFileSync(testInfo.outputPath(name), content);
      return testInfo.outputPath(name);
    };
    const json = async (...words: string[]) => JSON.parse((await server.command(...words, '--json')).stdout);
    const [list, ciqual] = [fileOf('list.csv', LIST), fileOf('ciqual.xlsx', CIQUAL)];

    await expect(server.command('import', list)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('--per portion'),
    });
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
  });
});
