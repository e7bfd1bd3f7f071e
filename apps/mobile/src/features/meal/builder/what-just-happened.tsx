import { isEmptyDraft } from '@carb-diary/core/records/drafts';
import type { ReactNode } from 'react';
import { BehindLine } from '@/parts/just-eaten/behind-line';
import { JustEaten } from '@/parts/just-eaten/just-eaten';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { Notice } from '@/ui/notice';
import { useAlreadyLogged } from './use-already-logged';

/** Heads the Meal tab, so that one parent does not log, and dose for, what the other just has. */
export function WhatJustHappened({ handle: { draft } }: { handle: DraftHandle }): ReactNode {
  const logged = useAlreadyLogged(draft);
  const again = isEmptyDraft(draft) ? null : logged;
  return (
    <>
      {again && <Notice kind="caution" testID="already-logged" title={again.title} message={again.details} />}
      <JustEaten personId={draft.personId} except={again?.mealId} />
      <BehindLine />
    </>
  );
}
