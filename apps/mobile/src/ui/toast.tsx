import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { Icon } from './icon';
import { Row } from './layout';
import { useRoom } from './room';
import { Text } from './text';
import { radius, space } from './theme';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

interface Toast {
  message: string;
  undo?: () => unknown;
  /** Stays until it is closed. */
  failure?: boolean;
}

const SHOWN_FOR_MS = 7000;
/** Undo goes under the message when it would leave it less width than this. */
const MESSAGE_WIDTH = 130;

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(toast: Toast): void {
  clearTimeout(timer);
  if (!toast.failure) timer = setTimeout(hideToast, SHOWN_FOR_MS);
  useToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.group,
  },
  message: { flexGrow: 1, paddingVertical: space.sm },
  buttons: { gap: 0 },
  button: { alignItems: 'center', paddingHorizontal: space.sm },
  undo: { textDecorationLine: 'underline' },
});

/** Each screen has one, above its main action and the keyboard. Only the screen in front draws it. */
export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const theme = useTheme();
  const t = useStrings(commonStrings);
  const { scale } = useRoom();
  const inFront = useIsFocused();
  if (!inFront) return null;

  const undo = (): void => {
    hideToast();
    toast?.undo?.();
  };
  return (
    <View aria-live="polite" style={styles.place}>
      {toast && (
        <Row
          wrap
          testID="toast"
          style={[styles.toast, { backgroundColor: toast.failure ? theme.danger : theme.text }]}
        >
          <Text variant="small" tone="ground" style={[styles.message, { flexBasis: MESSAGE_WIDTH * scale }]}>
            {toast.message}
          </Text>
          <Row style={styles.buttons}>
            {toast.undo && (
              <Touchable style={styles.button} onPress={undo}>
                <Text variant="label" tone="ground" style={styles.undo}>
                  {t.undo}
                </Text>
              </Touchable>
            )}
            <Touchable aria-label={t.close} style={styles.button} onPress={hideToast}>
              <Icon glyph={X} size={18} tone="ground" />
            </Touchable>
          </Row>
        </Row>
      )}
    </View>
  );
}
