import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { choiceKeys } from '@/platform/choice-keys';
import { isRepeatedTap } from '@/platform/double-tap';
import { TOUCH_SIZE } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** Every one of several quick taps counts, as on a stepper. */
  repeatable?: boolean;
  children: ReactNode;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/**
 * Everything tappable: big enough for a thumb, and visibly pressed or disabled. A double tap is one
 * action, since its second half would hit whatever the first put under the finger.
 */
export function Touchable({ style, disabled, repeatable, ...props }: TouchableProps): ReactNode {
  const press: TouchableProps['onPress'] = (event) => {
    if (!isRepeatedTap(event) || repeatable) props.onPress?.(event);
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
      {...choiceKeys(props)}
      onPress={press}
    />
  );
}
