import { memo, type ComponentProps, type ReactNode } from 'react';
import { SwipeToDelete } from '@/ui/swipe-to-delete';
import { useStableCallback } from '@/ui/use-stable-callback';
import { ItemRow } from './item-row';

type Props = Omit<ComponentProps<typeof ItemRow>, 'accessory'> & { onRemove: () => void };

/** The line makes its items anew at each keystroke, under new ids, so rows are compared by what they show. */
const shownBy = (props: Props): string => JSON.stringify({ ...props, item: { ...props.item, id: '' } });

const Drawn = memo(
  function Drawn({ onRemove, ...row }: Props): ReactNode {
    return (
      <SwipeToDelete onDelete={onRemove}>
        <ItemRow {...row} />
      </SwipeToDelete>
    );
  },
  (before, after) => shownBy(before) === shownBy(after),
);

/** An item's row that swipes away. A keystroke redraws only the rows that it changes. */
export function RemovableItem({ onPress, onRemove, ...row }: Props): ReactNode {
  return <Drawn {...row} onPress={useStableCallback(onPress)} onRemove={useStableCallback(onRemove)} />;
}
