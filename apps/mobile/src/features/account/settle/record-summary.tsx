import { NUTRIENTS, type FoodRecord } from '@carb-diary/core/records/food';
import { MEAL_TYPES, type Meal } from '@carb-diary/core/records/meal';
import type { Person } from '@carb-diary/core/records/person';
import type { DiaryRecord, RecordKind } from '@carb-diary/core/records/record';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useDayName } from '@/i18n/use-day-name';
import { usePersons } from '@/state/diary/persons';
import { Avatar } from '@/ui/avatar';
import { CarbFigure } from '@/ui/carb-figure';
import { Column, Row } from '@/ui/layout';
import { useRoom } from '@/ui/room';
import { Text } from '@/ui/text';
import { settleStrings } from './strings';

interface SummaryProps {
  title: string;
  /** Blank ones are left out. */
  lines?: readonly (string | null | false)[];
  figure?: ReactNode;
}

const styles = StyleSheet.create({
  beside: { alignItems: 'flex-start' },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
});

function Summary({ title, lines = [], figure }: SummaryProps): ReactNode {
  const { narrow } = useRoom();
  return (
    <Row gap={narrow ? 'xs' : 'md'} style={narrow ? styles.stacked : styles.beside}>
      <Column grow={!narrow}>
        <Text variant="strong">{title}</Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="small" tone="muted">
            {line}
          </Text>
        ))}
      </Column>
      {figure}
    </Row>
  );
}

function MealSummary({ meal }: { meal: Meal }): ReactNode {
  const format = useFormat();
  const dayName = useDayName();
  const person = usePersons().find(({ id }) => id === meal.personId);
  return (
    <Summary
      title={[person?.name, format.mealTitle(meal)].filter(Boolean).join(' · ')}
      lines={[
        `${dayName(meal.day)}, ${format.time(meal)}`,
        ...meal.items.map((item) => {
          const amount =
            item.kind === 'food' ? format.amount(item.eaten, item.basis.unit) : format.grams(item.carbs);
          return `${format.itemName(item)} · ${amount}`;
        }),
        meal.note,
      ]}
      figure={<CarbFigure grams={meal.totalCarbs} />}
    />
  );
}

function FoodSummary({ food }: { food: FoodRecord }): ReactNode {
  const t = useStrings(settleStrings);
  const format = useFormat();
  const { nutrition } = food;
  const others = NUTRIENTS.flatMap((nutrient) => {
    const value = nutrition[nutrient];
    if (nutrient === 'carbs' || value === null) return [];
    if (nutrient === 'kcal') return `${format.number(value)}\u00a0kcal`;
    return `${format.words.nutrient[nutrient]} ${format.grams(value, 3)}`;
  });
  return (
    <Summary
      title={[food.name, food.brand].filter(Boolean).join(' · ')}
      lines={[
        t.carbsPer(format.amount(nutrition.per, nutrition.unit)),
        format.words.convention(nutrition.fibreInCarbs),
        others.join(' · '),
        ...food.portions.map(({ label, size }) => `${label} · ${format.amount(size, nutrition.unit)}`),
        food.barcode,
      ]}
      figure={<CarbFigure grams={nutrition.carbs} />}
    />
  );
}

function PersonSummary({ person }: { person: Person }): ReactNode {
  const t = useStrings(settleStrings);
  const format = useFormat();
  const { birthYear, exchangeGrams, pinnedFoodIds } = person;
  return (
    <Summary
      title={person.name}
      lines={[
        ...MEAL_TYPES.map((type) => {
          const target = person.targets[type];
          return target !== null && t.target(format.words.mealType[type], format.grams(target));
        }),
        birthYear !== undefined && t.born(birthYear),
        format.words.convention(person.fibreInCarbs),
        exchangeGrams !== null && t.exchange(format.grams(exchangeGrams)),
        pinnedFoodIds.length > 0 && t.pinned(pinnedFoodIds.length),
      ]}
      figure={<Avatar person={person} />}
    />
  );
}

/** Enough of a record to tell two versions of it apart. A null record is a deletion. */
export function RecordSummary({ kind, record }: { kind: RecordKind; record: DiaryRecord | null }): ReactNode {
  const t = useStrings(settleStrings);
  const dayName = useDayName();
  switch (record?.kind) {
    case undefined:
      return <Summary title={t.deleted[kind]} />;
    case 'meal':
      return <MealSummary meal={record} />;
    case 'food':
      return <FoodSummary food={record} />;
    case 'person':
      return <PersonSummary person={record} />;
    case 'draft':
      return <Summary title={t.draft} />;
    case 'plan':
      return <Summary title={t.plan} lines={[dayName(record.day)]} />;
  }
}
