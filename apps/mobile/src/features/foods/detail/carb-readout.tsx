import { carbLevel, carbsIn, isUnconverted, referenceAmount } from '@carb-diary/core/counting/carbs';
import { weightlessServingWords } from '@carb-diary/core/forms/serving-words';
import type { Food } from '@carb-diary/core/records/food';
import type { ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useFibreConvention } from '@/state/diary/region';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Readout } from '@/ui/readout';
import { CarbLevelBadge, Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { foodDetailStrings } from './strings';
import { isRecord } from './with-food';

/** The food's carbohydrate by the selected person's convention, and how it got there. */
export function CarbReadout({ food }: { food: Food }): ReactNode {
  const t = useStrings(foodDetailStrings);
  const { ofCarbs } = useStrings(commonStrings);
  const format = useFormat();
  const convention = useFibreConvention();
  const { nutrition } = food;
  const amount = referenceAmount(nutrition);
  const carbs = carbsIn(nutrition, amount, convention);
  const given = carbsIn(nutrition, amount, nutrition.fibreInCarbs);
  const givenAs = format.words.convention(nutrition.fibreInCarbs);
  const shownAs = isUnconverted(nutrition, convention) ? givenAs : format.words.convention(convention);
  const level = carbLevel(nutrition, convention);
  const ingredients = isRecord(food) ? food.recipe?.ingredients : undefined;
  const unconverted = (ingredients?.map(({ basis }) => basis) ?? [nutrition]).some((basis) =>
    isUnconverted(basis, convention),
  );
  return (
    <>
      <Readout
        testID="food-carbs"
        grams={carbs}
        captions={[
          ofCarbs,
          t.carbsPer(format.amount(amount, nutrition.unit)),
          weightlessServingWords(food) || null,
        ]}
      >
        <Row wrap>
          {level && <CarbLevelBadge level={level} />}
          <Tag label={shownAs} />
        </Row>
        {given !== carbs && !ingredients && (
          <Text variant="small" tone="muted">
            {t.converted(format.carbs(given), givenAs)}
          </Text>
        )}
      </Readout>
      {unconverted && (
        <Notice kind="caution" message={ingredients ? t.partlyUnconverted : t.unconverted(givenAs)} />
      )}
    </>
  );
}
