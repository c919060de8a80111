import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY, sizes } from '../../themes/metrics';
import { usePalette } from '../../themes/theme-context';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum touch target and press feedback. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: palette.ripple, foreground: true }}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    // Clips the Android ripple to the border radius.
    overflow: 'hidden',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
