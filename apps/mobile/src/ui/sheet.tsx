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
import { TextLimit, useBarLimit, useCramped, useRoom } from './room';
import { Text } from './text';
import { CONTENT_WIDTH, radius, space } from './theme';
import { useTheme } from './use-theme';

interface Props {
  title: string;
  subtitle?: string;
  /** Above the title: whose meal this is, since the sheet hides the screen that says so. */
  overline?: string;
  /** Stays in sight under the title while the rest scrolls. */
  pinned?: ReactNode;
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
  header: {
    alignItems: 'flex-start',
    gap: 0,
    padding: space.sm,
    paddingTop: space.md,
    paddingLeft: space.lg,
  },
  crampedHeader: { alignItems: 'center', paddingTop: space.xs, paddingBottom: 0 },
  title: { paddingTop: 9 },
  pinned: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  scroll: { flexGrow: 0 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xs },
  crampedContent: { gap: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  crampedFooter: { gap: space.xs, paddingTop: space.xs },
});

function SheetHeader({ title, subtitle, overline, pinned, actions, onClose }: Props): ReactNode {
  const t = useStrings(commonStrings);
  const { narrow } = useRoom();
  const cramped = useCramped();
  const small = cramped || (narrow && Boolean(pinned));
  const crampedLines = narrow && overline ? 1 : 2;
  return (
    <Row style={[styles.header, cramped && styles.crampedHeader]}>
      <Column grow style={!cramped && !overline && styles.title}>
        {overline ? (
          <Text variant={small ? 'caption' : 'label'} tone="accent" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        <Text
          variant={small ? 'strong' : 'heading'}
          role="heading"
          aria-level={2}
          numberOfLines={cramped ? crampedLines : pinned ? 3 : 4}
        >
          {title}
        </Text>
        {subtitle ? <Subtitle text={subtitle} /> : null}
      </Column>
      {actions}
      <IconButton label={t.close} glyph={X} onPress={onClose} />
    </Row>
  );
}

function Subtitle({ text }: { text: string }): ReactNode {
  return (
    <Text variant="small" tone="muted" maxFontSizeMultiplier={1.5}>
      {text}
    </Text>
  );
}

/** A short task over the screen, open for as long as it is rendered. iOS shows one at a time. */
export function Sheet(props: Props): ReactNode {
  const { title, subtitle, pinned, footer, onClose, onShow, children } = props;
  const theme = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useWindowDimensions().width > CONTENT_WIDTH;
  const keyboardShown = useKeyboardShown();
  const barLimit = useBarLimit();
  const cramped = useCramped();
  // Short of room, the subtitle scrolls with the body. It never parts a pinned figure from its field.
  const subtitleScrolls = useRoom().narrow || cramped;
  const scrollingSubtitle = subtitle ? <Subtitle text={subtitle} /> : null;
  const look = {
    backgroundColor: theme.ground,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: theme.line,
    marginTop: top + (cramped ? 0 : space.md),
    paddingBottom: keyboardShown ? (cramped ? space.xs : space.sm) : Math.max(bottom, space.lg),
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
          <TextLimit max={barLimit}>
            <SheetHeader {...props} subtitle={subtitleScrolls ? undefined : subtitle} />
            {pinned && <View style={styles.pinned}>{pinned}</View>}
          </TextLimit>
          <TextLimit max={cramped ? barLimit : undefined}>
            <FormScrollView
              keyboardShouldPersistTaps="always"
              style={styles.scroll}
              contentContainerStyle={[styles.content, cramped && styles.crampedContent]}
            >
              {subtitleScrolls && !pinned && scrollingSubtitle}
              {children}
              {subtitleScrolls && pinned && scrollingSubtitle}
            </FormScrollView>
          </TextLimit>
          <TextLimit max={barLimit}>
            {footer && <View style={[styles.footer, cramped && styles.crampedFooter]}>{footer}</View>}
          </TextLimit>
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
