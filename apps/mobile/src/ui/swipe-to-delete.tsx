import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, StyleSheet, View, type PanResponderInstance } from 'react-native';
import { Icon } from './icon';
import { space } from './theme';
import { useStableCallback } from './use-stable-callback';
import { useTheme } from './use-theme';

const STARTS_AFTER = 12;
const DELETES_AFTER = 110;

/** Left to themselves, browsers take a sideways drag for a scroll or a selection. */
const SWIPEABLE: object = Platform.OS === 'web' ? { touchAction: 'pan-y', userSelect: 'none' } : {};

const styles = StyleSheet.create({
  behind: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.xl },
});

function swipeResponder(offset: Animated.Value, onDelete: () => void): PanResponderInstance {
  // `dx` restarts when the swipe is recognised, and a busy device may by then have seen most of it.
  let headStart = 0;
  const settle = (): void =>
    Animated.spring(offset, { toValue: 0, bounciness: 0, useNativeDriver: false }).start();
  return PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => {
      const isSwipe = dx < -STARTS_AFTER && Math.abs(dx) > 2 * Math.abs(dy);
      if (isSwipe && headStart === 0) headStart = dx;
      return isSwipe;
    },
    onStartShouldSetPanResponderCapture: () => {
      headStart = 0;
      return false;
    },
    onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(0, headStart + dx)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderTerminate: settle,
    onPanResponderRelease: (_, { dx }) => {
      if (headStart + dx < -DELETES_AFTER) onDelete();
      settle();
    },
  });
}

/** Swiping left deletes. The caller offers undo, and a visible way to do the same. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}): ReactNode {
  const theme = useTheme();
  const [offset] = useState(() => new Animated.Value(0));
  const latestOnDelete = useStableCallback(onDelete);
  // A responder holds the distance travelled, so one made afresh in mid-swipe would start again from 0.
  const [{ panHandlers }] = useState(() => swipeResponder(offset, latestOnDelete));
  return (
    <View>
      <View style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: theme.dangerWash }]}>
        <Icon glyph={Trash} tone="danger" />
      </View>
      <Animated.View
        {...panHandlers}
        style={[SWIPEABLE, { backgroundColor: theme.surface, transform: [{ translateX: offset }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}
