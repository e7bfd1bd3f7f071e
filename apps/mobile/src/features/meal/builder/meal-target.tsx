import { add } from '@carb-diary/core/counting/decimal';
import { draftTarget } from '@carb-diary/core/records/drafts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { TargetLine } from '@/parts/meal/target-line';
import { useNow } from '@/platform/clock';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { builderStrings } from './strings';
import { useRestOfSitting } from './use-rest-of-sitting';

const styles = StyleSheet.create({ target: { paddingHorizontal: space.sm } });

/** The meal against its target, if it has one, with what is already saved for the same meal. */
export function MealTarget({ handle, total }: { handle: DraftHandle; total: number | undefined }): ReactNode {
  const t = useStrings(builderStrings);
  const format = useFormat();
  const target = draftTarget(handle.draft, handle.person, useNow());
  const saved = useRestOfSitting(handle.draft);
  if (target === null || total === undefined) return null;
  return (
    <Column style={styles.target}>
      <TargetLine total={add(total, saved)} target={target} />
      {saved > 0 && (
        <Text variant="caption" tone="muted">
          {t.alreadySaved(format.carbs(saved))}
        </Text>
      )}
    </Column>
  );
}
