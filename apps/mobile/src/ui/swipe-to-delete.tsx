import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { space } from './theme';
import { useTheme } from './use-theme';

const STARTS_AFTER = 12;
const DELETES_AFTER = 110;

/** Left to themselves, browsers take a sideways drag for a scroll or a selection. */
const SWIPEABLE: object = Platform.OS === 'web' ? { touchAction: 'pan-y', userSelect: 'none' } : {};

const styles = StyleSheet.create({
  behind: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.xl },
});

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
  const { panHandlers } = useMemo(() => {
    const settle = (): void =>
      Animated.spring(offset, { toValue: 0, bounciness: 0, useNativeDriver: false }).start();
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        dx < -STARTS_AFTER && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
      onPanResponderRelease: (_, { dx }) => {
        if (dx < -DELETES_AFTER) onDelete();
        settle();
      },
    });
  }, [offset, onDelete]);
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
