import { countedType } from '@carb-diary/core/counting/meal-type';
import { Format } from '@carb-diary/core/text/format';
import { samplePerson } from '@carb-diary/samples/records';
import { expect, test } from 'vitest';
import { csvOfDiaries } from '../csv/write-csv';
import { summarizeDiary } from '../diary-summary';
import { diaryWith, importInto } from '../test/importing';

const LEA = samplePerson();
const DAY = '2026-03-04';

test.each([
  `Day,Food Name,Carbs (g)\n${DAY},Rice,120\n${DAY},Cake,77\n`,
  `Day,Time,Group,Food Name,Carbs (g)\n${DAY},,Uncategorized,Rice,120\n${DAY},,Uncategorized,Cake,77\n`,
  `Date,Meal,Carbohydrates (g)\n${DAY},Meal 1,197\n`,
])('foods with no time and no meal type count for the day alone, also after a CSV: %j', async (file) => {
  const [diary, copy] = [await diaryWith(LEA), await diaryWith(LEA)];
  await importInto(diary, file);
  await importInto(copy, await csvOfDiaries(diary, [LEA], 'fr'));
  for (const store of [diary, copy]) {
    const meals = await store.meals('lea', DAY, DAY);
    const { days, byType } = summarizeDiary(meals, { from: DAY, to: DAY }, LEA.targets, '2026-12-01');
    expect([days[0].carbs, byType.map(({ average }) => average)]).toEqual([197, [null, null, null, null]]);
    expect(new Format('en').mealTitle(meals[0])).toBe('Unsorted');
    expect(countedType({ ...meals[0], type: 'lunch' })).toBe('lunch');
  }
});
