import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { AboveKeyboard, FormScrollView, useKeyboardShown } from '@/platform/keyboard';
import { IconButton } from './button';
import { Row } from './layout';
import { TextLimit, useBarLimit, useCramped, useRoom } from './room';
import { Text } from './text';
import { CONTENT_WIDTH, space } from './theme';
import { ToastHost } from './toast';
import { useTheme } from './use-theme';

export interface ScreenProps {
  header?: ReactNode;
  /** The main action: it stays in reach of the thumb, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** The content starts anew, from its top, whenever this changes. */
  contentKey?: number;
  /** The tab bar below already keeps clear of the home bar. */
  aboveTabs?: boolean;
  children: ReactNode;
}

/** Text grows no further in a header that is short of width, since it says whose meal this is. */
export const HEADER_TEXT = 1.15;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: space.lg },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  list: { flex: 1, gap: space.md, paddingTop: space.xs },
  crampedList: { gap: space.sm, paddingTop: 0 },
  footer: { flexShrink: 1, gap: space.sm, paddingVertical: space.sm },
  header: { minHeight: 56, paddingVertical: space.xs },
  crampedHeader: { minHeight: 0, paddingVertical: 2 },
  back: { marginLeft: -space.sm },
});

/** Every screen's frame: safe areas, the keyboard, and a column that stays narrow on a tablet. */
export function Screen({
  header,
  footer,
  scroll = true,
  contentKey,
  aboveTabs,
  children,
}: ScreenProps): ReactNode {
  const theme = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const keyboardShown = useKeyboardShown();
  const barLimit = useBarLimit();
  const cramped = useCramped();
  const insets = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: aboveTabs || keyboardShown ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <AboveKeyboard style={[styles.fill, { backgroundColor: theme.ground }]}>
      <View style={[styles.fill, insets]}>
        <TextLimit max={barLimit}>{header && <View style={styles.column}>{header}</View>}</TextLimit>
        <View style={styles.fill}>
          {scroll ? (
            <FormScrollView
              key={contentKey}
              style={styles.fill}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.column, styles.content]}
            >
              {children}
            </FormScrollView>
          ) : (
            <TextLimit max={cramped ? barLimit : undefined}>
              <View style={[styles.column, styles.list, cramped && styles.crampedList]}>{children}</View>
            </TextLimit>
          )}
          <TextLimit max={barLimit}>
            <ToastHost />
          </TextLimit>
        </View>
        <TextLimit max={barLimit}>
          {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
        </TextLimit>
      </View>
    </AboveKeyboard>
  );
}

/** Also right after a reload or a link, when there is no screen to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title: string;
  /** Null where there is nothing to go back to. */
  onBack?: (() => void) | null;
  /** Icon buttons. */
  children?: ReactNode;
}

export function Header({ title, onBack = goBack, children }: HeaderProps): ReactNode {
  const t = useStrings(commonStrings);
  const { narrow } = useRoom();
  const cramped = useCramped();
  return (
    <Row gap="xs" style={[styles.header, cramped && styles.crampedHeader]}>
      {onBack && <IconButton label={t.back} glyph={ArrowLeft} onPress={onBack} style={styles.back} />}
      <Text
        variant={cramped ? 'strong' : 'heading'}
        role="heading"
        numberOfLines={narrow && !cramped ? 3 : 2}
        maxFontSizeMultiplier={narrow ? HEADER_TEXT : undefined}
        style={styles.fill}
      >
        {title}
      </Text>
      <TextLimit max={HEADER_TEXT}>{children}</TextLimit>
    </Row>
  );
}
