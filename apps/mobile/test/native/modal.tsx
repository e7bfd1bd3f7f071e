// React Native's Modal as the systems present it: iOS refuses one while another shows, and never retries.
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** What is presented, the frontmost last. */
export const presented: { onRequestClose?: () => void }[] = [];

export default function Modal({ visible = true, onShow, onRequestClose, children }: ModalProps) {
  const [shown, setShown] = useState(false);
  const close = useEffectEvent(() => onRequestClose?.(undefined as never));
  const announce = useEffectEvent(() => onShow?.(undefined as never));
  useEffect(() => {
    if (!visible || (Platform.OS === 'ios' && presented.length > 0)) return;
    const entry = { onRequestClose: () => close() };
    presented.push(entry);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- presenting is the effect
    setShown(true);
    return () => void presented.splice(presented.indexOf(entry), 1);
  }, [visible]);
  useEffect(() => {
    if (shown) announce();
  }, [shown]);
  return shown && <View testID="sheet">{children}</View>;
}
