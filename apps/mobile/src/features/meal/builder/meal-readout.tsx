import { add } from '@carb-diary/core/counting/decimal';
import { draftMoment } from '@carb-diary/core/records/drafts';
import type { ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { TargetLine } from '@/parts/meal/target-line';
import { useMealWords } from '@/parts/meal/use-meal-words';
import { useAnnounceChange } from '@/platform/announce';
import { useNow } from '@/platform/clock';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { Readout } from '@/ui/readout';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { MomentButton } from './moment-button';
import { builderStrings } from './strings';
import { useRestOfSitting } from './use-rest-of-sitting';

interface Props {
  handle: DraftHandle;
  /** With the meal line's items. Undefined while that is still being read. */
  total: number | undefined;
  /** Part of the meal line is not counted yet. */
  incomplete: boolean;
  target: number | null;
}

export function MealReadout({
  handle: { draft, person, change },
  total,
  incomplete,
  target,
}: Props): ReactNode {
  const t = useStrings(builderStrings);
  const { ofCarbs } = useStrings(commonStrings);
  const format = useFormat();
  const words = useMealWords();
  const now = useNow();
  const saved = useRestOfSitting(draft);
  useAnnounceChange(total === undefined ? '' : t.total(format.carbs(total)));
  const leftovers = words.leftovers(draft);
  // A saved meal keeps its convention, which may no longer be the person's.
  const convention =
    draft.fibreInCarbs !== person.fibreInCarbs && format.words.convention(draft.fibreInCarbs);
  return (
    <Readout
      testID="meal-total"
      grams={total}
      captions={[ofCarbs, total !== undefined && words.exchanges(total, person), convention]}
      header={<MomentButton moment={draftMoment(draft, now)} onChange={(moment) => change({ moment })} />}
    >
      {target !== null && total !== undefined && <TargetLine total={add(total, saved)} target={target} />}
      {target !== null && saved > 0 && (
        <Text variant="small" tone="muted">
          {t.alreadySaved(format.carbs(saved))}
        </Text>
      )}
      {leftovers && <Text variant="label">{leftovers}</Text>}
      {incomplete && <Tag tone="caution" label={t.incomplete} />}
    </Readout>
  );
}
