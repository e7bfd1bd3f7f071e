import type { ImportPlan } from '@carb-diary/transfer/import/plan';
import type { ChangeSummary } from '@carb-diary/transfer/import/plan-summary';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { CarbFigure } from '@/ui/carb-figure';
import { Column } from '@/ui/layout';
import { Group, ListRow, Section } from '@/ui/list';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useTheme } from '@/ui/use-theme';
import { importStrings } from './import-strings';

interface Props {
  plan: ImportPlan;
  summary: ChangeSummary;
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.panel, paddingHorizontal: 20, paddingVertical: space.lg },
});

export function ImportReadout({ label, plan, summary }: Props & { label: string }): ReactNode {
  const t = useStrings(importStrings);
  const format = useFormat();
  const { accentWash } = useTheme();
  const { period } = summary;
  const [main = t.nothingNew, ...others] = (['meals', 'persons', 'foods', 'drafts', 'plans'] as const)
    .filter((kind) => summary[kind] > 0)
    .map((kind) => t[kind](summary[kind]));
  const details = [
    period ? [...new Set([period.from, period.to])].map((day) => format.day(day, 'medium')).join(' – ') : '',
    others.join(', '),
    plan.known > 0 ? t.known(plan.known) : '',
  ];
  return (
    <Column role="status" style={[styles.panel, { backgroundColor: accentWash }]}>
      <Text variant="label">
        {[label, plan.persons.map(({ name }) => name).join(', ')].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="title" tone="accent" testID="import-count">
        {main}
      </Text>
      <Text variant="small" tone="muted">
        {details.filter(Boolean).join('\n')}
      </Text>
    </Column>
  );
}

export function LatestMeals({ plan, summary: { latest } }: Props): ReactNode {
  const t = useStrings(importStrings);
  const format = useFormat();
  const [first] = latest;
  if (!first) return null;
  const nameOf = (personId: string): string | false =>
    plan.persons.length > 1 && (plan.persons.find(({ id }) => id === personId)?.name ?? false);
  const sameConvention = latest.every((meal) => meal.fibreInCarbs === first.fibreInCarbs);
  return (
    <Section title={t.latest} hint={sameConvention ? format.words.convention(first.fibreInCarbs) : undefined}>
      <Group testID="latest-meals">
        {latest.map((meal) => (
          <ListRow
            key={meal.id}
            title={format.mealTitle(meal)}
            subtitle={[nameOf(meal.personId), format.day(meal.day, 'medium'), format.time(meal)]
              .filter(Boolean)
              .join(' · ')}
            trailing={<CarbFigure grams={meal.totalCarbs} />}
          >
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {[...new Set(meal.items.map((item) => format.itemName(item)))].join(' · ')}
            </Text>
          </ListRow>
        ))}
      </Group>
    </Section>
  );
}
