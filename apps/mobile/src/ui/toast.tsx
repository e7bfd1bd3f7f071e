import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { Icon } from './icon';
import { Row } from './layout';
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

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    gap: 0,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.group,
  },
  message: { flex: 1, paddingVertical: space.sm },
  button: { alignItems: 'center', paddingHorizontal: space.sm },
  undo: { textDecorationLine: 'underline' },
});

/** Above the tab bar and the main action, so that it never covers the next tap or the person's name. */
const CLEARANCE = 196;

export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const theme = useTheme();
  const t = useStrings(commonStrings);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast || toast.failure) return;
    const timer = setTimeout(hideToast, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const undo = (): void => {
    hideToast();
    toast?.undo?.();
  };
  return (
    <View aria-live="polite" style={[styles.place, { bottom: bottom + CLEARANCE }]}>
      {toast && (
        <Row
          testID="toast"
          style={[styles.toast, { backgroundColor: toast.failure ? theme.danger : theme.text }]}
        >
          <Text variant="small" tone="ground" style={styles.message}>
            {toast.message}
          </Text>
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
      )}
    </View>
  );
}
