import { countPlanningActions } from '../bench/support/planning-tasks';
import {
  button,
  field,
  openTab,
  saveMeal,
  setMoment,
  sheet,
  shown,
  startWithPerson,
  typeLine,
} from './support/app';
import { expect, test } from './support/fixtures';

test('a school week goes from paste to sheet in 7 actions, and a plan is confirmed in 1', async ({
  memberPage,
}) => {
  await startWithPerson(memberPage);
  expect((await countPlanningActions(memberPage)).map(({ actions }) => actions)).toEqual([7, 1]);
});

test('plans stay out of totals until they are eaten, whole, in part or once counted', async ({
  memberPage: page,
}) => {
  await page.clock.setFixedTime(new Date('2026-06-15T08:00:00+02:00'));
  await startWithPerson(page);
  await setMoment(page, '2026-06-15', '16:30');
  await typeLine(page, '20 g carbs');
  await button(page, 'Keep as a plan').click();
  await expect(shown(page, 'plan')).toContainText('20.0');
  await expect(shown(page, 'day-total')).toHaveText('0 g');

  await button(page, 'Planned meals').click();
  await button(page, 'Paste a menu').click();
  await field(page, 'Menu').fill('Monday\n30 g carbs\nZorglub\nFriday\n45 g carbs');
  await button(page, 'Read the menu').click();
  await expect(shown(page, 'unsettled')).toContainText('Zorglub');
  await button(page, 'Looks right: plan 2 meals').click();
  await expect(shown(page, 'plan')).toHaveCount(3);
  await button(page, 'Back').click();

  const plan = (text) => shown(page, 'plan').filter({ hasText: text });
  await button(plan('Snack'), 'Some was left').click();
  await sheet(page).getByText('Half', { exact: true }).click();
  await expect(shown(page, 'day-total')).toHaveText('10.0 g');

  await expect(button(plan('Zorglub'), 'Eaten as planned')).toHaveCount(0);
  await button(plan('Zorglub'), 'Finish counting').click();
  await expect(button(page, /^Save to diary/)).toBeDisabled();
  await typeLine(page, '5 g carbs');
  await saveMeal(page);
  await expect(shown(page, 'day-total')).toHaveText('45.0 g');
  await expect(shown(page, 'plan')).toHaveCount(0);

  await button(page, 'Next day').click();
  await button(page, 'Next day').click();
  await expect(button(page, 'Next day')).toBeDisabled();
  await plan('45.0').getByRole('button').click();
  await field(page, 'Note, printed on the sheet').fill('No bread');
  await button(page, 'Save the plan').click();
  await plan('No bread').getByRole('button').click();
  await button(page, 'Delete the plan').click();
  await expect(shown(page, 'plan')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(plan('No bread')).toHaveCount(1);
  await openTab(page, 'Meal');
  await expect(shown(page, 'plan')).toHaveCount(0);
});
