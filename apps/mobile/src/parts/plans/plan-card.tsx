import { totalCarbs } from '@carb-diary/core/counting/carbs';
import type { CurrentPlan } from '@carb-diary/core/counting/current-plan';
import { momentAt } from '@carb-diary/core/records/days';
import { uncountedDishes } from '@carb-diary/core/records/planning';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useTheme } from '@/ui/use-theme';
import { PlanHeading } from './plan-heading';
import { Recounts } from './recounts';
import { planPartStrings } from './strings';

interface Props {
  plan: CurrentPlan;
  /** The meal's name, by default. */
  title?: string;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  // Pencilled in, where a saved meal's card is filled.
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.group,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  content: { gap: space.xs },
  dish: { alignItems: 'flex-start' },
  name: { flex: 1 },
});

/** Every dish with its amount, so that nothing is confirmed unseen. A tap opens the plan's editor. */
export function PlanCard({ plan, title, children }: Props): ReactNode {
  const t = useStrings(planPartStrings);
  const format = useFormat();
  const { accent } = useTheme();
  const uncounted = uncountedDishes(plan);
  const name = format.words.mealType[plan.type];
  const time = format.time(momentAt(plan.day, plan.time));
  return (
    <View testID="plan" style={[styles.card, { borderColor: accent }]}>
      <Touchable style={styles.content} onPress={() => router.navigate(`/plans/${plan.id}`)}>
        <PlanHeading
          title={title ?? name}
          subtitle={`${title ? name : t.planned} · ${time}`}
          grams={plan.items.length > 0 ? totalCarbs(plan.items) : null}
          incomplete={uncounted.length > 0}
        />
        {plan.items.map((item) => (
          <Row key={item.id} style={styles.dish}>
            <Text variant="small" style={styles.name}>
              {format.itemName(item)}
              <Text variant="small" tone="muted">
                {item.kind === 'food' &&
                  ` ${item.measure.estimate ? '~' : ''}${format.amount(item.served, item.basis.unit)}`}
              </Text>
            </Text>
            <Text variant="small">{format.carbs(item.carbs)}</Text>
          </Row>
        ))}
        {uncounted.map((dish, place) => (
          <Text key={place} variant="small" tone="caution">
            {dish} · {t.noFigure}
          </Text>
        ))}
        {uncounted.length > 0 && <Text variant="label">{t.atLeast}</Text>}
        <Recounts recounts={plan.recounts} />
        {plan.note && <Text variant="label">{plan.note}</Text>}
      </Touchable>
      {children}
    </View>
  );
}
