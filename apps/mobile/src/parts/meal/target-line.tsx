import { targetDifference } from '@carb-diary/core/counting/carbs';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Gauge } from '@/ui/gauge';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { mealPartStrings } from './strings';

/** A total against its target, as a gauge and in words. */
export function TargetLine({ total, target }: { total: number; target: number }): ReactNode {
  const t = useStrings(mealPartStrings);
  const format = useFormat();
  const difference = targetDifference(total, target);
  const grams = format.grams(Math.abs(difference));
  return (
    <Column gap="xs">
      <Gauge value={total} target={target} />
      <Row wrap style={{ justifyContent: 'space-between', rowGap: 0 }}>
        <Text variant="label">
          {difference === 0 ? t.onTarget : difference > 0 ? t.over(grams) : t.under(grams)}
        </Text>
        <Text variant="small" tone="muted">
          {t.target(format.grams(target))}
        </Text>
      </Row>
    </Column>
  );
}
