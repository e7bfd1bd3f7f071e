import { button, field, shown } from './support/app';
import { expect, test } from './support/fixtures';
import { startOnDevice } from './support/session';
import { brokenWords, overflowing, setTextSize } from './support/tour-looks';

const PHONE = { width: 320, height: 568 };
const ABOVE_KEYBOARD = { width: 320, height: 312 };

test.use({ viewport: PHONE, locale: 'fr-FR' });

test('over the smallest phone’s keyboard, the total, its action and the part being typed are in sight', async ({
  page,
}) => {
  await startOnDevice(page);
  await button(page, 'Ajouter une personne').click();
  await field(page, 'Prénom').fill('Camille');
  await button(page, 'Enregistrer').click();
  await shown(page, 'person').getByRole('button').first().click();

  const line = field(page, 'Écrire un repas');
  const heightOfLine = async () => (await line.boundingBox()).height;
  await line.focus();
  await page.setViewportSize(ABOVE_KEYBOARD);
  const oneLine = await heightOfLine();
  const meal = '250 g de pâtes cuites, 100 g de banane, 80 g de carottes, 30 g de miel';
  for (const percent of [100, 150, 200]) {
    await setTextSize(page, percent);
    for (const [last, row, action] of [
      ['du riz', shown(page, 'proposal'), 'C’est bon'],
      ['1 kiwi', shown(page, 'item').filter({ hasText: 'Kiwi' }), /^Enregistrer/],
    ] as const) {
      await line.fill(`${meal}, ${last}`);
      for (const part of [
        row.getByText(/^(Riz|Kiwi)/),
        row.getByText(/^~?\d+,\d\sg$/).last(),
        shown(page, 'meal-total'),
        button(page, action),
        line,
        shown(page, 'person-name'),
      ])
        await expect(part).toBeInViewport({ ratio: 0.9 });
      expect([...(await brokenWords(page)), ...(await overflowing(page))]).toEqual([]);
    }
    expect(await heightOfLine()).toBeGreaterThan(oneLine);
  }
});
