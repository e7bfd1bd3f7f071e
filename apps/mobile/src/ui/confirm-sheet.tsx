import type { ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** While what must be typed first is missing. */
  confirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before what cannot be undone. For the rest, act and offer undo in a toast. */
export function ConfirmSheet(props: Props): ReactNode {
  const t = useStrings(commonStrings);
  const footer = (
    <>
      <Button
        kind="danger"
        label={props.confirmLabel}
        disabled={props.confirmDisabled}
        onPress={props.onConfirm}
      />
      <Button kind="neutral" label={props.cancelLabel ?? t.cancel} onPress={props.onCancel} />
    </>
  );
  return (
    <Sheet title={props.title} onClose={props.onCancel} footer={footer}>
      {props.message ? <Text>{props.message}</Text> : null}
      {props.children}
    </Sheet>
  );
}
