import { momentOf } from '@carb-diary/core/records/days';
import {
  draftContent,
  draftMoment,
  draftType,
  isEmptyDraft,
  type OpenDraft,
} from '@carb-diary/core/records/drafts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useDayName } from '@/i18n/use-day-name';
import { useMealWords } from '@/parts/meal/use-meal-words';
import { useNow } from '@/platform/clock';
import { useReportFailure } from '@/state/diary/use-write';
import { useBuilderState } from '@/state/drafts/builder-state';
import { useDraftKeeper, type DraftHandle } from '@/state/drafts/use-draft';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { builderStrings } from './strings';
import { useDiscardDraft } from './use-meal-commands';

function OldDraftNotice({ handle: { draft, change } }: { handle: DraftHandle }): ReactNode {
  const t = useStrings(builderStrings);
  const format = useFormat();
  const dayName = useDayName();
  const now = useNow();
  const discard = useDiscardDraft();
  const started = momentOf(new Date(draft.startedAt));
  if (isEmptyDraft(draft) || started.day >= momentOf(now).day) return null;
  return (
    <Notice
      kind="caution"
      message={`${t.oldDraft(dayName(started.day), format.time(started))} ${draft.moment ? t.checkItsDate : t.datedNow}`}
    >
      {!draft.moment && (
        <Button compact kind="neutral" label={t.useThatTime} onPress={() => change({ moment: started })} />
      )}
      <Button compact kind="neutral" label={t.clear} onPress={() => discard(draft)} />
    </Notice>
  );
}

function FoodChangesNotice({ mealId }: { mealId: string }): ReactNode {
  const t = useStrings(builderStrings);
  const { close } = useStrings(commonStrings);
  const format = useFormat();
  const found = useBuilderState(({ foodChanges }) => foodChanges);
  if (found?.mealId !== mealId || found.changes.length === 0) return null;
  const lines = found.changes.map(({ name, before, after, resized }) => {
    if (after === null) return t.foodGone(name);
    const [was, is] = [format.carbs(before), format.carbs(after)];
    return resized ? t.portionChanged(name, format.quantity(resized), was, is) : t.foodChanged(name, was, is);
  });
  return (
    <Notice kind="caution" title={t.changedTitle} message={lines.join('\n')}>
      <Button
        compact
        kind="neutral"
        label={close}
        onPress={() => useBuilderState.setState({ foodChanges: null })}
      />
    </Notice>
  );
}

/** An edit left unfinished on this device, or a new meal begun on another. Neither is ever resumed unasked. */
function OtherDraftNotice({ handle, other }: { handle: DraftHandle; other: OpenDraft }): ReactNode {
  const { draft, change } = handle;
  const t = useStrings(builderStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const dayName = useDayName();
  const now = useNow();
  const words = useMealWords();
  const keeper = useDraftKeeper();
  const report = useReportFailure();
  const discard = useDiscardDraft();

  if (other.editsVersion !== null) {
    if (other.deviceId !== draft.deviceId) return null;
    const meal = format.words.mealType[draftType(other, now)];
    return (
      <Notice kind="caution" message={t.unsavedEdit(meal, dayName(draftMoment(other, now).day))}>
        <Button
          compact
          kind="neutral"
          label={t.resume}
          onPress={() => router.navigate(`/meal/${other.mealId}`)}
        />
        <Button compact kind="neutral" label={common.discard} onPress={() => discard(other)} />
      </Notice>
    );
  }
  const takeOver = (): void => {
    // Under the same id, so that saving it on both devices makes one meal.
    const { mealId, fibreInCarbs, startedAt } = other;
    change({ ...draftContent(other), mealId, fibreInCarbs, startedAt });
    // The other device's builder empties too, so that the meal is not saved twice.
    void report(keeper.discard(other));
  };
  return (
    <Notice message={t.otherDevice(other.deviceName, words.contents(other))}>
      {isEmptyDraft(draft) && <Button compact label={t.continueHere} onPress={takeOver} />}
      {isEmptyDraft(draft) && (
        <Button compact kind="plain" label={common.discard} onPress={() => discard(other)} />
      )}
    </Notice>
  );
}

/** What a new meal's builder must say before anything is added to it. */
export function DraftNotices({ handle }: { handle: DraftHandle }): ReactNode {
  return (
    <>
      <OldDraftNotice handle={handle} />
      <FoodChangesNotice mealId={handle.draft.mealId} />
      {handle.others.map((other) => (
        <OtherDraftNotice key={other.id} handle={handle} other={other} />
      ))}
    </>
  );
}
