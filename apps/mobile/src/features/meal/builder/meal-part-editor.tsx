import type { ReactNode } from 'react';
import type { LineEntry } from '@/parts/meal/line/line-entries';
import { PartEditor } from '@/parts/meal/line/part-editor';
import type { Line } from '@/parts/meal/line/use-line';
import { useBuilderState } from '@/state/drafts/builder-state';
import type { DraftHandle } from '@/state/drafts/use-draft';
import { MealQuantitySheet } from './meal-quantity-sheet';

interface Props {
  handle: DraftHandle;
  line: Line;
  entry: LineEntry;
}

/** A part's sheet in a meal. While it is open, a food that is scanned or created is for that part. */
export function MealPartEditor({ handle, line, entry }: Props): ReactNode {
  const arrived = useBuilderState(({ incomingFood }) => incomingFood);
  const others = [...line.items, ...line.proposals].filter((item) => item !== entry.item);
  return (
    <PartEditor
      line={line}
      entry={entry}
      personName={handle.person.name}
      arrived={arrived}
      forgetArrived={() => useBuilderState.setState({ incomingFood: null })}
      amountSheet={(props) => <MealQuantitySheet {...props} handle={handle} lineItems={others} />}
    />
  );
}
