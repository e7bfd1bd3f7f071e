import { createContext, use, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@/platform/font-scale';
import { useVisibleHeight } from '@/platform/keyboard';

// How much room there is, given the window, the keyboard and the size of the text.

export const LARGEST_TEXT = 2;

/** A screen whose width holds fewer points than this, at the size of its text, is narrow. */
const NARROW_WIDTH = 300;
/** A header and a footer need a window of this size for each 100% of their text. */
const BAR_ROOM = { width: 220, height: 240 };
/** A sheet at its ease needs this height for its controls, and this for each 100% of its text. */
const EASY_HEIGHT = { controls: 300, text: 130 };

interface Room {
  /** How far text is enlarged here. */
  scale: number;
  /** Few words fit on a line, so decoration goes and rows stack. */
  narrow: boolean;
}

const RoomContext = createContext<Room>({ scale: 1, narrow: false });

export function useRoom(): Room {
  return use(RoomContext);
}

/** The text inside follows the device's setting as far as `max`, whatever limit holds around it. */
export function TextLimit({
  max = LARGEST_TEXT,
  children,
}: {
  max?: number;
  children: ReactNode;
}): ReactNode {
  const scale = Math.max(1, Math.min(useFontScale(), max));
  const narrow = useWindowDimensions().width / scale < NARROW_WIDTH;
  const room = useMemo(() => ({ scale, narrow }), [scale, narrow]);
  return <RoomContext value={room}>{children}</RoomContext>;
}

/** The limit for text that does not scroll away, and so must leave room for the rest. */
export function useBarLimit(): number {
  const { width } = useWindowDimensions();
  return Math.min(LARGEST_TEXT, width / BAR_ROOM.width, useVisibleHeight() / BAR_ROOM.height);
}

/** Little height is left, as over a small phone's keyboard: only what is being typed and its result stay. */
export function useCramped(): boolean {
  const scale = Math.min(useFontScale(), LARGEST_TEXT);
  return useVisibleHeight() < EASY_HEIGHT.controls + EASY_HEIGHT.text * scale;
}
