import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';

/** Enough, as a rule, for the sheet that led to this one to be gone. */
const FIRST_TRY_MS = 50;
const NEXT_TRY_MS = 700;

/**
 * A modal that is open for as long as it is rendered. iOS silently refuses to present one while another
 * (a sheet, the share sheet) is showing or leaving, and React Native never asks again. This does.
 */
export function OpenModal({ onShow, ...props }: Omit<ModalProps, 'visible'>): ReactNode {
  const [tries, setTries] = useState(0);
  const [awaited, setAwaited] = useState(Platform.OS === 'ios');
  useEffect(() => {
    if (!awaited) return;
    const timer = setTimeout(() => setTries(tries + 1), tries === 0 ? FIRST_TRY_MS : NEXT_TRY_MS);
    return () => clearTimeout(timer);
  }, [awaited, tries]);
  return (
    <Modal
      {...props}
      key={tries}
      visible={!awaited || tries > 0}
      onShow={(event) => {
        setAwaited(false);
        onShow?.(event);
      }}
    />
  );
}
