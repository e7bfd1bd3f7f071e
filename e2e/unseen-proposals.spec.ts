import { directItem } from '@carb-diary/core/counting/items';
import { addDays, momentAt } from '@carb-diary/core/records/days';
import { sampleMeal, samplePerson } from '@carb-diary/samples/records';
import { save } from '@carb-diary/server/test/diary-client';
import {
  button,
  choosePerson,
  expectToSave,
  field,
  openMeal,
  openTab,
  saveMeal,
  sheet,
  shown,
  switchPerson,
  typeLine,
} from './support/app';
import { expect, signIn, test } from './support/fixtures';

/** More than the recent meals that habits are taken from. */
const MEALS_SINCE = 160;

test('an old choice is proposed, and no route saves it until it is accepted', async ({
  page,
  server,
  member,
}) => {
  const meal = (days, item) =>
    sampleMeal({ id: `meal-${days}`, items: [item], ...momentAt(addDays('2024-01-01', days), '12:00', 0) });
  await save(
    await server.client.signIn(member),
    samplePerson(),
    samplePerson({ id: 'tom', name: 'Tom' }),
    meal(0, { ...directItem('chosen', 60, 'zorblat'), typed: ':zorblat' }),
    ...Array.from({ length: MEALS_SINCE }, (_, at) => meal(at + 1, directItem('plain', 10))),
  );
  await signIn(page, member);
  await choosePerson(page, 'Léa');
  const expectProposal = async (total) => {
    await expect(shown(page, 'proposal')).toHaveCount(1);
    await expect(shown(page, 'meal-total')).toHaveText(total);
    await expect(button(page, /^Save to diary/)).toHaveCount(0);
  };

  await typeLine(page, '15 g carbs, zorblat');
  await expectProposal('~75.0 g');
  await field(page, 'Type a meal').press('Enter');
  await expect(field(page, 'Type a meal')).toHaveValue('zorblat');
  await expectProposal('~75.0 g');

  await switchPerson(page, 'Tom');
  await expect(shown(page, 'proposal')).toHaveCount(0);
  await switchPerson(page, 'Léa');
  await button(page, 'Hypo').click();
  await button(sheet(page), /^5\sg$/).click();
  await expect(shown(page, 'meal-carbs')).toHaveText(['5.0 g']);
  await openTab(page, 'Meal');
  await page.reload();
  await expectProposal('~75.0 g');

  await button(page, 'Looks right').click();
  await expectToSave(page, 'Léa', '75.0 g');
  await saveMeal(page);
  await openMeal(page, 'zorblat');
  await typeLine(page, 'zorblat');
  await expectProposal('~135.0 g');
});
