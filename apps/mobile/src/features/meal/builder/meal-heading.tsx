import { draftMoment, draftType } from '@carb-diary/core/records/drafts';
import type { MealType } from '@carb-diary/core/records/meal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useNow } from '@/platform/clock';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { Button } from '@/ui/button';
import { HYPO_GLYPH } from '@/ui/food-glyphs';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { space } from '@/ui/theme';
import { useStableCallback } from '@/ui/use-stable-callback';
import { MealTypeSelector } from './meal-type-selector';
import { MomentButton } from './moment-button';
import { builderStrings } from './strings';

const styles = StyleSheet.create({
  // The date's button is taller than its words, and gives the gap below by itself.
  heading: { marginBottom: -space.lg },
  unmark: { marginLeft: -space.md },
});

/** Which meal this is, and when. */
export function MealHeading({ handle: { draft, change } }: { handle: DraftHandle }): ReactNode {
  const t = useStrings(builderStrings);
  const format = useFormat();
  const now = useNow();
  const chooseType = useStableCallback((type: MealType) => change({ type }));
  return (
    <Column style={styles.heading}>
      {draft.hypo ? (
        <Notice glyph={HYPO_GLYPH} message={format.words.hypo}>
          <Button
            compact
            kind="plain"
            label={t.unmarkHypo}
            style={styles.unmark}
            onPress={() => change({ hypo: false })}
          />
        </Notice>
      ) : (
        <MealTypeSelector value={draftType(draft, now)} onChange={chooseType} />
      )}
      <MomentButton moment={draftMoment(draft, now)} onChange={(moment) => change({ moment })} />
    </Column>
  );
}
