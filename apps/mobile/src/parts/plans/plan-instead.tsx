import { isEmptyDraft, type OpenDraft } from '@carb-diary/core/records/drafts';
import { planOfDraft } from '@carb-diary/core/records/planning';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import type { Line } from '@/parts/meal/line/use-line';
import { useNow } from '@/platform/clock';
import { showDiaryDay } from '@/state/diary/diary-day';
import { useReportFailure, useWrite } from '@/state/diary/use-write';
import { useDraftKeeper } from '@/state/drafts/use-draft';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { showToast } from '@/ui/toast';
import { settledPlan } from './settled-plan';
import { planPartStrings } from './strings';

/** Offers to keep a new meal that is dated hours ahead as a plan. */
export function PlanInstead({ draft, line }: { draft: OpenDraft; line: Line }): ReactNode {
  const t = useStrings(planPartStrings);
  const keeper = useDraftKeeper();
  const report = useReportFailure();
  const write = useWrite();
  const plan = planOfDraft(draft, useNow());
  if (!plan || isEmptyDraft({ ...draft, note: null })) return null;
  const keep = async (): Promise<void> => {
    if (!(await write([{ put: settledPlan(plan, line.entries) }]))) return;
    await report(keeper.discard(draft));
    showToast({ message: t.keptAsPlan });
    showDiaryDay(plan.day);
    router.navigate('/diary');
  };
  const isProposing = line.proposals.length > 0;
  return (
    <Notice glyph={CalendarClock} message={isProposing ? `${t.hoursAhead} ${t.acceptFirst}` : t.hoursAhead}>
      <Button
        compact
        kind="secondary"
        label={t.keepAsPlan}
        disabled={line.reading || line.behind || isProposing}
        onPress={() => void keep()}
      />
    </Notice>
  );
}
