import type { Day } from '@carb-diary/core/records/days';
import { averageCaption } from '@carb-diary/transfer/average-caption';
import type { DiarySummary, Period } from '@carb-diary/transfer/diary-summary';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { TargetLine } from '@/parts/meal/target-line';
import { showDiaryDay } from '@/state/diary/diary-day';
import { Button } from '@/ui/button';
import { CarbFigure } from '@/ui/carb-figure';
import { HYPO_GLYPH, MEAL_TYPE_GLYPHS } from '@/ui/food-glyphs';
import { Row } from '@/ui/layout';
import { Group, ListRow, Section } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Readout } from '@/ui/readout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { DayBars } from '../day-bars';
import { trendStrings } from './strings';

function openDay(day: Day): void {
  showDiaryDay(day);
  router.dismissTo('/diary');
}

/** The chart's figures as text. */
function EachDay({ days }: Pick<DiarySummary, 'days'>): ReactNode {
  const t = useStrings(trendStrings);
  const format = useFormat();
  const [shown, setShown] = useState(false);
  if (!shown) return <Button kind="neutral" label={t.showDays} onPress={() => setShown(true)} />;
  return (
    <Section title={t.eachDay}>
      <Group testID="each-day">
        {[...days].reverse().map(({ day, carbs }) => (
          <ListRow
            key={day}
            title={format.day(day, 'short')}
            subtitle={carbs === null ? t.nothing : undefined}
            trailing={<CarbFigure grams={carbs} />}
            onPress={() => openDay(day)}
          />
        ))}
      </Group>
    </Section>
  );
}

export function TrendSummary({ summary, period }: { summary: DiarySummary; period: Period }): ReactNode {
  const { days, loggedDays, dailyAverage, averaged, byType, hypos, fibre } = summary;
  const t = useStrings(trendStrings);
  const format = useFormat();
  const highest = Math.max(...days.map(({ carbs }) => carbs ?? 0));
  return (
    <>
      <Readout
        testID="daily-average"
        grams={dailyAverage}
        captions={[averaged.today !== 'alone' && t.average]}
      >
        {loggedDays > 0 && (
          <Text variant="caption" tone="muted" style={{ marginBottom: -space.md }}>
            {t.highest(format.carbs(highest))}
          </Text>
        )}
        <DayBars days={days} height={96} />
        <Row style={{ justifyContent: 'space-between' }}>
          {[period.from, period.to].map((day) => (
            <Text key={day} variant="caption" tone="muted">
              {format.day(day, 'dayMonth')}
            </Text>
          ))}
        </Row>
        <Text variant="small">
          {t.loggedDays(loggedDays, days.length)}
          {loggedDays > 0 && ` ${averageCaption(averaged, format.language)}.`}
        </Text>
      </Readout>
      {fibre === 'mixed' && <Notice kind="caution" message={t.mixed} />}
      <Section title={t.byMeal}>
        <Group>
          {byType.map(({ type, count, average, target }) => (
            <View key={type} testID={`average-${type}`}>
              <ListRow
                glyph={MEAL_TYPE_GLYPHS[type]}
                title={format.words.mealType[type]}
                subtitle={t.meals(count)}
                trailing={<CarbFigure grams={average} />}
              />
              {average !== null && target !== null && (
                <View style={{ paddingHorizontal: space.md, paddingBottom: space.md }}>
                  <TargetLine total={average} target={target} />
                </View>
              )}
            </View>
          ))}
        </Group>
      </Section>
      <Section title={t.hypos} hint={t.hyposHelp}>
        <Group testID="hypos">
          <ListRow
            glyph={HYPO_GLYPH}
            title={t.treatments(hypos.count)}
            subtitle={hypos.average === null ? undefined : t.hypoAverage(format.carbs(hypos.average))}
            trailing={<CarbFigure grams={hypos.carbs} />}
          />
        </Group>
      </Section>
      <EachDay days={days} />
    </>
  );
}
