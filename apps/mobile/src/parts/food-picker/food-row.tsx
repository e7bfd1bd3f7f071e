import { carbLevel, carbsIn, isUnconverted, referenceAmount } from '@carb-diary/core/counting/carbs';
import { isUnsettled } from '@carb-diary/core/counting/recipe';
import { weightlessServingWords } from '@carb-diary/core/forms/serving-words';
import type { Food } from '@carb-diary/core/records/food';
import { dish } from '@carb-diary/foods/tables/definitions/dish';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useFoodPictures } from '@/state/catalog/use-food-pictures';
import { CarbFigure } from '@/ui/carb-figure';
import { CATEGORY_GLYPHS } from '@/ui/food-glyphs';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list';
import { CarbLevelBadge, Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { searchStrings } from './strings';

interface Props {
  food: Food;
  fibreInCarbs: boolean;
  onPress: () => void;
}

export function FoodRow({ food, fibreInCarbs, onPress }: Props): ReactNode {
  const t = useStrings(searchStrings);
  const format = useFormat();
  const pictures = useFoodPictures();
  const { nutrition } = food;
  const amount = referenceAmount(nutrition);
  const unsettled = isUnsettled(food);
  const level = !unsettled && carbLevel(nutrition, fibreInCarbs);
  const about = [
    food.brand,
    weightlessServingWords(food),
    format.words.category[food.category],
    food.scope === 'table' ? food.source === dish.id && t.estimate : t.scopes[food.scope],
  ];
  const figure = (
    <Column style={{ alignItems: 'flex-end' }}>
      <CarbFigure grams={unsettled ? null : carbsIn(nutrition, amount, fibreInCarbs)} />
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
        {t.per(format.amount(amount, nutrition.unit))}
      </Text>
    </Column>
  );
  return (
    <ListRow
      testID="food"
      glyph={CATEGORY_GLYPHS[food.category]}
      picture={pictures?.picture(food)}
      title={food.name}
      trailing={figure}
      onPress={onPress}
    >
      <Row wrap style={{ rowGap: 2, marginTop: 2 }}>
        {level && <CarbLevelBadge level={level} />}
        <Text variant="caption" tone="muted">
          {about.filter(Boolean).join(' · ')}
        </Text>
        {unsettled && <Tag tone="caution" label={t.unsettled} />}
        {isUnconverted(nutrition, fibreInCarbs) && <Tag tone="caution" label={t.unconverted} />}
      </Row>
    </ListRow>
  );
}
