import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { isRepeatedTap } from '@/platform/double-tap';
import { AboveKeyboard, FormScrollView, useKeyboardShown } from '@/platform/keyboard';
import { OpenModal } from '@/platform/open-modal';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { CONTENT_WIDTH, radius, space } from './theme';
import { useTheme } from './use-theme';

interface Props {
  title: string;
  subtitle?: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
  /** The moment at which a field inside can take the keyboard. */
  onShow?: () => void;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  wideFrame: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  wideSheet: { maxWidth: 480, borderRadius: radius.panel, marginBottom: space.lg },
  header: { alignItems: 'flex-start', padding: space.sm, paddingTop: space.md, paddingLeft: space.lg },
  title: { paddingTop: 9 },
  scroll: { flexGrow: 0 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});

/** A short task over the screen, open for as long as it is rendered. iOS shows one at a time. */
export function Sheet({ title, subtitle, actions, footer, onClose, onShow, children }: Props): ReactNode {
  const theme = useTheme();
  const t = useStrings(commonStrings);
  const { top, bottom } = useSafeAreaInsets();
  const wide = useWindowDimensions().width > CONTENT_WIDTH;
  const keyboardShown = useKeyboardShown();
  const look = {
    backgroundColor: theme.ground,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: theme.line,
    marginTop: top + space.md,
    paddingBottom: keyboardShown ? space.sm : Math.max(bottom, space.lg),
  };
  return (
    <OpenModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <AboveKeyboard style={[styles.frame, wide && styles.wideFrame]}>
        <View style={[styles.sheet, wide && styles.wideSheet, look]}>
          <Row style={[styles.header, { gap: 0 }]}>
            <Column grow style={styles.title}>
              <Text variant="heading" role="heading" aria-level={2} numberOfLines={4}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" tone="muted">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            {actions}
            <IconButton label={t.close} glyph={X} onPress={onClose} />
          </Row>
          <FormScrollView
            keyboardShouldPersistTaps="always"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </FormScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
        {/* Last, so that the keyboard's focus starts in the sheet. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => isRepeatedTap(event) || onClose()}
          style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim, zIndex: -1 }]}
        />
      </AboveKeyboard>
    </OpenModal>
  );
}
