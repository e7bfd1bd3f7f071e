import { servingWords } from '@carb-diary/core/forms/serving-words';
import type { ListedFood } from '@carb-diary/foods/import/food-list';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { LongList } from '@/parts/lists/long-list';
import { CarbFigure } from '@/ui/carb-figure';
import { ListRow } from '@/ui/list';
import { foodImportStrings } from './strings';

/** Each figure as the file gives it, so that the two can be compared. */
export function ListPreview({
  foods,
  ...list
}: {
  testID: string;
  title: string;
  foods: readonly ListedFood[];
}): ReactNode {
  const t = useStrings(foodImportStrings);
  const format = useFormat();
  return (
    <LongList
      {...list}
      values={foods}
      row={({ name, brand, nutrition, portions }, index) => (
        <ListRow
          key={index}
          title={name}
          subtitle={[
            brand,
            t.amount(format.amount(nutrition.per, nutrition.unit)),
            ...portions.flatMap(({ label, size }) =>
              size === nutrition.per
                ? [servingWords({ label })]
                : [`${label} (${format.amount(size, nutrition.unit)})`],
            ),
          ]
            .filter(Boolean)
            .join(' · ')}
          trailing={<CarbFigure grams={nutrition.carbs} />}
        />
      )}
    />
  );
}
