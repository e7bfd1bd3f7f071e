import type { Recount } from '@carb-diary/core/counting/current-plan';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Text } from '@/ui/text';
import { planPartStrings } from './strings';

/** Says which figures have changed since a plan was saved, because the school may hold the old ones. */
export function Recounts({ recounts }: { recounts: readonly Recount[] }): ReactNode {
  const t = useStrings(planPartStrings);
  const format = useFormat();
  if (recounts.length === 0) return null;
  const lines = recounts.map(({ name, before, after }) =>
    t.recounted(name, format.carbs(before), format.carbs(after)),
  );
  return (
    <Text variant="small" tone="caution">
      {[...lines, t.reprint].join('\n')}
    </Text>
  );
}
