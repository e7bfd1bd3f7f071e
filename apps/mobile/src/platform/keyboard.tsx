import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
  useWindowDimensions,
  View,
  type KeyboardEvent,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { offsetToShow, ROOM_BELOW_FIELD } from './scroll-offset';

// React Native's KeyboardAvoidingView misses a keyboard that is already up when it mounts, as it is
// when a sheet opens from a search. So one listener follows the keyboard for the whole app.

/** In points from the top of the screen. Null while there is no keyboard. */
let keyboardTop: number | null = null;
const listeners = new Set<() => void>();

function moveKeyboard(event: KeyboardEvent, top: number | null): void {
  Keyboard.scheduleLayoutAnimation(event);
  keyboardTop = top;
  for (const listener of listeners) listener();
}

// Android reports the keyboard only once it has moved. With "Prefer Cross-Fade Transitions", iOS may put it at 0.
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${TENSE}Show`, (event) =>
  moveKeyboard(event, event.endCoordinates.screenY || null),
);
Keyboard.addListener(`keyboard${TENSE}Hide`, (event) => moveKeyboard(event, null));

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The keyboard covers the home bar, which then needs no room of its own. */
export function useKeyboardShown(): boolean {
  return useSyncExternalStore(subscribe, () => keyboardTop !== null);
}

/** The window's height, less what the keyboard covers. */
export function useVisibleHeight(): number {
  const { height } = useWindowDimensions();
  return useSyncExternalStore(subscribe, () => keyboardTop) ?? height;
}

/** For a view that starts at the top of the screen. Android draws edge to edge, so it resizes nothing either. */
export function AboveKeyboard({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const top = useSyncExternalStore(subscribe, () => keyboardTop);
  const [height, setHeight] = useState(0);
  return (
    <View
      testID="above-keyboard"
      style={[style, { paddingBottom: top === null ? 0 : Math.max(0, height - top) }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const SightContext = createContext<(view: View | null) => void>(() => {});

/** For as long as it is rendered, the `FormScrollView` around it keeps it in sight. */
export function KeepInSight({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const keep = use(SightContext);
  const view = useRef<View>(null);
  useEffect(() => {
    keep(view.current);
    return () => keep(null);
  }, [keep]);
  return <View ref={view} collapsable={false} style={style} />;
}

/** Keeps its focused field in sight when the keyboard takes room from it. */
export function FormScrollView({ children, ...props }: ScrollViewProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null as never);
  const scrolled = useRef(0);
  const room = useRef(0);
  const kept = useRef<View | null>(null);
  const keep = useCallback((view: View | null) => {
    kept.current = view;
    view?.measureLayout(content.current, (_x, top, _width, height) => {
      const y = offsetToShow({ top, height }, scrolled.current, room.current);
      if (y !== scrolled.current) scroll.current?.scrollTo({ y });
    });
  }, []);
  const revealFocusedField = (): void =>
    // Nothing is measured for a field that is elsewhere, such as in the footer.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
      const y = offsetToShow({ top, height: height + ROOM_BELOW_FIELD }, scrolled.current, room.current);
      if (y !== scrolled.current) scroll.current?.scrollTo({ y });
    });
  return (
    <ScrollView
      {...props}
      ref={scroll}
      innerViewRef={content}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      onContentSizeChange={() => keep(kept.current)}
      onLayout={({ nativeEvent }) => {
        room.current = nativeEvent.layout.height;
        revealFocusedField();
        keep(kept.current);
      }}
    >
      <SightContext value={keep}>{children}</SightContext>
    </ScrollView>
  );
}
